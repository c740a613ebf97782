import Ellipsis from "@lucide/icons/icons/ellipsis";
import EllipsisVertical from "@lucide/icons/icons/ellipsis-vertical";
import Plus from "@lucide/icons/icons/plus";
import { Plugin, type Command, type EditorState, type PluginView } from "prosemirror-state";
import type { EditorView } from "prosemirror-view";
import type { EditorContext } from "../context";
import { createButton, createElement } from "../session/elements";
import { TableGeometry } from "./geometry";
import { addHandleDrag, type HandleDragListener } from "./handle-drag";
import { openLineMenu } from "./line-menu";
import {
  findCellAt,
  findFirstSelectedCell,
  getCellPos,
  insertLine,
  moveLine,
  selectCell,
  setColumnAttrs,
  type Axis,
} from "./table-edits";

/**
 * The handles around the cell under the mouse or, without one, the cell with the caret. They lie
 * outside the editable element, and the stylesheet positions them from the measured variables.
 */
class TableControls implements PluginView {
  readonly #context: EditorContext;
  readonly #view: EditorView;
  readonly #element = createElement("div", "table-controls");
  readonly #listeners = new AbortController();
  readonly #resizeObserver = new ResizeObserver(() => this.#render());
  #hoveredCell: HTMLTableCellElement | null = null;
  #geometry: TableGeometry | null = null;
  #isPressed = false;
  #isMenuOpen = false;

  constructor(context: EditorContext, view: EditorView) {
    this.#context = context;
    this.#view = view;
    this.#element.hidden = true;
    const { paper } = context.frame;
    const options = { signal: this.#listeners.signal, capture: true };
    paper.append(this.#element);
    paper.addEventListener("pointermove", (event) => this.#trackMouse(event), options);
    for (const type of ["scroll", "focusin", "focusout"]) {
      view.dom.addEventListener(type, () => this.#render(), options);
    }
    this.#resizeObserver.observe(view.dom);
  }

  update({ state }: EditorView, oldState: EditorState): void {
    if (!state.selection.eq(oldState.selection)) this.#hoveredCell = null;
    this.#render();
  }

  destroy(): void {
    this.#listeners.abort();
    this.#resizeObserver.disconnect();
    this.#element.remove();
  }

  #addHandles(): void {
    this.#element.append(
      createElement("div", "table-guide"),
      ...this.#createLineButtons("row"),
      ...this.#createLineButtons("column"),
      this.#createResizeHandle(),
    );
  }

  #createLineButtons(axis: Axis): HTMLElement[] {
    const handle = createButton({
      className: `table-handle table-${axis}-handle`,
      label: axis === "row" ? "Row actions" : "Column actions",
      icon: axis === "row" ? EllipsisVertical : Ellipsis,
    });
    this.#addDrag(handle, {
      onClick: () => {
        this.#isMenuOpen = true;
        openLineMenu(this.#context, axis, handle);
      },
      onMove: (point) => this.#showGuide(axis, this.#geometry?.findDropTarget(axis, point).edge),
      onDrop: (point) => {
        const offset = this.#geometry?.findDropTarget(axis, point).offset;
        if (offset) this.#runCommand(moveLine(axis, offset));
      },
    });
    const addButton = createButton({
      className: `table-add table-add-${axis}`,
      label: `Add ${axis}`,
      icon: Plus,
      onClick: () => {
        this.#selectHoveredCell();
        this.#runCommand(insertLine(axis, "end"));
      },
    });
    return [handle, addButton];
  }

  #createResizeHandle(): HTMLElement {
    const handle = createButton({ className: "table-resize", label: "Resize column" });
    this.#addDrag(handle, {
      onMove: ({ x }, start) =>
        this.#showGuide("column", (this.#geometry?.cellEndX ?? 0) + x - start.x),
      onDrop: ({ x }, start) => {
        const widths = this.#geometry?.computeColumnWidths((x - start.x) / this.#measureScale());
        if (widths) this.#runCommand(setColumnAttrs((column) => ({ colwidth: [widths[column]] })));
      },
    });
    return handle;
  }

  #addDrag(handle: HTMLElement, listener: Omit<HandleDragListener, "onPress" | "onRelease">): void {
    addHandleDrag(handle, {
      ...listener,
      onPress: () => {
        this.#isPressed = true;
        this.#selectHoveredCell();
      },
      onRelease: () => {
        this.#isPressed = false;
        delete this.#element.dataset.guide;
      },
    });
  }

  #runCommand(command: Command): void {
    command(this.#view.state, this.#view.dispatch);
  }

  #selectHoveredCell(): void {
    const view = this.#view;
    if (!this.#hoveredCell?.isConnected) return;
    const cell = findCellAt(view.state.doc, view.posAtDOM(this.#hoveredCell, 0));
    view.focus();
    if (cell) view.dispatch(selectCell(view.state.tr, cell));
  }

  #trackMouse({ pointerType, target }: PointerEvent): void {
    if (pointerType !== "mouse" || this.#isPressed || this.#context.overlays.hasPopup) return;
    if (!(target instanceof Element)) return;
    const cell = target.closest("td");
    const isNearTable = target.closest('.table-controls, [data-type="table"]') !== null;
    if (cell === this.#hoveredCell || (!cell && isNearTable)) return;
    this.#hoveredCell = cell;
    this.#render();
  }

  #findActiveCell(): HTMLTableCellElement | null {
    if (this.#hoveredCell?.isConnected) return this.#hoveredCell;
    const cell = findFirstSelectedCell(this.#view.state.selection);
    if (!cell || !(this.#view.hasFocus() || this.#isMenuOpen)) return null;
    const element = this.#view.nodeDOM(getCellPos(cell));
    return element instanceof HTMLTableCellElement ? element : null;
  }

  /** Browsers differ in whether client rectangles include the paper's zoom. */
  #measureScale(): number {
    const { paper } = this.#context.frame;
    return paper.getBoundingClientRect().width / paper.offsetWidth;
  }

  #setLengths(lengths: Record<string, number>): void {
    const scale = this.#measureScale();
    for (const [name, length] of Object.entries(lengths)) {
      this.#element.style.setProperty(name, `${length / scale}px`);
    }
  }

  #showGuide(axis: Axis, coordinate = 0): void {
    if (!this.#geometry) return;
    const { top, left } = this.#geometry.frame;
    this.#element.dataset.guide = axis;
    this.#setLengths({ "--guide": coordinate - (axis === "row" ? top : left) });
  }

  #render(): void {
    this.#isMenuOpen &&= this.#context.overlays.hasPopup;
    const cellElement = this.#findActiveCell();
    this.#geometry = cellElement && new TableGeometry(cellElement);
    this.#element.toggleAttribute("hidden", !this.#geometry);
    if (!this.#geometry) return;
    if (!this.#element.hasChildNodes()) this.#addHandles();
    const { cell, frame, cellEndX, isRightToLeft } = this.#geometry;
    const paper = this.#context.frame.paper.getBoundingClientRect();
    const clampX = (x: number) => Math.min(Math.max(x - frame.left, 0), frame.width);
    this.#setLengths({
      top: frame.top - paper.top,
      left: frame.left - paper.left,
      width: frame.width,
      height: frame.height,
      "--cell-x": (clampX(cell.left) + clampX(cell.right)) / 2,
      "--cell-y": cell.top + cell.height / 2 - frame.top,
      "--cell-end": clampX(cellEndX),
    });
    this.#element.dir = isRightToLeft ? "rtl" : "ltr";
  }
}

export function createTableControlsPlugin(context: EditorContext): Plugin {
  return new Plugin({ view: (view) => new TableControls(context, view) });
}
