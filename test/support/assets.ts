import { createId } from "@sheaf/core/ids";
import { insertBlocks } from "@sheaf/core/model";

/** 1 by 1 pixel. */
export const PNG_BYTES = Buffer.from(
  "iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==",
  "base64",
);

/** Stores a file and inserts its block, as the app does. Returns the asset's address and block. */
export async function insertAsset(editor, { kind = "image", source = PNG_BYTES } = {}) {
  const address = { documentId: editor.documentId, assetId: createId() };
  await editor.client.assets.add({ ...address, kind, source, byteCount: source.length });
  const runs = kind === "image" ? [] : null;
  const block = { type: kind, props: { assetId: address.assetId }, runs };
  await editor.edit((model) => insertBlocks(model, [block], model.getBlockIds().at(-1) ?? null));
  return { ...address, block };
}

export async function downloadOriginal(device, { documentId, assetId }) {
  const url = `${device.server.url}/documents/${documentId}/assets/${assetId}/original`;
  const headers = { Authorization: `Bearer ${device.session.token}` };
  return Buffer.from(await (await fetch(url, { headers })).arrayBuffer());
}
