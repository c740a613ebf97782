import { createId } from "@sheaf/core/ids";
import { impactAsync } from "expo-haptics";
import { copyToClipboard } from "../../platform/clipboard";
import { useAppNavigation } from "../../shell/navigation";
import { useActionToast } from "../../ui/action-toast";
import { formatCount } from "../../ui/format-count";
import { useOverlay } from "../../ui/overlay";
import { runCommand, showToast } from "../../ui/toast";
import { useRegisterActions, type Action, type ListedShortcut } from "../actions/action-registry";
import { useEditor, useEditorMessage } from "../editor/editor-context";
import { useEditorRequest } from "../editor/use-editor-request";
import { useClient } from "../session/client-context";
import { MoveBlocksDialog } from "./move-blocks-dialog";
import { useEditorActions, type EditorAction } from "./use-editor-actions";

function getPaletteLabel({ label, surfaces }: EditorAction): string {
  if (surfaces.includes("turnInto")) return `Turn into ${label.toLowerCase()}`;
  return surfaces.includes("slash") && surfaces.length === 1
    ? `Insert ${label.toLowerCase()}`
    : label;
}

/** Lists the editor's actions in the command palette and the shortcut sheet. */
function useRegisterEditorActions(): void {
  const editor = useEditor();
  useRegisterActions(
    useEditorActions().flatMap((action): (Action | ListedShortcut)[] => {
      const { id, icon, group, shortcut, allowsReadOnly, isEnabled } = action;
      const entry = { id: `editor.${id}`, label: getPaletteLabel(action), group };
      if (!isEnabled) return shortcut ? [{ ...entry, shortcut }] : [];
      function run(): void {
        if (!allowsReadOnly) editor.runCommand({ name: "focus", target: "body" });
        editor.runAction(id);
      }
      return [{ ...entry, icon, shortcut, handlesOwnShortcut: !allowsReadOnly, run }];
    }),
  );
}

function useMoveBlocksRequests(): void {
  const editor = useEditor();
  const client = useClient();
  const navigation = useAppNavigation();
  const showOverlay = useOverlay();
  const showActionToast = useActionToast();

  useEditorRequest("pickMoveTarget", async () => {
    const documentId = await showOverlay<string>((close) => (
      <MoveBlocksDialog sourceId={editor.state.documentId} onClose={close} />
    ));
    return documentId ?? null;
  });
  useEditorRequest("appendBlocks", async ({ documentId, blocks }) => {
    const [source, target] = await client.documents.getMany([editor.state.documentId!, documentId]);
    // A move between one owner's pages adds nothing to their plan.
    if (source?.ownerId !== target?.ownerId)
      await client.plans.requireRoom(documentId, blocks.length);
    await client.content.appendBlocks({ id: createId(), documentId, blocks });
    showActionToast({
      message: `Moved ${formatCount(blocks.length, "block")}`,
      action: { label: "Open", run: () => navigation.openDocument(documentId) },
    });
    return null;
  });
}

/** Does for the editor's actions what only the app can do. */
export function EditingEffects(): null {
  useRegisterEditorActions();
  useMoveBlocksRequests();
  // A device without a vibration motor rejects.
  useEditorMessage("blockLifted", () => impactAsync().catch(() => {}));
  useEditorMessage("copy", ({ text, html, confirmation }) =>
    runCommand(async () => {
      await copyToClipboard(text, html);
      if (confirmation) showToast(confirmation);
    }),
  );
  return null;
}
