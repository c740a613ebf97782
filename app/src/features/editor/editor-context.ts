// How features inside the document screen talk to the editor.
import type { EditorMessage } from "@sheaf/core/editor-messages";
import { useEffect } from "react";
import { useSnapshot, type Snapshot } from "valtio";
import { createRequiredContext } from "../../ui/required-context";
import { useStableCallback } from "../../ui/use-stable-callback";
import type { EditorHost, EditorState } from "./host/editor-host";

type MessageOfType<Type> = Extract<EditorMessage, { type: Type }>;

/** `useEditor().runAction("undo")` */
export const [EditorContext, useEditor] = createRequiredContext<EditorHost>("EditorContext");

export function useEditorState(): Snapshot<EditorState> {
  return useSnapshot(useEditor().state);
}

/** Calls `listener` with each message of one type about the open document. */
export function useEditorMessage<Type extends EditorMessage["type"]>(
  type: Type,
  listener: (message: MessageOfType<Type>) => void,
): void {
  const editor = useEditor();
  const handleMessage = useStableCallback((message: EditorMessage) => {
    if (message.type === type) listener(message as MessageOfType<Type>);
  });
  useEffect(() => editor.subscribe(handleMessage), [editor, handleMessage]);
}
