import type { AssistantEdit, Passage } from "@sheaf/core/assistant";
import { getBlockText } from "@sheaf/core/blocks";
import type { AssistantScope, AssistantSource } from "@sheaf/core/editor-messages";
import {
  applyTextChanges,
  editFork,
  encodeState,
  insertBlocks,
  sliceRuns,
} from "@sheaf/core/model";
import type { DocumentModel } from "@sheaf/core/model";
import { AllSelection, type EditorState, type Selection } from "prosemirror-state";
import type { Binding } from "../binding/binding";
import {
  findBlockAt,
  findBlockBefore,
  getBlockId,
  isPlainTextblock,
  listSelectedBlocks,
} from "../document/block-queries";

function readPassages(model: DocumentModel, selection: Selection): Passage[] {
  return listSelectedBlocks(selection).flatMap(({ node, pos }) => {
    const blockId = getBlockId(node);
    if (!blockId) return [];
    const block = model.readBlock(blockId);
    const passage = { blockId, type: block.type, props: block.props };
    if (!block.runs) {
      return { ...passage, offset: 0, runs: [{ insert: getBlockText(block) }], isWholeBlock: true };
    }
    const textStart = pos + 1;
    const offset = Math.max(selection.from - textStart, 0);
    const end = Math.min(selection.to - textStart, node.content.size);
    const isWholeBlock = offset === 0 && end === node.content.size;
    return { ...passage, offset, runs: sliceRuns(block.runs, offset, end), isWholeBlock };
  });
}

/** An answer about the whole document goes above the caret's line if that is empty, or else last. */
function findInsertionBlockId({ doc, selection }: EditorState): string | null {
  const caretBlock = findBlockAt(selection.$from);
  const isBlank = caretBlock && isPlainTextblock(caretBlock.node) && !caretBlock.node.content.size;
  const block = findBlockBefore(doc, isBlank ? caretBlock.pos : doc.content.size);
  return block && getBlockId(block.node);
}

/** Remembers the document as the assistant saw it, and applies the answer to that state. */
export class AssistantTarget {
  readonly #binding: Binding;
  #capturedState: Uint8Array | null = null;

  constructor(binding: Binding) {
    this.#binding = binding;
  }

  captureSource(scope: AssistantScope): AssistantSource {
    const { model, state } = this.#binding;
    this.#capturedState = encodeState(model);
    if (scope === "document") {
      const passages = readPassages(model, new AllSelection(state.doc));
      return { passages, afterBlockId: findInsertionBlockId(state) };
    }
    const passages = readPassages(model, state.selection);
    return { passages, afterBlockId: passages.at(-1)?.blockId ?? null };
  }

  /** Returns the ids of the inserted blocks, or null if this session has captured nothing. */
  applyEdit({ rewrites, deletedBlockIds, blocks, afterBlockId }: AssistantEdit): string[] | null {
    if (!this.#capturedState) return null;
    const { model, history } = this.#binding;
    // New words would revive a block that someone has deleted since.
    const liveRewrites = rewrites.filter(
      ({ passage }) => model.store.layout.findBlock(passage.blockId)?.isVisible,
    );
    let insertedIds: string[] = [];
    history.closeStep();
    editFork(model, this.#capturedState, (fork) => {
      for (const { passage, changes } of liveRewrites) {
        applyTextChanges(fork, { id: passage.blockId, offset: passage.offset }, changes);
      }
      if (blocks.length > 0) insertedIds = insertBlocks(fork, blocks, afterBlockId);
      for (const id of deletedBlockIds) fork.deleteBlock(id);
    });
    history.closeStep();
    this.#capturedState = null;
    this.#binding.showModelChanges();
    return insertedIds;
  }
}
