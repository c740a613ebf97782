import type { DocumentContent } from "@sheaf/core/blocks";
import { encodeContent, projectDocument } from "@sheaf/core/model";
import { enqueueUpdate, readModel, updateDocumentRow } from "../content/storage";
import { writeProjection } from "../content/projection";
import type { Transaction } from "../database/store";
import { LocalRecord } from "../records/local-record";
import type { Position } from "./position";

export interface NewDocument {
  /** Must not exist on the device. */
  id: string;
  position: Omit<Position, "ancestorIds">;
  content?: DocumentContent;
}

export function insertDocument(
  tx: Transaction,
  { id, position, content }: NewDocument,
  now: number,
): void {
  const { spaceId, parentId, sortKey, ownerId, role } = position;
  const fields = { spaceId, parentId, sortKey };
  new LocalRecord(tx, "document", id, null, []).create(
    { ...fields, id, version: 0, ownerId, kind: "page", deletedAt: null, createdAt: now },
    fields,
    now,
  );
  updateDocumentRow(tx, id, { role, updatedAt: now, isDownloaded: true });
  if (!content) return;

  const update = encodeContent(content);
  enqueueUpdate(tx, { documentId: id, update, isCreate: true }, now);
  const { summary, rows } = readModel([update], projectDocument);
  writeProjection(tx, id, { summary, changedRows: rows, removedBlockIds: [] });
}
