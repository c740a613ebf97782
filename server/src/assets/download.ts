import type { AssetAddress, AssetVariant } from "@sheaf/core/assets";
import { create as formatDisposition } from "content-disposition";
import type { Context } from "hono";
import { RequestError } from "../http/errors";
import type { Services } from "../services";
import { findAssetFile } from "./assets";
import { getFileKey } from "./file-keys";
import { createMp4MetadataEraser } from "./mp4-metadata";

interface Download extends AssetAddress {
  variant: AssetVariant;
  fileName?: string;
  erasesMp4Metadata?: boolean;
}

export function createMissingFileError(): RequestError {
  return new RequestError("missing", "This file hasn’t been uploaded yet, or is no longer here");
}

/** Uploaded bytes are only ever an opaque attachment, so a browser never runs them on this origin. */
export async function sendAsset(
  context: Context,
  { database, fileStore }: Services,
  download: Download,
): Promise<Response> {
  const { variant, fileName, erasesMp4Metadata } = download;
  const file = await findAssetFile(database.queries, download);
  const byteCount = file?.[`${variant}Bytes`] ?? null;
  if (!file || byteCount === null) throw createMissingFileError();
  const isDisplayCopy = variant === "display";
  const headers = {
    "Content-Length": String(byteCount),
    "Content-Type": isDisplayCopy ? "image/webp" : "application/octet-stream",
    "Content-Disposition":
      isDisplayCopy && fileName === undefined ? "inline" : formatDisposition(fileName),
  };
  // hono would drop the body without closing the file.
  if (context.req.method === "HEAD") return context.body(null, 200, headers);
  const stream = await fileStore.get(getFileKey(file.id, variant));
  if (!stream) throw createMissingFileError();
  const body = erasesMp4Metadata ? stream.pipeThrough(createMp4MetadataEraser(byteCount)) : stream;
  return context.body(body, 200, headers);
}
