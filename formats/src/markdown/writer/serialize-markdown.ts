import type { Block } from "@sheaf/core/blocks";
import { gfmToMarkdown } from "mdast-util-gfm";
import { type Options, toMarkdown } from "mdast-util-to-markdown";
import type { WriteOptions } from "../../content/options";
import { splitIntoSlices } from "../../content/slices";
import { type BlockNode, buildBlockTree, continuesList, getNodeWeight } from "../../content/tree";
import { convertSiblings } from "./flow";

const SERIALIZER_OPTIONS: Options = {
  bullet: "-",
  rule: "-",
  extensions: [gfmToMarkdown()],
  // A callout's text follows its marker without a blank line.
  join: [(left) => (left.type === "html" && left.value.startsWith("[!") ? 0 : undefined)],
  // "==" would start a highlight.
  unsafe: [
    { character: "=", after: "=", inConstruct: "phrasing" },
    { character: "=", before: "=", inConstruct: "phrasing" },
  ],
};

/** GFM that `parseMarkdown` reads back, apart from ids and unknown block types. */
export function serializeMarkdown(blocks: readonly Block[], options: WriteOptions = {}): string {
  return [...serializeMarkdownInChunks(blocks, options)].join("");
}

/** The serializer tells two adjacent numbered lists apart only if it sees both. */
function canSerializeApart(last: BlockNode, next: BlockNode): boolean {
  return last.type !== "numbered" || next.type !== "numbered" || continuesList(last, next);
}

/** Like `serializeMarkdown`, but lazy. Each chunk takes a short time to produce. */
export function* serializeMarkdownInChunks(
  blocks: readonly Block[],
  options: WriteOptions,
): Generator<string> {
  let previous: BlockNode | undefined;
  for (const nodes of splitIntoSlices(buildBlockTree(blocks), getNodeWeight, canSerializeApart)) {
    const isInList = previous?.indent === 0 && continuesList(previous, nodes[0]!);
    const separator = previous && !isInList ? "\n" : "";
    const children = convertSiblings(nodes, 0, options);
    yield separator + toMarkdown({ type: "root", children }, SERIALIZER_OPTIONS);
    previous = nodes.at(-1);
  }
}
