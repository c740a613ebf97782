import { readIndent, type Block } from "@sheaf/core/blocks";
import type { ClipboardContent } from "@sheaf/core/editor-messages";
import { serializeClipboardHtml } from "@sheaf/formats/html";
import { serializeMarkdown, type WriteOptions } from "@sheaf/formats/markdown";
import type { Node } from "prosemirror-model";
import type { Selection } from "prosemirror-state";
import { CellSelection } from "prosemirror-tables";
import type { EditorContext } from "../context";
import { BLOCK_DEPTH, getIndent, listSelectedBlocks } from "../document/block-queries";
import { readBlockNode } from "../document/conversion";
import { resolvePage } from "../page-links/link-views";

type CopyContext = Pick<EditorContext, "pages" | "config">;

function isInsideTextblock({ $from, $to }: Selection): boolean {
  return $from.parent.isTextblock && $from.sameParent($to);
}

function sliceSelectedNodes(selection: Selection): Node[] {
  const { $from, $to, from, to } = selection;
  if (selection instanceof CellSelection) {
    const table = $from.node(BLOCK_DEPTH);
    const { content } = selection.content();
    return [content.firstChild?.type === table.type ? table : table.copy(content)];
  }
  if (isInsideTextblock(selection)) {
    const node = $from.parent.cut($from.parentOffset, $to.parentOffset);
    const isMultilineCode = node.type.spec.code && node.textContent.includes("\n");
    return [isMultilineCode ? node : node.type.schema.node("paragraph", null, node.content)];
  }
  return listSelectedBlocks(selection).map(({ node, pos }) =>
    node.isTextblock
      ? node.cut(Math.max(from - pos - 1, 0), Math.min(to - pos - 1, node.content.size))
      : node,
  );
}

/** The selected part of each selected block, with the smallest indent reduced to 0. */
export function readSelectedBlocks(selection: Selection): Block[] {
  const nodes = sliceSelectedNodes(selection);
  const baseIndent = nodes.reduce((least, node) => Math.min(least, getIndent(node)), Infinity);
  return nodes.map(readBlockNode).map((block) => ({
    ...block,
    props: { ...block.props, indent: readIndent(block) - baseIndent },
  }));
}

/** The text is Markdown, except for part of one block, which is usually pasted into a field. */
export function serializeSelection(
  selection: Selection,
  { pages, config }: CopyContext,
): ClipboardContent {
  const options: WriteOptions = {
    resolvePage: (target) => resolvePage(pages, target, config.origin),
  };
  const getAtomText = (node: Node) => {
    if (node.type.name !== "page_mention") return node.textContent;
    return resolvePage(pages, { documentId: node.attrs.documentId, blockId: null })?.title ?? "";
  };
  const blocks = readSelectedBlocks(selection);
  return {
    html: serializeClipboardHtml(blocks, options),
    text: isInsideTextblock(selection)
      ? selection.$from.doc.textBetween(selection.from, selection.to, null, getAtomText)
      : serializeMarkdown(blocks, options),
  };
}
