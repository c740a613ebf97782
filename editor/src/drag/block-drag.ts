import { moveBlocks } from "../commands/arrange-blocks";
import type { EditorContext } from "../context";
import { getIndent } from "../document/block-queries";
import { BlockSelection } from "../selection/block-selection";
import { isBlockSelected } from "../selection/commands";
import { createElement } from "../session/elements";
import { getBlockElement, getBlockRect, listVisibleBlocks, type Point } from "./block-geometry";
import { findDropTarget, type DropTarget } from "./drop-target";
import type { DragHandler } from "./pointer-drag";

/** The preview shows the dragged blocks within this distance of the pointer. */
const PREVIEW_RADIUS = 160;

/** Lifts the blocks of the current block selection, and moves them on a drop. */
export class BlockDrag implements DragHandler {
  readonly #context: EditorContext;
  readonly #origin: Point;
  /** Covers the page, so that the press reaches no text or control beneath it. */
  readonly #layer: HTMLElement;
  readonly #preview: HTMLElement;
  readonly #line: HTMLElement;
  readonly #previewTop: number;
  readonly #indent: number;
  #target: DropTarget | null = null;

  constructor(context: EditorContext, origin: Point) {
    const { binding, frame } = context;
    const firstNode = binding.state.selection.$from.nodeAfter;
    this.#context = context;
    this.#origin = origin;
    this.#indent = firstNode?.isBlock ? getIndent(firstNode) : 0;
    this.#layer = frame.page.appendChild(createElement("div", "drag-layer"));
    this.#preview = this.#layer.appendChild(createElement("div", "drag-preview"));
    this.#line = this.#layer.appendChild(createElement("div", "drop-line"));
    this.#previewTop = this.#fillPreview();
    this.#movePreview(origin);
    frame.page.toggleAttribute("data-dragging", true);
  }

  update(point: Point): void {
    const { view, frame, config } = this.#context;
    if (view.isDestroyed) return;
    const style = getComputedStyle(frame.page);
    const indentWidth = parseFloat(style.getPropertyValue("--indent-width")) * config.zoom;
    const indentChange = Math.trunc((point.x - this.#origin.x) / indentWidth);
    this.#target = findDropTarget(view, point.y, this.#indent + indentChange);

    const page = frame.page.getBoundingClientRect();
    const body = view.dom.getBoundingClientRect();
    const inset = Math.min(this.#target.indent * indentWidth, body.width / 2);
    this.#movePreview(point);
    this.#line.style.width = `${body.width - inset}px`;
    this.#line.style.translate = `${body.left + inset - page.left}px ${this.#target.y - page.top}px`;
  }

  finish(isDropped: boolean): void {
    const { binding, frame, view } = this.#context;
    this.#layer.remove();
    frame.page.removeAttribute("data-dragging");
    const { selection, tr } = binding.state;
    const target = this.#target;
    if (!isDropped || !target || view.isDestroyed || !(selection instanceof BlockSelection)) return;
    if (target.isSameGap && target.indent === this.#indent) return;
    binding.dispatch(moveBlocks(tr, selection, target));
  }

  /** Returns the viewport coordinate of the first block that it shows. */
  #fillPreview(): number {
    const { view, config } = this.#context;
    const { y } = this.#origin;
    const blocks = listVisibleBlocks(view).filter((block) => {
      if (!isBlockSelected(view.state.selection, block)) return false;
      const { top, bottom } = getBlockRect(view, block);
      return bottom > y - PREVIEW_RADIUS && top < y + PREVIEW_RADIUS;
    });
    const card = this.#preview.appendChild(createElement("div", "drag-card"));
    card.inert = true;
    card.style.zoom = String(config.zoom);
    for (const block of blocks) {
      const copy = card.appendChild(document.importNode(getBlockElement(view, block), true));
      delete copy.dataset.id;
      delete copy.dataset.selected;
    }
    return blocks[0] ? getBlockRect(view, blocks[0]).top : y;
  }

  #movePreview({ x, y }: Point): void {
    const page = this.#context.frame.page.getBoundingClientRect();
    const body = this.#context.view.dom.getBoundingClientRect();
    const left = body.left + x - this.#origin.x - page.left;
    const top = this.#previewTop + y - this.#origin.y - page.top;
    this.#preview.style.width = `${body.width}px`;
    this.#preview.style.translate = `${left}px ${top}px`;
  }
}
