// Writes one block's type, props, text and marks to the model. It touches only the names that this
// version knows, and only values that changed, so a newer version's data is kept.
import {
  getRunLength,
  isBlockType,
  readIndent,
  readProps,
  type JsonObject,
} from "@sheaf/core/blocks";
import { formatCellId, isSameJson, type DocumentModel } from "@sheaf/core/model";
import type { Node } from "prosemirror-model";
import { getIndent } from "../document/block-queries";
import {
  createMark,
  createRows,
  readInlineNode,
  readMarkValue,
  readNodeMarks,
  readNodeProps,
  readTableColumns,
} from "../document/conversion";
import { diffTextblocks, type TextMatch } from "./text-matches";

/** The ranges of `node` that no match covers, on the given side of the edit. */
function findUnmatchedRanges(node: Node, matches: TextMatch[], side: "oldOffset" | "newOffset") {
  const ranges: [from: number, to: number][] = [];
  let from = 0;
  for (const match of matches) {
    if (match[side] > from) ranges.push([from, match[side]]);
    from = match[side] + match.length;
  }
  if (node.content.size > from) ranges.push([from, node.content.size]);
  return ranges;
}

export function deleteUnmatchedText(
  model: DocumentModel,
  id: string,
  oldNode: Node,
  matches: TextMatch[],
): void {
  for (const [from, to] of findUnmatchedRanges(oldNode, matches, "oldOffset").reverse()) {
    model.deleteText(id, from, to);
  }
}

/** The block `id` must hold exactly the text of `matches`. */
export function writeBlock(
  model: DocumentModel,
  id: string,
  node: Node,
  matches: TextMatch[],
): void {
  writeProps(model, id, node);
  if (node.isTextblock) writeText(model, id, node, matches);
  else if (node.type.name === "table") writeTable(model, id, node);
}

function writeProps(model: DocumentModel, id: string, node: Node): void {
  const stored = model.readBlock(id);
  const type = node.type.name;
  if (!isBlockType(type)) {
    if (getIndent(node) !== readIndent(stored))
      model.setProp(id, "indent", getIndent(node) || null);
    return;
  }
  model.setType(id, type);
  const props = readNodeProps(node);
  for (const [name, value] of Object.entries(readProps(type, stored.props))) {
    if (!isSameJson(value, node.attrs[name])) model.setProp(id, name, props[name] ?? null);
  }
  if (stored.type === type || !isBlockType(stored.type)) return;
  for (const name of Object.keys(readProps(stored.type))) {
    if (!(name in node.attrs)) model.setProp(id, name, null);
  }
}

function writeText(model: DocumentModel, id: string, node: Node, matches: TextMatch[]): void {
  for (const [from, to] of findUnmatchedRanges(node, matches, "newOffset")) {
    node.content.cut(from, to).forEach((child, offset) => {
      const { insert, attributes } = readInlineNode(child);
      model.insertText(id, from + offset, insert, attributes);
    });
  }
  if (matches.length) writeMarks(model, id, node);
}

function writeMarks(model: DocumentModel, id: string, node: Node): void {
  const markTypes = Object.values(node.type.schema.marks).filter((type) =>
    node.type.allowsMarkType(type),
  );
  let start = 0;
  for (const run of model.readRuns(id)) {
    const end = start + getRunLength(run);
    const storedMarks: JsonObject = run.attributes ?? {};
    node.nodesBetween(start, end, (child, offset) => {
      const marks = readNodeMarks(child);
      for (const type of markTypes) {
        const stored = storedMarks[type.name];
        // Compared as rendered, which ignores mark attributes from a newer version.
        if (isSameJson(stored && readMarkValue(createMark(type, stored)), marks[type.name]))
          continue;
        const to = Math.min(offset + child.nodeSize, end);
        model.formatText(id, Math.max(offset, start), to, {
          [type.name]: marks[type.name] ?? null,
        });
      }
    });
    start = end;
  }
}

function writeTable(model: DocumentModel, tableId: string, table: Node): void {
  const rowIds = model.setTableRows(
    tableId,
    table.children.map((row) => row.attrs.id ?? undefined),
  );
  const columnIds = model.setTableColumns(tableId, readTableColumns(table));
  const storedTable = model.readBlock(tableId).table;
  const storedRows = storedTable ? createRows(table.type.schema, storedTable) : [];
  table.forEach((row, _rowOffset, rowIndex) => {
    row.forEach((cell, _cellOffset, columnIndex) => {
      const node = cell.child(0);
      const oldNode =
        storedRows[rowIndex]?.maybeChild(columnIndex)?.firstChild ?? node.type.create();
      if (oldNode.content.eq(node.content)) return;
      const id = formatCellId({
        tableId,
        rowId: rowIds[rowIndex]!,
        columnId: columnIds[columnIndex]!,
      });
      const matches = diffTextblocks(oldNode, node);
      deleteUnmatchedText(model, id, oldNode, matches);
      writeText(model, id, node, matches);
    });
  });
}
