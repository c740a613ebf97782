import { IMAGE_MEDIA_TYPES } from "@sheaf/core/assets";

/** Twice the paper's width. The height leaves a long screenshot readable. */
const DISPLAY_BOUNDS = { width: 1536, height: 8192 };
const CONVERSION_TIMEOUT_SECONDS = 60;

/**
 * Returns an upright WebP, or null if the file is not a supported image. sharp writes no metadata
 * unless asked to, so the location is dropped.
 */
export async function createDisplayCopy(originalPath: string): Promise<Buffer | null> {
  // Loaded on first use, since it adds 8 MB to the process.
  const { default: sharp } = await import("sharp");
  // Many cameras write JPEGs that decode with a warning.
  const image = sharp(originalPath, { animated: true, autoOrient: true, failOn: "error" });
  const metadata = await image.metadata().catch(() => null);
  if (!IMAGE_MEDIA_TYPES.includes(metadata?.mediaType ?? "")) return null;
  return image
    .resize({ ...DISPLAY_BOUNDS, fit: "inside", withoutEnlargement: true })
    .webp({ quality: 82, effort: 2 })
    .timeout({ seconds: CONVERSION_TIMEOUT_SECONDS })
    .toBuffer()
    .catch(() => null);
}
