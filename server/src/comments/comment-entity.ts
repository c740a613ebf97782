import { getDisplayName } from "@sheaf/core/accounts";
import { isAllowed } from "@sheaf/core/permissions";
import type { CommentRecord } from "@sheaf/core/records";
import type { WriteTransaction } from "../database/store";
import type { Queries, Tables } from "../database/tables";
import { authorizeDocument, requireAllowed } from "../documents/authorization";
import { restartTrashRetention } from "../documents/trash";
import { findDocument } from "../documents/tree";
import { RequestError } from "../http/errors";
import { announceDocumentRecord } from "../records/announcements";
import {
  requireField,
  type RecordLoader,
  type RecordWrite,
  type RecordWriter,
  type WriteOutcome,
} from "../records/entity";
import { createAbsenceError } from "../records/tombstones";
import {
  notifyOfComment,
  notifyOfEdit,
  withdrawCommentNotifications,
} from "./comment-notifications";
import { deletePlaceholder, insertPlaceholder, PLACEHOLDER_AUTHOR_ID } from "./placeholders";

const DELETED_AUTHOR_NAME = "Deleted account";

type CommentRow = Tables["comments"] & { email: string | null; displayName: string | null };

function selectComments(queries: Queries, ids: string[]) {
  return queries
    .selectFrom("comments")
    .leftJoin("users", "users.id", "comments.authorId")
    .selectAll("comments")
    .select(["email", "displayName"])
    .where("comments.id", "in", ids);
}

function presentComment(row: CommentRow): CommentRecord {
  const { email } = row;
  return {
    id: row.id,
    version: row.version,
    documentId: row.documentId,
    parentCommentId: row.parentCommentId,
    authorId: row.authorId,
    blockId: row.blockId,
    range: row.range,
    quote: row.quote,
    body: row.body,
    createdAt: row.createdAt,
    authorName: email
      ? getDisplayName({ email, displayName: row.displayName ?? "" })
      : DELETED_AUTHOR_NAME,
    mentions: JSON.parse(row.mentions) as CommentRecord["mentions"],
    resolved: row.resolved === 1,
    isEdited: row.isEdited === 1,
    isDeleted: row.isDeleted === 1,
  };
}

/** The comment `id`. Throws unless it belongs to `documentId`. */
export async function requireComment(
  queries: Queries,
  documentId: string,
  id: string,
): Promise<CommentRecord> {
  const row = await selectComments(queries, [id]).executeTakeFirst();
  if (!row) throw createAbsenceError(undefined);
  if (row.documentId !== documentId)
    throw new RequestError("forbidden", "That comment belongs to another page");
  return presentComment(row);
}

/** Comments that arrive in one commit share its time, but have to keep their order. */
async function getReplyTime(
  { queries, now }: WriteTransaction,
  documentId: string,
  threadId: string,
): Promise<number> {
  const { lastTime } = await queries
    .selectFrom("comments")
    .select(({ fn }) => fn.max<number | null>("createdAt").as("lastTime"))
    .where("documentId", "=", documentId)
    .where((eb) => eb.or({ id: threadId, parentCommentId: threadId }))
    .executeTakeFirstOrThrow();
  return Math.max(now, (lastTime ?? 0) + 1);
}

