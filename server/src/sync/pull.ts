import { isAllowed } from "@sheaf/core/permissions";
import type { PulledDocument, PullRequest, PullResponse } from "@sheaf/core/protocol";
import { expressionBuilder } from "kysely";
import { executeInChunks } from "../database/chunks";
import { groupBy } from "../database/grouping";
import type { Queries, Tables } from "../database/tables";
import { loadRecordStates } from "../records/registry";
import type { Services } from "../services";

interface DocumentPlan {
  id: string;
  revision: number;
  afterRevision: number;
  needsSnapshot: boolean;
  includesVersions: boolean;
}

interface PullPlan {
  /** The length of the request's prefix that this plan covers. */
  answeredCount: number;
  documents: DocumentPlan[];
  unavailableIds: string[];
  /** Their log holds updates from before the user's grant, and so text deleted before it. */
  uncompactedIds: string[];
}

export async function pullDocuments(
  { database, compactor, limits }: Services,
  userId: string,
  request: PullRequest,
): Promise<PullResponse> {
  const readDocuments = (documents: PullRequest["documents"]) =>
    database.readSnapshot(async (queries) => {
      const plan = await planPull(queries, userId, { documents }, limits.pullBytes);
      return { ...plan, documents: await loadDocuments(queries, plan.documents) };
    });

  let result = await readDocuments(request.documents);
  if (result.uncompactedIds.length > 0) {
    await compactor.compactDocuments(result.uncompactedIds);
    result = await readDocuments(request.documents.slice(0, result.answeredCount));
  }
  // A document whose compaction failed is withheld, and does not hold up the others.
  return {
    documents: result.documents,
    unavailableIds: [...result.unavailableIds, ...result.uncompactedIds],
  };
}

async function planPull(
  queries: Queries,
  userId: string,
  request: PullRequest,
  maxBytes: number,
): Promise<PullPlan> {
  const heads = await executeInChunks(
    request.documents.map(({ id }) => id),
    (ids) =>
      queries
        .selectFrom("documentHeads")
        .leftJoin("access", (join) =>
          join
            .onRef("access.documentId", "=", "documentHeads.documentId")
            .on("userId", "=", userId),
        )
        .selectAll("documentHeads")
        .select(["role", "grantRevision"])
        .where("documentHeads.documentId", "in", ids),
  );
  const headsById = new Map(heads.map((head) => [head.documentId, head]));

  const plan: PullPlan = {
    answeredCount: 0,
    documents: [],
    unavailableIds: [],
    uncompactedIds: [],
  };
  let byteCount = 0;
  for (const { id, afterRevision: deviceRevision } of request.documents) {
    if (byteCount >= maxBytes) break;
    plan.answeredCount += 1;
    const head = headsById.get(id);
    if (!head || !isAllowed(head.role, "read")) {
      plan.unavailableIds.push(id);
      continue;
    }
    // A device is ahead of the server only after a restore from a backup. It gets everything.
    const afterRevision = deviceRevision > head.revision ? 0 : deviceRevision;
    if (Math.max(afterRevision, head.snapshotRevision) < (head.grantRevision ?? 0)) {
      plan.uncompactedIds.push(id);
    } else {
      const needsSnapshot = afterRevision < head.snapshotRevision;
      plan.documents.push({
        id,
        revision: head.revision,
        afterRevision,
        needsSnapshot,
        includesVersions: isAllowed(head.role, "useHistory"),
      });
      byteCount += head.logBytes + (needsSnapshot ? head.snapshotBytes : 0);
    }
  }
  return plan;
}

/** Matches each document's rows after its `afterRevision`. */
function matchNewerRows(plans: DocumentPlan[]) {
  const eb = expressionBuilder<Tables, "updates" | "documentRecords">();
  const groups = groupBy(plans, (plan) => plan.afterRevision);
  return eb.or(
    Array.from(groups, ([afterRevision, group]) => {
      const ids = group.map((plan) => plan.id);
      return eb("documentId", "in", ids).and("revision", ">", afterRevision);
    }),
  );
}

async function loadDocuments(queries: Queries, plans: DocumentPlan[]): Promise<PulledDocument[]> {
  if (plans.length === 0) return [];
  const snapshotIds = plans.filter((plan) => plan.needsSnapshot).map((plan) => plan.id);
  const snapshots = await executeInChunks(snapshotIds, (ids) =>
    queries.selectFrom("snapshots").selectAll().where("documentId", "in", ids),
  );
  const isNewer = matchNewerRows(plans);
  const updates = await queries.selectFrom("updates").selectAll().where(isNewer).execute();
  updates.sort((first, second) => first.revision - second.revision);
  const idsWithVersions = new Set(plans.flatMap((plan) => (plan.includesVersions ? plan.id : [])));
  const newerEntries = await queries
    .selectFrom("documentRecords")
    .selectAll()
    .where(isNewer)
    .execute();
  const recordEntries = newerEntries.filter(
    ({ entity, documentId }) => entity !== "version" || idsWithVersions.has(documentId),
  );

  const contentByDocument = groupBy([...snapshots, ...updates], (row) => row.documentId);
  const recordsByDocument = groupBy(
    await loadRecordStates(queries, recordEntries),
    ({ entry }) => entry.documentId,
  );
  return plans.map(({ id, revision }) => ({
    id,
    revision,
    updates: contentByDocument.get(id)?.map(({ data }) => data.toString("base64")) ?? [],
    records: recordsByDocument.get(id)?.map(({ state }) => state) ?? [],
  }));
}
