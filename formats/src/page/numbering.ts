import { type Block, readIndent, readProps } from "@sheaf/core/blocks";

/**
 * The number of each block, or null for one that is not a numbered item. Deeper blocks don't
 * interrupt a list; any other block ends it.
 */
export function computeListNumbers(
  blocks: readonly Pick<Block, "type" | "props">[],
): (number | null)[] {
  const numberByIndent: (number | null)[] = [];
  return blocks.map((block) => {
    const indent = readIndent(block);
    numberByIndent.length = indent + 1;
    const number =
      block.type === "numbered"
        ? (readProps("numbered", block.props).start ?? (numberByIndent[indent] ?? 0) + 1)
        : null;
    numberByIndent[indent] = number;
    return number;
  });
}

const LETTERS = "abcdefghijklmnopqrstuvwxyz";

/** The value of `data-number`: digits and letters alternate by indent. */
export function formatListNumber(number: number, indent: number): string {
  const letter = indent % 2 === 1 ? LETTERS[number - 1] : undefined;
  return letter ?? String(number);
}

/** The value of `data-lines`: one line number for each line of `code`. */
export function formatLineNumbers(code: string): string {
  return code
    .split("\n")
    .map((_line, index) => index + 1)
    .join("\n");
}
