import { array, boolean, number, object, string } from "yup";
import { deriveId } from "../ids";
import { LIMIT_MESSAGES, LIMITS } from "../limits";
import { idSchema } from "./fields";

export const MAX_BLOCK_ID_LENGTH = 200;
export const MAX_RANGE_LENGTH = 1000;
export const MAX_QUOTE_LENGTH = 500;
const MAX_MENTION_COUNT = 100;
const MAX_MENTION_NAME_LENGTH = 254;
/** Pictographs, with their skin tones, flag letters, joiners and variation selectors. */
const EMOJI_PATTERN =
  /^(?:\p{Extended_Pictographic}|\p{Emoji_Modifier}|\p{Regional_Indicator}|\u200d|\ufe0f){1,10}$/u;

/** What a thread is about. A reply has a null `blockId`, and so has a thread on the whole page. */
export interface CommentAnchor {
  blockId: string | null;
  /** Yjs relative positions, as the editor encodes them. Null for a block without text. */
  range: string | null;
  /** The start of the text, as it was when the thread began. */
  quote: string;
}

/** The comment's body contains `@` and `name`. */
export type Mention = { userId: string; name: string };

export interface CommentRecord extends CommentAnchor {
  id: string;
  version: number;
  documentId: string;
  /** The first comment of the thread. Null in that comment. */
  parentCommentId: string | null;
  authorId: string;
  authorName: string;
  body: string;
  mentions: Mention[];
  resolved: boolean;
  isEdited: boolean;
  /** The record stays, without its body, so that replies written meanwhile keep their thread. */
  isDeleted: boolean;
  createdAt: number;
}

/** Its id is `getReactionId(...)`, so a reaction that is taken back stays, inactive. */
export interface ReactionRecord {
  id: string;
  version: number;
  documentId: string;
  commentId: string;
  userId: string;
  emoji: string;
  isActive: boolean;
}

export function getReactionId(commentId: string, userId: string, emoji: string): string {
  return deriveId(userId, `reaction/${commentId}/${emoji}`);
}

export const commentBodySchema = string()
  .trim()
  .required("Write a comment")
  .max(LIMITS.commentLength, LIMIT_MESSAGES.commentLength);

export const emojiSchema = string()
  .strict()
  .required()
  .matches(EMOJI_PATTERN, "A reaction must be an emoji");

/** `documentId`, `parentCommentId` and the anchor are ignored after the create. */
export const commentFieldsSchema = object({
  documentId: idSchema.optional(),
  parentCommentId: idSchema.optional().nullable(),
  blockId: string().strict().nullable().max(MAX_BLOCK_ID_LENGTH),
  range: string().strict().nullable().max(MAX_RANGE_LENGTH),
  quote: string().strict().max(MAX_QUOTE_LENGTH),
  body: commentBodySchema.optional().min(1, "Write a comment"),
  mentions: array(
    object({ userId: idSchema, name: string().strict().required().max(MAX_MENTION_NAME_LENGTH) }),
  ).max(MAX_MENTION_COUNT, `A comment can mention at most ${MAX_MENTION_COUNT} people`),
  resolved: boolean().strict(),
  isDeleted: boolean().strict(),
  /** Read only by a "restore". */
  createdAt: number().strict().integer().min(0),
});

export const reactionFieldsSchema = object({
  documentId: idSchema.optional(),
  commentId: idSchema.optional(),
  emoji: emojiSchema.optional(),
  isActive: boolean().strict(),
});
