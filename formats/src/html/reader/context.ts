import type { BlockType, JsonObject, Marks } from "@sheaf/core/blocks";
import { type Element, isTag } from "domhandler";
import { hasClass, type Style } from "./elements";
import { readMarks } from "./marks";

export interface BlockTemplate {
  type: BlockType;
  props: JsonObject;
}

/** What a node inherits from its ancestors. */
export interface Context {
  /** What text here becomes, unless an item is waiting for it. */
  template: BlockTemplate;
  indent: number;
  depth: number;
  marks: Marks;
  isMonospace: boolean;
  preservesWhitespace: boolean;
  isGoogleDocs: boolean;
}

export const PARAGRAPH_TEMPLATE: BlockTemplate = { type: "paragraph", props: {} };

export const ROOT_CONTEXT: Context = {
  template: PARAGRAPH_TEMPLATE,
  indent: 0,
  depth: 0,
  marks: {},
  isMonospace: false,
  preservesWhitespace: false,
  isGoogleDocs: false,
};

const MONOSPACE_FONT = /monospace|\bmono\b|courier|consolas|menlo|monaco/;

function addsIndent(element: Element): boolean {
  if (element.name !== "div") return false;
  // Notion also wraps the children of items in this class, but those are already indented.
  const followsParagraph =
    element.prev !== null && isTag(element.prev) && element.prev.name === "p";
  return hasClass(element, "indent") || (followsParagraph && hasClass(element, "indented"));
}

export function deriveContext(parent: Context, element: Element, style: Style): Context {
  const font = style.get("font-family");
  const whitespace = style.get("white-space") ?? style.get("white-space-collapse");
  return {
    template: parent.template,
    indent: parent.indent + (addsIndent(element) ? 1 : 0),
    depth: parent.depth + 1,
    marks: readMarks(element, style, parent.marks),
    isMonospace: font ? MONOSPACE_FONT.test(font) : parent.isMonospace,
    preservesWhitespace: whitespace ? /^(pre|break)/.test(whitespace) : parent.preservesWhitespace,
    isGoogleDocs: parent.isGoogleDocs || /^docs-internal-guid/.test(element.attribs.id ?? ""),
  };
}
