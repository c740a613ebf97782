import { type ChildNode, type Element, isTag, isText } from "domhandler";
import { BLOCK_TAGS, IGNORED_TAGS } from "./tags";

/** Lower-case CSS declarations by property. */
export type Style = ReadonlyMap<string, string>;

const EMPTY_STYLE: Style = new Map();

export function parseStyle({ attribs }: Element): Style {
  if (!attribs.style) return EMPTY_STYLE;
  const style = new Map<string, string>();
  for (const declaration of attribs.style.toLowerCase().split(";")) {
    const [property = "", value = ""] = declaration.split(":");
    style.set(property.trim(), value.replace("!important", "").trim());
  }
  return style;
}

export function hasClass({ attribs }: Element, className: string): boolean {
  return attribs.class?.split(/\s+/).includes(className) ?? false;
}

export function getParentElement({ parent }: ChildNode): Element | null {
  return parent && isTag(parent) ? parent : null;
}

/** Bounded by `depth`, so that a search from each of many nested elements stays linear. */
export function findDescendant(
  element: Element,
  matches: (descendant: Element) => boolean,
  depth: number,
): Element | null {
  if (depth === 0) return null;
  for (const child of element.children) {
    if (!isTag(child)) continue;
    const match = matches(child) ? child : findDescendant(child, matches, depth - 1);
    if (match) return match;
  }
  return null;
}

/** The text of `element`, with "\n" where a line ends. Iterative, so any nesting depth is safe. */
export function extractText(element: Element): string {
  const parts: string[] = [];
  const stack: (ChildNode | "line-end")[] = [...element.children].reverse();
  for (let node = stack.pop(); node; node = stack.pop()) {
    if (node === "line-end") {
      if (parts.at(-1)?.endsWith("\n") === false) parts.push("\n");
    } else if (isText(node)) {
      parts.push(node.data);
    } else if (isTag(node) && !IGNORED_TAGS.has(node.name)) {
      const isBlock = BLOCK_TAGS.has(node.name);
      if (node.name === "br") parts.push("\n");
      if (isBlock) stack.push("line-end");
      for (const child of [...node.children].reverse()) stack.push(child);
      if (isBlock) stack.push("line-end");
    }
  }
  return parts.join("");
}
