import type { ChangeResult } from "@sheaf/core/protocol";
import { splitIntoChunks } from "@sheaf/core/sequences";
import { RequestError } from "../http/errors";
import type { Services } from "../services";
import { MAX_CHANGE_ID_LENGTH, parseChange, type ParsedChange } from "./parse-change";
import { deferRefusal, listAwaitedOwnerIds } from "./paused-changes";
import { presentFailure } from "./results";

/** A large request spans several commits, so that other people's edits commit in between. */
const CHANGES_PER_SUBMISSION = 100;

/** Applies unvalidated changes in order, and returns one result for each. */
export async function pushChanges(
  { changeQueue, database: { queries } }: Services,
  userId: string,
  inputs: unknown[],
): Promise<ChangeResult[]> {
  const awaitedOwnerIds = await listAwaitedOwnerIds(queries, userId);
  const blockedIds = new Set<string>();
  const results: ChangeResult[] = [];
  for (const chunk of splitIntoChunks(inputs, CHANGES_PER_SUBMISSION)) {
    const changes: ParsedChange[] = [];
    const refusalsByIndex = new Map<number, ChangeResult>();
    for (const [index, input] of chunk.entries()) {
      try {
        changes.push(parseChange(input));
      } catch (error) {
        if (!(error instanceof RequestError)) throw error;
        refusalsByIndex.set(index, presentFailure(readChangeId(input), error));
      }
    }
    const chunkResults =
      changes.length > 0 ? await changeQueue.submit({ userId, changes, blockedIds }) : [];
    for (const [index, change] of changes.entries()) {
      const result = await deferRefusal(queries, awaitedOwnerIds, change, chunkResults[index]!);
      if (result.status === "retry") blockedIds.add(change.id);
      chunkResults[index] = result;
    }
    for (const [index, refusal] of refusalsByIndex) chunkResults.splice(index, 0, refusal);
    results.push(...chunkResults);
  }
  return results;
}

function readChangeId(input: unknown): string {
  const changeId = (input as { changeId?: unknown } | null)?.changeId;
  return typeof changeId === "string" ? changeId.slice(0, MAX_CHANGE_ID_LENGTH) : "";
}
