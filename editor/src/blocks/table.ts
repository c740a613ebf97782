import { LIMITS } from "@sheaf/core/limits";
import { chainCommands } from "prosemirror-commands";
import { InputRule } from "prosemirror-inputrules";
import type { NodeSpec } from "prosemirror-model";
import { Selection, type Command } from "prosemirror-state";
import {
  CellSelection,
  deleteCellSelection,
  goToNextCell,
  isInTable,
  nextCell,
  selectionCell,
} from "prosemirror-tables";
import { insertParagraphBelow } from "../commands/split";
import { getIndent } from "../document/block-queries";
import { createBlockNode } from "../document/conversion";
import { createTableControlsPlugin } from "../tables/controls";
import { getTableDirection } from "../tables/direction";
import { insertLine } from "../tables/table-edits";
import { createBlockView } from "./block-view";
import {
  createBlockSpec,
  describeBlockElement,
  findBlockStartingAt,
  type BlockDefinition,
} from "./definition";

/** Automatic table layout treats `width` alone as a preference. */
function formatWidthStyle(width: number): string {
  return `width: ${width}px; min-width: ${width}px; max-width: ${width}px`;
}

/** The nodes inside a table. prosemirror-tables requires the span attributes, which stay 1. */
export const TABLE_PART_SPECS: Record<string, NodeSpec> = {
  table_row: {
    tableRole: "row",
    content: "table_cell*",
    attrs: { id: { default: null } },
    toDOM: () => ["tr", 0],
  },
  table_cell: {
    tableRole: "cell",
    content: "cell_text",
    isolating: true,
    attrs: {
      columnId: { default: null },
      align: { default: null },
      colwidth: { default: null },
      colspan: { default: 1 },
      rowspan: { default: 1 },
    },
    toDOM: ({ attrs: { align, colwidth } }) => [
      "td",
      { "data-align": align, style: colwidth && formatWidthStyle(colwidth[0]) },
      0,
    ],
  },
  cell_text: { content: "inline*", toDOM: () => ["div", { dir: "auto" }, 0] },
};

const goToCellBelow: Command = (state, dispatch) => {
  const $cell = isInTable(state) ? nextCell(selectionCell(state), "vert", 1) : null;
  if (!$cell?.nodeAfter) return false;
  const $end = state.doc.resolve($cell.pos + $cell.nodeAfter.nodeSize - 1);
  dispatch?.(state.tr.setSelection(Selection.near($end, -1)).scrollIntoView());
  return true;
};

const deleteFullySelectedTable: Command = ({ selection, tr }, dispatch) => {
  if (!(selection instanceof CellSelection)) return false;
  if (!selection.isRowSelection() || !selection.isColSelection()) return false;
  dispatch?.(tr.delete(selection.$anchorCell.before(-1), selection.$anchorCell.after(-1)));
  return true;
};

const deleteCells = chainCommands(deleteFullySelectedTable, deleteCellSelection);

/** "||| " or "|-|-| " inserts a table with that many columns. */
const shorthandRule = new InputRule(/^\|(?:-*\|){2,}\s$/, (state, [text], start, end) => {
  const block = findBlockStartingAt(state, start);
  const columnCount = text.split("|").length - 2;
  if (block?.node.type.name !== "paragraph" || columnCount > LIMITS.tableColumns) return null;
  const node = createBlockNode(state.schema, {
    type: "table",
    props: { indent: getIndent(block.node) },
    runs: null,
    table: {
      columns: Array.from({ length: columnCount }, () => ({})),
      rows: [{ cells: [] }, { cells: [] }],
    },
  });
  const tr = state.tr.delete(start, end).insert(block.pos, node);
  return tr.setSelection(Selection.near(tr.doc.resolve(block.pos + 1)));
});

export const table: BlockDefinition = {
  spec: createBlockSpec("table", {
    tableRole: "table",
    content: "table_row+",
    isolating: true,
    toDOM: (node) =>
      describeBlockElement(node, "div", { "data-header": node.attrs.hasHeader ? "" : null }, [
        "div",
        { class: "table-scroll" },
        ["table", ["tbody", 0]],
      ]),
  }),
  keys: {
    Tab: chainCommands(goToNextCell(1), insertLine("row", "end")),
    "Shift-Tab": goToNextCell(-1),
    Enter: chainCommands(goToCellBelow, insertParagraphBelow),
    Backspace: deleteCells,
    Delete: deleteCells,
  },
  inputRules: [shorthandRule],
  createView: () => (initialNode) =>
    createBlockView(initialNode, (dom, node) => dom.setAttribute("dir", getTableDirection(node))),
  createPlugins: (context) => (context.isEditable ? [createTableControlsPlugin(context)] : []),
};
