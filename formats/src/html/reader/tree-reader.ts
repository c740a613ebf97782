import type { Block } from "@sheaf/core/blocks";
import { type ChildNode, type Element, isTag, isText } from "domhandler";
import { createBlock } from "../../content/blocks";
import type { ReadOptions } from "../../content/options";
import { decodePayload, PAYLOAD_ATTRIBUTE } from "../clipboard-payload";
import { BlockBuilder } from "./block-builder";
import { type BlockTemplate, type Context, deriveContext, PARAGRAPH_TEMPLATE } from "./context";
import {
  extractText,
  findDescendant,
  getParentElement,
  hasClass,
  parseStyle,
  type Style,
} from "./elements";
import { readCodeBlock, readFormula, readImage, readPageLink } from "./leaf-elements";
import { isList, isWordListMarker, readListItem, readWordListItem } from "./lists";
import { readFileBlock, readImageBlock, readUnsupportedImage } from "./media";
import { BLOCK_TAGS, IGNORED_TAGS } from "./tags";
import { convertTable, splitTable } from "./tables";

/** Deeper elements give only their text, which bounds the recursion. */
const MAX_ELEMENT_DEPTH = 200;

function isHidden({ name, attribs }: Element, style: Style): boolean {
  const isCheckboxImage = attribs["aria-roledescription"] === "checkbox";
  const isUndisplayed = attribs.hidden === "" || style.get("display") === "none";
  return IGNORED_TAGS.has(name) || isUndisplayed || isCheckboxImage || isWordListMarker(style);
}

/** Walks parsed HTML once, deciding what each element means. */
export class TreeReader {
  private readonly builder = new BlockBuilder();
  /** The icon of the current Notion callout, which is not part of its text. */
  private calloutIcon: Element | null = null;
  /** The last image of the current <figure>, which takes its <figcaption>. */
  private figureImage: Block | null = null;

  constructor(private readonly options: ReadOptions) {}

  readBlocks(nodes: ChildNode[], context: Context): Block[] {
    this.visitNodes(nodes, context);
    return this.builder.finish();
  }

  private visitNodes(nodes: ChildNode[], context: Context): void {
    for (const node of nodes) {
      if (isTag(node)) this.visitElement(node, context);
      if (!isText(node)) continue;
      // Google Docs writes every line break as <br>, so a newline is only source formatting.
      const isFormatted =
        context.isGoogleDocs && (context.preservesWhitespace || !node.data.trim());
      this.builder.addText(isFormatted ? node.data.replace(/\n\t*/g, "") : node.data, context);
    }
  }

  private visitElement(element: Element, parentContext: Context): void {
    const style = parseStyle(element);
    if (isHidden(element, style) || element === this.calloutIcon) return;
    const context = deriveContext(parentContext, element, style);
    const payload = element.attribs[PAYLOAD_ATTRIBUTE];
    const copiedBlocks = payload ? decodePayload(payload) : null;
    if (copiedBlocks) {
      for (const block of copiedBlocks) this.builder.addBlock(block);
    } else if (context.depth > MAX_ELEMENT_DEPTH) {
      this.builder.addText(` ${extractText(element)}`, context);
    } else if (BLOCK_TAGS.has(element.name)) {
      this.builder.endLine();
      this.visitBlock(element, style, context);
      this.builder.endLine();
    } else {
      this.visitInline(element, context);
    }
  }

  private visitInline(element: Element, context: Context): void {
    if (element.name === "br") {
      if (!hasClass(element, "Apple-interchange-newline")) this.builder.addBreak(context);
    } else if (element.name === "img") {
      this.visitImage(element, context);
    } else if (element.name === "a") {
      this.visitAnchor(element, context);
    } else if (hasClass(element, "katex")) {
      this.builder.addText(readFormula(element), { ...context, marks: { code: true } });
    } else {
      this.visitNodes(element.children, context);
    }
  }

  private visitImage(image: Element, context: Context): void {
    this.figureImage = readImageBlock(image, context.indent, this.options);
    if (this.figureImage) return this.builder.addBlock(this.figureImage);
    const file = readUnsupportedImage(image, context.indent, this.options);
    if (file) return this.builder.addBlock(file);
    const { text, marks } = readImage(image, context.marks);
    this.builder.addText(text, { ...context, marks });
  }

  private visitCaption({ children }: Element, context: Context): void {
    const image = this.figureImage;
    if (!image) return this.visitNodes(children, context);
    this.figureImage = null;
    const blocks = new TreeReader(this.options).readBlocks(children, context);
    const [first] = blocks;
    const isText = first?.type === context.template.type;
    if (isText) image.runs = first.runs;
    for (const block of blocks.slice(isText ? 1 : 0)) this.builder.addBlock(block);
  }

