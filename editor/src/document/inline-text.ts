import type { Node } from "prosemirror-model";

export const ATOM_CHARACTER = "\ufffc";

/** The text of a textblock with one character per inline atom, so that indexes equal offsets. */
export function getInlineText(node: Node): string {
  return node.children.map((child) => child.text ?? ATOM_CHARACTER).join("");
}

/** True if `index` is between the halves of a surrogate pair. Yjs corrupts a divided pair. */
export function isInsideCodePoint(text: string, index: number): boolean {
  return (text.codePointAt(index - 1) ?? 0) > 0xffff;
}
