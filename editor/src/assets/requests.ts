// What the user can ask the host to do with files. A failure becomes a notice.
import type { Block } from "@sheaf/core/blocks";
import type { AssetRequests, FileSource } from "@sheaf/core/editor-messages";
import type { RequestParams, RequestResult } from "@sheaf/core/editor-messages";
import { setPageProps } from "@sheaf/core/model";
import type { Node } from "prosemirror-model";
import { insertBlock } from "../commands/insert-block";
import type { EditorContext } from "../context";
import { readBlockNode } from "../document/conversion";

async function sendAssetRequest<Name extends keyof AssetRequests>(
  context: EditorContext,
  name: Name,
  params: RequestParams<Name>,
): Promise<RequestResult<Name> | null> {
  try {
    return await context.host.sendRequest(name, params);
  } catch (error) {
    context.send({ type: "notice", message: (error as Error).message });
    return null;
  }
}

export function insertAtCaret({ binding }: EditorContext, blocks: readonly Block[]): void {
  for (const block of blocks) insertBlock(block)(binding.state, binding.dispatch);
}

export async function pickFiles(context: EditorContext, source: FileSource): Promise<void> {
  insertAtCaret(context, (await sendAssetRequest(context, "pickFiles", { source })) ?? []);
}

export async function storeFiles(context: EditorContext, fileList: FileList): Promise<Block[]> {
  const files = Array.from(fileList, (file) => ({
    name: file.name,
    mediaType: file.type,
    byteCount: file.size,
    url: URL.createObjectURL(file),
  }));
  return (await sendAssetRequest(context, "storeFiles", { files })) ?? [];
}

export async function pickCover(context: EditorContext): Promise<void> {
  const cover = await sendAssetRequest(context, "pickCover", null);
  if (cover) setPageProps(context.binding.model, { cover });
}

export async function openAsset(context: EditorContext, node: Node): Promise<void> {
  await sendAssetRequest(context, "openAsset", { block: readBlockNode(node) });
}

export async function retryUpload(context: EditorContext, assetId: string): Promise<void> {
  await sendAssetRequest(context, "retryUpload", { assetId });
}
