import type { LocalFile } from "@sheaf/client";
import type { PixelSize } from "@sheaf/core/assets";

/** Long enough for the browser to start the download. */
const DOWNLOAD_URL_LIFETIME_MS = 60_000;

/** With a forced type, opening the URL can never run the file as a page of this origin. */
function createTypedUrl(file: LocalFile, type: string): string {
  return URL.createObjectURL(new Blob([file as Blob], { type }));
}

/** The upright size. Rejects if the file doesn't decode. */
export async function measureImage(file: LocalFile): Promise<PixelSize> {
  const bitmap = await createImageBitmap(file as Blob);
  const { width, height } = bitmap;
  bitmap.close();
  return { width, height };
}

/** For an `Image`. Browsers recognise each raster format by its content, whatever the type says. */
export function createImageUrl(file: LocalFile): string {
  return createTypedUrl(file, "image/webp");
}

export async function createEditorImageUrl(file: LocalFile): Promise<string> {
  return createImageUrl(file);
}

/** Returns a function that frees what the URL holds. */
export function getUrlDisposer(url: string): () => void {
  return () => URL.revokeObjectURL(url);
}

/** Downloads the file as `name`. */
export async function saveFile(file: LocalFile, name: string): Promise<void> {
  const href = createTypedUrl(file, "application/octet-stream");
  Object.assign(document.createElement("a"), { href, download: name }).click();
  setTimeout(getUrlDisposer(href), DOWNLOAD_URL_LIFETIME_MS);
}
