import { Platform } from "react-native";
import { useTheme } from "../../ui/theme";
import { useEditor } from "../editor/editor-context";

/** Returns a function that gives the page the focus back, unless that would raise a keyboard. */
export function useEditorRefocus(): () => void {
  const editor = useEditor();
  const { isPhone } = useTheme();
  return () => {
    if (Platform.OS === "web" && !isPhone) editor.runCommand({ name: "focus", target: "body" });
  };
}
