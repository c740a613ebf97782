import { type Block, type BlockType, isBlockType, readIndent, readProps } from "@sheaf/core/blocks";
import { computeListNumbers } from "../page/numbering";
import { getBlockWeight } from "./slices";

export interface BlockNode {
  block: Block;
  /** A block of unknown type is written as a paragraph, which keeps its text. */
  type: BlockType;
  indent: number;
  listNumber: number | null;
  /** The deeper blocks that follow, which may be more than one level deeper. */
  children: BlockNode[];
}

/** The items of one list, or any other single block. */
export type BlockGroup = [BlockNode, ...BlockNode[]];

const LIST_TYPES: readonly BlockType[] = ["bullet", "numbered", "checklist"];

export function buildBlockTree(blocks: readonly Block[]): BlockNode[] {
  const listNumbers = computeListNumbers(blocks);
  const roots: BlockNode[] = [];
  let ancestors: BlockNode[] = [];
  blocks.forEach((block, index) => {
    const node: BlockNode = {
      block,
      type: isBlockType(block.type) ? block.type : "paragraph",
      indent: readIndent(block),
      listNumber: listNumbers[index] ?? null,
      children: [],
    };
    ancestors = ancestors.filter((ancestor) => ancestor.indent < node.indent);
    (ancestors.at(-1)?.children ?? roots).push(node);
    ancestors.push(node);
  });
  return roots;
}

/** Including its descendants. */
export function getNodeWeight({ block, children }: BlockNode): number {
  return children.reduce((total, child) => total + getNodeWeight(child), getBlockWeight(block));
}

export function continuesList(first: BlockNode, { type, indent, block }: BlockNode): boolean {
  if (!LIST_TYPES.includes(type) || type !== first.type || indent !== first.indent) return false;
  return type !== "numbered" || readProps(type, block.props).start === null;
}

export function groupListItems(siblings: readonly BlockNode[]): BlockGroup[] {
  const groups: BlockGroup[] = [];
  for (const node of siblings) {
    const group = groups.at(-1);
    if (group && continuesList(group[0], node)) group.push(node);
    else groups.push([node]);
  }
  return groups;
}
