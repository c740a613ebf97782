import { useEffect, type ReactNode } from "react";
import { BackHandler, Platform, StyleSheet } from "react-native";
import {
  KeyboardAvoidingView,
  KeyboardEvents,
  useKeyboardState,
} from "react-native-keyboard-controller";
import { useHasModalPortal } from "../../ui/modal-portal.native";
import { useEditor, useEditorState } from "../editor/editor-context";
import { KeyboardBar } from "./keyboard-bar";

/** Ends above the virtual keyboard, with the keyboard bar as its last row. */
export function KeyboardArea({ children }: { children: ReactNode }): ReactNode {
  const editor = useEditor();
  const isKeyboardVisible = useKeyboardState(({ isVisible }) => isVisible);

  useEffect(() => {
    // Android's back button hides the keyboard, but leaves the focus in the WebView.
    if (Platform.OS !== "android") return;
    const subscription = KeyboardEvents.addListener("keyboardDidHide", () =>
      editor.runCommand({ name: "blur" }),
    );
    return () => subscription.remove();
  }, [editor]);

  const hasModalPortal = useHasModalPortal();
  useEffect(() => {
    // On iOS a sheet doesn't take the focus, so keys would still reach the page under it.
    if (hasModalPortal && editor.state.selection?.focus) editor.runCommand({ name: "blur" });
  }, [editor, hasModalPortal]);

  const hasPopup = useEditorState().selection?.hasPopup;
  useEffect(() => {
    if (!hasPopup) return;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      editor.runCommand({ name: "closePopup" });
      return true;
    });
    return () => subscription.remove();
  }, [editor, hasPopup]);

  return (
    <KeyboardAvoidingView automaticOffset behavior="padding" style={styles.area}>
      {children}
      <KeyboardBar isKeyboardVisible={isKeyboardVisible} />
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ area: { flex: 1 } });
