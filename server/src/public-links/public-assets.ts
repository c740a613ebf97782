import { parse as parsePath } from "node:path";
import type { Context } from "hono";
import { findAssetFile } from "../assets/assets";
import { createMissingFileError, sendAsset } from "../assets/download";
import type { Services } from "../services";
import { renderMessagePage, type PublicAsset } from "./public-page-renderer";

async function sendWithheldPage(context: Context, title: string): Promise<Response> {
  const html = await renderMessagePage(
    title,
    "It may record where it was taken, and Sheaf can’t remove that from this kind of file. Ask the person who shared this page for a copy.",
  );
  return context.html(html, 403);
}

/** Images and recordings can hold a location, so they are served without it or not at all. */
export async function sendPublicAsset(
  context: Context,
  services: Services,
  { kind, fileName, ...address }: PublicAsset,
): Promise<Response> {
  if (kind === "image") return sendAsset(context, services, { ...address, variant: "display" });
  const file = await findAssetFile(services.database.queries, address);
  if (!file) throw createMissingFileError();
  if (file.isWithheld) return sendWithheldPage(context, "This recording isn’t public");
  if (!file.isImage) {
    return sendAsset(context, services, {
      ...address,
      variant: "original",
      fileName,
      erasesMp4Metadata: true,
    });
  }
  if (file.displayBytes !== null) {
    const copyName = `${parsePath(fileName || "image").name}.webp`;
    return sendAsset(context, services, { ...address, variant: "display", fileName: copyName });
  }
  return sendWithheldPage(context, "This image isn’t public");
}
