import type { Binding } from "../../binding/binding";
import type { HistoryDirection } from "../../binding/history";

const BOARD_ID_KEY = "whiteboardId";

/** The page's undo history, limited to the steps that were made on one whiteboard's canvas. */
export class BoardHistory {
  readonly #binding: Binding;
  readonly #boardId: string;

  constructor(binding: Binding, boardId: string) {
    this.#binding = binding;
    this.#boardId = boardId;
    binding.history.closeStep();
    binding.history.undoManager.on("stack-item-added", this.#labelStep);
  }

  /** Runs `write` as one update and one undo step. */
  recordStep(write: () => void): void {
    this.closeStep();
    this.#binding.model.transact(write);
    this.closeStep();
  }

  closeStep(): void {
    this.#binding.history.closeStep();
  }

  canApplyStep(direction: HistoryDirection): boolean {
    const stack = this.#binding.history.undoManager[`${direction}Stack`];
    return stack.at(-1)?.meta.get(BOARD_ID_KEY) === this.#boardId;
  }

  applyStep(direction: HistoryDirection): void {
    // Yjs skips a step that collaborators have overwritten. It must not reach the page's steps.
    const stack = this.#binding.history.undoManager[`${direction}Stack`];
    const lastOtherIndex = stack.findLastIndex(
      ({ meta }) => meta.get(BOARD_ID_KEY) !== this.#boardId,
    );
    const otherSteps = stack.splice(0, lastOtherIndex + 1);
    this.#binding.applyHistoryStep(direction);
    stack.unshift(...otherSteps);
  }

  destroy(): void {
    this.closeStep();
    this.#binding.history.undoManager.off("stack-item-added", this.#labelStep);
  }

  readonly #labelStep = ({ stackItem }: { stackItem: { meta: Map<unknown, unknown> } }): void => {
    stackItem.meta.set(BOARD_ID_KEY, this.#boardId);
  };
}
