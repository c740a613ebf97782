import { mkdir, open, writeFile } from "node:fs/promises";
import {
  formatUploadLimitMessage,
  UNREADABLE_IMAGE_MESSAGE,
  type AssetAddress,
  type AssetKind,
} from "@sheaf/core/assets";
import { createId } from "@sheaf/core/ids";
import { PLAN_LIMITS } from "@sheaf/core/limits";
import type { User } from "@sheaf/core/records";
import { authorizeDocument } from "../documents/authorization";
import { RequestError } from "../http/errors";
import type { Services } from "../services";
import { DAY_MS } from "../settings/tuning";
import { insertAsset } from "./assets";
import { createDisplayCopy } from "./display-copy";
import { deleteSpoolFiles, getFileKey, getSpoolPath } from "./file-keys";
import type { FileStore } from "./file-store";
import { isImageFile } from "./image-detection";
import { hasUnerasableLocation } from "./recording-location";

interface Upload extends AssetAddress {
  kind: AssetKind;
  request: Request;
}

function requireWithinLimit(byteCount: number, { plan }: User): void {
  if (byteCount > PLAN_LIMITS[plan].uploadBytes) {
    throw new RequestError("too_large", formatUploadLimitMessage(plan));
  }
}

async function* readChunks({ body }: Request): AsyncGenerator<Uint8Array> {
  try {
    // Cancelling would close the connection before a refusal is sent.
    yield* body?.values({ preventCancel: true }) ?? [];
  } catch {
    throw new RequestError("unavailable", "The upload was interrupted");
  }
}

/** Returns the number of bytes written. */
async function spoolBody(request: Request, user: User, path: string): Promise<number> {
  const file = await open(path, "wx");
  let byteCount = 0;
  try {
    for await (const chunk of readChunks(request)) {
      byteCount += chunk.length;
      requireWithinLimit(byteCount, user);
      await file.appendFile(chunk);
    }
  } finally {
    await file.close();
  }
  return byteCount;
}

/** Returns the copy's size in bytes, or null if the original can't be decoded. */
async function storeDisplayCopy(fileStore: FileStore, fileId: string): Promise<number | null> {
  const bytes = await createDisplayCopy(getSpoolPath(fileStore, fileId, "original"));
  if (!bytes) return null;
  const path = getSpoolPath(fileStore, fileId, "display");
  await writeFile(path, bytes);
  await fileStore.put(getFileKey(fileId, "display"), path);
  return bytes.length;
}

/** The asset exists only once its file is complete, checked and durable. */
export async function uploadAsset(services: Services, user: User, upload: Upload): Promise<void> {
  const { database, store, fileStore } = services;
  const { documentId, kind, request } = upload;
  await authorizeDocument(database.queries, user.id, documentId, "edit");
  requireWithinLimit(Number(request.headers.get("Content-Length")), user);

  // The row comes first, so that garbage collection finds whatever a crash leaves.
  const fileId = createId();
  await store.write(({ queries, now }) =>
    queries
      .insertInto("files")
      .values({ id: fileId, expiresAt: now + DAY_MS })
      .execute(),
  );
  try {
    await mkdir(fileStore.spoolDirectory, { recursive: true });
    const originalPath = getSpoolPath(fileStore, fileId, "original");
    const originalBytes = await spoolBody(request, user, originalPath);
    const isImage = kind === "image" || (await isImageFile(originalPath));
    const displayBytes = isImage ? await storeDisplayCopy(fileStore, fileId) : null;
    if (kind === "image" && displayBytes === null) {
      throw new RequestError("invalid", UNREADABLE_IMAGE_MESSAGE);
    }
    const isWithheld = !isImage && (await hasUnerasableLocation(originalPath, originalBytes));
    await fileStore.put(getFileKey(fileId, "original"), originalPath);
    await store.write(async (transaction) => {
      const { queries } = transaction;
      await authorizeDocument(queries, user.id, documentId, "edit");
      await queries
        .updateTable("files")
        .set({
          originalBytes,
          displayBytes,
          isImage: isImage ? 1 : 0,
          isWithheld: isWithheld ? 1 : 0,
        })
        .where("id", "=", fileId)
        .execute();
      await insertAsset(transaction, upload, fileId);
    });
  } finally {
    await deleteSpoolFiles(fileStore, fileId);
  }
}
