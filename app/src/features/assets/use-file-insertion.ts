import { formatAssetCover, IMAGE_MEDIA_TYPES, UNREADABLE_IMAGE_MESSAGE } from "@sheaf/core/assets";
import type { Block } from "@sheaf/core/blocks";
import type { FileSource } from "@sheaf/core/editor-messages";
import { createId } from "@sheaf/core/ids";
import { Linking } from "react-native";
import { useConfirm } from "../../ui/confirm";
import { getErrorMessage } from "../../ui/error-message";
import { showErrorToast } from "../../ui/toast";
import { useEditor } from "../editor/editor-context";
import { useEditorRequest } from "../editor/use-editor-request";
import { useClient } from "../session/client-context";
import { PermissionDeniedError, type IncomingFile } from "./incoming-file";
import { pickFiles, receiveFile } from "./pick-files";
import { storeFile } from "./store-file";

/** Answers the editor's requests to add files to the open document. */
export function useFileInsertion(): void {
  const client = useClient();
  const editor = useEditor();
  const confirm = useConfirm();

  async function pickPermittedFiles(
    source: FileSource,
    allowsMultiple: boolean,
  ): Promise<IncomingFile[]> {
    try {
      return await pickFiles(source, allowsMultiple);
    } catch (error) {
      if (!(error instanceof PermissionDeniedError)) throw error;
      const name = source === "camera" ? "Camera" : "Photos";
      const opensSettings = await confirm({
        title: `Allow access to your ${name.toLowerCase()}`,
        message: `To add a photo, open Settings and allow ${name} for Sheaf.`,
        confirmLabel: "Open Settings",
      });
      if (opensSettings) await Linking.openSettings();
      return [];
    }
  }

  /** Returns the blocks for the editor to insert. One bad file doesn't stop the others. */
  async function storeFiles(pendingFiles: Promise<IncomingFile[]>): Promise<Block[]> {
    const { sessionId } = editor;
    const documentId = editor.state.documentId!;
    const blocks: Block[] = [];
    for (const file of await pendingFiles) {
      try {
        blocks.push(await storeFile(client, documentId, file));
        file.dispose?.();
      } catch (error) {
        showErrorToast(`“${file.name}” wasn’t added. ${getErrorMessage(error)}`);
      }
    }
    if (editor.sessionId === sessionId || blocks.length === 0) return blocks;
    // The user has left the document, so its editor can no longer insert them.
    await client.content.appendBlocks({ id: createId(), documentId, blocks }).catch(showErrorToast);
    return [];
  }

  useEditorRequest("pickFiles", ({ source }) => storeFiles(pickPermittedFiles(source, true)));
  useEditorRequest("storeFiles", ({ files }) => storeFiles(Promise.all(files.map(receiveFile))));
  useEditorRequest("pickCover", async () => {
    const documentId = editor.state.documentId!;
    const [file] = await pickPermittedFiles("library", false);
    if (!file) return null;
    if (!IMAGE_MEDIA_TYPES.includes(file.mediaType)) throw new Error(UNREADABLE_IMAGE_MESSAGE);
    const { props } = await storeFile(client, documentId, file);
    file.dispose?.();
    return formatAssetCover(String(props.assetId));
  });
}
