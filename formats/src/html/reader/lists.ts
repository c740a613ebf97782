import { type Block, readIndent, readProps } from "@sheaf/core/blocks";
import { type Element, isTag } from "domhandler";
import type { BlockTemplate } from "./context";
import {
  extractText,
  findDescendant,
  getParentElement,
  hasClass,
  parseStyle,
  type Style,
} from "./elements";

export function isList(element: Element | null): boolean {
  return element?.name === "ul" || element?.name === "ol";
}

/** Null if the item has no checkbox. One may sit in wrappers, but only at the item's start. */
function readCheckedState(item: Element): boolean | null {
  let element: Element | undefined = item;
  for (let depth = 0; element && !isList(element) && depth < 4; depth++) {
    const { name, attribs } = element;
    if (attribs["aria-checked"]) return attribs["aria-checked"] === "true";
    if (name === "input" && attribs.type === "checkbox") return "checked" in attribs;
    if (hasClass(element, "checkbox-on")) return true;
    if (hasClass(element, "checkbox-off")) return false;
    element = element.children.find(isTag);
  }
  return null;
}

export function readListItem(item: Element): BlockTemplate {
  const checked = readCheckedState(item);
  if (checked !== null) return { type: "checklist", props: { checked } };
  const list = getParentElement(item);
  if (list?.name !== "ol") return { type: "bullet", props: {} };
  const isFirst = findDescendant(list, ({ name }) => name === "li", 1) === item;
  return { type: "numbered", props: isFirst ? { start: Number(list.attribs.start ?? 1) } : {} };
}

/** Word writes a list item as a paragraph that starts with its bullet or number as text. */
export function isWordListMarker(style: Style): boolean {
  return style.get("mso-list") === "ignore";
}

/** Null if `paragraph` is not an item of a Word list. */
export function readWordListItem(
  paragraph: Element,
  style: Style,
): { template: BlockTemplate; level: number } | null {
  const level = Number(/level([1-9])/.exec(style.get("mso-list") ?? "")?.[1]);
  if (!level) return null;
  const marker = findDescendant(paragraph, (span) => isWordListMarker(parseStyle(span)), 6);
  const label = marker ? extractText(marker).trim() : "";
  // A second-level bullet is the letter "o", so letters count only with punctuation.
  const isNumbered = /\d/.test(label) || /^\(?\p{L}+[.)]$/u.test(label);
  if (!isNumbered) return { template: { type: "bullet", props: {} }, level };
  const digits = /^\(?(\d+)[.)]?$/.exec(label)?.[1];
  return { template: { type: "numbered", props: digits ? { start: Number(digits) } : {} }, level };
}

/**
 * Returns a function for a document's consecutive blocks. It drops each `start` that counting gives
 * anyway, so that the list renumbers when it is edited.
 */
export function createImpliedStartRemover(): (block: Block) => Block {
  const numberByIndent: number[] = [];
  return (block) => {
    const indent = readIndent(block);
    const impliedNumber = (numberByIndent[indent] ?? 0) + 1;
    numberByIndent.length = indent;
    if (block.type !== "numbered") return block;
    numberByIndent.push(readProps("numbered", block.props).start ?? impliedNumber);
    const { start, ...props } = block.props;
    return start === impliedNumber ? { ...block, props } : block;
  };
}
