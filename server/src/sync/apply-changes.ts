// The one write function behind the sync routes and the document socket.
import type { ChangeResult, RecordChange } from "@sheaf/core/protocol";
import { sql } from "kysely";
import type { Logger } from "pino";
import { appendUpdates, type ContentWrite } from "../content/append-updates";
import type { WriteTransaction } from "../database/store";
import { RequestError } from "../http/errors";
import { applyRecordChange } from "../records/apply-change";
import type { Limits } from "../settings/tuning";
import type { ParsedChange } from "./parse-change";
import { presentFailure } from "./results";

/** Changes of one sender, which apply in order. */
export interface Submission {
  userId: string;
  connectionId?: string;
  changes: ParsedChange[];
  /** The ids that were answered "retry" earlier in the same request. */
  blockedIds?: Set<string>;
}

/** Returns the results of each submission. */
export async function applyChanges(
  transaction: WriteTransaction,
  submissions: Submission[],
  { limits, logger }: { limits: Limits; logger: Logger },
): Promise<ChangeResult[][]> {
  // Content is written in bulk, and waits until a record change could alter its result.
  const deferredWrites: ContentWrite[] = [];
  const deferredIds = new Set<string>();
  function flushContent(): Promise<void> {
    deferredIds.clear();
    return appendUpdates(transaction, deferredWrites.splice(0), limits.documentBytes);
  }

  const resultLists: ChangeResult[][] = [];
  for (const { userId, connectionId, changes, blockedIds } of submissions) {
    const results: ChangeResult[] = [];
    resultLists.push(results);
    for (const [index, change] of changes.entries()) {
      const setResult = (result: ChangeResult) => {
        results[index] = result;
        if (result.status === "retry") blockedIds?.add(change.id);
      };
      if (change.entity !== "content" && (change.version > 0 || deferredIds.has(change.id))) {
        await flushContent();
      }
      if (blockedIds?.has(change.id)) {
        setResult({ changeId: change.changeId, status: "retry", code: "blocked" });
      } else if (change.entity === "content") {
        deferredWrites.push({ userId, connectionId, change, setResult });
        deferredIds.add(change.id);
      } else {
        setResult(await applyInSavepoint(transaction, userId, change, logger));
      }
    }
  }
  await flushContent();
  return resultLists;
}

/** A change that fails leaves no row and no event, and the transaction continues. */
async function applyInSavepoint(
  transaction: WriteTransaction,
  userId: string,
  change: RecordChange,
  logger: Logger,
): Promise<ChangeResult> {
  const { queries, events } = transaction;
  const eventCount = events.length;
  let result: ChangeResult;
  await sql`savepoint record_change`.execute(queries);
  try {
    result = await applyRecordChange(transaction, userId, change);
  } catch (error) {
    if (error instanceof RequestError) {
      result = presentFailure(change.changeId, error);
    } else {
      logger.error({ err: error, entity: change.entity }, "A record change failed");
      result = { changeId: change.changeId, status: "retry", code: "unavailable" };
    }
    await sql`rollback to savepoint record_change`.execute(queries);
    events.length = eventCount;
  }
  await sql`release savepoint record_change`.execute(queries);
  return result;
}
