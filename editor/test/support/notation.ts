// A text notation for documents. " / " separates blocks, and each leading "." is one indent.
// "|" is the caret, and two of them a selection. Marks print as <bold>text</bold>, atoms as {name}.
import { DEFAULT_PAGE_PROPS } from "@sheaf/core/blocks";
import { createSeededRandom, encodeContent } from "@sheaf/core/model";
import { NodeSelection } from "prosemirror-state";
import { listBlocks } from "../../src/document/block-queries";

const PREFIXES = [
  ["h1:", "heading", { level: 1 }],
  ["h2:", "heading", { level: 2 }],
  ["h3:", "heading", { level: 3 }],
  ["bullet:", "bullet", {}],
  ["numbered:", "numbered", {}],
  ["done:", "checklist", { checked: true }],
  ["task:", "checklist", {}],
  ["toggle:", "toggle", {}],
  ["quote:", "quote", {}],
  ["callout:", "callout", {}],
  ["code:", "code_block", {}],
  ["image:", "image", {}],
  ["divider:", "divider", {}],
  ["page:", "page_link", {}],
  ["table:", "table", {}], // Cells are separated by "," and rows by ";".
  ["unknown:", "unknown_block", {}],
  ["", "paragraph", {}],
];

function parseBlock(source) {
  const line = source.replace(/^\.+/, "");
  const [prefix, type, typeProps] = PREFIXES.find(([each]) => line.startsWith(each));
  const props = { ...typeProps, indent: source.length - line.length };
  const parseRuns = (insert) => (insert ? [{ insert }] : []);
  const text = line.slice(prefix.length);
  if (type === "divider" || type === "page_link") return { type, props, runs: null };
  if (type !== "table") return { type, props, runs: parseRuns(text) };
  const rows = text.split(";").map((row) => ({ cells: row.split(",").map(parseRuns) }));
  return { type, props, runs: null, table: { columns: rows[0].cells.map(() => ({})), rows } };
}

/** `source` is notation, or a list of blocks. Caret marks are stored as text. */
export function encodeDocument(source, seed = 0) {
  const blocks = typeof source === "string" ? source.split(" / ").map(parseBlock) : source;
  const options = { clientId: 1, random: createSeededRandom(seed * 1000 + 1) };
  return encodeContent({ title: "", page: DEFAULT_PAGE_PROPS, blocks }, options);
}

function formatContent(node) {
  if (!node.isInline) {
    const separator = { table: ";", table_row: "," }[node.type.name] ?? "";
    return node.children.map(formatContent).join(separator);
  }
  return node.marks.reduceRight(
    (text, { type: { name }, attrs: { href } }) =>
      `<${name}${href ? ` ${href}` : ""}>${text}</${name}>`,
    node.text ?? `{${node.type.name}}`,
  );
}

export function formatDocument(doc, selectedNode) {
  const lines = listBlocks(doc).map(({ node }) => {
    const [prefix] = PREFIXES.find(
      ([, type, props]) =>
        type === node.type.name &&
        Object.keys(props).every((name) => props[name] === node.attrs[name]),
    );
    const line = ".".repeat(node.attrs.indent) + prefix + formatContent(node);
    return node === selectedNode ? `|${line}|` : line;
  });
  return lines.join(" / ");
}

export function formatState({ doc, selection, schema, tr }) {
  if (selection instanceof NodeSelection) return formatDocument(doc, selection.node);
  for (const pos of new Set([selection.to, selection.from])) tr.insert(pos, schema.text("|"));
  return formatDocument(tr.doc);
}
