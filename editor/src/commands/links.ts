import { isSafeHref } from "@sheaf/core/blocks";
import { TextSelection, type Command, type Selection } from "prosemirror-state";

interface LinkRange {
  from: number;
  to: number;
  href: string;
}

/** The whole link that contains `selection`, or that a caret touches. */
export function findLink({ $from, from, to }: Selection): LinkRange | null {
  if (!$from.parent.isTextblock) return null;
  const links: LinkRange[] = [];
  $from.parent.forEach((node, offset) => {
    const href = node.marks.find(({ type }) => type.name === "link")?.attrs.href;
    const start = $from.start() + offset;
    const previous = links.at(-1);
    if (previous?.to === start && previous.href === href) previous.to += node.nodeSize;
    else if (href) links.push({ from: start, to: start + node.nodeSize, href });
  });
  return links.findLast((link) => link.from <= from && to <= link.to) ?? null;
}

/** Completes an address as people type it, such as "example.com". Null if it is not one. */
export function parseTypedHref(input: string): string | null {
  const text = input.trim();
  if (/^(tel:)?\+?[\d(][\d ()-]{5,}$/i.test(text)) return `tel:${text.replace(/[^\d+]/g, "")}`;
  if (/\s/.test(text)) return null;
  if (isSafeHref(text)) return /^\w+:\/*$/.test(text) ? null : text;
  if (/^[^@/:]+@[^@/:]+\.[^@/:]+$/.test(text)) return `mailto:${text}`;
  return /^[^./:]+(\.[^./:?#]+)+(:\d+)?([/?#]|$)/.test(text) ? `https://${text}` : null;
}

/** Links the selection, or changes the link around it. A `text` replaces what is there. */
export function setLink(href: string, text?: string): Command {
  return ({ schema, selection, tr }, dispatch) => {
    const { from, to } = findLink(selection) ?? selection;
    const newText = text || (from === to ? href : "");
    if (newText) tr.insertText(newText, from, to);
    const end = newText ? from + newText.length : to;
    tr.addMark(from, end, schema.mark("link", { href }));
    dispatch?.(tr.setSelection(TextSelection.near(tr.doc.resolve(end))).scrollIntoView());
    return true;
  };
}

export const removeLink: Command = ({ schema, selection, tr }, dispatch) => {
  const link = findLink(selection);
  if (link) dispatch?.(tr.removeMark(link.from, link.to, schema.marks.link));
  return link !== null;
};
