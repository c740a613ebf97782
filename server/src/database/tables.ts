// The rows of every table. Times are milliseconds since the Unix epoch.
import type { Role } from "@sheaf/core/permissions";
import type { BillingInterval, Plan } from "@sheaf/core/plans";
import type {
  CommentRecord,
  DocumentKind,
  DocumentScopedRecords,
  MemberRecord,
  NotificationRecord,
  PublicLinkRecord,
  ReactionRecord,
  RecordEntity,
  User,
  UserScopedRecords,
  VersionRecord,
} from "@sheaf/core/records";
import type { SupportRequest } from "@sheaf/core/support";
import type { Generated, Kysely } from "kysely";

/** SQLite has no boolean type. */
export type SqlBoolean = 0 | 1;

interface WritableRecordColumns {
  id: string;
  version: number;
  /** The last accepted change, so that its repetition is recognised. */
  lastChangeId: string | null;
}

/** A record's fields as columns. */
type Columns<Record> = {
  [Name in keyof Record]: Record[Name] extends boolean ? SqlBoolean : Record[Name];
};

export interface Tables {
  migrations: { name: string };
  /** One row. Every write transaction locks it, so `commitNumber` order is commit order. */
  serverState: {
    commitNumber: number;
    epoch: string;
    signingSecret: string;
    defaultPlan: Generated<Plan>;
    /** The epoch of the backup that was last restored, and the system time of that restore. */
    restoredEpoch: string | null;
    restoredAt: Generated<number>;
  };
  /** The events of recent commits, for the other server processes. */
  commitLog: { commitNumber: number; events: string; createdAt: number };
  /** Written by rate-limiter-flexible, on PostgreSQL only. `expire` is system time. */
  rateLimits: { key: string; points: number; expire: number | null };
  /** Unsent mail, as JSON. `dueAt` and `expiresAt` are system time. */
  mails: {
    id: string;
    mail: string;
    failureCount: number;
    dueAt: number;
    expiresAt: number | null;
  };
  /** The file store keys of the removal markers that are not written yet. */
  pendingRemovalMarkers: { key: string };
  users: Omit<User, "hasPassword"> & { passwordHash: string | null };
  sessions: {
    id: string;
    userId: string;
    deviceName: string;
    createdAt: number;
    lastSeenAt: number;
  };
  signInCodes: { email: string; codeHash: string; expiresAt: number; attemptCount: number };
  /** The feed's index of user-scoped records. */
  userRecords: {
    userId: string;
    entity: keyof UserScopedRecords;
    recordId: string;
    commitNumber: number;
  };
  /** The pull's index of document-scoped records. */
  documentRecords: {
    documentId: string;
    entity: keyof DocumentScopedRecords;
    recordId: string;
    revision: number;
  };
  tombstones: { entity: RecordEntity; id: string; ownerId: string };
  spaces: WritableRecordColumns & { ownerId: string; name: string };
  preferences: WritableRecordColumns & { userId: string; key: string; value: string };
  documents: WritableRecordColumns & {
    spaceId: string;
    ownerId: string;
    parentId: string | null;
    kind: DocumentKind;
    dailyDate: string | null;
    sortKey: string;
    /** 1 at the top level. */
    depth: number;
    deletedAt: number | null;
    /** The document or one of its ancestors has `deletedAt`. */
    isInTrash: SqlBoolean;
    createdAt: number;
    /** The `DocumentSummary` of the snapshot, as JSON. */
    summary: string | null;
  };
  /** The counters that each edit changes, in a narrow row of their own. */
  documentHeads: {
    documentId: string;
    revision: Generated<number>;
    /** The last revision that was a content update. */
    contentRevision: Generated<number>;
    snapshotRevision: Generated<number>;
    /** The last revision that the readers' feeds announce. */
    feedRevision: Generated<number>;
    snapshotBytes: Generated<number>;
    logBytes: Generated<number>;
    /** No process starts a background compaction before this time. */
    leaseExpiresAt: Generated<number>;
    updatedAt: number;
    /** When an imported note was last edited in the app that it came from. */
    originallyEditedAt: number | null;
  };
  updates: { documentId: string; revision: number; data: Buffer };
  /** Updates that compaction could not apply. They are kept, but never served. */
  quarantinedUpdates: Tables["updates"];
  snapshots: { documentId: string; data: Buffer };
  /** The sizes are null until the upload is complete. At `expiresAt`, a file without assets is deleted. */
  files: {
    id: string;
    originalBytes: number | null;
    displayBytes: number | null;
    /** The original can hold a photo's location, whichever type of block names it. */
    isImage: Generated<SqlBoolean>;
    /** A recording that public links don't serve, because its location can't be erased. */
    isWithheld: Generated<SqlBoolean>;
    expiresAt: number | null;
  };
  /** At `expiresAt`, an asset without uses is deleted. */
  assets: { documentId: string; assetId: string; fileId: string; expiresAt: number | null };
  /** The assets that a session could read until it lost `documentId`, and may still copy. */
  assetClaims: Tables["assets"] & { sessionId: string; expiresAt: number };
  /** `referrer` is "content/<document id>" or "version/<version id>". */
  assetUses: { referrer: string; documentId: string; assetId: string };
  versions: WritableRecordColumns &
    Omit<VersionRecord, "authorName"> & {
      /** The document's owner, whose plan decides the retention. */
      ownerId: string;
      receivedAt: number;
      snapshot: Buffer;
    };
  /** Until when all of a present or former Pro user's versions are kept. */
  historyGrace: { userId: string; expiresAt: number };
  /** The assigned tasks of each snapshot, so that an assignee is notified once. */
  assignments: { documentId: string; blockId: string; userId: string };
  access: {
    userId: string;
    documentId: string;
    /** Null once revoked or purged. The row stays, so that the feed reports the removal. */
    role: Role | null;
    commitNumber: number;
    /** The `contentRevision` at the grant. The user never receives the log up to it. */
    grantRevision: number;
  };
  comments: WritableRecordColumns &
    Columns<Omit<CommentRecord, "authorName" | "mentions">> & { mentions: string };
  reactions: WritableRecordColumns & Columns<ReactionRecord>;
  notifications: WritableRecordColumns &
    Columns<NotificationRecord> & {
      userId: string;
      commentId: string | null;
      /** Null once the notification is read or mailed. */
      mailDueAt: number | null;
    };
  publicLinks: Columns<PublicLinkRecord>;
  members: Omit<MemberRecord, "displayName" | "status"> & {
    documentTitle: string;
    inviterName: string;
    /** It came from a backup and gives no access, since it may have been removed after that. */
    isPaused: SqlBoolean;
    createdAt: number;
  };
  /** Users to whom the operator has given Pro. */
  proGrants: { userId: string };
  customers: {
    userId: string;
    customerId: string;
    /** Null, like `periodEnd`, without a subscription. */
    interval: BillingInterval | null;
    periodEnd: number | null;
    isCancelled: SqlBoolean;
    /** The commit number taken just before this state was read from the provider. */
    readNumber: number;
  };
  /** The documents that have blocks which count against a plan, as of their last snapshot. */
  blockCounts: { documentId: string; ownerId: string; blockCount: number };
  /** `month` is "YYYY-MM", in UTC. */
  aiUsage: { userId: string; month: string; count: number };
  aiReservations: { id: string; userId: string; month: string; expiresAt: number };
  supportMessages: SupportRequest & { userId: string; createdAt: number };
}

export type Queries = Kysely<Tables>;
