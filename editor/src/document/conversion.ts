// Converts between the model's blocks and ProseMirror nodes. Unknown content is never dropped.
import { isBlockType, readIndent, readProps } from "@sheaf/core/blocks";
import type { Block, Json, JsonObject, Run, TableContent } from "@sheaf/core/blocks";
import { isJsonObject, isSameJson } from "@sheaf/core/model";
import type { Mark, MarkType, Node, NodeType, Schema } from "prosemirror-model";
import { getBlockId, getIndent } from "./block-queries";
import { memoizeByIdentity } from "./chunks";

export function createMark(type: MarkType, value: Json): Mark {
  return type.create(isJsonObject(value) ? value : null);
}

function createInlineNode(parentType: NodeType, { insert, attributes }: Run): Node {
  const { schema } = parentType;
  const marks =
    attributes &&
    Object.entries(attributes).flatMap(([name, value]) => {
      const type = schema.marks[name];
      return value && type && parentType.allowsMarkType(type) ? createMark(type, value) : [];
    });
  if (typeof insert === "string") return schema.text(insert, marks);
  const type = schema.nodes[insert.inline];
  return type?.spec.readAttrs
    ? type.create(type.spec.readAttrs(insert.attrs), null, marks)
    : schema.node("unknown_inline", { original: insert }, undefined, marks);
}

export function createTextblock(
  type: NodeType,
  attrs: JsonObject | null,
  runs: readonly Run[],
): Node {
  const firstRun = runs[0];
  // Most blocks have one run, and opening a document creates all of them.
  if (runs.length === 1 && firstRun?.insert)
    return type.create(attrs, createInlineNode(type, firstRun));
  const children = runs.filter(({ insert }) => insert).map((run) => createInlineNode(type, run));
  return type.create(attrs, children);
}

/** While text is typed in one row, the model keeps the identity of `columns` and of the others. */
const getRowFactory = memoizeByIdentity((columns: TableContent["columns"], schema: Schema) =>
  memoizeByIdentity(({ id, cells }: TableContent["rows"][number]) => {
    const cellNodes = columns.map(({ id: columnId, width, align }, index) =>
      schema.node(
        "table_cell",
        { columnId, align, colwidth: width ? [width] : null },
        createTextblock(schema.nodes.cell_text!, null, cells[index] ?? []),
      ),
    );
    return schema.node("table_row", { id }, cellNodes);
  }),
);

export function createRows(schema: Schema, { rows, columns }: TableContent): Node[] {
  const createRow = getRowFactory(columns, schema);
  return rows.map((row) => createRow(row));
}

export function createBlockNode(schema: Schema, block: Block): Node {
  const id = block.id ?? null;
  if (!isBlockType(block.type)) {
    const original = { type: block.type, props: block.props, runs: block.runs };
    return schema.node("unknown_block", { id, indent: readIndent(block), original });
  }
  const type = schema.nodes[block.type]!;
  const attrs: JsonObject = readProps(block.type, block.props);
  attrs.id = id;
  if (type.isTextblock) return createTextblock(type, attrs, block.runs ?? []);
  if (block.elements) return type.create({ ...attrs, listElements: () => block.elements });
  return type.create(attrs, block.table && createRows(schema, block.table));
}

export function readMarkValue({ type, attrs }: Mark): Json {
  return type.spec.attrs ? { ...attrs } : true;
}

export function readNodeMarks({ marks }: Node): JsonObject {
  return Object.fromEntries(marks.map((mark) => [mark.type.name, readMarkValue(mark)]));
}

export function readInlineNode(node: Node): Run {
  const insert: Run["insert"] = node.text ??
    node.attrs.original ?? { inline: node.type.name, attrs: { ...node.attrs } };
  return node.marks.length ? { insert, attributes: readNodeMarks(node) } : { insert };
}

export function readTableColumns({ children: rows }: Node): TableContent["columns"] {
  const columnCount = Math.max(...rows.map((row) => row.childCount));
  return Array.from({ length: columnCount }, (_, index) => {
    // The cells of a new row have no column attributes yet.
    const cells = rows.flatMap((row) => row.maybeChild(index) ?? []);
    const { columnId, colwidth, align } = (cells.find(({ attrs }) => attrs.columnId) ?? cells[0]!)
      .attrs;
    return {
      ...(columnId && { id: columnId }),
      ...(colwidth?.[0] && { width: colwidth[0] }),
      ...(align && { align }),
    };
  });
}

function readTableNode(table: Node): TableContent {
  const rows = table.children.map((row) => ({
    ...(row.attrs.id && { id: row.attrs.id }),
    cells: row.children.map((cell) => cell.child(0).children.map(readInlineNode)),
  }));
  return { columns: readTableColumns(table), rows };
}

/** The props of a block node that differ from their defaults. */
export function readNodeProps({ attrs, type }: Node): JsonObject {
  const isStored = ([name, value]: [string, unknown]) =>
    name !== "id" &&
    name !== "listElements" &&
    !isSameJson(value, type.spec.attrs?.[name]?.default);
  return Object.fromEntries(Object.entries(attrs).filter(isStored));
}

export function readBlockNode(node: Node): Block {
  const id = getBlockId(node) ?? undefined;
  if (node.type.name === "unknown_block") {
    const original: Block = node.attrs.original;
    return { ...original, id, props: { ...original.props, indent: getIndent(node) } };
  }
  return {
    id,
    type: node.type.name,
    props: readNodeProps(node),
    runs: node.isTextblock ? node.children.map(readInlineNode) : null,
    ...(node.type.name === "table" && { table: readTableNode(node) }),
    ...(node.type.name === "whiteboard" && { elements: node.attrs.listElements() }),
  };
}
