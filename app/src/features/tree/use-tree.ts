import type { TreeRow } from "@sheaf/client";
import { useState } from "react";
import { useSnapshot } from "valtio";
import { useLiveQuery } from "../session/use-live-query";
import { useWorkspace } from "../workspace/workspace-store";

const BATCH_SIZE = 50;
/** Batches kept loaded from the first visible one on. */
const LOOKAHEAD_BATCHES = 3;
const NO_ROWS: TreeRow[] = [];

export interface LoadedTree {
  rows: TreeRow[];
  /** The rows in and around the viewport. */
  nearbyRows: TreeRow[];
  isLoading: boolean;
  error: unknown;
  retry(): void;
  onScrollToIndex(index: number): void;
}

/** The visible rows of a space, or with null of what others share, loaded as far as scrolled. */
export function useTree(spaceId: string | null): LoadedTree {
  const expandedIds = [...useSnapshot(useWorkspace().state).expandedIds];
  const [batchIndex, setBatchIndex] = useState(0);
  const [limit, setLimit] = useState(BATCH_SIZE * LOOKAHEAD_BATCHES);
  const neededCount = (batchIndex + LOOKAHEAD_BATCHES) * BATCH_SIZE;
  // Doubling keeps the total work of scrolling to the end linear.
  if (neededCount > limit) setLimit(neededCount * 2);

  const { data, error, retry } = useLiveQuery(
    ["documents"],
    (client) => client.lists.getTree({ spaceId, expandedIds, limit }),
    [spaceId, expandedIds, limit],
  );
  const rows = data?.rows ?? NO_ROWS;
  return {
    rows,
    nearbyRows: rows.slice(Math.max(batchIndex - 1, 0) * BATCH_SIZE, neededCount),
    isLoading: !data && !error,
    error,
    retry,
    onScrollToIndex: (index) => setBatchIndex(Math.floor(index / BATCH_SIZE)),
  };
}
