// A new entity is one line in each table that applies to it. The compiler names a missing line.
import type { RecordState } from "@sheaf/core/protocol";
import type { DocumentScopedRecords, UserScopedRecords, WritableEntity } from "@sheaf/core/records";
import { commentWriter, loadComments } from "../comments/comment-entity";
import { loadReactions, reactionWriter } from "../comments/reaction-entity";
import { executeInChunks } from "../database/chunks";
import { groupBy } from "../database/grouping";
import type { Queries } from "../database/tables";
import { documentWriter } from "../documents/document-entity";
import { loadNotifications, notificationWriter } from "../inbox/notification-entity";
import { loadVersions, versionWriter } from "../history/version-entity";
import { loadPreferences, preferenceWriter } from "../preferences/preference-entity";
import { loadPublicLinks } from "../public-links/public-links";
import { loadInvitations } from "../sharing/invitations";
import { loadMembers } from "../sharing/members";
import { loadSpaces, spaceWriter } from "../spaces/space-entity";
import type { RecordLoader, RecordWriter } from "./entity";

type ScopedEntity = keyof UserScopedRecords | keyof DocumentScopedRecords;

const RECORD_LOADERS: { [Entity in ScopedEntity]: RecordLoader<Entity> } = {
  space: loadSpaces,
  preference: loadPreferences,
  invitation: loadInvitations,
  member: loadMembers,
  version: loadVersions,
  comment: loadComments,
  reaction: loadReactions,
  notification: loadNotifications,
  publicLink: loadPublicLinks,
};

export const RECORD_WRITERS: { [Entity in WritableEntity]: RecordWriter<Entity> } = {
  space: spaceWriter,
  document: documentWriter,
  preference: preferenceWriter,
  version: versionWriter,
  comment: commentWriter,
  reaction: reactionWriter,
  notification: notificationWriter,
};

/** Pairs each index entry with the current state of its record, in one query an entity. */
export async function loadRecordStates<Entry extends { entity: ScopedEntity; recordId: string }>(
  queries: Queries,
  entries: Entry[],
): Promise<{ entry: Entry; state: RecordState<Entry["entity"]> }[]> {
  const results = [];
  for (const [entity, group] of groupBy(entries, (entry) => entry.entity)) {
    const loadRecords: RecordLoader<ScopedEntity> = RECORD_LOADERS[entity];
    const records = await executeInChunks(
      group.map((entry) => entry.recordId),
      (ids) => ({ execute: () => loadRecords(queries, ids) }),
    );
    const recordsById = new Map(records.map((record) => [record.id, record]));
    for (const entry of group) {
      const state = { entity, id: entry.recordId, record: recordsById.get(entry.recordId) ?? null };
      results.push({ entry, state: state as RecordState<Entry["entity"]> });
    }
  }
  return results;
}
