// Writes what `core` projects from a document: its summary, block rows and search rows.
import type { BlockRow, DocumentSummary, ProjectionDelta } from "@sheaf/core/blocks";
import { and, eq, sql } from "drizzle-orm";
import { recordReceivedAssets } from "../assets/references";
import { isInList } from "../database/expressions";
import { blocks, type DocumentRow } from "../database/schema";
import type { Transaction } from "../database/store";
import { foldText } from "../search/fold";
import { updateDocumentRow } from "./storage";

// FTS5 writes an index segment for each statement, so all documents of a transaction share one.
// A descending row id would start another. Of two rows with one id, the later one wins.
const INDEX_TITLES = `insert or replace into title_search (rowid, text)
  select documents.row_id, value ->> 1 from json_each(?)
  cross join documents on documents.id = value ->> 0
  order by documents.row_id, key`;
const INDEX_BLOCKS = `insert or replace into block_search (rowid, text)
  select blocks.row_id, value ->> 2 from json_each(?)
  cross join blocks on blocks.document_id = value ->> 0 and blocks.id = value ->> 1
  order by blocks.row_id, key`;

export function writeSummary(tx: Transaction, documentId: string, summary: DocumentSummary): void {
  updateDocumentRow(tx, documentId, summary);
  tx.addDeferred(INDEX_TITLES, [[documentId, foldText(summary.title)]]);
}

// The rows travel as one JSON parameter, so any number of them takes two statements.
function writeBlockRows(tx: Transaction, documentId: string, rows: BlockRow[]): void {
  const values = rows.map((row) => [
    row.id,
    row.type,
    row.sortKey,
    row.text,
    JSON.stringify(row.props),
    JSON.stringify(row.linkedDocumentIds),
  ]);
  tx.add(
    sql`insert into blocks (document_id, id, type, sort_key, text, props, linked_document_ids)
      select ${documentId}, value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4, value ->> 5
      from json_each(${JSON.stringify(values)}) where true
      on conflict do update set type = excluded.type, sort_key = excluded.sort_key,
        text = excluded.text, props = excluded.props,
        linked_document_ids = excluded.linked_document_ids`,
  );
  tx.addDeferred(
    INDEX_BLOCKS,
    rows.map((row) => [documentId, row.id, foldText(row.text)]),
  );
}

export function writeProjection(tx: Transaction, documentId: string, delta: ProjectionDelta): void {
  if (delta.summary) writeSummary(tx, documentId, delta.summary);
  if (delta.removedBlockIds.length > 0) {
    const isRemoved = and(
      eq(blocks.documentId, documentId),
      isInList(blocks.id, delta.removedBlockIds),
    );
    tx.add(tx.db.delete(blocks).where(isRemoved));
  }
  if (delta.changedRows.length > 0) writeBlockRows(tx, documentId, delta.changedRows);
  recordReceivedAssets(tx, documentId, delta);
  tx.markChanged("blocks");
}

/** Whether trees, tabs and links would show the document differently. */
export function changesAppearance(document: DocumentRow, summary: DocumentSummary): boolean {
  return (["title", "icon", "cover", "style"] as const).some(
    (field) => document[field] !== summary[field],
  );
}

function serializeRow({ type, sortKey, text, props, linkedDocumentIds }: BlockRow): string {
  return JSON.stringify([type, sortKey, text, props, linkedDocumentIds]);
}

/** Makes each document's stored projection equal a fresh one, writing only the rows that differ. */
export async function replaceProjections(
  tx: Transaction,
  projections: { documentId: string; summary: DocumentSummary; rows: BlockRow[] }[],
): Promise<void> {
  const storedByDocument = new Map(
    projections.map(({ documentId }) => [documentId, new Map<string, string>()]),
  );
  const storedRows = await tx.db
    .select()
    .from(blocks)
    .where(isInList(blocks.documentId, [...storedByDocument.keys()]));
  for (const row of storedRows)
    storedByDocument.get(row.documentId)?.set(row.id, serializeRow(row));

  for (const { documentId, summary, rows } of projections) {
    const stored = storedByDocument.get(documentId) ?? new Map<string, string>();
    const currentIds = new Set(rows.map((row) => row.id));
    writeProjection(tx, documentId, {
      summary,
      changedRows: rows.filter(
        (row) => !stored.has(row.id) || stored.get(row.id) !== serializeRow(row),
      ),
      removedBlockIds: [...stored.keys()].filter((id) => !currentIds.has(id)),
    });
  }
  tx.markChanged("documents");
}
