import type { Block, DocumentTarget, Run } from "@sheaf/core/blocks";
import { createTableBlocks } from "../content/blocks";
import { appendText } from "../content/runs";
import { type MarkdownReadOptions, parseMarkdown } from "../markdown";

const LINK = /(\[\[[^[\]|\n]+\]\]|https?:\/\/[^\s<>]*[^\s<>.,;:!?)])/;

export function createMention({ documentId, blockId }: DocumentTarget): Run {
  return { insert: { inline: "page_mention", attrs: { documentId, blockId } } };
}

/** Text that has no markup apart from URLs and wiki links. */
export function readPlainRuns(text: string, options: MarkdownReadOptions = {}): Run[] {
  const runs: Run[] = [];
  text.split(LINK).forEach((part, index) => {
    if (index % 2 === 0) return appendText(runs, part);
    if (part.startsWith("http")) return appendText(runs, part, { link: { href: part } });
    const name = part.slice(2, -2);
    const href = options.resolveWikiLink?.(name);
    const target = href && options.resolveLink?.(href, name);
    if (target) runs.push(createMention(target));
    else appendText(runs, part);
  });
  return runs;
}

/** Shows metadata that pages have no field for. Each property is a name and a value. */
export function createPropertyTable(properties: string[][], options: MarkdownReadOptions): Block[] {
  const rows = properties.map((cells) => cells.map((cell) => readPlainRuns(cell, options)));
  // A cell holds only text, so a file that a property links to follows the table.
  const attachments = properties
    .flatMap(([, value = ""]) => value.match(/\[\[[^[\]\n]+\.\w+\]\]/g) ?? [])
    .flatMap((link) => parseMarkdown(`!${link}`, options))
    .filter(({ type }) => type === "image" || type === "file");
  return [...createTableBlocks({ rows, hasHeader: false }, 0), ...attachments];
}
