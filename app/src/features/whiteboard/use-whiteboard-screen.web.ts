import { useEffect } from "react";
import { useEditor, useEditorState } from "../editor/editor-context";

/** In a browser the whiteboard is a modal dialog, which would hide that an edit is not saved. */
export function useWhiteboardScreen(): void {
  const editor = useEditor();
  const { saveError } = useEditorState();
  useEffect(() => {
    if (saveError !== null) editor.runCommand({ name: "closeWhiteboard" });
  }, [editor, saveError]);
}
