import { IMAGE_MEDIA_TYPES } from "@sheaf/core/assets";
import type { Block } from "@sheaf/core/blocks";
import { createId } from "@sheaf/core/ids";
import { readImageHeader } from "../content/image-header";
import { WHITEBOARD_SUFFIX } from "../content/paths";
import type { Checkpoint } from "../progress";
import { extractWhiteboard } from "../content/whiteboard-file";
import { readText } from "./input-files";
import type { InputFile } from "./types";

/** Enough to reach a JPEG's dimensions behind its metadata. */
const HEADER_BYTES = 512 * 1024;

/** A file that notes can embed or link to. */
export interface Attachment {
  assetId: string;
  file: InputFile;
  /** Null unless it is an image that pages can show. */
  pixelSize: { pixelWidth: number; pixelHeight: number } | null;
  whiteboard?: Block;
}

/** `header` is the start of the file, or all of it. */
export function createAttachment(file: InputFile, header: Uint8Array): Attachment {
  const image = readImageHeader(header);
  const isSupported = image && IMAGE_MEDIA_TYPES.includes(image.mediaType);
  const pixelSize = isSupported ? { pixelWidth: image.width, pixelHeight: image.height } : null;
  return { assetId: createId(), file, pixelSize };
}

export async function readAttachment(file: InputFile, checkpoint: Checkpoint): Promise<Attachment> {
  const header = await file.readRange(0, Math.min(file.byteCount, HEADER_BYTES));
  const attachment = createAttachment(file, header);
  if (!file.path.endsWith(WHITEBOARD_SUFFIX)) return attachment;
  return { ...attachment, whiteboard: extractWhiteboard(await readText(file, checkpoint)) };
}
