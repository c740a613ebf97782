// Recognises, by content alone, the image formats that can hold EXIF or XMP metadata.
import { createReadStream } from "node:fs";
import { buffer } from "node:stream/consumers";
import { MEGABYTE } from "../settings/tuning";

const HEADER_BYTES = 4096;
/** A longer SVG is not searched, and is assumed to embed a photo. */
const MAX_SVG_BYTES = 5 * MEGABYTE;

const SIGNATURES_BY_FORMAT = {
  jpeg: ["\xff\xd8\xff"],
  png: ["\x89PNG"],
  gif: ["GIF8"],
  tiffAndDng: ["II*\0", "MM\0*", "II+\0", "MM\0+"],
  cameraRaw: ["IIRO", "IIRS", "MMOR", "IIU\0", "II\x1a\0", "FUJIFILMCCD", "FOVb", "\0MRM"],
  jpeg2000: ["\0\0\0\fjP"],
  jpegXl: ["\0\0\0\fJXL"],
  jpegXr: ["II\xbc"],
  photoshop: ["8BPS"],
  gimp: ["gimp xcf"],
};
const WEBP_PATTERN = /^RIFF.{4}WEBP/s;
/** The major or a compatible brand of HEIC, AVIF or Canon's CR3. */
const IMAGE_BRAND_PATTERN = /^.{4}ftyp(?:.{4}){0,8}?(?:he[iv][cxms]|m[is]f1|avi[fs]|crx )/s;
const SVG_PATTERN = /^(?:\xef\xbb\xbf)?\s*(?:<[?!][^<]*)*<svg/;
const SVG_LOCATION_PATTERN = /;base64,|GPSLatitude/;

async function readPrefix(path: string, byteCount: number): Promise<string> {
  return (await buffer(createReadStream(path, { end: byteCount - 1 }))).toString("latin1");
}

/** A plain SVG drawing has no location, and so doesn't count. */
export async function isImageFile(path: string): Promise<boolean> {
  const header = await readPrefix(path, HEADER_BYTES);
  const signatures = Object.values(SIGNATURES_BY_FORMAT).flat();
  if (signatures.some((signature) => header.startsWith(signature))) return true;
  if (WEBP_PATTERN.test(header) || IMAGE_BRAND_PATTERN.test(header)) return true;
  if (!SVG_PATTERN.test(header)) return false;
  const markup = await readPrefix(path, MAX_SVG_BYTES);
  return markup.length === MAX_SVG_BYTES || SVG_LOCATION_PATTERN.test(markup);
}
