// Sequence algorithms that the document model and the editor binding share.

/** Binary search. `predicate` must be false for a prefix of `items` and true for the rest. */
export function findPartitionIndex<Item>(
  items: readonly Item[],
  predicate: (item: Item) => boolean,
): number {
  let low = 0;
  let high = items.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (predicate(items[middle]!)) high = middle;
    else low = middle + 1;
  }
  return low;
}

/** The lengths of the common prefix and the common suffix. They never overlap. */
export function measureCommonEnds<Left, Right>(
  left: readonly Left[],
  right: readonly Right[],
  isEqual: (left: Left, right: Right) => boolean = Object.is,
): { prefix: number; suffix: number } {
  const limit = Math.min(left.length, right.length);
  let prefix = 0;
  let suffix = 0;
  while (prefix < limit && isEqual(left[prefix]!, right[prefix]!)) prefix++;
  while (
    prefix + suffix < limit &&
    isEqual(left[left.length - 1 - suffix]!, right[right.length - 1 - suffix]!)
  ) {
    suffix++;
  }
  return { prefix, suffix };
}

export function areSequencesEqual<Item>(
  left: readonly Item[] | undefined,
  right: readonly Item[],
  isEqual: (left: Item, right: Item) => boolean = Object.is,
): boolean {
  return left?.length === right.length && left.every((item, index) => isEqual(item, right[index]!));
}

/** The indexes of a longest strictly increasing subsequence. Undefined values are skipped. */
export function findLongestIncreasing<Value extends string | number>(
  values: readonly (Value | undefined)[],
): Set<number> {
  const tails: number[] = [];
  const predecessors: (number | undefined)[] = [];
  values.forEach((value, index) => {
    if (value === undefined) return;
    const length = findPartitionIndex(tails, (tail) => values[tail]! >= value);
    predecessors[index] = tails[length - 1];
    tails[length] = index;
  });
  const indexes = new Set<number>();
  for (let index = tails.at(-1); index !== undefined; index = predecessors[index]) {
    indexes.add(index);
  }
  return indexes;
}

/** The maximal ranges [from, to) below `length` in which every index satisfies `predicate`. */
export function findRanges(
  length: number,
  predicate: (index: number) => boolean,
): [from: number, to: number][] {
  const ranges: [number, number][] = [];
  for (let to = 0; to < length; to++) {
    const from = to;
    while (to < length && predicate(to)) to++;
    if (to > from) ranges.push([from, to]);
  }
  return ranges;
}

export function splitIntoChunks<Item>(items: readonly Item[], chunkSize: number): Item[][] {
  const chunks: Item[][] = [];
  for (let index = 0; index < items.length; index += chunkSize) {
    chunks.push(items.slice(index, index + chunkSize));
  }
  return chunks;
}
