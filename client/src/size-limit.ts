/** The longest prefix whose sizes sum to at most `maxSize`, but at least the first item. */
export function takeWithinSize<Item extends { size: number }>(
  items: Item[],
  maxSize: number,
): Item[] {
  let totalSize = 0;
  return items.filter(({ size }, index) => {
    totalSize += size;
    return index === 0 || totalSize <= maxSize;
  });
}
