import type { Block } from "@sheaf/core/blocks";
import { type ChildNode, type Element, isComment, isTag, isText } from "domhandler";
import { createBlock } from "../../content/blocks";
import { parseWidthsComment } from "../../content/column-widths";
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
import { type Cell, convertTable, splitTable } from "./tables";

/** Deeper elements give only their text, which bounds the recursion. */
const MAX_ELEMENT_DEPTH = 200;
const NODES_PER_STEP = 500;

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
  /** For the next table. */
  private columnWidths: (number | undefined)[] = [];
  private nodeCount = 0;

  constructor(private readonly options: ReadOptions) {}

  /** Removes and returns the blocks that no later node can change. */
  takeFinishedBlocks(): Block[] {
    const blocks = this.builder.takeFinishedBlocks();
    if (this.figureImage && blocks.includes(this.figureImage)) this.figureImage = null;
    return blocks;
  }

  /** The blocks that haven't been taken. */
  finish(): Block[] {
    return this.builder.finish();
  }

  /** Pauses every `NODES_PER_STEP` nodes. */
  *visitNodes(nodes: ChildNode[], context: Context): Generator<void> {
    for (const node of nodes) {
      if (++this.nodeCount % NODES_PER_STEP === 0) yield;
      if (isComment(node)) this.columnWidths = parseWidthsComment(node.data);
      if (isTag(node)) yield* this.visitElement(node, context);
      if (!isText(node)) continue;
      // Google Docs writes every line break as <br>, so a newline is only source formatting.
      const isFormatted =
        context.isGoogleDocs && (context.preservesWhitespace || !node.data.trim());
      this.builder.addText(isFormatted ? node.data.replace(/\n\t*/g, "") : node.data, context);
    }
  }

  private *visitElement(element: Element, parentContext: Context): Generator<void> {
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
      yield* this.visitBlock(element, style, context);
      this.builder.endLine();
    } else {
      yield* this.visitInline(element, context);
    }
  }

  private *visitInline(element: Element, context: Context): Generator<void> {
    if (element.name === "br") {
      if (!hasClass(element, "Apple-interchange-newline")) this.builder.addBreak(context);
    } else if (element.name === "img") {
      this.visitImage(element, context);
    } else if (element.name === "a") {
      yield* this.visitAnchor(element, context);
    } else if (hasClass(element, "katex")) {
      this.builder.addText(readFormula(element), { ...context, marks: { code: true } });
    } else {
      yield* this.visitNodes(element.children, context);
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

  private *visitCaption({ children }: Element, context: Context): Generator<void> {
    if (!this.figureImage) return yield* this.visitNodes(children, context);
    const blocks = yield* readNestedBlocks(children, context, this.options);
    // The image may have been taken during a pause.
    const image: Block | null = this.figureImage;
    this.figureImage = null;
    const [first] = blocks;
    const isText = image && first?.type === context.template.type;
    if (isText) image.runs = first.runs;
    for (const block of blocks.slice(isText ? 1 : 0)) this.builder.addBlock(block);
  }

  private *visitAnchor(anchor: Element, context: Context): Generator<void> {
    const { href } = anchor.attribs;
    const resolvedLink = href ? this.options.resolveLink?.(href, extractText(anchor)) : null;
    if (!resolvedLink) {
      const file = readFileBlock(anchor, context.indent, this.options);
      const isFileName = file !== null && file.props.name === extractText(anchor);
      if (!isFileName) yield* this.visitNodes(anchor.children, context);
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
      yield* this.visitNodes(anchor.children, textContext);
      this.builder.addText(" (", textContext);
    }
    this.builder.getLine(context).addAtom({ inline: "page_mention", attrs: target }, marks);
    if (keepsText) this.builder.addText(")", textContext);
  }

  private *visitBlock(element: Element, style: Style, context: Context): Generator<void> {
    const { name, attribs, children } = element;
    const { indent } = context;
    if (/^h\d$/.test(name)) {
      const props = { level: Math.min(Number(name[1]), 3) };
      return yield* this.visitNodes(children, { ...context, template: { type: "heading", props } });
    }
    if (hasClass(element, "callout")) {
      this.calloutIcon = findDescendant(element, (span) => hasClass(span, "icon"), 2);
      const icon = attribs["data-icon"] ?? (this.calloutIcon && extractText(this.calloutIcon));
      return yield* this.visitItem(
        element,
        { type: "callout", props: { icon: icon || null } },
        context,
      );
    }
    const wordItem = name === "p" ? readWordListItem(element, style) : null;
    if (wordItem) {
      const itemContext = { ...context, indent: indent + wordItem.level - 1 };
      return yield* this.visitItem(element, wordItem.template, itemContext);
    }
    switch (name) {
      case "hr":
        return this.builder.addBlock(createBlock("divider", { indent }, null));
      case "figure":
        this.figureImage = null;
        return yield* this.visitNodes(children, context);
      case "figcaption":
        return yield* this.visitCaption(element, context);
      case "pre":
        return this.builder.addBlock(readCodeBlock(element, indent));
      case "table":
        return yield* this.visitTable(element, context);
      case "li":
        return yield* this.visitListItem(element, context);
      case "details":
        return yield* this.visitItem(element, { type: "toggle", props: {} }, context);
      case "blockquote":
        return yield* this.visitNodes(children, {
          ...context,
          template: { type: "quote", props: {} },
          indent: context.template.type === "quote" ? indent + 1 : indent,
        });
      default: {
        // Google Docs nests a list directly in a list, not in an item.
        const isSublist = isList(element) && isList(getParentElement(element));
        return yield* this.visitNodes(
          children,
          isSublist ? { ...context, indent: indent + 1 } : context,
        );
      }
    }
  }

  private *visitListItem(item: Element, context: Context): Generator<void> {
    const isNotionToggle = hasClass(getParentElement(item) ?? item, "toggle");
    if (isNotionToggle) return yield* this.visitNodes(item.children, context);
    const template = readListItem(item);
    const ariaLevel = Number(item.attribs["aria-level"]) || 1;
    yield* this.visitItem(item, template, {
      ...context,
      indent: Math.max(context.indent, ariaLevel - 1),
    });
  }

  /** The first line of `element` is the item's text, and the rest are its children. */
  private *visitItem(element: Element, template: BlockTemplate, context: Context): Generator<void> {
    const childContext = { ...context, template: PARAGRAPH_TEMPLATE, indent: context.indent + 1 };
    // In Google Docs an item's own style is that of its bullet.
    if (context.isGoogleDocs) childContext.marks = {};
    this.builder.startItem(template, context.indent);
    yield* this.visitNodes(element.children, childContext);
    this.builder.endItem();
  }

  private *visitTable(table: Element, context: Context): Generator<void> {
    const { rows, otherNodes } = splitTable(table);
    yield* this.visitNodes(otherNodes, context);
    // A cell holds only text.
    const { resolveImage, resolveFile, ...cellOptions } = this.options;
    const cellRows: Cell[][] = [];
    for (const row of rows) {
      const cells: Cell[] = [];
      for (const element of row) {
        cells.push({ element, blocks: yield* readNestedBlocks([element], context, cellOptions) });
      }
      cellRows.push(cells);
      yield;
    }
    const blocks = yield* convertTable(cellRows, this.columnWidths.splice(0), context.indent);
    for (const block of blocks) this.builder.addBlock(block);
  }
}

function* readNestedBlocks(
  nodes: ChildNode[],
  context: Context,
  options: ReadOptions,
): Generator<void, Block[]> {
  const reader = new TreeReader(options);
  yield* reader.visitNodes(nodes, context);
  return reader.finish();
}
