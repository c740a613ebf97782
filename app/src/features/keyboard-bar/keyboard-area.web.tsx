import { useEffect, useState, type ReactNode } from "react";
import { View } from "react-native";
import { KeyboardBar } from "./keyboard-bar";

function subscribeToViewport(listener: () => void): () => void {
  const controller = new AbortController();
  visualViewport?.addEventListener("resize", listener, { signal: controller.signal });
  visualViewport?.addEventListener("scroll", listener, { signal: controller.signal });
  return () => controller.abort();
}

/** Safari lays the keyboard over the page. Other browsers resize the page, which gives 0. */
function getCoveredHeight(): number {
  if (!visualViewport || visualViewport.scale > 1) return 0;
  const visibleBottom = visualViewport.offsetTop + visualViewport.height;
  return Math.max(Math.round(document.documentElement.clientHeight - visibleBottom), 0);
}

/** Ends above the virtual keyboard. On a touch screen, the keyboard bar is its last row. */
export function KeyboardArea({ children }: { children: ReactNode }): ReactNode {
  // Measured only when the viewport changes, because measuring forces a layout.
  const [coveredHeight, setCoveredHeight] = useState(getCoveredHeight);
  useEffect(() => subscribeToViewport(() => setCoveredHeight(getCoveredHeight())), []);
  return (
    <View style={{ flex: 1, paddingBottom: coveredHeight }}>
      {children}
      {matchMedia("(pointer: coarse)").matches && (
        // The default action would move the focus out of the editor, and dismiss the keyboard.
        <div onMouseDown={(event) => event.preventDefault()}>
          <KeyboardBar isKeyboardVisible={coveredHeight > 0} />
        </div>
      )}
    </View>
  );
}