  private visitAnchor(anchor: Element, context: Context): void {
    const { href } = anchor.attribs;
    const resolvedLink = href ? this.options.resolveLink?.(href, extractText(anchor)) : null;
    if (!resolvedLink) {
      const file = readFileBlock(anchor, context.indent, this.options);
      const isFileName = file !== null && file.props.name === extractText(anchor);
      if (!isFileName) this.visitNodes(anchor.children, context);
      if (file) this.builder.addBlock(file);
      return;
    }
    const { keepsText, ...target } = resolvedLink;
    const isInline = keepsText || this.builder.hasPendingItem();
    const pageLink = isInline ? null : readPageLink(anchor, target, context);
    if (pageLink) return this.builder.addBlock(pageLink);
    const { link, ...marks } = context.marks;
    const textContext = { ...context, marks };
    if (keepsText) {
      this.visitNodes(anchor.children, textContext);
      this.builder.addText(" (", textContext);
    }
    this.builder.getLine(context).addAtom({ inline: "page_mention", attrs: target }, marks);
    if (keepsText) this.builder.addText(")", textContext);
  }

  private visitBlock(element: Element, style: Style, context: Context): void {
    const { name, attribs, children } = element;
    const { indent } = context;
    if (/^h\d$/.test(name)) {
      const props = { level: Math.min(Number(name[1]), 3) };
      return this.visitNodes(children, { ...context, template: { type: "heading", props } });
    }
    if (hasClass(element, "callout")) {
      this.calloutIcon = findDescendant(element, (span) => hasClass(span, "icon"), 2);
      const icon = attribs["data-icon"] ?? (this.calloutIcon && extractText(this.calloutIcon));
      return this.visitItem(element, { type: "callout", props: { icon: icon || null } }, context);
    }
    const wordItem = name === "p" ? readWordListItem(element, style) : null;
    if (wordItem) {
      const itemContext = { ...context, indent: indent + wordItem.level - 1 };
      return this.visitItem(element, wordItem.template, itemContext);
    }
    switch (name) {
      case "hr":
        return this.builder.addBlock(createBlock("divider", { indent }, null));
      case "figure":
        this.figureImage = null;
        return this.visitNodes(children, context);
      case "figcaption":
        return this.visitCaption(element, context);
      case "pre":
        return this.builder.addBlock(readCodeBlock(element, indent));
      case "table":
        return this.visitTable(element, context);
      case "li":
        return this.visitListItem(element, context);
      case "details":
        return this.visitItem(element, { type: "toggle", props: {} }, context);
      case "blockquote":
        return this.visitNodes(children, {
          ...context,
          template: { type: "quote", props: {} },
          indent: context.template.type === "quote" ? indent + 1 : indent,
        });
      default: {
        // Google Docs nests a list directly in a list, not in an item.
        const isSublist = isList(element) && isList(getParentElement(element));
        return this.visitNodes(children, isSublist ? { ...context, indent: indent + 1 } : context);
      }
    }
  }

  private visitListItem(item: Element, context: Context): void {
    const isNotionToggle = hasClass(getParentElement(item) ?? item, "toggle");
    if (isNotionToggle) return this.visitNodes(item.children, context);
    const template = readListItem(item);
    const ariaLevel = Number(item.attribs["aria-level"]) || 1;
    this.visitItem(item, template, { ...context, indent: Math.max(context.indent, ariaLevel - 1) });
  }

  /** The first line of `element` is the item's text, and the rest are its children. */
  private visitItem(element: Element, template: BlockTemplate, context: Context): void {
    const childContext = { ...context, template: PARAGRAPH_TEMPLATE, indent: context.indent + 1 };
    // In Google Docs an item's own style is that of its bullet.
    if (context.isGoogleDocs) childContext.marks = {};
    this.builder.startItem(template, context.indent);
    this.visitNodes(element.children, childContext);
    this.builder.endItem();
  }

  private visitTable(table: Element, context: Context): void {
    const { rows, otherNodes } = splitTable(table);
    this.visitNodes(otherNodes, context);
    // A cell holds only text.
    const { resolveImage, resolveFile, ...cellOptions } = this.options;
    const cells = rows.map((row) =>
      row.map((element) => ({
        element,
        blocks: new TreeReader(cellOptions).readBlocks([element], context),
      })),
    );
    for (const block of convertTable(cells, context.indent)) this.builder.addBlock(block);
  }
}
