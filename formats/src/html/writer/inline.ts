import { getRunsText, isSafeHref, type Marks, type Run } from "@sheaf/core/blocks";
import type { ResolvedPage, WriteOptions } from "../../content/options";
import { resolveLinkedPage, UNAVAILABLE_PAGE_TITLE } from "../../content/page-links";
import { groupRunsByMark, isHardBreak, MARK_NAMES } from "../../content/runs";
import { escapeHtml, renderElement, renderStartTag, renderTextElement } from "./markup";

export interface InlineOptions extends WriteOptions {
  renderMention: (page: ResolvedPage | null) => string;
}

const TAGS_BY_MARK: Record<keyof Marks, string> = {
  link: "a",
  highlight: "mark",
  underline: "u",
  strike: "s",
  bold: "strong",
  italic: "em",
  code: "code",
};

/** Whether `marks` has the mark `name` in a form that may be written. */
export function hasWritableMark(marks: Marks, name: keyof Marks): boolean {
  return name === "link" ? isSafeHref(marks.link?.href ?? "") : Boolean(marks[name]);
}

export function renderMarkTags(marks: Marks, name: keyof Marks): [start: string, end: string] {
  const tag = TAGS_BY_MARK[name];
  const attributes = {
    href: name === "link" && marks.link?.href,
    "data-color": name === "highlight" && marks.highlight?.color,
  };
  return [renderStartTag(tag, attributes), `</${tag}>`];
}

function renderInsert({ insert }: Run, options: InlineOptions): string {
  if (typeof insert === "string") return escapeHtml(insert);
  if (insert.inline === "hard_break") return "<br>";
  if (insert.inline !== "page_mention") return "";
  return options.renderMention(resolveLinkedPage(insert.attrs, options));
}

function renderMarked(runs: readonly Run[], markIndex: number, options: InlineOptions): string {
  const name = MARK_NAMES[markIndex];
  if (!name) return runs.map((run) => renderInsert(run, options)).join("");
  const parts = groupRunsByMark(runs, name).map((group) => {
    const marks = group[0].attributes ?? {};
    const html = renderMarked(group, markIndex + 1, options);
    return hasWritableMark(marks, name) ? renderMarkTags(marks, name).join(html) : html;
  });
  return parts.join("");
}

/** An empty last line gets a <br> of its own, or a browser would collapse it. */
export function renderRuns(runs: readonly Run[], options: InlineOptions): string {
  const html = renderMarked(runs, 0, options);
  return html === "" || isHardBreak(runs.at(-1)) ? `${html}<br>` : html;
}

export function renderPlainLink(page: ResolvedPage | null): string {
  if (!page?.href) return escapeHtml(page?.title ?? UNAVAILABLE_PAGE_TITLE);
  return renderTextElement("a", { href: page.href }, page.title);
}

/** Inline HTML for other apps, which don't have the page stylesheet. */
export function renderPortableRuns(runs: readonly Run[], options: WriteOptions): string {
  const html = renderRuns(runs, { ...options, renderMention: renderPlainLink });
  const hasCollapsibleSpace = /^ | $| {2}|\t/m.test(getRunsText(runs));
  return hasCollapsibleSpace
    ? renderElement("span", { style: "white-space:pre-wrap" }, html)
    : html;
}
