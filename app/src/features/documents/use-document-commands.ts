import type { Destination, DocumentItem } from "@sheaf/client";
import { formatDocumentPath, getDisplayTitle } from "@sheaf/core/blocks";
import { createId } from "@sheaf/core/ids";
import { setStringAsync } from "expo-clipboard";
import { string } from "yup";
import { useAppNavigation } from "../../shell/navigation";
import { useActionToast } from "../../ui/action-toast";
import { useConfirm } from "../../ui/confirm";
import { usePrompt } from "../../ui/prompt";
import { showErrorToast, showToast } from "../../ui/toast";
import { useClient } from "../session/client-context";
import { useSession } from "../session/session-context";
import { useSpaces } from "../spaces/use-spaces";
import { bufferKeysDuring } from "../type-ahead/type-ahead";
import { useWorkspace } from "../workspace/workspace-store";

type Page = Pick<DocumentItem, "id" | "title"> & Partial<Pick<DocumentItem, "kind">>;

const DAILY_NOTE_QUESTION = {
  title: "Delete this daily note?",
  message: "The day is emptied and its version history erased. A copy of the note goes to Trash.",
  confirmLabel: "Delete",
  isDestructive: true,
};

interface DocumentCommands {
  /** Creates a page in the current space, or under `parentId`, and opens it. */
  createDocument(options?: { parentId?: string; title?: string }): Promise<void>;
  renameDocument(page: Page): Promise<void>;
  duplicateDocument(page: Page): Promise<void>;
  /** Asks first if the move changes who has access. Resolves with whether the page moved. */
  moveDocument(page: Page, destination: Destination): Promise<boolean>;
  trashDocument(page: Page): Promise<void>;
  copyLink(page: Page): Promise<void>;
}

/** The client's commands with their dialogs and toasts. Each rejects with a message for the user. */
export function useDocumentCommands(): DocumentCommands {
  const client = useClient();
  const { session } = useSession();
  const { currentSpace } = useSpaces();
  const workspace = useWorkspace();
  const navigation = useAppNavigation();
  const prompt = usePrompt();
  const confirm = useConfirm();
  const showActionToast = useActionToast();
  return {
    async createDocument({ parentId, title } = {}) {
      const id = createId();
      const content = title ? { title } : undefined;
      await bufferKeysDuring(
        client.documents.create({ id, parentId, spaceId: currentSpace.id, content }),
      );
      if (parentId) workspace.expandPages([parentId]);
      navigation.openDocument(id, { focusTarget: title ? "body" : "title" });
    },

    renameDocument: ({ id, title }) =>
      prompt({
        title: "Rename page",
        field: { label: "Page name", placeholder: getDisplayTitle("") },
        initialValue: title,
        schema: string().trim().defined(),
        submitLabel: "Save",
        onSubmit: (newTitle) => client.documents.rename({ id, title: newTitle }),
      }),

    async duplicateDocument({ id, title }) {
      const copyId = createId();
      await client.documents.duplicate({ id, copyId });
      showActionToast({
        message: `Duplicated “${getDisplayTitle(title)}”`,
        action: { label: "Open copy", run: () => navigation.openDocument(copyId) },
      });
    },

    async moveDocument({ id, title }, destination) {
      const { changesAccess } = await client.documents.checkMove({ id, ...destination });
      const question = {
        title: `Move “${getDisplayTitle(title)}”?`,
        message: "This changes who can open the page and its sub-pages.",
        confirmLabel: "Move",
      };
      if (changesAccess && !(await confirm(question))) return false;
      await client.documents.move({ id, ...destination });
      if (destination.parentId) workspace.expandPages([destination.parentId]);
      return true;
    },

    async trashDocument({ id, title, kind }) {
      if (kind === "daily") {
        if (await confirm(DAILY_NOTE_QUESTION)) await client.documents.trash(id);
        return;
      }
      await client.documents.trash(id);
      showActionToast({
        message: `Moved “${getDisplayTitle(title)}” to Trash`,
        action: { label: "Undo", run: () => client.documents.restore(id) },
      });
    },

    async copyLink({ id }) {
      const url = session.serverUrl + formatDocumentPath({ documentId: id, blockId: null });
      if (await setStringAsync(url)) showToast("Link copied");
      else showErrorToast("Sheaf isn’t allowed to use the clipboard");
    },
  };
}
