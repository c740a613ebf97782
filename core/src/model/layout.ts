// Caches the result of the read rule. A write only invalidates; the next read rebuilds the
// affected trees.
import * as Y from "yjs";
import { areSequencesEqual, findPartitionIndex } from "../sequences";
import { compareOrder } from "./keys";
import { isOwnerId, isRecordPresent, readRecord, type Placement } from "./records";
import { isSameRun, readSegments, type Segment } from "./streams";
import { TableCache } from "./table-cache";
import { readTableGrid } from "./table-records";
import { buildTrees, readLink, type LayoutBlock, type Link, type Piece, type Tree } from "./trees";
import { hasVisibleElement } from "./whiteboard-records";

export interface LayoutChanges {
  /** Blocks whose type, props, content or visibility may have changed. */
  contentIds: Set<string>;
  /** Ids that may have moved, or stopped being a block. */
  positionIds: Set<string>;
  hasOrderChanged: boolean;
}

/** Above this many changed trees, one sort is cheaper than a splice for each. */
const SPLICE_LIMIT = 32;
const UNLINKED: Link = {};

function createChanges(): LayoutChanges {
  return { contentIds: new Set(), positionIds: new Set(), hasOrderChanged: false };
}

export class Layout {
  readonly #records: Y.Map<unknown>;
  readonly #pieces = new Map<string, Piece>();
  #sortedTrees: Tree[] = [];
  readonly #treesWithInferences = new Set<Tree>();
  readonly #piecesMissingJoinTarget = new Set<Piece>();
  #visibleBlocks: LayoutBlock[] | null = null;
  readonly tables = new TableCache();

  readonly #staleOwnerIds = new Set<string>();
  readonly #staleLinks = new Set<Piece>();
  readonly #staleContent = new Set<Piece>();
  readonly #trackedChanges: LayoutChanges[] = [];

  constructor(records: Y.Map<unknown>) {
    this.#records = records;
    records.forEach((record, id) => {
      if (isOwnerId(id)) this.#readOwner(id, record);
    });
  }

