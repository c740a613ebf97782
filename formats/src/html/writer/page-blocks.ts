import { type BlockType, isBlockType, readProps } from "@sheaf/core/blocks";
import { resolveLinkedPage } from "../../content/page-links";
import type { BlockNode } from "../../content/tree";
import type { Highlighter } from "../../highlight";
import { formatListNumber, listTaskChips } from "../../page";
import { type InlineOptions, renderRuns } from "./inline";
import { type Attributes, escapeHtml, renderElement, renderTextElement } from "./markup";
import { renderFigure, renderFileCard } from "./media";
import { renderCodeFrame, renderTableFrame } from "./page-frames";
import { renderPageLink } from "./page-links";
import { renderWhiteboardFrame } from "./whiteboard";

interface BlockOptions extends InlineOptions {
  /** By the `language` prop of a code block. */
  highlighters: ReadonlyMap<string, Highlighter>;
  foldToggles?: boolean;
}

/** A `.block` element, less what all blocks share. */
interface BlockMarkup {
  tag?: string;
  attributes?: Attributes;
  html: string;
}

type BlockRenderer = (node: BlockNode, options: BlockOptions) => BlockMarkup;
type PairPosition = "start" | "end" | null;

const UNKNOWN_BLOCK_MARKUP: BlockMarkup = {
  html: renderTextElement("div", { class: "block-placeholder" }, "This block can’t be shown here"),
};

function renderText({ block }: BlockNode, options: BlockOptions): string {
  return renderRuns(block.runs ?? [], options);
}

function renderWrappedText(node: BlockNode, options: BlockOptions): string {
  return renderElement("span", { class: "block-text" }, renderText(node, options));
}

function renderTaskChips({ block }: BlockNode): string {
  const chips = listTaskChips(readProps("checklist", block.props), null).map(
    ({ iconHtml, label }) =>
      renderElement("span", { class: "task-chip" }, iconHtml + escapeHtml(label)),
  );
  return chips.length > 0 ? renderElement("span", { class: "task-chips" }, chips.join("")) : "";
}

const RENDERERS: Record<BlockType, BlockRenderer> = {
  paragraph: (node, options) => ({ tag: "p", html: renderText(node, options) }),
  heading: (node, options) => {
    const { level } = readProps("heading", node.block.props);
    // The title is the page's h1.
    const tag = `h${level + 1}`;
    return { tag, attributes: { "data-level": level }, html: renderText(node, options) };
  },
  bullet: (node, options) => ({ html: renderText(node, options) }),
  numbered: (node, options) => ({
    attributes: { "data-number": formatListNumber(node.listNumber ?? 1, node.indent) },
    html: renderText(node, options),
  }),
  checklist: (node, options) => {
    const { checked } = readProps("checklist", node.block.props);
    const chips = renderTaskChips(node);
    const checkbox = renderElement("span", {
      class: "block-checkbox",
      role: "img",
      "aria-label": checked ? "Done" : "Not done",
    });
    return {
      attributes: { "data-checked": checked, "data-chips": chips !== "" },
      html: checkbox + renderWrappedText(node, options) + chips,
    };
  },
  toggle: (node, options) => ({
    tag: "summary",
    html: renderElement("span", { class: "block-toggle" }) + renderWrappedText(node, options),
  }),
  quote: (node, options) => ({ tag: "blockquote", html: renderText(node, options) }),
  callout: (node, options) => {
    const { icon } = readProps("callout", node.block.props);
    const html =
      renderTextElement("span", { class: "callout-icon" }, icon) + renderWrappedText(node, options);
    return { html: renderElement("div", { class: "callout", role: "note" }, html) };
  },
  code_block: ({ block }, { highlighters }) => ({ html: renderCodeFrame(block, highlighters) }),
  divider: () => ({ html: "<hr>" }),
  table: ({ block }, options) => ({
    attributes: { "data-header": readProps("table", block.props).hasHeader },
    html: renderTableFrame(block, options),
  }),
  image: (node, options) => ({
    html: renderFigure(node.block, renderText(node, options), options),
  }),
  file: ({ block }, options) => ({ html: renderFileCard(block, options) }),
  whiteboard: ({ block }, options) => ({
    html: renderWhiteboardFrame(block, options.whiteboardWidth),
  }),
  page_link: ({ block }, options) => {
    const { display } = readProps("page_link", block.props);
    const html = renderPageLink(resolveLinkedPage(block.props, options), display);
    return { attributes: { "data-display": display }, html };
  },
};

function renderNode(node: BlockNode, pairPosition: PairPosition, options: BlockOptions): string {
  const { type, id } = node.block;
  const markup = isBlockType(type) ? RENDERERS[type](node, options) : UNKNOWN_BLOCK_MARKUP;
  const attributes = {
    class: "block",
    id: id && `block-${id}`,
    "data-type": isBlockType(type) && type,
    "data-indent": node.indent > 0 && node.indent,
    "data-pair": pairPosition,
    dir: "auto",
    ...markup.attributes,
  };
  const element = renderElement(markup.tag ?? "div", attributes, markup.html);
  const html = element + [...renderBlockNodes(node.children, options)].join("");
  return type === "toggle" ? renderElement("details", { open: !options.foldToggles }, html) : html;
}

function isPairableCard(node: BlockNode | undefined): boolean {
  return node?.type === "page_link" && node.block.props.display === "card" && node.indent === 0;
}

/** Lazy: the HTML of each sibling, with its descendants. */
export function* renderBlockNodes(siblings: BlockNode[], options: BlockOptions): Generator<string> {
  let pairPosition: PairPosition = null;
  for (const [index, node] of siblings.entries()) {
    const startsPair =
      isPairableCard(node) && node.children.length === 0 && isPairableCard(siblings[index + 1]);
    if (pairPosition === "start") pairPosition = "end";
    else pairPosition = startsPair ? "start" : null;
    yield renderNode(node, pairPosition, options);
  }
}
