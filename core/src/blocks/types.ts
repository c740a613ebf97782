// Blocks as plain JSON: what the model reads and writes, and what formats convert.
import type { WhiteboardElement } from "../whiteboard";

export type Json = string | number | boolean | null | Json[] | { [key: string]: Json };
export type JsonObject = Record<string, Json>;

export const HIGHLIGHT_COLORS = ["yellow", "green", "blue", "purple", "red"] as const;
export type HighlightColor = (typeof HIGHLIGHT_COLORS)[number];

export type Marks = {
  bold?: true;
  italic?: true;
  underline?: true;
  strike?: true;
  code?: true;
  highlight?: { color: HighlightColor };
  link?: { href: string };
};

/** The attributes of each inline atom that this version knows. */
export interface InlineAtomAttrs {
  hard_break: Record<string, never>;
  page_mention: { documentId: string; blockId: string | null };
}
export type InlineAtomType = keyof InlineAtomAttrs;

/** Inline content of length 1. `inline` may name a type from a newer version. */
export interface InlineAtom {
  inline: string;
  attrs: JsonObject;
}

export interface Run {
  insert: string | InlineAtom;
  attributes?: Marks;
}

export type ColumnAlignment = "left" | "center" | "right";

export interface TableContent {
  columns: { id?: string; width?: number; align?: ColumnAlignment }[];
  /** Each row has one list of runs per column. */
  rows: { id?: string; cells: Run[][] }[];
}

export interface Block {
  /** Absent until the block is part of a document. */
  id?: string;
  /** A `BlockType`, or a type from a newer version. */
  type: string;
  /** Untrusted, and without default values. Read them with `readProps`. */
  props: JsonObject;
  /** Null for a block without text. Only a code block has "\n" in its text. */
  runs: Run[] | null;
  table?: TableContent;
  /** Of a whiteboard, from back to front. */
  elements?: WhiteboardElement[];
}

export const PAGE_STYLES = ["linen", "tide", "clay", "moss", "wheat", "heather"] as const;
export type PageStyle = (typeof PAGE_STYLES)[number];

export interface PageProps {
  /** An emoji, or "icon:<name>" for one of the bundled icons. */
  icon: string | null;
  /** The name of a bundled cover, or "asset:<id>" for an image. */
  cover: string | null;
  style: PageStyle;
}

export const DEFAULT_PAGE_PROPS: PageProps = { icon: null, cover: null, style: "linen" };

/** A whole document as plain JSON. */
export interface DocumentContent {
  title: string;
  page: PageProps;
  blocks: Block[];
}

/** What lists, tabs and page links show of a document without decoding it. */
export interface DocumentSummary extends PageProps {
  title: string;
  blockCount: number;
  /** A daily note that nobody has added to. Plan limits don't count its blocks. */
  isUntouched?: boolean;
  /** The first non-empty blocks, with their text shortened. */
  preview: { type: string; text: string; checked?: boolean }[];
}

/**
 * One block as the device's database holds it, for search, tasks and backlinks. Each whiteboard
 * element with text has a row of its own, whose id is "<block id>/<element id>".
 */
export interface BlockRow {
  id: string;
  type: string;
  /** Sorts rows into document order, by code unit. */
  sortKey: string;
  /** Plain text, table cells included. */
  text: string;
  props: JsonObject;
  linkedDocumentIds: string[];
}

/** How a document's projection differs from the previous one. */
export interface ProjectionDelta {
  /** Null if unchanged. */
  summary: DocumentSummary | null;
  changedRows: BlockRow[];
  removedBlockIds: string[];
}
