// Positions that follow their characters through splits, joins and moves. They are plain JSON.
import * as Y from "yjs";
import type { JsonObject } from "../blocks";
import type { DocumentModel } from "./document-model";
import { locateOffset, readSegments, type Segment } from "./streams";
import { parseCellId } from "./table-records";

export interface Anchor {
  /** A cell id, or the id of the record that holds the stream. */
  ownerId: string;
  /** A Yjs relative position. Null in a cell that has never had text. */
  position: JsonObject | null;
}

export interface TextPosition {
  /** A block id or a cell id. */
  id: string;
  offset: number;
}

/** `side` names the character that the anchor stays attached to. */
export function createAnchor(
  model: DocumentModel,
  { id, offset }: TextPosition,
  side: "before" | "after",
): Anchor {
  const segments = model.store.getSegments(id);
  if (!segments.length) return { ownerId: id, position: null };
  const { segment, index } = locateOffset(segments, offset, side === "after");
  const relative = Y.createRelativePositionFromTypeIndex(
    segment.stream,
    index,
    side === "after" ? 0 : -1,
  );
  return {
    ownerId: parseCellId(id) ? id : segment.ownerId,
    position: Y.relativePositionToJSON(relative),
  };
}

/**
 * Null if the anchor's text has not arrived yet. Only the replica that undid a deletion can follow
 * it to the restored text, so `followsUndo` is for anchors that no other replica resolves.
 */
export function resolveAnchor(
  model: DocumentModel,
  { ownerId, position }: Anchor,
  followsUndo = false,
): TextPosition | null {
  if (!position) return { id: ownerId, offset: 0 };
  const relative = Y.createRelativePositionFromJSON(position);
  const absolute = Y.createAbsolutePositionFromRelativePosition(relative, model.doc, followsUndo);
  if (!(absolute?.type instanceof Y.Text)) return null;
  const containsPosition = ({ stream, start, length }: Segment) =>
    stream === absolute.type && start <= absolute.index && absolute.index <= start + length;

  let id: string | undefined = ownerId;
  if (!parseCellId(ownerId)) {
    const segment = readSegments(ownerId, absolute.type).find(containsPosition);
    id = segment && model.store.layout.findBlock(segment.id)?.id;
  }
  if (!id) return null;
  let offset = 0;
  for (const segment of model.store.getSegments(id)) {
    if (containsPosition(segment)) return { id, offset: offset + absolute.index - segment.start };
    offset += segment.length;
  }
  return null;
}