  /** The record was added, replaced or removed. */
  invalidateRecord(id: string): void {
    const piece = this.#pieces.get(id);
    if (piece) piece.record = readRecord(this.#records, id);
    this.invalidateStream(id);
    this.invalidateField(id, "at");
  }

  invalidateStream(ownerId: string): void {
    if (isOwnerId(ownerId)) this.#staleOwnerIds.add(ownerId);
  }

  invalidateField(id: string, field: string): void {
    this.tables.invalidateField(id, field);
    const piece = this.#pieces.get(id);
    if (!piece) return; // It is read in full when its stream is.
    this.#staleContent.add(piece);
    if (field === "at" || field === "key") this.#staleLinks.add(piece);
  }

  /** The block that contains the piece `id`. After a join, that block has another id. */
  findBlock(id: string): LayoutBlock | null {
    this.#refresh();
    return this.#pieces.get(id)?.block ?? null;
  }

  /** The only full pass, once per structural edit. It copies references and nothing else. */
  getVisibleBlocks(): readonly LayoutBlock[] {
    this.#refresh();
    if (this.#visibleBlocks) return this.#visibleBlocks;
    const blocks: LayoutBlock[] = [];
    const addIfVisible = (block: LayoutBlock) => {
      if (block.isVisible) block.index = blocks.push(block) - 1;
    };
    this.#sortedTrees.forEach((tree) => tree.blocks.forEach(addIfVisible));
    return (this.#visibleBlocks = blocks);
  }

  getInferredPlacements(): [id: string, at: Placement][] {
    this.#refresh();
    return [...this.#treesWithInferences].flatMap((tree) => tree.inferredPlacements);
  }

  /** Returns a function that reports what changed since its previous call. */
  trackChanges(): () => LayoutChanges {
    this.#refresh();
    const index = this.#trackedChanges.push(createChanges()) - 1;
    return () => {
      this.#refresh();
      const changes = this.#trackedChanges[index]!;
      this.#trackedChanges[index] = createChanges();
      return changes;
    };
  }

  #refresh(): void {
    if (this.#staleOwnerIds.size) {
      for (const ownerId of this.#staleOwnerIds) this.#rereadOwner(ownerId);
      this.#staleOwnerIds.clear();
      for (const piece of this.#piecesMissingJoinTarget) this.#staleLinks.add(piece);
      this.#piecesMissingJoinTarget.clear();
    }
    if (this.#staleLinks.size) this.#rebuildTrees();
    if (this.#staleContent.size) this.#updateVisibility();
  }

  #readOwner(ownerId: string, record: unknown): void {
    if (!(record instanceof Y.Text)) {
      this.#updatePiece(ownerId, null, null).lastInStream = null;
      return;
    }
    let last: Piece | null = null;
    for (const segment of readSegments(ownerId, record)) {
      last = this.#updatePiece(segment.id, segment, last);
    }
    this.#pieces.get(ownerId)!.lastInStream = last;
  }

  #rereadOwner(ownerId: string): void {
    const oldSegments: Segment[] = [];
    let oldPiece = this.#pieces.get(ownerId)?.lastInStream;
    for (; oldPiece; oldPiece = oldPiece.predecessor) oldSegments.push(oldPiece.segment!);

    if (this.#records.has(ownerId)) this.#readOwner(ownerId, this.#records.get(ownerId));
    else this.#removePiece(ownerId);
    for (const segment of oldSegments) {
      if (this.#pieces.get(segment.id)?.segment === segment) this.#removePiece(segment.id);
    }
  }

  #updatePiece(id: string, segment: Segment | null, predecessor: Piece | null): Piece {
    let piece = this.#pieces.get(id);
    if (!piece) {
      const record = readRecord(this.#records, id);
      piece = { id, record, segment, predecessor, lastInStream: null, link: UNLINKED, block: null };
      this.#pieces.set(id, piece);
      this.#staleLinks.add(piece);
      return piece;
    }
    if (piece.segment?.nextId !== segment?.nextId || piece.predecessor !== predecessor) {
      this.#staleLinks.add(piece);
    }
    if (!areSequencesEqual(piece.segment?.runs, segment?.runs ?? [], isSameRun)) {
      this.#staleContent.add(piece);
    }
    piece.segment = segment;
    piece.predecessor = predecessor;
    return piece;
  }

  /** Only a misbehaving peer deletes a record or a marker. */
  #removePiece(id: string): void {
    const piece = this.#pieces.get(id);
    if (piece) this.#staleLinks.add(piece);
    this.#pieces.delete(id);
  }

  #rebuildTrees(): void {
    // The set grows during iteration, until it covers every tree that a piece left or entered.
    const pieces = this.#staleLinks;
    const oldTrees = new Set<Tree>();
    for (const piece of pieces) {
      const tree = piece.block?.tree;
      if (tree && !oldTrees.has(tree)) {
        oldTrees.add(tree);
        this.#treesWithInferences.delete(tree);
        for (const block of tree.blocks) block.pieces.forEach((member) => pieces.add(member));
      }
      for (const changes of this.#trackedChanges) changes.positionIds.add(piece.id);
      if (this.#pieces.get(piece.id) !== piece) {
        pieces.delete(piece);
        this.#staleContent.delete(piece);
        continue;
      }
      piece.link = readLink(piece, this.#pieces);
      if (piece.link.parent) pieces.add(piece.link.parent);
      else if (piece.link.isJoin) this.#piecesMissingJoinTarget.add(piece);
    }
    const newTrees = buildTrees(pieces);
    pieces.clear();
    for (const tree of newTrees) this.#adoptTree(tree);
    this.#replaceTrees(oldTrees, newTrees);
    this.#invalidateOrder();
  }

  #adoptTree(tree: Tree): void {
    if (tree.inferredPlacements.length) this.#treesWithInferences.add(tree);
    for (const block of tree.blocks) {
      const head = block.pieces[0]!;
      if (head.block && areSequencesEqual(head.block.pieces, block.pieces)) {
        block.isVisible = head.block.isVisible;
      } else {
        block.isVisible = isBlockVisible(block);
        for (const changes of this.#trackedChanges) changes.contentIds.add(block.id);
      }
      for (const piece of block.pieces) piece.block = block;
    }
  }

  #replaceTrees(oldTrees: Set<Tree>, newTrees: Tree[]): void {
    const trees = this.#sortedTrees;
    if (oldTrees.size + newTrees.length > SPLICE_LIMIT) {
      const keptTrees = trees.filter((tree) => !oldTrees.has(tree));
      this.#sortedTrees = keptTrees.concat(newTrees).sort(compareOrder);
      return;
    }
    const findIndex = (tree: Tree) =>
      findPartitionIndex(trees, (other) => compareOrder(other, tree) >= 0);
    for (const tree of oldTrees) trees.splice(findIndex(tree), 1);
    for (const tree of newTrees) trees.splice(findIndex(tree), 0, tree);
  }

  #updateVisibility(): void {
    for (const piece of this.#staleContent) {
      const block = piece.block!;
      const isVisible = isBlockVisible(block);
      if (isVisible !== block.isVisible) this.#invalidateOrder();
      block.isVisible = isVisible;
      for (const changes of this.#trackedChanges) changes.contentIds.add(block.id);
    }
    this.#staleContent.clear();
  }

  #invalidateOrder(): void {
    this.#visibleBlocks = null;
    for (const changes of this.#trackedChanges) changes.hasOrderChanged = true;
  }
}

/** Text takes precedence over deletion, so words typed into a deleted block are kept. */
function isBlockVisible({ pieces }: LayoutBlock): boolean {
  const { record } = pieces[0]!;
  if (!record || pieces.some(({ segment }) => segment?.length)) return true;
  if (!pieces[0]!.segment && record instanceof Y.Map) {
    const atomType = record.get("atom");
    if (typeof atomType !== "string") return !record.get("deleted");
    if (atomType === "whiteboard") return isRecordPresent(record) || hasVisibleElement(record);
    if (atomType === "table") {
      const { rows, columns, hasText } = readTableGrid(record);
      if (!rows.length || !columns.length) return false;
      if (hasText) return true;
    }
  }
  return isRecordPresent(record);
}
