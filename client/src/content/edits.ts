import type { ProjectionDelta } from "@sheaf/core/blocks";

export interface Edit {
  sessionId: string;
  /** Its number in the session. If it fails, the sync state is "unsaved" until a retry succeeds. */
  sequence?: number;
  documentId: string;
  /** From the `OpenResult` whose bytes the edit builds on. */
  generation: string;
  /** Empty if only the projection changed, after remote updates. */
  updates: Uint8Array[];
  /** Null if it is no longer known. The projection is then rebuilt. */
  projection: ProjectionDelta | null;
}

function mergeDeltas(first: ProjectionDelta, second: ProjectionDelta): ProjectionDelta {
  const secondIds = new Set([...second.changedRows.map(({ id }) => id), ...second.removedBlockIds]);
  return {
    summary: second.summary ?? first.summary,
    changedRows: first.changedRows
      .filter(({ id }) => !secondIds.has(id))
      .concat(second.changedRows),
    removedBlockIds: first.removedBlockIds
      .filter((id) => !secondIds.has(id))
      .concat(second.removedBlockIds),
  };
}

/** One edit with the effect of both. Null unless both are local edits of one editor's content. */
export function mergeEdits(first: Edit, second: Edit): Edit | null {
  const isSameContent = (["sessionId", "documentId", "generation"] as const).every(
    (field) => first[field] === second[field],
  );
  const areBothLocal = first.updates.length > 0 && second.updates.length > 0;
  if (!isSameContent || !areBothLocal || !first.projection || !second.projection) return null;
  return {
    ...first,
    updates: first.updates.concat(second.updates),
    projection: mergeDeltas(first.projection, second.projection),
  };
}
