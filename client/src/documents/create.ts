import type { DocumentContent } from "@sheaf/core/blocks";
import { getPersonalSpaceId } from "@sheaf/core/ids";
import { encodeContent, projectDocument } from "@sheaf/core/model";
import type { DocumentKind } from "@sheaf/core/records";
import { enqueueCopiedAssets } from "../assets/references";
import { enqueueUpdate, readModel, updateDocumentRow } from "../content/storage";
import { writeProjection } from "../content/projection";
import type { Transaction } from "../database/store";
import { LocalRecord } from "../records/local-record";
import type { Position } from "./position";

export interface NewDocument {
  /** Must not exist on the device. */
  id: string;
  kind?: DocumentKind;
  dailyDate?: string;
  position: Omit<Position, "ancestorIds">;
  content?: DocumentContent;
  /** Of an imported note. */
  originalTimes?: { createdAt: number; editedAt: number };
}

/** For daily notes and templates, which the tree doesn't list. */
export function getPositionOutsideTree(userId: string): NewDocument["position"] {
  const spaceId = getPersonalSpaceId(userId);
  return { parentId: null, spaceId, sortKey: "a0", ownerId: userId, role: "owner" };
}

export function insertDocument(
  tx: Transaction,
  { id, kind = "page", dailyDate, position, content, originalTimes }: NewDocument,
  now: number,
): LocalRecord<"document"> {
  const { spaceId, parentId, sortKey, ownerId, role } = position;
  const fields = { spaceId, parentId, sortKey, kind, dailyDate };
  const record = new LocalRecord(tx, "document", id, null, []);
  record.create(
    {
      ...fields,
      id,
      version: 0,
      ownerId,
      dailyDate: dailyDate ?? null,
      deletedAt: null,
      createdAt: now,
    },
    { ...fields, ...originalTimes },
    now,
  );
  updateDocumentRow(tx, id, {
    role,
    updatedAt: originalTimes?.editedAt ?? now,
    isDownloaded: true,
  });
  if (content) writeInitialContent(tx, id, encodeContent(content), now);
  return record;
}

export function writeInitialContent(
  tx: Transaction,
  documentId: string,
  update: Uint8Array,
  now: number,
): void {
  enqueueUpdate(tx, { documentId, update, isCreate: true }, now);
  const { summary, rows } = readModel([update], projectDocument);
  const delta = { summary, changedRows: rows, removedBlockIds: [] };
  enqueueCopiedAssets(tx, documentId, delta);
  writeProjection(tx, documentId, delta);
}
