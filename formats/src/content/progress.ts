export interface Progress {
  stage:
    | "unpacking"
    | "reading"
    | "converting"
    | "downloading"
    | "copying"
    | "saving"
    | "committing"
    | "writing";
  completedCount: number;
  totalCount: number;
}

/** Awaited between units of work. It may yield to the event loop, and rejects to cancel the work. */
export type Checkpoint = (progress: Progress) => Promise<void>;

/** Iterates over `items`, with a checkpoint before each. */
export async function forEachWithProgress<Item>(
  items: readonly Item[],
  stage: Progress["stage"],
  checkpoint: Checkpoint,
  visit: (item: Item) => unknown,
): Promise<void> {
  for (const [completedCount, item] of items.entries()) {
    await checkpoint({ stage, completedCount, totalCount: items.length });
    await visit(item);
  }
}
