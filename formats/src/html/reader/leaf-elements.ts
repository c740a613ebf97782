// Elements that convert as a whole, without visiting their children.
import { type Block, type DocumentTarget, isSafeHref, type Marks } from "@sheaf/core/blocks";
import { type Element, isText } from "domhandler";
import { createBlock, createCodeBlock } from "../../content/blocks";
import type { Context } from "./context";
import { extractText, findDescendant, getParentElement } from "./elements";

export function readCodeBlock(pre: Element, indent: number): Block {
  const code = findDescendant(pre, ({ name }) => name === "code", 2);
  const classNames = [code, pre, getParentElement(pre)].map((element) => element?.attribs.class);
  const languageMatch = /(?:^| )(?:language|lang|highlight-source)-(\S+)/.exec(
    classNames.join(" "),
  );
  // HTML ignores a newline straight after <pre>, and a final one starts no line.
  const first = pre.firstChild;
  const startIndex = first && isText(first) && first.data.startsWith("\n") ? 1 : 0;
  const text = extractText(pre).slice(startIndex).replace(/\n$/, "");
  return createCodeBlock({ indent, language: languageMatch?.[1] ?? "" }, text);
}

/** An image reads as its alt text, linked to its source unless it is already inside a link. */
export function readImage(image: Element, marks: Marks): { text: string; marks: Marks } {
  const { alt = "", src = "" } = image.attribs;
  const link = marks.link ?? (isSafeHref(src) ? { href: src } : null);
  const decoratesLink = marks.link && (image.prev ?? image.next);
  if (!link || decoratesLink) return { text: alt, marks };
  return { text: alt.trim() || "Image", marks: { ...marks, link } };
}

/** KaTeX writes a formula three times: as MathML, as TeX source and as positioned glyphs. */
export function readFormula(katex: Element): string {
  return extractText(findDescendant(katex, ({ name }) => name === "annotation", 4) ?? katex);
}

/**
 * The page link block for an anchor that fills its paragraph, or null for a mention. The title
 * "mention" or "card" says which form a Markdown link was written from.
 */
export function readPageLink(
  anchor: Element,
  { documentId, blockId }: DocumentTarget,
  { template, indent }: Context,
): Block | null {
  const { title = "" } = anchor.attribs;
  const parent = getParentElement(anchor);
  const fillsParagraph = /^(p|figure)$/.test(parent?.name ?? "") && parent?.children.length === 1;
  if (!fillsParagraph || template.type !== "paragraph" || blockId || title === "mention")
    return null;
  return createBlock("page_link", { indent, documentId, display: title }, null);
}
