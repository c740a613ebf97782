// The records that sync. Times are milliseconds since the Unix epoch, by the server's clock.
import type { Json } from "../blocks";
import type { Role } from "../permissions";
import type { CommentRecord, ReactionRecord } from "./comments";
import type { NotificationRecord } from "./notifications";
import type { VersionRecord } from "./versions";

export interface User {
  id: string;
  email: string;
  /** Empty until the user has given one. */
  displayName: string;
  plan: "free" | "pro";
  hasPassword: boolean;
  createdAt: number;
}

/** `version` is 1 after creation and grows by exactly 1 with each accepted change. */
interface VersionedRecord {
  id: string;
  version: number;
}

export interface SpaceRecord extends VersionedRecord {
  ownerId: string;
  name: string;
}

export const DOCUMENT_KINDS = ["page", "daily", "template"] as const;
export type DocumentKind = (typeof DOCUMENT_KINDS)[number];

export interface DocumentRecord extends VersionedRecord {
  spaceId: string;
  ownerId: string;
  /** May name a document that the user cannot read. */
  parentId: string | null;
  kind: DocumentKind;
  /** Set for a daily note, whose id is `getDailyNoteId(ownerId, dailyDate)`. */
  dailyDate: string | null;
  sortKey: string;
  /** Set on the trashed root only. */
  deletedAt: number | null;
  createdAt: number;
}

/** One setting of one user, under the id `getPreferenceId(userId, key)`. */
export interface PreferenceRecord extends VersionedRecord {
  key: string;
  value: Json;
}

export interface MemberRecord extends VersionedRecord {
  documentId: string;
  /** Null until the invitation is accepted. */
  userId: string | null;
  email: string;
  displayName: string;
  role: Role;
  /** "paused" gives no access. It lasts from a restore of the server until the owner confirms. */
  status: "invited" | "active" | "paused";
}

/** What an invited user sees before accepting. Its id is the member's. */
export interface InvitationRecord extends VersionedRecord {
  documentId: string;
  documentTitle: string;
  inviterName: string;
  role: Role;
  createdAt: number;
}

/** It reaches only the document's owner. */
export interface PublicLinkRecord extends VersionedRecord {
  documentId: string;
  /** Null while the link is off. */
  token: string | null;
  includesSubPages: boolean;
}

/** Records that reach a user through the feed. */
export interface UserScopedRecords {
  space: SpaceRecord;
  preference: PreferenceRecord;
  invitation: InvitationRecord;
  notification: NotificationRecord;
  publicLink: PublicLinkRecord;
}

/** Records that follow a document's access and arrive with its revisions. */
export interface DocumentScopedRecords {
  member: MemberRecord;
  version: VersionRecord;
  comment: CommentRecord;
  reaction: ReactionRecord;
}

export interface Records extends UserScopedRecords, DocumentScopedRecords {
  document: DocumentRecord;
}
export type RecordEntity = keyof Records;
