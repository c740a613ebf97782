import type { Client } from "@sheaf/client";
import { IMAGE_MEDIA_TYPES, UNREADABLE_IMAGE_MESSAGE } from "@sheaf/core/assets";
import type { Block } from "@sheaf/core/blocks";
import { createId } from "@sheaf/core/ids";
import type { IncomingFile } from "./incoming-file";
import { measureImage } from "./local-files";

/** Stores a file for a document, queues its upload, and returns the block that shows it. */
export async function storeFile(
  client: Client,
  documentId: string,
  { name, mediaType, byteCount, source }: IncomingFile,
): Promise<Block> {
  const assetId = createId();
  if (!IMAGE_MEDIA_TYPES.includes(mediaType)) {
    await client.assets.add({ documentId, assetId, kind: "file", source, byteCount });
    return { type: "file", props: { assetId, name, byteCount }, runs: null };
  }
  const { width: pixelWidth, height: pixelHeight } = await measureImage(source).catch(() => {
    throw new Error(UNREADABLE_IMAGE_MESSAGE);
  });
  await client.assets.add({ documentId, assetId, kind: "image", source, byteCount });
  return { type: "image", props: { assetId, name, pixelWidth, pixelHeight }, runs: [] };
}
