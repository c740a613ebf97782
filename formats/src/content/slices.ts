// A long document is handled in slices, so that no step holds the thread for long.
import { type Block, getRunLength, type Run } from "@sheaf/core/blocks";

/** Weights estimate work, in characters. */
const SLICE_WEIGHT = 32_000;
const BLOCK_WEIGHT = 80;
const RUN_WEIGHT = 20;
const TEXT_CHUNK_LENGTH = 32 * 1024;

function getRunsWeight(runs: readonly Run[]): number {
  return runs.reduce((total, run) => total + RUN_WEIGHT + getRunLength(run), BLOCK_WEIGHT);
}

/** A table cell costs as much as a block. */
export function getBlockWeight({ runs, table }: Block): number {
  const cells = table?.rows.flatMap((row) => row.cells) ?? [];
  return cells.reduce((total, cell) => total + getRunsWeight(cell), getRunsWeight(runs ?? []));
}

export function isSliceFull(weight: number): boolean {
  return weight >= SLICE_WEIGHT;
}

/** Lazy. `canCut` says whether a slice may end between two items. */
export function* splitIntoSlices<Item>(
  items: Iterable<Item>,
  getWeight: (item: Item) => number,
  canCut: (last: Item, next: Item) => boolean = () => true,
): Generator<Item[]> {
  let slice: Item[] = [];
  let weight = 0;
  for (const item of items) {
    if (isSliceFull(weight) && canCut(slice.at(-1)!, item)) {
      yield slice;
      slice = [];
      weight = 0;
    }
    slice.push(item);
    weight += getWeight(item);
  }
  if (slice.length > 0) yield slice;
}

/** Lazy. No chunk ends inside a surrogate pair. */
export function* splitText(text: string): Generator<string> {
  for (let start = 0, end = 0; start < text.length; start = end) {
    end = start + TEXT_CHUNK_LENGTH;
    if ((text.codePointAt(end - 1) ?? 0) > 0xffff) end++;
    yield text.slice(start, end);
  }
}
