import type { AssistantEdit } from "@sheaf/core/assistant";
import { ASSISTANT_ACTION_ID } from "@sheaf/core/editor-messages";
import { FLAGS } from "@sheaf/core/flags";
import Sparkles from "lucide-react-native/icons/sparkles";
import type { ReactNode } from "react";
import { useOverlay } from "../../ui/overlay";
import { useTheme } from "../../ui/theme";
import { useEditor, useEditorMessage, useEditorState } from "../editor/editor-context";
import { ToolbarButton } from "../toolbar/toolbar-button";
import { AssistantSheet } from "./assistant-sheet";

/** Also opens the sheet for the editor's own menus. */
export function AssistantButton({ documentId }: { documentId: string }): ReactNode {
  const editor = useEditor();
  const { isEditable } = useEditorState();
  const { isPhone } = useTheme();
  const showOverlay = useOverlay();

  useEditorMessage("assistantRequested", async ({ hasSelection }) => {
    editor.runCommand({ name: "blur" });
    const edit = await showOverlay<AssistantEdit>((close) => (
      <AssistantSheet
        editor={editor}
        documentId={documentId}
        hasSelection={hasSelection}
        onClose={close}
      />
    ));
    // On the phone, the keyboard would cover the result.
    if (!isPhone) editor.runCommand({ name: "focus", target: "body" });
    if (edit) editor.runCommand({ name: "applyAssistantEdit", edit });
  });

  const run = () => editor.runAction(ASSISTANT_ACTION_ID);
  return (
    FLAGS.ai_enabled &&
    isEditable && (
      <ToolbarButton
        action={{
          id: "document.assistant",
          label: "AI assistant",
          icon: Sparkles,
          shortcut: "Mod+J",
          run,
        }}
        text="AI"
      />
    )
  );
}
