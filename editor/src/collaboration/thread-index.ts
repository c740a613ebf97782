import type { ThreadAnchor } from "@sheaf/core/editor-messages";
import type { LayoutChanges } from "@sheaf/core/model";
import type { Binding } from "../binding/binding";
import { findBlockAt, getBlockId, type BlockEntry } from "../document/block-queries";
import {
  findAnchoredText,
  findCurrentBlock,
  findQuoteInBlock,
  findQuoteInDocument,
} from "./comment-anchors";
import { decodeRange, encodeRange, type Range } from "./ranges";

/** Relative to its block's position, so edits elsewhere keep it valid. From 0 is the block itself. */
type Highlight = Range;

interface IndexedThread extends ThreadAnchor {
  /** Where this device found the quote again, after the stored range collapsed. */
  reattachedRange: string | null;
  /** The blocks with its highlights or, while it is detached, those that last had them. */
  blockIds: string[];
  /** Null while it is detached. */
  start: { blockId: string; offset: number } | null;
}

/** The highlights of each block. An edit places only the threads of the blocks that it changed. */
export class ThreadIndex {
  readonly #binding: Binding;
  readonly #takeModelChanges: () => LayoutChanges;
  readonly #threads = new Map<string, IndexedThread>();
  readonly #highlightsByBlock = new Map<string, Map<string, Highlight[]>>();

  constructor(binding: Binding) {
    this.#binding = binding;
    this.#takeModelChanges = binding.model.store.layout.trackChanges();
  }

  get isEmpty(): boolean {
    return this.#threads.size === 0;
  }

  setThreads(anchors: ThreadAnchor[]): void {
    const ids = new Set(anchors.map(({ id }) => id));
    for (const thread of this.#threads.values()) {
      if (ids.has(thread.id)) continue;
      this.#removeHighlights(thread);
      this.#threads.delete(thread.id);
    }
    for (const anchor of anchors.filter(({ id }) => !this.#threads.has(id))) {
      const thread = {
        ...anchor,
        reattachedRange: null,
        blockIds: anchor.blockId ? [anchor.blockId] : [],
        start: null,
      };
      this.#threads.set(thread.id, thread);
      this.#placeThread(thread);
    }
  }

  /** Call it before reading, and only while the editor's document equals the model. */
  refresh(): void {
    const { contentIds, positionIds } = this.#takeModelChanges();
    const threadIds = [...contentIds, ...positionIds].flatMap((blockId) => [
      ...(this.getHighlights(blockId)?.keys() ?? []),
    ]);
    for (const id of new Set(threadIds)) {
      const thread = this.#threads.get(id);
      if (thread) this.#placeThread(thread);
    }
  }

  /** By thread id. */
  getHighlights(blockId: string): ReadonlyMap<string, Highlight[]> | undefined {
    return this.#highlightsByBlock.get(blockId);
  }

  findBlockId(threadId: string): string | null {
    return this.#threads.get(threadId)?.start?.blockId ?? null;
  }

  /** Searches the whole document for each detached thread's quote, so never call it per key. */
  reattachThreads(): void {
    for (const thread of this.#threads.values()) {
      const range = !thread.start && findQuoteInDocument(this.#binding.state.doc, thread.quote);
      if (!range) continue;
      thread.reattachedRange = encodeRange(this.#binding.model, this.#binding.state.doc, range);
      this.#placeThread(thread);
    }
  }

  listThreadIds(): { attachedIds: string[]; detachedIds: string[] } {
    const threads = [...this.#threads.values()];
    const starts = threads.flatMap(({ id, start }) =>
      start ? { id, ...start, index: this.#binding.model.getBlockIndex(start.blockId) } : [],
    );
    starts.sort((left, right) => left.index - right.index || left.offset - right.offset);
    return {
      attachedIds: starts.map(({ id }) => id),
      detachedIds: threads.filter(({ start }) => !start).map(({ id }) => id),
    };
  }

  #placeThread(thread: IndexedThread): void {
    const {
      model,
      state: { doc },
    } = this.#binding;
    const ranges = this.#findRanges(thread);
    this.#removeHighlights(thread);
    thread.start = null;
    if (ranges.length === 0) {
      thread.blockIds = thread.blockIds.map((id) => model.store.layout.findBlock(id)?.id ?? id);
      for (const blockId of thread.blockIds) this.#addHighlights(blockId, thread, []);
      return;
    }

    thread.blockIds = [];
    for (const { from, to } of ranges) {
      const block = findBlockAt(doc.resolve(from));
      const blockId = block && getBlockId(block.node);
      if (!blockId) continue;
      thread.blockIds.push(blockId);
      thread.start ??= { blockId, offset: from - block.pos };
      this.#addHighlights(blockId, thread, [{ from: from - block.pos, to: to - block.pos }]);
    }
  }

  #findRanges(thread: IndexedThread): Range[] {
    const {
      model,
      state: { doc },
    } = this.#binding;
    if (thread.range === null) {
      const block = findCurrentBlock(model, doc, thread.blockId);
      return block ? [{ from: block.pos, to: block.pos + block.node.nodeSize }] : [];
    }
    for (const range of [thread.range, thread.reattachedRange]) {
      const parts = range ? findAnchoredText(model, doc, range, thread.quote) : [];
      if (parts.length > 0) return parts;
    }

    // Undoing and restoring insert new characters where the old ones were.
    const { from } = decodeRange(model, doc, thread.range);
    const block: BlockEntry | null =
      from === null ? findCurrentBlock(model, doc, thread.blockId) : findBlockAt(doc.resolve(from));
    const match = block && findQuoteInBlock(doc, block, thread.quote, from ?? block.pos);
    if (!match) return [];
    thread.reattachedRange = encodeRange(model, doc, match);
    return [match];
  }

  #addHighlights(blockId: string, { id }: IndexedThread, highlights: Highlight[]): void {
    const byThread = this.#highlightsByBlock.get(blockId) ?? new Map<string, Highlight[]>();
    this.#highlightsByBlock.set(
      blockId,
      byThread.set(id, [...(byThread.get(id) ?? []), ...highlights]),
    );
  }

  #removeHighlights({ id, blockIds }: IndexedThread): void {
    for (const blockId of blockIds) this.#highlightsByBlock.get(blockId)?.delete(id);
  }
}
