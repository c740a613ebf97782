import { createUndoManager, type DocumentModel } from "@sheaf/core/model";
import type { Selection, Transaction } from "prosemirror-state";
import { ReplaceStep } from "prosemirror-transform";
import type { UndoManager } from "yjs";
import { saveSelection, type SavedSelection } from "./positions";

export type HistoryDirection = "undo" | "redo";

/** True for a cut, paste or drop. ProseMirror also gives typing a `uiEvent`, namely "input". */
export function isTransfer(tr: Transaction): boolean {
  return ["cut", "paste", "drop"].includes(tr.getMeta("uiEvent"));
}

/** True for an edit that types or deletes within one textblock. */
function isTyping(tr: Transaction): boolean {
  const [step] = tr.steps;
  if (tr.steps.length > 1 || !(step instanceof ReplaceStep) || isTransfer(tr)) return false;
  const $from = tr.before.resolve(step.from);
  return $from.parent.isTextblock && step.to <= $from.end() && !step.slice.openStart;
}

/** Undo and redo of this device's edits. Each step remembers the selection that preceded it. */
export class History {
  readonly undoManager: UndoManager;
  readonly #model: DocumentModel;
  #selectionBeforeWrite: SavedSelection | null = null;

  constructor(model: DocumentModel, captureTimeout?: number) {
    this.#model = model;
    this.undoManager = createUndoManager(model, captureTimeout);
    this.undoManager.on("stack-item-added", ({ stackItem }) => {
      stackItem.meta.set(this, this.#selectionBeforeWrite);
    });
  }

  /** Runs `write` for the edit `tr`. Continuous typing is one step; any other edit is its own. */
  recordEdit<Result>(tr: Transaction, selection: Selection, write: () => Result): Result {
    const isSeparateStep = !isTyping(tr);
    if (isSeparateStep) this.closeStep();
    const result = this.#writeWithSelection(selection, write);
    if (isSeparateStep) this.closeStep();
    return result;
  }

  /** Makes the next edit start a new step. */
  closeStep(): void {
    this.undoManager.stopCapturing();
  }

  /** Returns the selection to restore. The opposite step will restore `selection`. */
  applyStep(direction: HistoryDirection, selection: Selection): SavedSelection | null {
    const stackItem = this.#writeWithSelection(selection, () => this.undoManager[direction]());
    return stackItem?.meta.get(this) ?? null;
  }

  #writeWithSelection<Result>(selection: Selection, write: () => Result): Result {
    this.#selectionBeforeWrite = saveSelection(this.#model, selection);
    const result = write();
    this.#selectionBeforeWrite = null;
    return result;
  }
}
