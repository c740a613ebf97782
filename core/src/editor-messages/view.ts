/** Zoom levels are in percent. */
export const MIN_ZOOM = 50;
export const MAX_ZOOM = 200;
export const ZOOM_LEVELS = [MIN_ZOOM, 75, 90, 100, 110, 125, 150, 175, MAX_ZOOM];

export interface OutlineRow {
  id: string;
  type: string;
  /** The heading level, or 0 for any other block. */
  level: number;
  indent: number;
  /** The start of the block's text, or a file's name. */
  text: string;
  /** Only for a page link. */
  linkedDocumentId?: string;
}

/** The new outline is `rows` between an unchanged start and end of the previous one. */
export interface OutlinePatch {
  prefixLength: number;
  suffixLength: number;
  rows: OutlineRow[];
}

/** Moves the blocks from `firstId` to `lastId`. A null `beforeId` is the end of the document. */
export interface BlockMove {
  firstId: string;
  lastId: string;
  beforeId: string | null;
}
