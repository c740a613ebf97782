import { useEffect, useState } from "react";
import { BackHandler } from "react-native";
import { useEditor, useEditorMessage, useEditorState } from "../editor/editor-context";
import { useSetFullScreen } from "./full-screen";

/** While the editor shows a whiteboard, gives it the screen and Android's back button. */
export function useWhiteboardScreen(): void {
  const editor = useEditor();
  const { status } = useEditorState();
  const setIsFullScreen = useSetFullScreen();
  const [isOpen, setIsOpen] = useState(false);
  useEditorMessage("whiteboardToggled", (message) => setIsOpen(message.isOpen));
  // A session that ends, or whose WebView is killed, doesn't report that its whiteboard closed.
  useEditorMessage("opened", () => setIsOpen(false));
  const isShown = isOpen && status === "open";

  useEffect(() => {
    if (!isShown) return;
    setIsFullScreen(true);
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      editor.runCommand({ name: "closeWhiteboard" });
      return true;
    });
    return () => {
      subscription.remove();
      setIsFullScreen(false);
    };
  }, [editor, isShown, setIsFullScreen]);
}
