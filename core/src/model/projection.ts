// The one projection from a document to database rows. The editor, device and server share it.
import { getBlockText, readProps } from "../blocks";
import type { Block, BlockRow, DocumentSummary, ProjectionDelta } from "../blocks";
import { getElementText, type WhiteboardElement } from "../whiteboard";
import { readPageProps, readTitle } from "./content";
import type { DocumentModel } from "./document-model";
import { isSameJson } from "./json";
import { compareStrings } from "./keys";
import { readMap } from "./records";
import { isUntouched } from "./seeds";

const PREVIEW_BLOCK_COUNT = 6;
const PREVIEW_TEXT_LENGTH = 120;
/** Bounds the work per edit in a document that starts with many empty blocks. */
const PREVIEW_SCAN_LIMIT = 50;

function truncateText(text: string): string {
  // The cut must not leave half of a surrogate pair.
  return text.slice(0, PREVIEW_TEXT_LENGTH).replace(/[\ud800-\udbff]$/, "");
}

type PreviewLine = DocumentSummary["preview"][number];

function projectPreviewLine(block: Block): PreviewLine {
  const { type, props } = block;
  if (type === "whiteboard") return { type, text: "Whiteboard" };
  const text = truncateText(getBlockText(block).trim());
  return type === "checklist"
    ? { type, text, checked: readProps(type, props).checked }
    : { type, text };
}

function buildSummary(model: DocumentModel, lineCache: Map<string, PreviewLine>): DocumentSummary {
  const blocks = model.store.layout.getVisibleBlocks();
  const preview: PreviewLine[] = [];
  for (const { id } of blocks.slice(0, PREVIEW_SCAN_LIMIT)) {
    const line = lineCache.get(id) ?? projectPreviewLine(model.readBlock(id));
    lineCache.set(id, line);
    if (line.text) preview.push(line);
    if (preview.length === PREVIEW_BLOCK_COUNT) break;
  }
  return {
    ...readPageProps(model),
    title: readTitle(model),
    blockCount: blocks.length,
    isUntouched: isUntouched(model),
    preview,
  };
}

export function projectSummary(model: DocumentModel): DocumentSummary {
  return buildSummary(model, new Map());
}

export function findLinkedDocumentIds({ type, props, runs, table }: Block): string[] {
  const ids = type === "page_link" ? [props.documentId] : [];
  for (const { insert } of runs ?? table?.rows.flatMap((row) => row.cells.flat()) ?? []) {
    if (typeof insert !== "string" && insert.inline === "page_mention") {
      ids.push(insert.attrs.documentId);
    }
  }
  return [...new Set(ids)].filter((id): id is string => typeof id === "string" && id !== "");
}

function getSortKey(model: DocumentModel, id: string): string {
  const { tree, indexInTree } = model.store.getBlock(id);
  // "!" sorts before every character of a key or an id.
  return `${tree.key}!${tree.id}!${indexInTree.toString(36).padStart(4, "0")}`;
}

function formatElementRowId(boardId: string, elementId: string): string {
  return `${boardId}/${elementId}`;
}

/** The id of the block that the row `rowId` belongs to. */
export function getRowBlockId(rowId: string): string {
  return rowId.split("/")[0]!;
}

/** Null for an element without text. With a row for each element, typing reindexes only that one. */
function projectElementRow(
  model: DocumentModel,
  boardId: string,
  element: WhiteboardElement,
): BlockRow | null {
  const text = getElementText(element);
  if (!text) return null;
  const id = formatElementRowId(boardId, element.id);
  const sortKey = `${getSortKey(model, boardId)}!${element.id}`;
  return { id, type: "whiteboard", sortKey, text, props: {}, linkedDocumentIds: [] };
}

function findElementRow(model: DocumentModel, boardId: string, elementId: string): BlockRow | null {
  const isBoard = readMap(model.store.records, boardId)?.get("atom") === "whiteboard";
  if (!isBoard || !model.hasBlock(boardId)) return null;
  const entry = model.getWhiteboard(boardId).findEntry(elementId);
  return entry && projectElementRow(model, boardId, entry.element);
}

/** The block's row, and then those of its elements. */
function projectRows(model: DocumentModel, id: string): BlockRow[] {
  const block = model.readBlock(id);
  const row = {
    id,
    type: block.type,
    sortKey: getSortKey(model, id),
    text: block.elements ? "" : getBlockText(block),
    props: block.props,
    linkedDocumentIds: findLinkedDocumentIds(block),
  };
  if (!block.elements) return [row];
  const elementRows = block.elements.flatMap((each) => projectElementRow(model, id, each) ?? []);
  return [row, ...elementRows.sort((left, right) => compareStrings(left.sortKey, right.sortKey))];
}

export function projectDocument(model: DocumentModel): {
  summary: DocumentSummary;
  rows: BlockRow[];
} {
  const rows = model.getBlockIds().flatMap((id) => projectRows(model, id));
  return { summary: projectSummary(model), rows };
}

/**
 * Returns a function that gives the delta since its previous call, or since this one.
 * `removedBlockIds` can name ids that never had a row.
 */
export function trackProjection(model: DocumentModel): () => ProjectionDelta {
  const takeChanges = model.store.layout.trackChanges();
  const lineCache = new Map<string, PreviewLine>();
  const changedElements = new Map<string, [boardId: string, elementId: string]>();
  model.store.elements.subscribe((...ids) => changedElements.set(formatElementRowId(...ids), ids));
  let previousSummary = buildSummary(model, lineCache);
  return () => {
    const { contentIds, positionIds } = takeChanges();
    for (const id of contentIds) lineCache.delete(id);
    const summary = buildSummary(model, lineCache);
    const delta: ProjectionDelta = {
      summary: isSameJson(summary, previousSummary) ? null : summary,
      changedRows: [],
      removedBlockIds: [],
    };
    previousSummary = summary;
    const blockIds = new Set([...contentIds, ...positionIds]);
    for (const id of blockIds) {
      if (model.hasBlock(id)) projectRows(model, id).forEach((row) => delta.changedRows.push(row));
      else delta.removedBlockIds.push(id);
    }
    for (const [rowId, [boardId, elementId]] of changedElements) {
      const row = findElementRow(model, boardId, elementId);
      if (!row) delta.removedBlockIds.push(rowId);
      else if (!blockIds.has(boardId)) delta.changedRows.push(row);
    }
    changedElements.clear();
    return delta;
  };
}
