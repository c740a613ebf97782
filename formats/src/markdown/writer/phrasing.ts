import type { JsonObject, Marks, Run } from "@sheaf/core/blocks";
import type { PhrasingContent } from "mdast";
import type { WriteOptions } from "../../content/options";
import { resolveLinkedPage, UNAVAILABLE_PAGE_TITLE } from "../../content/page-links";
import { appendText, createRun, groupRunsByMark, MARK_NAMES } from "../../content/runs";
import { hasWritableMark, renderMarkTags } from "../../html/writer/inline";
import { createHtml, createText, encodeWhitespace, mergeText, trimNodes, wrapNodes } from "./nodes";

const NODE_TYPES_BY_MARK = { bold: "strong", italic: "emphasis", strike: "delete" } as const;

/** `title` tells the reader which form the link had. */
export function convertPageLink(
  target: JsonObject,
  title: "card" | null,
  options: WriteOptions,
): PhrasingContent {
  const page = resolveLinkedPage(target, options);
  const text = { type: "text", value: page?.title ?? UNAVAILABLE_PAGE_TITLE } as const;
  return page?.href ? { type: "link", url: page.href, title, children: [text] } : text;
}

/** Uses Markdown's syntax for a mark where that reads back exactly, and an HTML tag elsewhere. */
function applyMark(
  name: keyof Marks,
  marks: Marks,
  children: PhrasingContent[],
): PhrasingContent[] {
  const text = children.length === 1 && children[0]?.type === "text" ? children[0].value : "";
  if (name === "link") return [{ type: "link", url: marks.link?.href ?? "", children }];
  // In a table, a code span has no way to write a backslash before a pipe.
  if (name === "code" && !text.includes("\\|")) return [{ type: "inlineCode", value: text }];
  if (name === "bold" || name === "italic" || name === "strike") {
    // Delimiters can't enclose outer whitespace, where only a strike would show.
    const { leading, inner, trailing } = trimNodes(children);
    if (name !== "strike" || leading + trailing === "") {
      const marked = inner.length > 0 ? [{ type: NODE_TYPES_BY_MARK[name], children: inner }] : [];
      return [...createText(leading), ...marked, ...createText(trailing)];
    }
  }
  const isPlainHighlight =
    name === "highlight" &&
    marks.highlight?.color === "yellow" &&
    /^[\p{L}\p{N}](.*[\p{L}\p{N}])?$/u.test(text);
  return wrapNodes(children, isPlainHighlight ? ["==", "=="] : renderMarkTags(marks, name));
}

/** A delimiter between a word and an emoji doesn't parse, which the serializer overlooks. */
function joinsWordAndEmoji(left: Run | undefined, right: Run | undefined): boolean {
  if (typeof left?.insert !== "string" || typeof right?.insert !== "string") return false;
  const boundary = left.insert.slice(-1) + right.insert.slice(0, 1);
  return /[\ud800-\udfff]/.test(boundary) && !/\s/.test(boundary);
}

function convertInsert({ insert }: Run, options: WriteOptions): PhrasingContent {
  if (typeof insert === "string") return { type: "text", value: insert };
  if (insert.inline === "hard_break") return { type: "break" };
  return convertPageLink(insert.attrs, null, options);
}

function convertMarked(runs: Run[], markIndex: number, options: WriteOptions): PhrasingContent[] {
  const name = MARK_NAMES[markIndex];
  if (!name || runs.every(({ attributes }) => !attributes))
    return runs.map((run) => convertInsert(run, options));
  const nodes = groupRunsByMark(runs, name).flatMap((group, index, groups) => {
    const marks = group[0].attributes ?? {};
    const children = convertMarked(group, markIndex + 1, options);
    if (!hasWritableMark(marks, name)) return children;
    const needsTags =
      name in NODE_TYPES_BY_MARK &&
      (joinsWordAndEmoji(groups[index - 1]?.at(-1), group[0]) ||
        joinsWordAndEmoji(group.at(-1), groups[index + 1]?.[0]));
    if (needsTags) return wrapNodes(children, renderMarkTags(marks, name));
    return applyMark(name, marks, children);
  });
  return mergeText(nodes);
}

/** Drops unknown atoms, and the marks that Markdown can't put on a break or a mention. */
function normalizeRuns(runs: readonly Run[]): Run[] {
  const normalized: Run[] = [];
  for (const { insert, attributes = {} } of runs) {
    const { link, code, ...mentionMarks } = attributes;
    if (typeof insert === "string") appendText(normalized, insert, attributes);
    else if (insert.inline === "hard_break") appendText(normalized, "\n");
    else if (insert.inline === "page_mention") normalized.push(createRun(insert, mentionMarks));
  }
  return normalized;
}

/** Never empty, since Markdown would drop the block. A heading or table cell `isSingleLine`. */
export function convertRuns(
  runs: readonly Run[] | null,
  options: WriteOptions & { isSingleLine?: boolean },
): PhrasingContent[] {
  const nodes = convertMarked(normalizeRuns(runs ?? []), 0, options);
  if (nodes.length === 0) return [createHtml("&nbsp;")];
  // As in HTML, an empty last line needs a break of its own.
  if (nodes.at(-1)?.type === "break") nodes.push({ type: "break" });
  const { leading, inner, trailing } = trimNodes(nodes);
  const content = [...encodeWhitespace(leading), ...inner, ...encodeWhitespace(trailing)];
  return content.map((node, index) => {
    const nextType = content[index + 1]?.type ?? "break";
    const allowsNewline = !options.isSingleLine && nextType !== "break" && nextType !== "html";
    return node.type === "break" && !allowsNewline ? createHtml("<br>") : node;
  });
}
