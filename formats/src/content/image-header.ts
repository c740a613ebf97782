import { imageMeta } from "image-meta";
import mime from "mime/lite";

/** Exif orientations from this one up turn the picture by a quarter. */
const FIRST_SIDEWAYS_ORIENTATION = 5;

interface ImageHeader {
  extension: string;
  mediaType: string;
  /** Of the upright picture. */
  width: number;
  height: number;
}

/** Null if `bytes` don't start an image. */
export function readImageHeader(bytes: Uint8Array): ImageHeader | null {
  try {
    const { type: extension = "", width, height, orientation = 1 } = imageMeta(bytes);
    const mediaType = mime.getType(extension);
    if (!mediaType || !width || !height) return null;
    return orientation >= FIRST_SIDEWAYS_ORIENTATION
      ? { extension, mediaType, width: height, height: width }
      : { extension, mediaType, width, height };
  } catch {
    return null;
  }
}
