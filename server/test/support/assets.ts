import { readdirSync } from "node:fs";
import { getAssetPath } from "@sheaf/core/assets";
import { DEFAULT_PAGE_PROPS } from "@sheaf/core/blocks";
import { createId } from "@sheaf/core/ids";
import { captureUpdate, encodeContent, openDocumentModel, restoreContent } from "@sheaf/core/model";
import sharp from "sharp";
import { startWithPage } from "./server";

/** A JPEG as a phone held upright saves it: sideways pixels, an orientation tag and a location. */
export function createPhoto(width = 40, height = 30) {
  return sharp({ create: { width, height, channels: 3, background: "teal" } })
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: "N", GPSLatitude: "38/1 42/1 0/1" } })
    .jpeg()
    .toBuffer();
}

export function getUploadPath({ documentId, assetId }, kind = "image") {
  return `/assets?${new URLSearchParams({ documentId, assetId, kind })}`;
}

export async function uploadAsset(account, address, body, { kind, ...init } = {}) {
  const response = await fetch(account.serverUrl + getUploadPath(address, kind), {
    method: "POST",
    headers: { Authorization: `Bearer ${account.token}` },
    body,
    duplex: "half",
    ...init,
  });
  return { status: response.status, body: await response.json() };
}

export function downloadAsset(account, address, variant) {
  return fetch(account.serverUrl + getAssetPath(address, variant), {
    headers: { Authorization: `Bearer ${account.token}` },
  });
}

export function createContent(assetId, type = "image") {
  const block = { type, props: { assetId, name: "née.html" }, runs: type === "image" ? [] : null };
  return { title: "", page: DEFAULT_PAGE_PROPS, blocks: [block] };
}

/** Uploads a file, and adds its block to the document. */
export async function addAsset(account, documentId, { kind = "image", body } = {}) {
  const address = { documentId, assetId: createId() };
  const content = createContent(address.assetId, kind);
  const update = encodeContent(content);
  const writeUpdate = (bytes) =>
    account.writeContent(documentId, Buffer.from(bytes).toString("base64"));
  await writeUpdate(update);
  await uploadAsset(account, address, body ?? (await createPhoto()), { kind });

  function deleteBlock() {
    const model = openDocumentModel([update]);
    return writeUpdate(
      captureUpdate(model, () => restoreContent(model, { ...content, blocks: [] })),
    );
  }
  return { ...address, deleteBlock };
}

export async function findPublicAssetUrl(server, token) {
  const { body } = await server.request("GET", `/p/${token}`);
  return server.url + body.match(/(?:src|href)="([^"]*\/assets\/[^"]*)"/)[1];
}

export async function downloadPublicAttachment(body) {
  const { server, ada, pageId } = await startWithPage("SQLite");
  await addAsset(ada, pageId, { kind: "file", body });
  return fetch(await findPublicAssetUrl(server, await ada.publish(pageId)));
}

export function listStoredFiles({ filesDirectory }) {
  return readdirSync(filesDirectory, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map(({ name }) => name);
}
