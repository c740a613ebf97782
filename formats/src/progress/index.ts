export interface Progress {
  stage:
    "unpacking" | "reading" | "converting" | "downloading" | "saving" | "publishing" | "writing";
  completedCount: number;
  totalCount: number;
}

/**
 * Awaited between units of work. It may yield to the event loop, and rejects to cancel the work.
 * Without `progress`, the last one still applies.
 */
export type Checkpoint = (progress?: Progress) => Promise<void>;

/** Runs a generator to its end, with a checkpoint at each pause. */
export async function runWithCheckpoints<Result>(
  steps: Iterator<unknown, Result>,
  checkpoint: Checkpoint,
): Promise<Result> {
  let step = steps.next();
  for (; !step.done; step = steps.next()) await checkpoint();
  return step.value;
}

/** Runs a lazy sequence to its end, with a checkpoint after each item. */
export async function collectWithCheckpoints<Item>(
  items: Iterable<Item>,
  checkpoint: Checkpoint,
): Promise<Item[]> {
  const collected: Item[] = [];
  for (const item of items) {
    collected.push(item);
    await checkpoint();
  }
  return collected;
}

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
