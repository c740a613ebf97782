import { isSafeHref, parseDocumentUrl, type Block } from "@sheaf/core/blocks";
import type { ClipboardContent } from "@sheaf/core/editor-messages";
import { parseHtml } from "@sheaf/formats/html";
import { parseDelimitedText, parseMarkdown } from "@sheaf/formats/markdown";
import { TextSelection, type Transaction } from "prosemirror-state";
import { replaceSelectionWithBlocks } from "../commands/insert-blocks";
import { insertParagraph } from "../commands/split";
import { getBlockEnd, getIndent } from "../document/block-queries";
import { createBlockNode } from "../document/conversion";
import { replaceSelectionWithMention } from "../page-links/insert-links";
import { fillCells, findFirstSelectedCell, type CellLocation } from "../tables/table-edits";

interface PasteOptions {
  /** A link to a page under this origin becomes a mention or a page link. */
  origin: string;
  /** Ignores HTML and Markdown. */
  isPlainText?: boolean;
}

const HEADING_OR_FENCE = /^(?:#{1,6} |```)/m;

function parsePlainText(text: string): Block[] {
  return text.split("\n").map((insert) => ({ type: "paragraph", props: {}, runs: [{ insert }] }));
}

/** One line keeps the spaces at its ends, which Markdown drops, and starts no block inside text. */
function adaptSingleLine(line: string, blocks: Block[], isInsideText: boolean): Block[] {
  const [block] = blocks;
  if (block?.type !== "paragraph" || blocks.length > 1)
    return isInsideText ? parsePlainText(line) : blocks;
  const leading = line.slice(0, line.length - line.trimStart().length);
  const trailing = line.slice(line.trimEnd().length);
  return [{ ...block, runs: [{ insert: leading }, ...(block.runs ?? []), { insert: trailing }] }];
}

function parseRichContent(
  { text, html }: ClipboardContent,
  origin: string,
  isInsideText: boolean,
): Block[] {
  const resolveLink = (href: string) => parseDocumentUrl(href, origin);
  const htmlBlocks = html ? parseHtml(html, { resolveLink }) : [];
  if (htmlBlocks.length) return htmlBlocks;
  // A Markdown file is often hard-wrapped. In other text, such as an address, each line counts.
  const preserveLineBreaks = !HEADING_OR_FENCE.test(text);
  const blocks =
    parseDelimitedText(text) ?? parseMarkdown(text, { resolveLink, preserveLineBreaks });
  return text.includes("\n") ? blocks : adaptSingleLine(text, blocks, isInsideText);
}

/** One table fills the cells from `cell` on. A grid that was divided into several goes below. */
function pasteTables(tr: Transaction, cell: CellLocation, tables: Block[]): Transaction {
  if (tables.length === 1)
    return fillCells(tr, cell, createBlockNode(tr.doc.type.schema, tables[0]!));
  insertParagraph(tr, getBlockEnd(cell.table), getIndent(cell.table.node));
  return replaceSelectionWithBlocks(tr, tables);
}

/** Replaces the selection of `tr` with the clipboard's content. */
export function pasteContent(
  tr: Transaction,
  content: ClipboardContent,
  { origin, isPlainText }: PasteOptions,
): Transaction {
  const { selection } = tr;
  const { parent } = selection.$from;
  const text = content.text.replace(/\r\n?/g, "\n");
  if (!text && (!content.html || parent.type.spec.code)) return tr;
  tr.setMeta("uiEvent", "paste");
  if (parent.type.spec.code) return tr.insertText(text).scrollIntoView();

  const href = text.trim();
  const hasSelectedText = selection instanceof TextSelection && !selection.empty;
  if (hasSelectedText && !isPlainText && isSafeHref(href) && !/\s/.test(href)) {
    return tr.addMark(selection.from, selection.to, parent.type.schema.mark("link", { href }));
  }
  const target = !isPlainText && parent.isTextblock && parseDocumentUrl(href, origin);
  if (target) return replaceSelectionWithMention(tr, target).scrollIntoView();

  const isInsideText = parent.isTextblock && parent.content.size > selection.to - selection.from;
  const blocks = isPlainText ? [] : parseRichContent({ ...content, text }, origin, isInsideText);
  const cell = findFirstSelectedCell(selection);
  if (cell && blocks.length && blocks.every(({ table }) => table))
    return pasteTables(tr, cell, blocks);
  // Text that parses to nothing, such as spaces or a link definition, is pasted as it is.
  return replaceSelectionWithBlocks(tr, blocks.length || !text ? blocks : parsePlainText(text));
}
