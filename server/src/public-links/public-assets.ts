import { parse as parsePath } from "node:path";
import type { Context } from "hono";
import { findAssetFile } from "../assets/assets";
import { createMissingFileError, sendAsset } from "../assets/download";
import type { Services } from "../services";
import { renderMessagePage, type PublicAsset } from "./public-page-renderer";

/** An image's original can hold a location, so it is never public, even as an attachment. */
export async function sendPublicAsset(
  context: Context,
  services: Services,
  { kind, fileName, ...address }: PublicAsset,
): Promise<Response> {
  if (kind === "image") return sendAsset(context, services, { ...address, variant: "display" });
  const file = await findAssetFile(services.database.queries, address);
  if (!file) throw createMissingFileError();
  if (!file.isImage) {
    return sendAsset(context, services, { ...address, variant: "original", fileName });
  }
  if (file.displayBytes !== null) {
    const copyName = `${parsePath(fileName || "image").name}.webp`;
    return sendAsset(context, services, { ...address, variant: "display", fileName: copyName });
  }
  const html = await renderMessagePage(
    "This image isn’t public",
    "It may record where it was taken, and Sheaf can’t remove that from this kind of file. Ask the person who shared this page for a copy.",
  );
  return context.html(html, 403);
}
