import type { Block, Run } from "@sheaf/core/blocks";
import { createTableBlocks } from "../content/blocks";
import { appendText } from "../content/runs";
import { type MarkdownReadOptions, parseMarkdown } from "../markdown";
import { appendPlainRuns, createMention } from "./plain-runs";

const WIKI_LINK = /!?\[\[([^[\]\n]+)\]\]/;
const FILE_LINKS = /\[\[[^[\]|\n]+\.\w+(?:\|[^[\]\n]*)?\]\]/g;

/** `link` is "name" or "name|label". Vaults often use a link without a note as a plain value. */
function appendWikiLink(runs: Run[], link: string, options: MarkdownReadOptions): void {
  const [name = "", ...labelParts] = link.split("|").map((part) => part.trim());
  const label = labelParts.join("|") || name;
  const href = options.resolveWikiLink?.(name);
  const target = href ? options.resolveLink?.(href, label) : null;
  const showsLabel = target ? target.keepsText : label !== name;
  if (showsLabel) appendText(runs, `${label} (`);
  if (target) runs.push(createMention(target));
  else appendText(runs, name);
  if (showsLabel) appendText(runs, ")");
}

function readCell(text: string, options: MarkdownReadOptions): Run[] {
  const runs: Run[] = [];
  text.split(WIKI_LINK).forEach((part, index) => {
    if (index % 2 === 0) appendPlainRuns(runs, part);
    else appendWikiLink(runs, part, options);
  });
  return runs;
}

/** Shows metadata that pages have no field for. Each property is a name and a value. */
export function createPropertyTable(properties: string[][], options: MarkdownReadOptions): Block[] {
  const rows = properties.map((cells) => cells.map((cell) => readCell(cell, options)));
  // A cell holds only text, so a file that a property links to follows the table.
  const attachments = properties
    .flatMap(([, value = ""]) => value.match(FILE_LINKS) ?? [])
    .flatMap((link) => parseMarkdown(`!${link}`, options))
    .filter(({ type }) => type === "image" || type === "file");
  return [...createTableBlocks({ rows, hasHeader: false }, 0), ...attachments];
}