async function createComment(
  transaction: WriteTransaction,
  { userId, id, fields, versionColumns }: RecordWrite<"comment">,
  restored?: Pick<CommentRecord, "createdAt" | "isDeleted">,
): Promise<WriteOutcome<"comment">> {
  const { queries, now } = transaction;
  const {
    parentCommentId = null,
    blockId = null,
    range = null,
    quote = "",
    mentions = [],
  } = fields;
  const documentId = requireField("documentId", fields.documentId);
  const { isInTrash } = await authorizeDocument(queries, userId, documentId, "comment");
  const parent = parentCommentId && (await requireComment(queries, documentId, parentCommentId));
  if (parent && parent.parentCommentId)
    throw new RequestError("invalid", "parentCommentId must be the first comment of a thread");

  await queries
    .insertInto("comments")
    .values({
      id,
      ...versionColumns,
      documentId,
      parentCommentId,
      authorId: userId,
      blockId,
      range,
      quote,
      body: restored?.isDeleted ? "" : requireField("body", fields.body),
      mentions: JSON.stringify(mentions),
      resolved: fields.resolved ? 1 : 0,
      isEdited: 0,
      isDeleted: restored?.isDeleted ? 1 : 0,
      createdAt:
        restored?.createdAt ??
        (parentCommentId ? await getReplyTime(transaction, documentId, parentCommentId) : now),
    })
    .execute();
  await announceDocumentRecord(transaction, documentId, "comment", id, "comment_added");
  if (isInTrash) await restartTrashRetention(transaction, documentId);

  const record = await requireComment(queries, documentId, id);
  if (!restored) await notifyOfComment(transaction, record);
  return { record, isInTrash: isInTrash === 1 };
}

/** The comment keeps its time, and so its position among the other authors' replies. */
async function recreateComment(
  transaction: WriteTransaction,
  write: RecordWrite<"comment">,
): Promise<WriteOutcome<"comment">> {
  const { queries, now } = transaction;
  const { parentCommentId, createdAt, isDeleted = false } = write.fields;
  const documentId = requireField("documentId", write.fields.documentId);
  await deletePlaceholder(queries, { documentId, id: write.id });
  if (parentCommentId) {
    await insertPlaceholder(transaction, write.userId, { documentId, id: parentCommentId });
  }
  // Without a time, it was written offline and has never reached a server.
  if (createdAt === undefined) return createComment(transaction, write);
  return createComment(transaction, write, { createdAt: Math.min(createdAt, now), isDeleted });
}

async function updateComment(
  transaction: WriteTransaction,
  { userId, id, fields, versionColumns }: RecordWrite<"comment">,
  current: CommentRecord,
): Promise<WriteOutcome<"comment">> {
  const { queries } = transaction;
  const { documentId } = current;
  const { role } = await authorizeDocument(queries, userId, documentId, "comment");
  if ([fields.body, fields.mentions, fields.isDeleted].some((field) => field !== undefined)) {
    requireAllowed(role, "changeComment", { isAuthor: current.authorId === userId });
  }
  if (current.isDeleted && fields.body !== undefined)
    throw new RequestError("gone", "That comment was deleted");

  const { body = current.body, mentions = current.mentions, resolved = current.resolved } = fields;
  const isDeleted = current.isDeleted || fields.isDeleted;
  await queries
    .updateTable("comments")
    .set({
      ...versionColumns,
      body: isDeleted ? "" : body,
      mentions: JSON.stringify(isDeleted ? [] : mentions),
      resolved: resolved ? 1 : 0,
      isEdited: current.isEdited || body !== current.body ? 1 : 0,
      isDeleted: isDeleted ? 1 : 0,
    })
    .where("id", "=", id)
    .execute();
  await announceDocumentRecord(transaction, documentId, "comment", id);

  const record = await requireComment(queries, documentId, id);
  if (isDeleted) await withdrawCommentNotifications(transaction, record);
  else await notifyOfEdit(transaction, record, current);
  return { record };
}

export const loadComments: RecordLoader<"comment"> = async (queries, ids) =>
  (await selectComments(queries, ids).execute()).map(presentComment);

export const commentWriter: RecordWriter<"comment"> = {
  async find(queries, userId, id) {
    const row = await selectComments(queries, [id]).executeTakeFirst();
    if (!row) return undefined;
    const document = await findDocument(queries, userId, row.documentId);
    return {
      record: presentComment(row),
      lastChangeId: row.lastChangeId,
      isReadable: isAllowed(document?.role ?? null, "read"),
      isPlaceholder: row.authorId === PLACEHOLDER_AUTHOR_ID,
    };
  },
  create: createComment,
  recreate: recreateComment,
  update: updateComment,
};
