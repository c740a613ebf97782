import type { DocumentModel, LayoutChanges } from "@sheaf/core/model";
import type { Schema } from "prosemirror-model";
import { EditorState, Selection, type Plugin, type Transaction } from "prosemirror-state";
import { Mapping, StepMap } from "prosemirror-transform";
import { countBlocks, type BlockEntry } from "../document/block-queries";
import { chooseChunkSize, rebalanceChunks } from "../document/chunks";
import { replaceBlocks } from "../document/patch";
import { writeEdit } from "./editor-to-model";
import { History, type HistoryDirection } from "./history";
import { applyModelChanges, renderDocument } from "./model-to-editor";
import { resolveSelection, saveSelection, type SavedSelection } from "./positions";

const FROM_MODEL = "fromModel";

/** True if `tr` shows a change that the model already has: remote, undone, or new block ids. */
export function isFromModel(tr: Transaction): boolean {
  return tr.getMeta(FROM_MODEL) === true;
}

interface BindingDelegate {
  isComposing(): boolean;
  onStateChange(state: EditorState): void;
  /** Must call `apply`, which applies a batch of remote updates and shows them. */
  wrapRemoteChange(apply: () => void): void;
  /** A remote update threw, so the document has to be opened again. */
  onModelFailure(): void;
}

interface BindingOptions {
  chunkSize?: number;
  undoCaptureTimeout?: number;
}

/** Keeps an editor state and a document model equal. It needs no view. */
export class Binding {
  readonly model: DocumentModel;
  readonly history: History;
  state: EditorState;
  delegate: BindingDelegate = {
    isComposing: () => false,
    onStateChange: () => {},
    onModelFailure: () => {},
    wrapRemoteChange: (apply) => apply(),
  };

  readonly #fixedChunkSize: number | undefined;
  readonly #takeModelChanges: () => LayoutChanges;
  #queuedUpdates: Uint8Array[] = [];

  constructor(model: DocumentModel, schema: Schema, options: BindingOptions = {}) {
    this.model = model;
    this.history = new History(model, options.undoCaptureTimeout);
    this.#fixedChunkSize = options.chunkSize;
    this.#takeModelChanges = model.store.layout.trackChanges();
    this.state = EditorState.create({ doc: renderDocument(model, schema, this.#chunkSize) });
  }

  get #chunkSize(): number {
    return this.#fixedChunkSize ?? chooseChunkSize(this.model.getBlockCount());
  }

  setPlugins(plugins: readonly Plugin[]): void {
    this.state = this.state.reconfigure({ plugins });
  }

  readonly dispatch = (tr: Transaction): void => {
    this.#applyTransaction(tr);
    this.delegate.onStateChange(this.state);
  };

  /** Every remote update must pass through here, never directly to the Y.Doc. */
  receiveUpdates(updates: readonly Uint8Array[]): void {
    this.#queuedUpdates = this.#queuedUpdates.concat(updates);
    this.flushUpdates();
  }

  /**
   * Does nothing during a composition, where a redraw would duplicate text. The model waits as
   * well, because the editor's offsets must stay valid for it.
   */
  flushUpdates(): void {
    if (!this.#queuedUpdates.length || this.delegate.isComposing()) return;
    this.delegate.wrapRemoteChange(() => {
      const selection = saveSelection(this.model, this.state.selection);
      const updates = this.#queuedUpdates.splice(0);
      if (!updates.every((update) => this.model.applyUpdate(update))) {
        return this.delegate.onModelFailure();
      }
      const tr = this.#createModelTransaction(selection);
      if (tr.docChanged) this.dispatch(tr);
    });
  }

  applyHistoryStep(direction: HistoryDirection): void {
    const current = saveSelection(this.model, this.state.selection);
    const restored = this.history.applyStep(direction, this.state.selection);
    const tr = this.#createModelTransaction(restored ?? current);
    if (tr.docChanged) this.dispatch(tr.scrollIntoView());
  }

  /** Shows the blocks that a direct write to the model has changed. */
  showModelChanges(): void {
    const tr = this.#createModelTransaction(null);
    if (tr.docChanged) this.dispatch(tr);
  }

  #createModelTransaction(savedSelection: SavedSelection | null): Transaction {
    const { tr } = this.state;
    applyModelChanges(tr, this.model, this.#takeModelChanges());
    rebalanceChunks(tr, this.#chunkSize);
    const selection = savedSelection && resolveSelection(this.model, tr.doc, savedSelection);
    if (selection && !selection.eq(tr.selection)) tr.setSelection(selection);
    return this.#markFromModel(tr);
  }

  #applyTransaction(tr: Transaction): void {
    const { selection } = this.state;
    const { state, transactions } = this.state.applyTransaction(tr);
    this.state = state;
    // Edits that plugins append are written together with `tr`, since the documents in between
    // have no valid ids.
    const edits = transactions.filter((each) => each.docChanged && !isFromModel(each));
    const [firstEdit] = edits;
    if (!firstEdit) {
      if (!isFromModel(tr) && !selection.eq(state.selection)) this.history.closeStep();
      return;
    }
    const maps = edits.flatMap((edit) => edit.mapping.maps).filter((map) => map !== StepMap.empty);
    const identifiedBlocks = this.history.recordEdit(firstEdit, selection, () =>
      writeEdit(this.model, firstEdit.before, state.doc, new Mapping(maps)),
    );
    this.#completeEdit(identifiedBlocks);
  }

  /** Gives new blocks their ids, and shows whatever the model made of the edit. */
  #completeEdit(identifiedBlocks: BlockEntry[]): void {
    const { tr } = this.state;
    replaceBlocks(tr, identifiedBlocks);
    if (!this.delegate.isComposing()) rebalanceChunks(tr, this.#chunkSize);
    applyModelChanges(tr, this.model, this.#takeModelChanges());
    if (!tr.docChanged) return;
    if (!countBlocks(tr.before)) tr.setSelection(Selection.atStart(tr.doc));
    this.#applyTransaction(this.#markFromModel(tr));
  }

  /** Also keeps the stored marks, which any step would clear. */
  #markFromModel(tr: Transaction): Transaction {
    return tr.setMeta(FROM_MODEL, true).setStoredMarks(this.state.storedMarks);
  }
}
