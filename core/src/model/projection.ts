// The one projection from a document to database rows. The editor, device and server share it.
import { getBlockText, readProps } from "../blocks";
import type { Block, BlockRow, DocumentSummary, ProjectionDelta } from "../blocks";
import { readPageProps, readTitle } from "./content";
import type { DocumentModel } from "./document-model";
import { isSameJson } from "./json";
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

function projectRow(model: DocumentModel, id: string): BlockRow {
  const block = model.readBlock(id);
  const { tree, indexInTree } = model.store.getBlock(id);
  return {
    id,
    type: block.type,
    // "!" sorts before every character of a key or an id.
    sortKey: `${tree.key}!${tree.id}!${indexInTree.toString(36).padStart(4, "0")}`,
    text: getBlockText(block),
    props: block.props,
    linkedDocumentIds: findLinkedDocumentIds(block),
  };
}

export function projectDocument(model: DocumentModel): {
  summary: DocumentSummary;
  rows: BlockRow[];
} {
  const rows = model.getBlockIds().map((id) => projectRow(model, id));
  return { summary: projectSummary(model), rows };
}

/**
 * Returns a function that gives the delta since its previous call, or since this one.
 * `removedBlockIds` can name ids that never had a row.
 */
export function trackProjection(model: DocumentModel): () => ProjectionDelta {
  const takeChanges = model.store.layout.trackChanges();
  const lineCache = new Map<string, PreviewLine>();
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
    for (const id of new Set([...contentIds, ...positionIds])) {
      if (model.hasBlock(id)) delta.changedRows.push(projectRow(model, id));
      else delta.removedBlockIds.push(id);
    }
    return delta;
  };
}
