// The scroll position and the caret, in terms that survive edits made while the document is closed.
import { Selection } from "prosemirror-state";
import { resolveSelection, saveSelection, type SavedSelection } from "../binding/positions";
import type { EditorContext } from "../context";
import { findBlockById, getBlockId } from "../document/block-queries";
import { findBlockAtY, getBlockRect } from "../drag/block-geometry";
import { isBlockHidden } from "../folding/fold-state";
import { renderChunkAt } from "../plugins/windowing";

const REPORT_DELAY_MS = 200;

interface ViewState {
  /** The first visible block and its distance from the viewport's top. Null at the very top. */
  scroll: { blockId: string; offset: number } | null;
  /** Null if the user has not placed the caret in the body. */
  selection: SavedSelection | null;
}

function readViewState({ binding, frame: { scroller }, view }: EditorContext): ViewState {
  const { top } = scroller.getBoundingClientRect();
  const block = scroller.scrollTop > 0 ? findBlockAtY(view, top) : null;
  const blockId = block && getBlockId(block.node);
  const { doc, selection } = binding.state;
  const isPlaced = view.hasFocus() || !selection.eq(Selection.atStart(doc));
  return {
    scroll: blockId ? { blockId, offset: getBlockRect(view, block).top - top } : null,
    selection: isPlaced ? saveSelection(binding.model, selection) : null,
  };
}

/** On a touch screen, the focus would raise the keyboard. */
function canTakeFocus({ config }: EditorContext): boolean {
  const hasMouse = config.layout === "desktop" && matchMedia("(pointer: fine)").matches;
  return hasMouse && !document.activeElement?.matches("input, textarea");
}

/** Lets the keys scroll a document that opens without a caret, unless they are moving in a list. */
export function focusScroller(context: EditorContext): void {
  const focusOwners = '.editor-scroller, [role="tree"], [role="tablist"], [aria-modal="true"]';
  const owner = document.activeElement?.closest(focusOwners);
  // A list that has just been hidden keeps the focus until the next frame.
  // Older WebKit lacks `checkVisibility`.
  const isOwnerVisible = owner && owner.checkVisibility?.({ opacityProperty: true }) !== false;
  if (isOwnerVisible || !canTakeFocus(context)) return;
  context.frame.scroller.focus({ preventScroll: true });
}

/** `json` is from a "viewState" message. Blocks that no longer exist are ignored. */
export function restoreViewState(context: EditorContext, json: string): void {
  const { binding, frame, view } = context;
  const viewState: ViewState = JSON.parse(json);
  const { doc, tr } = binding.state;
  const selection =
    viewState.selection && resolveSelection(binding.model, doc, viewState.selection);
  const block = viewState.scroll && findBlockById(doc, viewState.scroll.blockId);
  const takesFocus = canTakeFocus(context);
  // Without the focus a range is invisible, yet the assistant would work on it.
  const restoredSelection =
    selection && !takesFocus ? Selection.findFrom(selection.$head, 1, true) : selection;
  if (restoredSelection) tr.setSelection(restoredSelection);
  binding.dispatch(block ? renderChunkAt(tr, block.pos) : tr);

  if (selection && takesFocus) context.focusBody();
  if (!block || !viewState.scroll || isBlockHidden(binding.state, block.pos)) return;
  const offset = getBlockRect(view, block).top - frame.scroller.getBoundingClientRect().top;
  frame.scroller.scrollTop += offset - viewState.scroll.offset;
}

/** Sends the host the view state shortly after it changes, and before the document closes. */
export class ViewStateReporter {
  readonly #context: EditorContext;
  #timer: ReturnType<typeof setTimeout> | undefined;
  #reportedJson: string | undefined;

  constructor(context: EditorContext, signal: AbortSignal, initialJson?: string) {
    this.#context = context;
    this.#reportedJson = initialJson;
    const { scroller } = context.frame;
    scroller.addEventListener("scroll", () => this.scheduleReport(), { signal });
    // The host may hide the editor before it closes the document, and then nothing can be measured.
    scroller.addEventListener("pointerleave", () => this.flushReport(), { signal });
    document.addEventListener("visibilitychange", () => this.flushReport(), { signal });
  }

  scheduleReport(): void {
    clearTimeout(this.#timer);
    this.#timer = setTimeout(() => this.flushReport(), REPORT_DELAY_MS);
  }

  flushReport(): void {
    const { documentId, frame } = this.#context;
    const hasChanges = this.#timer !== undefined;
    clearTimeout(this.#timer);
    this.#timer = undefined;
    if (!hasChanges || !frame.scroller.clientHeight) return;
    const viewState = JSON.stringify(readViewState(this.#context));
    if (viewState !== this.#reportedJson)
      this.#context.send({ type: "viewState", documentId, viewState });
    this.#reportedJson = viewState;
  }
}
