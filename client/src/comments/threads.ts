import type { CommentAnchor, CommentRecord } from "@sheaf/core/records";
import { and, eq, ne, sql } from "drizzle-orm";
import { members } from "../database/schema";
import type { Database } from "../database/store";
import { comments, reactions } from "./schema";

export interface ReactionGroup {
  emoji: string;
  userIds: string[];
}

export interface Comment extends CommentRecord {
  reactions: ReactionGroup[];
}

export interface Thread extends CommentAnchor {
  /** The id of its first comment, even if that was deleted. */
  id: string;
  resolved: boolean;
  /** Oldest first, without deleted ones. Never empty. */
  comments: Comment[];
}

function groupReactions(rows: (typeof reactions.$inferSelect)[]): Map<string, ReactionGroup[]> {
  const groupsByComment = new Map<string, ReactionGroup[]>();
  for (const { commentId, emoji, userId } of rows) {
    const groups = groupsByComment.get(commentId) ?? [];
    const group = groups.find((candidate) => candidate.emoji === emoji);
    if (group) group.userIds.push(userId);
    else groups.push({ emoji, userIds: [userId] });
    groupsByComment.set(commentId, groups);
  }
  return groupsByComment;
}

/** Oldest first. Unsent comments come last, whatever the device's clock says. */
export async function readThreads(db: Database, documentId: string): Promise<Thread[]> {
  const [commentRows, reactionRows, memberRows] = await db.batch([
    db
      .select()
      .from(comments)
      .where(eq(comments.documentId, documentId))
      .orderBy(eq(comments.version, 0), comments.createdAt, sql`rowid`),
    db
      .select()
      .from(reactions)
      .where(and(eq(reactions.documentId, documentId), eq(reactions.isActive, true)))
      .orderBy(sql`rowid`),
    db
      .selectDistinct({ userId: members.userId, name: members.displayName })
      .from(members)
      .where(ne(members.displayName, "")),
  ]);
  const reactionsByComment = groupReactions(reactionRows);
  // Member records follow a change of name. A comment has the name from when it was received.
  const namesByUser = new Map(memberRows.map(({ userId, name }) => [userId, name]));

  const threads = new Map<string, Thread>();
  for (const { id, parentCommentId, blockId, range, quote, resolved } of commentRows) {
    if (parentCommentId === null)
      threads.set(id, { id, blockId, range, quote, resolved, comments: [] });
  }
  for (const row of commentRows.filter(({ isDeleted }) => !isDeleted)) {
    threads.get(row.parentCommentId ?? row.id)?.comments.push({
      ...row,
      authorName: namesByUser.get(row.authorId) ?? row.authorName,
      reactions: reactionsByComment.get(row.id) ?? [],
    });
  }
  return [...threads.values()].filter((thread) => thread.comments.length > 0);
}
