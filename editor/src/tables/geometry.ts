// Measurements of a rendered table, in viewport coordinates unless stated otherwise.
import type { Point } from "./handle-drag";
import type { Axis } from "./table-edits";

const MIN_COLUMN_WIDTH = 56;
const MAX_COLUMN_WIDTH = 800;

export class TableGeometry {
  readonly cell: DOMRect;
  /** The visible part of the table. */
  readonly frame: DOMRect;
  readonly isRightToLeft: boolean;
  readonly #cellElement: HTMLTableCellElement;
  readonly #scroller: Element;

  constructor(cellElement: HTMLTableCellElement) {
    this.#cellElement = cellElement;
    this.#scroller = cellElement.closest(".table-scroll")!;
    this.cell = cellElement.getBoundingClientRect();
    this.frame = this.#scroller.getBoundingClientRect();
    this.isRightToLeft = cellElement.closest<HTMLElement>(".block")?.dir === "rtl";
  }

  /** The x of the cell's edge that resizing moves. */
  get cellEndX(): number {
    return this.isRightToLeft ? this.cell.left : this.cell.right;
  }

  /** By how many lines dropping at `point` moves the cell's line, and the x or y of its new edge. */
  findDropTarget(axis: Axis, point: Point): { offset: number; edge: number } {
    const row = this.#cellElement.closest("tr")!;
    const line = axis === "row" ? row : this.#cellElement;
    const lines = Array.from(line.parentElement!.children);
    const spans = lines.map((each) => {
      const { top, bottom, left, right } = each.getBoundingClientRect();
      return axis === "row" ? { min: top, max: bottom } : { min: left, max: right };
    });
    const coordinate = axis === "row" ? point.y : point.x;
    const distances = spans.map(({ min, max }) => Math.max(min - coordinate, coordinate - max));
    const targetIndex = distances.indexOf(Math.min(...distances));
    const sourceIndex = lines.indexOf(line);
    const { min, max } = spans[targetIndex]!;
    return { offset: targetIndex - sourceIndex, edge: min > spans[sourceIndex]!.min ? max : min };
  }

  /** The unzoomed widths of all columns after the cell's edge moved by `deltaX` unzoomed pixels. */
  computeColumnWidths(deltaX: number): number[] {
    const { cells } = this.#cellElement.closest("tr")!;
    const growth = Math.round(this.isRightToLeft ? -deltaX : deltaX);
    const widths = Array.from(cells, (cell) => {
      const width = cell.offsetWidth + (cell === this.#cellElement ? growth : 0);
      return Math.min(Math.max(width, MIN_COLUMN_WIDTH), MAX_COLUMN_WIDTH);
    });
    // A table that fits the page keeps filling it for as long as its last column can give way.
    const { clientWidth, scrollWidth } = this.#scroller;
    const lastWidth = widths.pop()!;
    const remainingWidth = widths.reduce((rest, width) => rest - width, clientWidth);
    const canShrink = scrollWidth <= clientWidth && this.#cellElement.nextSibling !== null;
    const minLastWidth = canShrink ? Math.min(lastWidth, 2 * MIN_COLUMN_WIDTH) : lastWidth;
    return [...widths, Math.max(remainingWidth, minLastWidth)];
  }
}
