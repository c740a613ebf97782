// A user's feed is their `access` and `userRecords` rows, ordered by commit number and then id.
import type { FeedPage } from "@sheaf/core/protocol";
import type { User } from "@sheaf/core/records";
import { readEpoch } from "../backup/epoch";
import { executeInChunks } from "../database/chunks";
import type { Queries, Tables } from "../database/tables";
import { parseSummary, presentDocument } from "../documents/tree";
import { readBlockAllowances } from "../plans/block-allowances";
import { loadRecordStates } from "../records/registry";

interface FeedPosition {
  commitNumber: number;
  id: string;
}

const CURSOR_PATTERN = /^(?<epoch>[^.]+)\.(?<commitNumber>\d{1,15})\.(?<id>[0-9a-f-]*)$/;

function parseCursor(cursor: string, epoch: string): FeedPosition {
  const parts = CURSOR_PATTERN.exec(cursor)?.groups;
  if (parts?.epoch !== epoch) return { commitNumber: 0, id: "" };
  return { commitNumber: Number(parts.commitNumber), id: parts.id ?? "" };
}

function comparePositions(first: FeedPosition, second: FeedPosition): number {
  return (
    first.commitNumber - second.commitNumber ||
    Number(first.id > second.id) - Number(first.id < second.id)
  );
}

/** `queries` must see one snapshot, or a commit between two statements could be skipped. */
export async function readFeedPage(
  queries: Queries,
  user: User,
  cursor: string,
  pageSize: number,
): Promise<FeedPage> {
  const epoch = await readEpoch(queries);
  const start = parseCursor(cursor, epoch);
  const accessEntries = await queries
    .selectFrom("access")
    .selectAll()
    .select("documentId as id")
    .where("userId", "=", user.id)
    .where((eb) =>
      eb(eb.refTuple("commitNumber", "documentId"), ">", eb.tuple(start.commitNumber, start.id)),
    )
    .orderBy("commitNumber")
    .orderBy("documentId")
    .limit(pageSize + 1)
    .execute();
  const recordEntries = await queries
    .selectFrom("userRecords")
    .selectAll()
    .select("recordId as id")
    .where("userId", "=", user.id)
    .where((eb) =>
      eb(eb.refTuple("commitNumber", "recordId"), ">", eb.tuple(start.commitNumber, start.id)),
    )
    .orderBy("commitNumber")
    .orderBy("recordId")
    .limit(pageSize + 1)
    .execute();

  const positions: FeedPosition[] = [...accessEntries, ...recordEntries].sort(comparePositions);
  const end = positions.slice(0, pageSize).at(-1) ?? start;
  const isOnPage = (position: FeedPosition) => comparePositions(position, end) <= 0;
  const records = await loadRecordStates(queries, recordEntries.filter(isOnPage));
  return {
    cursor: `${epoch}.${end.commitNumber}.${end.id}`,
    hasMore: positions.length > pageSize,
    user,
    blockAllowances: await readBlockAllowances(queries, user.id),
    ...(await loadFeedDocuments(queries, accessEntries.filter(isOnPage))),
    records: records.map(({ state }) => state),
  };
}

type FeedDocuments = Pick<FeedPage, "documents" | "removedDocuments">;

async function loadFeedDocuments(
  queries: Queries,
  entries: Tables["access"][],
): Promise<FeedDocuments> {
  const rows = await executeInChunks(
    entries.map((entry) => entry.documentId),
    (ids) =>
      queries
        .selectFrom("documents")
        .innerJoin("documentHeads", "documentId", "id")
        .selectAll("documents")
        .select(["revision", "snapshotRevision", "updatedAt", "originallyEditedAt"])
        .where("id", "in", ids),
  );
  const rowsById = new Map(rows.map((row) => [row.id, row]));

  const page: FeedDocuments = { documents: [], removedDocuments: [] };
  for (const { documentId, role, grantRevision } of entries) {
    const row = rowsById.get(documentId);
    if (!row || role === null) {
      page.removedDocuments.push({ id: documentId, reason: row ? "revoked" : "purged" });
      continue;
    }
    // A summary from before the grant may quote text that was deleted before the grant.
    const summary = row.snapshotRevision < grantRevision ? null : parseSummary(row);
    page.documents.push({
      record: presentDocument(row),
      role,
      revision: row.revision,
      // The first revision of an imported note is its content, not an edit.
      updatedAt: (row.revision <= 1 ? row.originallyEditedAt : null) ?? row.updatedAt,
      summary,
    });
  }
  return page;
}
