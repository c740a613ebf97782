import ArrowDown from "@lucide/icons/icons/arrow-down";
import ArrowLeft from "@lucide/icons/icons/arrow-left";
import ArrowRight from "@lucide/icons/icons/arrow-right";
import ArrowUp from "@lucide/icons/icons/arrow-up";
import MoveHorizontal from "@lucide/icons/icons/move-horizontal";
import PanelTop from "@lucide/icons/icons/panel-top";
import Plus from "@lucide/icons/icons/plus";
import TextAlignCenter from "@lucide/icons/icons/text-align-center";
import TextAlignEnd from "@lucide/icons/icons/text-align-end";
import TextAlignStart from "@lucide/icons/icons/text-align-start";
import Trash from "@lucide/icons/icons/trash";
import X from "@lucide/icons/icons/x";
import type { Command } from "prosemirror-state";
import type { EditorContext } from "../context";
import type { Anchor } from "../overlays/anchors";
import { openMenu, type MenuItem } from "../overlays/menu";
import { getTableDirection } from "./direction";
import {
  countLines,
  deleteLine,
  deleteTable,
  findFirstSelectedCell,
  insertLine,
  moveLine,
  setColumnAttrs,
  toggleHeaderRow,
  type Axis,
  type CellLocation,
} from "./table-edits";

type LineMenuItem = Omit<MenuItem, "run"> & { command: Command };

const ABOVE = { side: "above", direction: "up", icon: ArrowUp };
const BELOW = { side: "below", direction: "down", icon: ArrowDown };
const LEFT = { side: "left", direction: "left", icon: ArrowLeft };
const RIGHT = { side: "right", direction: "right", icon: ArrowRight };

const ALIGNMENTS = [
  { align: "left", label: "Align left", icon: TextAlignStart },
  { align: "center", label: "Align centre", icon: TextAlignCenter },
  { align: "right", label: "Align right", icon: TextAlignEnd },
];

function listStructureItems(cell: CellLocation, axis: Axis): LineMenuItem[] {
  const columnSides = getTableDirection(cell.table.node) === "rtl" ? [RIGHT, LEFT] : [LEFT, RIGHT];
  const sides = axis === "row" ? [ABOVE, BELOW] : columnSides;
  const insertions = sides.map(({ side }, index) => ({
    label: `Insert ${axis} ${side}`,
    icon: Plus,
    command: insertLine(axis, index ? "after" : "before"),
  }));
  const moves = sides.flatMap(({ direction, icon }, index) => {
    const offset = index ? 1 : -1;
    const target = cell[axis] + offset;
    if (target < 0 || target >= countLines(cell.table.node, axis)) return [];
    return { label: `Move ${axis} ${direction}`, icon, command: moveLine(axis, offset) };
  });
  return [...insertions, ...moves];
}

function listFormatItems({ table, column }: CellLocation, axis: Axis): LineMenuItem[] {
  if (axis === "row") {
    const isChecked = table.node.attrs.hasHeader;
    return [{ label: "Header row", icon: PanelTop, isChecked, command: toggleHeaderRow }];
  }
  const cells = table.node.child(0).children;
  const items: LineMenuItem[] = ALIGNMENTS.map(({ align, ...item }) => ({
    ...item,
    isChecked: cells[column]?.attrs.align === align,
    command: setColumnAttrs((index, cell) => (index === cell.column ? { align } : null)),
  }));
  if (cells.some(({ attrs }) => attrs.colwidth)) {
    const command = setColumnAttrs(() => ({ colwidth: null }));
    items.push({ label: "Reset column widths", icon: MoveHorizontal, command });
  }
  return items;
}

function listDeleteItems({ table }: CellLocation, axis: Axis): LineMenuItem[] {
  const tableItem = { label: "Delete table", icon: Trash, command: deleteTable };
  if (countLines(table.node, axis) === 1) return [tableItem];
  return [{ label: `Delete ${axis}`, icon: X, command: deleteLine(axis) }, tableItem];
}

/** Opens the menu of the caret's row or column. Its commands follow the caret through remote edits. */
export function openLineMenu(context: EditorContext, axis: Axis, anchor: Anchor): void {
  const { binding } = context;
  const cell = findFirstSelectedCell(binding.state.selection);
  if (!cell) return;
  const items = [
    ...listStructureItems(cell, axis),
    ...listFormatItems(cell, axis).map((item) => ({ ...item, section: "format" })),
    ...listDeleteItems(cell, axis).map((item) => ({
      ...item,
      section: "delete",
      isDestructive: true,
    })),
  ].map(({ command, ...item }) => ({
    ...item,
    run: () => command(binding.state, binding.dispatch),
  }));
  openMenu(context, { title: axis === "row" ? "Row" : "Column", anchor, items });
}
