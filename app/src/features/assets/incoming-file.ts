import type { LocalFile } from "@sheaf/client";

/** A file that the user picked, pasted or dropped. */
export interface IncomingFile {
  name: string;
  mediaType: string;
  byteCount: number;
  source: LocalFile;
  /** Deletes `source`, where that is a temporary copy. */
  dispose?(): void;
}

/** At this size and quality even a JPEG of pure noise fits the free plan's limit. */
export const CAMERA_PHOTO = { maxEdgePixels: 2560, quality: 0.8 } as const;

export class PermissionDeniedError extends Error {}
