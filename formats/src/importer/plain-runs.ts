import type { DocumentTarget, Run } from "@sheaf/core/blocks";
import { appendText } from "../content/runs";
import type { MarkdownReadOptions } from "../markdown";

const LINK = /(\[\[[^[\]|\n]+\]\]|https?:\/\/[^\s<>]*[^\s<>.,;:!?)])/;

export function createMention({ documentId, blockId }: DocumentTarget): Run {
  return { insert: { inline: "page_mention", attrs: { documentId, blockId } } };
}

/** Text that has no markup apart from URLs and wiki links. */
export function appendPlainRuns(
  runs: Run[],
  text: string,
  options: MarkdownReadOptions = {},
): void {
  text.split(LINK).forEach((part, index) => {
    if (index % 2 === 0) return appendText(runs, part);
    if (part.startsWith("http")) return appendText(runs, part, { link: { href: part } });
    const name = part.slice(2, -2);
    const href = options.resolveWikiLink?.(name);
    const target = href && options.resolveLink?.(href, name);
    if (target) runs.push(createMention(target));
    else appendText(runs, part);
  });
}

export function readPlainRuns(text: string, options: MarkdownReadOptions = {}): Run[] {
  const runs: Run[] = [];
  appendPlainRuns(runs, text, options);
  return runs;
}
