// The read rule: how pieces link into trees, and how a tree flattens into blocks.
import { compareStrings, deriveOrderKey } from "./keys";
import { readDefaultKey, readPlacement, type BlockRecord, type Placement } from "./records";
import type { Segment } from "./streams";

/** One segment of a stream, or one block without text. */
export interface Piece {
  id: string;
  /** Null when a marker arrived before its record, or the record is malformed. */
  record: BlockRecord | null;
  segment: Segment | null;
  /** The piece before this one in its stream. */
  predecessor: Piece | null;
  /** Set on the first piece of a stream. */
  lastInStream: Piece | null;
  link: Link;
  block: LayoutBlock | null;
}

/** A root at `key`, or a child of `parent`. */
export interface Link {
  parent?: Piece | null;
  key?: string;
  /** The piece extends its parent's block instead of starting one. */
  continuesBlock?: boolean;
  isJoin?: boolean;
  isCycleCut?: boolean;
}

export interface LayoutBlock {
  id: string;
  tree: Tree;
  /** Above 0, the block has no order key of its own and follows the tree's root. */
  indexInTree: number;
  pieces: Piece[];
  isVisible: boolean;
  /** The index among visible blocks. `Layout` maintains it. */
  index: number;
}

export interface Tree {
  id: string;
  key: string;
  blocks: LayoutBlock[];
  /** The `at` values that would store how this tree's conflicts were resolved. */
  inferredPlacements: [id: string, at: Placement][];
}

/** Names the end of a segment in a way that survives a concurrent split of that segment. */
export function getSegmentEnd({ nextId, ownerId }: Segment): string {
  return nextId ?? `$${ownerId}`;
}

function findPieceEndingAt(end: string, pieces: Map<string, Piece>): Piece | null | undefined {
  return end.startsWith("$")
    ? pieces.get(end.slice(1))?.lastInStream
    : pieces.get(end)?.predecessor;
}

export function readLink(piece: Piece, pieces: Map<string, Piece>): Link {
  const at = readPlacement(piece.record);
  if (typeof at === "string") return { key: at };
  if (at && at !== true && piece.segment) {
    const parent = findPieceEndingAt(at.after, pieces);
    return { parent, key: at.key, continuesBlock: Boolean(parent), isJoin: true };
  }
  if (piece.predecessor && !at) return { parent: piece.predecessor, continuesBlock: true };
  const key = readDefaultKey(piece.record, piece.id);
  return key ? { key } : { parent: piece.predecessor };
}

/** `pieces` must include the parent of each of its members. The result is unsorted. */
export function buildTrees(pieces: ReadonlySet<Piece>): Tree[] {
  cutCycles(pieces);
  const roots: Piece[] = [];
  const children = new Map<Piece, Piece[]>();
  for (const piece of pieces) {
    const { parent } = piece.link;
    if (!parent) roots.push(piece);
    else if (children.has(parent)) children.get(parent)!.push(piece);
    else children.set(parent, [piece]);
  }
  return roots.map((root) => flattenTree(root, children));
}

/** "A joins B" merged with "B joins A" has no root, which would hide both blocks. */
function cutCycles(pieces: ReadonlySet<Piece>): void {
  const visitedFrom = new Map<Piece, Piece>();
  for (const start of pieces) {
    if (!start.link.parent) continue;
    let piece = start;
    while (piece.link.parent && !visitedFrom.has(piece)) {
      visitedFrom.set(piece, start);
      piece = piece.link.parent;
    }
    if (visitedFrom.get(piece) !== start) continue;
    const cycle = [piece];
    for (let next = piece.link.parent!; next !== piece; next = next.link.parent!) cycle.push(next);
    // Stream order is acyclic, so every cycle contains a join.
    const root = cycle
      .filter(({ link }) => link.isJoin)
      .reduce((smallest, member) => (member.id < smallest.id ? member : smallest));
    root.link = { key: root.link.key, isCycleCut: true };
  }
}

function compareSiblings(left: Piece, right: Piece): number {
  const rank = Number(!left.link.continuesBlock) - Number(!right.link.continuesBlock);
  return rank || compareStrings(left.id, right.id);
}

function createLayoutBlock(tree: Tree, head: Piece): LayoutBlock {
  const indexInTree = tree.blocks.length;
  return { id: head.id, tree, indexInTree, pieces: [head], isVisible: false, index: -1 };
}

function flattenTree(root: Piece, children: Map<Piece, Piece[]>): Tree {
  const key = root.link.key ?? deriveOrderKey("a0", root.id);
  const tree: Tree = { id: root.id, key, blocks: [], inferredPlacements: [] };
  tree.blocks = [createLayoutBlock(tree, root)];
  if (root.link.isCycleCut) tree.inferredPlacements.push([root.id, key]);
  const stack = children.get(root)?.sort(compareSiblings).reverse();
  if (!stack) return tree;

  let previous = root;
  for (let piece = stack.pop(); piece; piece = stack.pop()) {
    const { id, link } = piece;
    if (link.continuesBlock) {
      tree.blocks.at(-1)!.pieces.push(piece);
      if (link.parent !== previous) {
        const after = getSegmentEnd(previous.segment!);
        tree.inferredPlacements.push([id, { after, key: link.key ?? deriveOrderKey(key, id) }]);
      }
    } else {
      tree.blocks.push(createLayoutBlock(tree, piece));
    }
    previous = piece;
    const siblings = children.get(piece)?.sort(compareSiblings);
    siblings?.reverse().forEach((sibling) => stack.push(sibling));
  }
  return tree;
}
