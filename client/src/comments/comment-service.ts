import { getDisplayName } from "@sheaf/core/accounts";
import { isAllowed } from "@sheaf/core/permissions";
import {
  commentBodySchema,
  commentFieldsSchema,
  emojiSchema,
  getReactionId,
  type CommentAnchor,
  type CommentRecord,
  type Mention,
  type WritableFields,
} from "@sheaf/core/records";
import type { AccountService } from "../account/account-service";
import { ClientError } from "../api";
import type { ClientContext } from "../context";
import type { Transaction } from "../database/store";
import { requireDocument } from "../documents/queries";
import { loadRecord } from "../records/local-record";
import { parseInput } from "../validation";
import { readThreads, type Thread } from "./threads";

export interface CommentText {
  body: string;
  mentions?: Mention[];
}

interface NewComment extends CommentText {
  id: string;
  documentId: string;
  /** The thread to reply to. */
  threadId?: string;
  /** What a new thread is about. By default, the whole page. */
  anchor?: CommentAnchor;
}

async function requireComment(tx: Transaction, id: string) {
  const record = await loadRecord(tx, "comment", id);
  if (!record.current) throw new ClientError("gone", "That comment is no longer available");
  if (record.isLost) {
    throw new ClientError(
      "missing",
      "That comment isn’t back on the server until its author signs in",
    );
  }
  return { record, comment: record.current };
}

/** Everything here works offline. Topic: comments. */
export class CommentService {
  readonly #context: ClientContext;
  readonly #account: AccountService;

  constructor(context: ClientContext, account: AccountService) {
    this.#context = context;
    this.#account = account;
  }

  /** Authors' names also follow the topic "members". */
  async listThreads(documentId: string): Promise<Thread[]> {
    return readThreads(this.#context.store.db, documentId);
  }

  async add({ id, documentId, threadId, anchor, body, mentions = [] }: NewComment): Promise<void> {
    const { store, clock, userId } = this.#context;
    const authorName = getDisplayName(await this.#account.getUser());
    const fields = {
      documentId,
      parentCommentId: threadId ?? null,
      blockId: anchor?.blockId ?? null,
      range: anchor?.range ?? null,
      quote: anchor?.quote ?? "",
      body: parseInput(commentBodySchema, body),
      mentions,
    };
    const draft: CommentRecord = {
      ...fields,
      id,
      version: 0,
      authorId: userId,
      authorName,
      resolved: false,
      isEdited: false,
      isDeleted: false,
      createdAt: clock.now(),
    };

    await store.write(async (tx) => {
      await requireDocument(tx.db, documentId);
      if (threadId) await requireComment(tx, threadId);
      const record = await loadRecord(tx, "comment", id);
      if (!record.current)
        record.create(draft, parseInput(commentFieldsSchema, fields), clock.now());
    });
  }

  async edit(id: string, { body, mentions = [] }: CommentText): Promise<void> {
    await this.#changeOwnComment(id, parseInput(commentFieldsSchema, { body, mentions }));
  }

  /** The replies of others stay. */
  async delete(id: string): Promise<void> {
    await this.#changeOwnComment(id, { isDeleted: true });
  }

  async setResolved(threadId: string, resolved: boolean): Promise<void> {
    await this.#context.store.write(async (tx) => {
      const { record, comment } = await requireComment(tx, threadId);
      if (comment.resolved !== resolved) record.update({ resolved }, this.#context.clock.now());
    });
  }

  async setReaction(commentId: string, emoji: string, isActive: boolean): Promise<void> {
    const { store, clock, userId } = this.#context;
    const id = getReactionId(commentId, userId, parseInput(emojiSchema, emoji));
    await store.write(async (tx) => {
      const { comment } = await requireComment(tx, commentId);
      const record = await loadRecord(tx, "reaction", id);
      if ((record.current?.isActive ?? false) === isActive) return;
      const fields = { documentId: comment.documentId, commentId, emoji, isActive };
      if (record.current) record.update({ isActive }, clock.now());
      else record.create({ ...fields, id, version: 0, userId }, fields, clock.now());
    });
  }

  async #changeOwnComment(id: string, fields: WritableFields<"comment">): Promise<void> {
    const { store, clock, userId } = this.#context;
    await store.write(async (tx) => {
      const { record, comment } = await requireComment(tx, id);
      const { role } = await requireDocument(tx.db, comment.documentId);
      if (!isAllowed(role, "changeComment", { isAuthor: comment.authorId === userId })) {
        throw new ClientError("forbidden", "You can only change your own comments");
      }
      record.update(fields, clock.now());
    });
  }
}
