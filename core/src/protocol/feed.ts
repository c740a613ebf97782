// What a device receives. The feed says which documents exist and at which revision;
// a pull then fetches what the device lacks of each.
import type { DocumentSummary } from "../blocks";
import type { Role } from "../permissions";
import type {
  DocumentRecord,
  DocumentScopedRecords,
  RecordEntity,
  Records,
  User,
  UserScopedRecords,
} from "../records";

/** A record's current state. Null means deleted. */
export type RecordState<Entity extends RecordEntity> = {
  [Each in Entity]: { entity: Each; id: string; record: Records[Each] | null };
}[Entity];

export interface FeedDocument {
  record: DocumentRecord;
  role: Role;
  /** Starts at 0. Each content update and each write of a document-scoped record adds 1. */
  revision: number;
  /** The time of the last content update, or of creation. */
  updatedAt: number;
  /** As of the last compaction. Null before the first. */
  summary: DocumentSummary | null;
}

export interface RemovedDocument {
  id: string;
  reason: "revoked" | "purged";
}

/** GET /sync?since=<cursor>. Without `since`, or with another epoch's, it starts from nothing. */
export interface FeedPage {
  /** Opaque. It carries the server's epoch. */
  cursor: string;
  hasMore: boolean;
  user: User;
  /**
   * By owner id, how many blocks the pages that the owner shares with the user may hold in all.
   * An owner whose plan sets no limit is absent.
   */
  blockAllowances: Record<string, number>;
  documents: FeedDocument[];
  removedDocuments: RemovedDocument[];
  records: RecordState<keyof UserScopedRecords>[];
}

/** POST /sync/pull */
export interface PullRequest {
  documents: { id: string; afterRevision: number }[];
}

/** Brings a copy at `afterRevision` up to `revision`. */
export interface PulledDocument {
  id: string;
  revision: number;
  /** Yjs updates in base64: the log after `afterRevision`, or a snapshot and the log after it. */
  updates: string[];
  records: RecordState<keyof DocumentScopedRecords>[];
}

/** Answers a prefix of the request, bounded in bytes. Ask again for the rest. */
export interface PullResponse {
  documents: PulledDocument[];
  /** Unknown to the server or not readable by this user. Only the feed removes a document. */
  unavailableIds: string[];
}
