import { isAllowed, isSharedRootUnder } from "@sheaf/core/permissions";
import type { WriteTransaction } from "../database/store";
import type { Queries } from "../database/tables";
import { requireRoomForDocument } from "../plans/block-limit";
import { enforceCollaboratorLimit } from "../plans/collaborator-limit";
import { RequestError } from "../http/errors";
import {
  requireField,
  type RecordWrite,
  type RecordWriter,
  type WriteOutcome,
} from "../records/entity";
import { createAbsenceError } from "../records/tombstones";
import { announceDocuments, grantInitialAccess, rewriteAccess } from "./access";
import { authorizeDocument, requireAllowed } from "./authorization";
import { requireKindAllowsUpdate, resolveKind } from "./kinds";
import {
  getChildPlacement,
  getTopLevelPlacement,
  placeSubtree,
  requireDepthWithinLimit,
  resolvePlacement,
  type Placement,
} from "./placement";
import { restartTrashRetention } from "./trash";
import { findDocument, presentDocument, type DocumentRow } from "./tree";

type DocumentWrite = RecordWrite<"document">;

async function createDocument(
  transaction: WriteTransaction,
  write: DocumentWrite,
): Promise<WriteOutcome<"document">> {
  const { userId, id, fields, versionColumns } = write;
  const { queries, now } = transaction;
  const sortKey = requireField("sortKey", fields.sortKey);
  const { isParentInTrash, ...placement } = await resolvePlacement(
    queries,
    userId,
    fields.parentId ?? null,
    fields.spaceId,
  );
  requireDepthWithinLimit(placement.depth);
  const document: DocumentRow = {
    id,
    ...versionColumns,
    ...placement,
    ...resolveKind(write),
    sortKey,
    deletedAt: fields.isTrashed ? now : null,
    isInTrash: fields.isTrashed || isParentInTrash ? 1 : 0,
    createdAt: Math.min(fields.createdAt ?? now, now),
    summary: null,
  };
  await requireRoomForDocument(queries, document);
  await queries.insertInto("documents").values(document).execute();
  const originallyEditedAt = fields.editedAt ? Math.min(fields.editedAt, now) : null;
  await queries
    .insertInto("documentHeads")
    .values({ documentId: id, updatedAt: now, originallyEditedAt })
    .execute();
  await grantInitialAccess(transaction, document);
  if (isParentInTrash) await restartTrashRetention(transaction, id);
  return { record: presentDocument(document), isInTrash: isParentInTrash };
}

/** A page that this user may not create is "missing", since its owner's device may yet resend it. */
async function recreateDocument(
  transaction: WriteTransaction,
  write: DocumentWrite,
): Promise<WriteOutcome<"document">> {
  try {
    return await createDocument(transaction, write);
  } catch (error) {
    const isForbidden = error instanceof RequestError && error.code === "forbidden";
    throw isForbidden ? createAbsenceError(undefined) : error;
  }
}

/** Where `document`, now under `parent`, is after the write. */
async function resolveDestination(
  queries: Queries,
  { userId, fields }: DocumentWrite,
  document: DocumentRow,
  parent: DocumentRow | undefined,
): Promise<Placement> {
  const { parentId = document.parentId, spaceId = document.spaceId } = fields;
  const placement =
    parent?.id === parentId
      ? getChildPlacement(parent)
      : await resolvePlacement(queries, userId, parentId, spaceId);
  const isRestoredAlone = fields.isTrashed === false && placement.isParentInTrash;
  return isRestoredAlone ? getTopLevelPlacement(placement) : placement;
}

async function updateDocument(
  transaction: WriteTransaction,
  write: DocumentWrite,
): Promise<WriteOutcome<"document">> {
  const { queries, now } = transaction;
  const { userId, id, fields, versionColumns } = write;
  const action = fields.isTrashed === undefined ? "move" : "trash";
  const document = await authorizeDocument(queries, userId, id, action);
  requireKindAllowsUpdate(document, write);
  const parent =
    document.parentId === null ? undefined : await findDocument(queries, userId, document.parentId);
  requireAllowed(document.role, action, { isSharedRoot: isSharedRootUnder(parent) });

  const placement = await resolveDestination(queries, write, document, parent);
  const { sortKey = document.sortKey, isTrashed = document.deletedAt !== null } = fields;
  const deletedAt = isTrashed ? (document.deletedAt ?? now) : null;
  const hasNewParent = placement.parentId !== document.parentId;
  if (hasNewParent || placement.spaceId !== document.spaceId || deletedAt !== document.deletedAt) {
    await enforceCollaboratorLimit(queries, document.ownerId, () =>
      placeSubtree(transaction, document, placement, deletedAt),
    );
  }
  if (hasNewParent) {
    requireAllowed(document.role, "move", { changesAccess: await rewriteAccess(transaction, id) });
  }
  const isMovedIntoTrash = hasNewParent && placement.isParentInTrash;
  if (isMovedIntoTrash) await restartTrashRetention(transaction, id);

  const row = await queries
    .updateTable("documents")
    .set({ sortKey, ...versionColumns })
    .where("id", "=", id)
    .returningAll()
    .executeTakeFirstOrThrow();
  await announceDocuments(transaction, [id]);
  return { record: presentDocument(row), isInTrash: isMovedIntoTrash };
}

export const documentWriter: RecordWriter<"document"> = {
  async find(queries, userId, id) {
    const row = await findDocument(queries, userId, id);
    if (!row) return undefined;
    return {
      record: presentDocument(row),
      lastChangeId: row.lastChangeId,
      isReadable: isAllowed(row.role, "read"),
    };
  },
  toFields: ({ spaceId, parentId, sortKey, deletedAt }) => ({
    spaceId,
    parentId,
    sortKey,
    isTrashed: deletedAt !== null,
  }),
  create: createDocument,
  recreate: recreateDocument,
  update: updateDocument,
};
