import { type Block, type BlockType, getBlockText, readProps } from "@sheaf/core/blocks";
import type { BlockContent, ListItem, Paragraph, PhrasingContent, Table } from "mdast";
import { formatWidthsComment } from "../../content/column-widths";
import type { WriteOptions } from "../../content/options";
import { type BlockGroup, type BlockNode, groupListItems } from "../../content/tree";
import { renderPortableRuns } from "../../html/writer/inline";
import { escapeHtml } from "../../html/writer/markup";
import { findCalloutName } from "../callouts";
import { appendTaskFields } from "../task-fields";
import { convertFile, convertImage } from "./media";
import { createHtml } from "./nodes";
import { convertPageLink, convertRuns } from "./phrasing";
import { convertWhiteboard } from "./whiteboard";

type Converter = (group: BlockGroup, options: WriteOptions) => BlockContent[];

function createParagraph(children: PhrasingContent[]): Paragraph {
  return { type: "paragraph", children };
}

function convertParagraph({ runs }: Block, options: WriteOptions): Paragraph {
  const children = convertRuns(runs, options);
  // Untitled, a mention that fills its paragraph would read back as a page link.
  const isOnlyMention = runs?.length === 1 && typeof runs[0]?.insert === "object";
  if (isOnlyMention && children[0]?.type === "link") children[0].title = "mention";
  return createParagraph(children);
}

function convertTable({ props, table }: Block, options: WriteOptions): Table {
  const { columns = [], rows = [] } = table ?? {};
  const { hasHeader } = readProps("table", props);
  const cellOptions = { ...options, isSingleLine: true };
  const grid = rows.map(({ cells }, rowIndex) => {
    // A blank header row means that the table has none, so a real one gets filler.
    const needsFiller = hasHeader && rowIndex === 0 && cells.every((runs) => runs.length === 0);
    return cells.map((runs) =>
      runs.length > 0 || needsFiller ? convertRuns(runs, cellOptions) : [],
    );
  });
  if (!hasHeader) grid.unshift(columns.map(() => []));
  return {
    type: "table",
    align: columns.map(({ align }) => align ?? null),
    children: grid.map((cells) => ({
      type: "tableRow",
      children: cells.map((children) => ({ type: "tableCell", children })),
    })),
  };
}

/** The children of a block whose Markdown form holds other blocks. */
function convertNested({ children, indent }: BlockNode, options: WriteOptions): BlockContent[] {
  return convertSiblings(children, indent + 1, options);
}

function convertListItem(node: BlockNode, options: WriteOptions): ListItem {
  const runs = node.type === "checklist" ? appendTaskFields(node.block) : node.block.runs;
  const nested = convertNested(node, options);
  return {
    type: "listItem",
    checked: node.type === "checklist" ? readProps(node.type, node.block.props).checked : null,
    // Only bullets, and numbers from 1, can follow a paragraph without a blank line.
    spread: nested.some((child) => child.type !== "list" || (child.start ?? 1) !== 1),
    children: [createParagraph(convertRuns(runs, options)), ...nested],
  };
}

const convertList: Converter = (group, options) => [
  {
    type: "list",
    ordered: group[0].type === "numbered",
    start: group[0].listNumber,
    spread: false,
    children: group.map((node) => convertListItem(node, options)),
  },
];

/** For a block whose Markdown form holds no blocks: its children follow it. */
function appendChildren(convert: (block: Block, options: WriteOptions) => BlockContent): Converter {
  return ([{ block, children, indent }], options) => [
    convert(block, options),
    ...convertSiblings(children, indent, options),
  ];
}

const CONVERTERS: Record<BlockType, Converter> = {
  paragraph: appendChildren(convertParagraph),
  heading: appendChildren(({ props, runs }, options) => ({
    type: "heading",
    depth: readProps("heading", props).level,
    children: convertRuns(runs, { ...options, isSingleLine: true }),
  })),
  bullet: convertList,
  numbered: convertList,
  checklist: convertList,
  toggle: ([node], options) => {
    const summary = renderPortableRuns(node.block.runs ?? [], options);
    const start = createHtml(`<details>\n<summary>${summary}</summary>`);
    return [start, ...convertNested(node, options), createHtml("</details>")];
  },
  quote: appendChildren(({ runs }, options) => ({
    type: "blockquote",
    children: [createParagraph(convertRuns(runs, options))],
  })),
  callout: ([node], options) => {
    const { icon } = readProps("callout", node.block.props);
    const name = findCalloutName(icon);
    const marker = createHtml(name ? `[!${name}]` : `[!NOTE] ${escapeHtml(icon)}`);
    const paragraph = createParagraph(convertRuns(node.block.runs, options));
    return [{ type: "blockquote", children: [marker, paragraph, ...convertNested(node, options)] }];
  },
  code_block: appendChildren((block) => ({
    type: "code",
    lang: readProps("code_block", block.props).language,
    value: getBlockText(block),
  })),
  divider: appendChildren(() => ({ type: "thematicBreak" })),
  table: (group, options) => {
    const columns = group[0].block.table?.columns ?? [];
    const comment = options.keepsColumnWidths && formatWidthsComment(columns);
    const nodes = appendChildren(convertTable)(group, options);
    return comment ? [createHtml(comment), ...nodes] : nodes;
  },
  image: appendChildren(convertImage),
  file: appendChildren(convertFile),
  whiteboard: appendChildren(convertWhiteboard),
  page_link: appendChildren(({ props }, options) => {
    const title = readProps("page_link", props).display === "card" ? "card" : null;
    return createParagraph([convertPageLink(props, title, options)]);
  }),
};

/**
 * Markdown can't indent a block past `baseIndent`, which its enclosing lists give. Each further
 * level is a div, which other apps show as nothing.
 */
export function convertSiblings(
  siblings: BlockNode[],
  baseIndent: number,
  options: WriteOptions,
): BlockContent[] {
  const parts: BlockContent[][] = [];
  let currentIndent = baseIndent;
  const moveToIndent = (indent: number): void => {
    const tag = indent > currentIndent ? '<div class="indent">' : "</div>";
    const levelCount = Math.abs(indent - currentIndent);
    if (levelCount > 0) parts.push([createHtml(tag.repeat(levelCount))]);
    currentIndent = indent;
  };
  for (const group of groupListItems(siblings)) {
    moveToIndent(group[0].indent);
    parts.push(CONVERTERS[group[0].type](group, options));
  }
  moveToIndent(baseIndent);
  return parts.flat();
}
