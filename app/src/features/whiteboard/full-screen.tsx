// On a phone the editor's WebView can't draw outside its frame, so the app's bars make way for it.
import { createContext, use, useState, type ReactNode } from "react";
import { View } from "react-native";
import { createRequiredContext } from "../../ui/required-context";

const IsFullScreenContext = createContext(false);
export const [SetFullScreenContext, useSetFullScreen] =
  createRequiredContext<(isFullScreen: boolean) => void>("SetFullScreenContext");

export function FullScreenProvider({ children }: { children: ReactNode }): ReactNode {
  const [isFullScreen, setIsFullScreen] = useState(false);
  return (
    <SetFullScreenContext value={setIsFullScreen}>
      <IsFullScreenContext value={isFullScreen}>{children}</IsFullScreenContext>
    </SetFullScreenContext>
  );
}

/** True while a whiteboard needs the whole screen. */
export function useIsFullScreen(): boolean {
  return use(IsFullScreenContext);
}

/** Its children stay mounted, and are laid out as if they were its parent's. */
export function HiddenInFullScreen({ children }: { children: ReactNode }): ReactNode {
  return <View style={{ display: useIsFullScreen() ? "none" : "contents" }}>{children}</View>;
}
