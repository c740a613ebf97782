import type { Block } from "@sheaf/core/blocks";
import { gfmToMarkdown } from "mdast-util-gfm";
import { type Options, toMarkdown } from "mdast-util-to-markdown";
import type { WriteOptions } from "../../content/options";
import { buildBlockTree } from "../../content/tree";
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

/** GFM that `parseMarkdown` reads back, apart from ids, column widths and unknown block types. */
export function serializeMarkdown(blocks: readonly Block[], options: WriteOptions = {}): string {
  const children = convertSiblings(buildBlockTree(blocks), 0, options);
  return toMarkdown({ type: "root", children }, SERIALIZER_OPTIONS);
}
