import { listAssetReferences } from "@sheaf/core/assets";
import type { DocumentContent, DocumentSummary } from "@sheaf/core/blocks";
import { loadDoc, openDocumentModel, projectSummary, readContent } from "@sheaf/core/model";
import * as Y from "yjs";
import { projectAssignments, type Assignment } from "../tasks/project-assignments";

export interface SnapshotInput {
  snapshot: Uint8Array | null;
  updates: { revision: number; data: Uint8Array }[];
}

export interface Snapshot {
  data: Uint8Array;
  summary: DocumentSummary;
  assignments: Assignment[];
  assetIds: string[];
  /** The updates that could not be applied, and that the snapshot leaves out. */
  failedRevisions: number[];
}

export interface SnapshotBuilder {
  build(input: SnapshotInput): Promise<Snapshot>;
  decodeContent(updates: Uint8Array[]): Promise<DocumentContent>;
  close(): Promise<void>;
}

/** Null when the updates do not apply, or when their snapshot does not load to the same state. */
function tryMerge({ snapshot, updates }: SnapshotInput): Uint8Array | null {
  const log = updates.map((update) => update.data);
  try {
    const document = loadDoc(snapshot ? [snapshot, ...log] : log);
    const data = Y.encodeStateAsUpdate(document);
    const reloadedState = Y.decodeStateVector(Y.encodeStateVector(loadDoc([data])));
    const state = Y.decodeStateVector(Y.encodeStateVector(document));
    const isComplete = [...state].every(
      ([client, clock]) => (reloadedState.get(client) ?? 0) >= clock,
    );
    return isComplete ? data : null;
  } catch {
    return null;
  }
}

/** Bisects for the first update that makes the merge fail. */
function findFailingIndex({ snapshot, updates }: SnapshotInput): number {
  let passingCount = 0;
  let failingCount = updates.length;
  while (failingCount - passingCount > 1) {
    const count = Math.floor((passingCount + failingCount) / 2);
    if (tryMerge({ snapshot, updates: updates.slice(0, count) })) passingCount = count;
    else failingCount = count;
  }
  return passingCount;
}

/** Merges a log into its snapshot. Passing through a Y.Doc discards the deleted text. */
export function buildSnapshot(input: SnapshotInput): Snapshot {
  const remaining = { snapshot: input.snapshot, updates: [...input.updates] };
  const failedRevisions: number[] = [];
  let data = tryMerge(remaining);
  while (!data) {
    const [failed] = remaining.updates.splice(findFailingIndex(remaining), 1);
    if (!failed) throw new Error("The stored snapshot does not load");
    failedRevisions.push(failed.revision);
    data = tryMerge(remaining);
  }
  const model = openDocumentModel([data]);
  const { blocks, page } = readContent(model);
  return {
    data,
    summary: projectSummary(model),
    assignments: projectAssignments(model),
    assetIds: listAssetReferences(blocks, page.cover).map(({ assetId }) => assetId),
    failedRevisions,
  };
}

export function decodeContent(updates: Uint8Array[]): DocumentContent {
  return readContent(openDocumentModel(updates));
}

/** Builds on the calling thread: no start-up cost, but a large document blocks the server. */
export function createInlineSnapshotBuilder(): SnapshotBuilder {
  return {
    build: async (input) => buildSnapshot(input),
    decodeContent: async (updates) => decodeContent(updates),
    close: () => Promise.resolve(),
  };
}
