import type { ReactNode } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { ModalPortalProvider } from "./modal-portal.native";

/** The roots that the gesture, keyboard and portal libraries need. */
export function InputRoot({ children }: { children: ReactNode }): ReactNode {
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <ModalPortalProvider>{children}</ModalPortalProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
