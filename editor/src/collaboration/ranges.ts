// Ranges as other devices store and send them: two anchors, encoded as one string.
import type { Anchor, DocumentModel } from "@sheaf/core/model";
import type { Node } from "prosemirror-model";
import { createAnchorAt, findAnchorPos } from "../binding/positions";

export interface Range {
  from: number;
  to: number;
}

/** Null unless both ends are in stored text. Text that is typed at either end stays outside. */
export function encodeRange(model: DocumentModel, doc: Node, { from, to }: Range): string | null {
  const start = createAnchorAt(model, doc.resolve(from), from < to ? "after" : "before");
  const end = createAnchorAt(model, doc.resolve(to), to < from ? "after" : "before");
  return start && end ? JSON.stringify([start, end]) : null;
}

/** An end is null if its block is gone, its text has not arrived, or `encoded` is malformed. */
export function decodeRange(
  model: DocumentModel,
  doc: Node,
  encoded: string,
): Record<keyof Range, number | null> {
  try {
    const [start, end] = JSON.parse(encoded) as [Anchor, Anchor];
    return { from: findAnchorPos(model, doc, start), to: findAnchorPos(model, doc, end) };
  } catch {
    return { from: null, to: null };
  }
}
