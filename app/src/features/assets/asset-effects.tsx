import { readProps, type Block } from "@sheaf/core/blocks";
import { useEffect, useRef } from "react";
import { useOverlay } from "../../ui/overlay";
import { useStableCallback } from "../../ui/use-stable-callback";
import { useEditor, useEditorMessage, useEditorState } from "../editor/editor-context";
import { useEditorRequest } from "../editor/use-editor-request";
import { useClient } from "../session/client-context";
import { useLiveQuery } from "../session/use-live-query";
import { ImageViewer } from "./image-viewer";
import { createEditorImageUrl, getUrlDisposer, saveFile } from "./local-files";
import { useFileInsertion } from "./use-file-insertion";

function useUploadStatuses(): void {
  const client = useClient();
  const editor = useEditor();
  const { documentId } = useEditorState();
  const { data: statuses } = useLiveQuery(
    ["assets"],
    async () => (documentId ? client.assets.listStatuses(documentId) : []),
    [documentId],
  );
  const sendStatuses = useStableCallback(() => {
    if (statuses) editor.runCommand({ name: "setAssetStatuses", statuses });
  });
  useEffect(sendStatuses, [sendStatuses, statuses]);
  useEditorMessage("opened", sendStatuses);

  useEditorRequest("retryUpload", async ({ assetId }) => {
    await client.assets.retryUpload({ documentId: editor.state.documentId!, assetId });
    await client.sync.resume();
    return null;
  });
}

function useImageLoading(): void {
  const client = useClient();
  const editor = useEditor();
  const urlsRef = useRef<{ sessionId: string | null; dispose(): void }[]>([]);

  useEditorMessage("opened", ({ sessionId }) => {
    for (const url of urlsRef.current) if (url.sessionId !== sessionId) url.dispose();
    urlsRef.current = urlsRef.current.filter((url) => url.sessionId === sessionId);
  });
  useEditorRequest("loadImage", async ({ assetId, linkedDocumentId }) => {
    const { sessionId, state } = editor;
    const file = await client.assets.open({
      documentId: linkedDocumentId ?? state.documentId!,
      assetId,
      variant: "display",
    });
    const url = await createEditorImageUrl(file);
    urlsRef.current.push({ sessionId, dispose: getUrlDisposer(url) });
    return url;
  });
}

function useAssetOpening(): void {
  const client = useClient();
  const editor = useEditor();
  const showOverlay = useOverlay();

  /** Resolves with whether the user asked for the original. */
  function showViewer(documentId: string, block: Block): Promise<boolean | undefined> {
    editor.runCommand({ name: "blur" });
    return showOverlay<boolean>((close) => (
      <ImageViewer
        client={client}
        documentId={documentId}
        block={block}
        onDownload={() => close(true)}
        onClose={() => close()}
      />
    ));
  }

  useEditorRequest("openAsset", async ({ block }) => {
    const documentId = editor.state.documentId!;
    const { assetId, name } = readProps("file", block.props);
    if (!assetId || (block.type === "image" && !(await showViewer(documentId, block)))) return null;
    const file = await client.assets.open({ documentId, assetId, variant: "original" });
    await saveFile(file, name.trim() || block.type);
    return null;
  });
}

/** Serves the editor's images and files. */
export function AssetEffects(): null {
  useFileInsertion();
  useUploadStatuses();
  useImageLoading();
  useAssetOpening();
  return null;
}
