import {
  type Block,
  type DocumentContent,
  getBlockText,
  getDisplayTitle,
  readProps,
} from "@sheaf/core/blocks";
import type { LayoutName, ThemeName } from "@sheaf/core/tokens";
import type { WriteOptions } from "../../content/options";
import { buildBlockTree } from "../../content/tree";
import { type Highlighter, loadHighlighter } from "../../highlight";
import { isEmojiIcon } from "../../icons";
import { PAGE_STYLESHEET } from "../../page";
import { type Checkpoint, collectWithCheckpoints } from "../../progress";
import { renderElement, renderStartTag, renderTextElement } from "./markup";
import { renderCover } from "./media";
import { renderBlockNodes } from "./page-blocks";
import { renderIcon, renderMention } from "./page-links";

interface PageHtmlOptions extends WriteOptions {
  /** By default, the viewer's system setting. */
  theme?: ThemeName;
  /** By default, chosen by the viewport's width. */
  layout?: LayoutName;
  hasLeaves?: boolean;
  foldToggles?: boolean;
  /** An address that serves `PAGE_STYLESHEET`. By default the stylesheet is inline. */
  stylesheetHref?: string;
  /** Trusted markup for the head, such as font rules. */
  headHtml?: string;
}

const DESCRIPTION_LENGTH = 200;

/** By the `language` prop of each code block. */
export async function loadHighlighters(blocks: Block[]): Promise<Map<string, Highlighter>> {
  const languages = blocks
    .filter(({ type }) => type === "code_block")
    .map(({ props }) => readProps("code_block", props).language);
  const entries = [...new Set(languages)].map(
    async (language) => [language, await loadHighlighter(language)] as const,
  );
  return new Map(await Promise.all(entries));
}

function renderHeader(
  { title, page: { cover, icon } }: DocumentContent,
  options: WriteOptions,
): string {
  const coverHtml = renderCover(cover, options);
  const coverAttributes = { class: "page-cover", "aria-hidden": "true" };
  const iconAttributes = { class: "page-icon", "data-emoji": isEmojiIcon(icon) };
  return [
    coverHtml ? renderElement("div", coverAttributes, coverHtml) : "",
    icon ? renderElement("div", iconAttributes, renderIcon(icon)) : "",
    renderTextElement("h1", { class: "page-title", dir: "auto" }, getDisplayTitle(title)),
  ].join("");
}

function renderBlocks(
  { blocks }: DocumentContent,
  highlighters: ReadonlyMap<string, Highlighter>,
  options: PageHtmlOptions,
): Generator<string> {
  return renderBlockNodes(buildBlockTree(blocks), { ...options, highlighters, renderMention });
}

function renderRoot(
  tag: "body" | "div",
  content: DocumentContent,
  options: PageHtmlOptions,
  blockElements: Iterable<string>,
): string {
  const blocks = [...blockElements].join("");
  const paperAttributes = { class: "page-paper", "data-leaves": options.hasLeaves };
  const paper = renderElement("article", paperAttributes, renderHeader(content, options) + blocks);
  const attributes = {
    class: "page",
    "data-theme": options.theme ?? "auto",
    "data-layout": options.layout ?? "auto",
    "data-style": content.page.style,
  };
  return renderElement(tag, attributes, paper);
}

function getDescription(blocks: Block[]): string {
  const block = blocks.find((block) => block.type === "paragraph" && getBlockText(block).trim());
  const text = block ? getBlockText(block).replace(/\s+/g, " ").trim() : "";
  return [...text].slice(0, DESCRIPTION_LENGTH).join("");
}

function renderHead(
  content: DocumentContent,
  { stylesheetHref, headHtml = "" }: PageHtmlOptions,
): string {
  const title = getDisplayTitle(content.title);
  const description = getDescription(content.blocks);
  const metaTags = [
    { charset: "utf-8" },
    { name: "viewport", content: "width=device-width, initial-scale=1" },
    { name: "robots", content: "noindex" },
    // The address of a public page is its secret.
    { name: "referrer", content: "no-referrer" },
    { name: "description", content: description },
    { property: "og:title", content: title },
    { property: "og:description", content: description },
  ].map((attributes) => renderStartTag("meta", attributes));
  const stylesheet = stylesheetHref
    ? renderStartTag("link", { rel: "stylesheet", href: stylesheetHref })
    : renderElement("style", {}, PAGE_STYLESHEET);
  const children = [...metaTags, renderTextElement("title", {}, title), stylesheet, headHtml];
  return renderElement("head", {}, children.join(""));
}

/** The `.page` element alone, for a host that has loaded `PAGE_STYLESHEET`. */
export async function renderPageFragment(
  content: DocumentContent,
  options: PageHtmlOptions = {},
  checkpoint?: Checkpoint,
): Promise<string> {
  const blocks = renderBlocks(content, await loadHighlighters(content.blocks), options);
  const elements = checkpoint ? await collectWithCheckpoints(blocks, checkpoint) : blocks;
  return renderRoot("div", content, options, elements);
}

/** Like `renderPageFragment`. Code in a language that `highlighters` lacks stays plain. */
export function renderPageFragmentSync(
  content: DocumentContent,
  highlighters: ReadonlyMap<string, Highlighter>,
  options: PageHtmlOptions,
): string {
  return renderRoot("div", content, options, renderBlocks(content, highlighters, options));
}

/** A complete, read-only HTML document, without scripts, style attributes or remote resources. */
export async function renderPageHtml(
  content: DocumentContent,
  options: PageHtmlOptions = {},
): Promise<string> {
  const blocks = renderBlocks(content, await loadHighlighters(content.blocks), options);
  const body = renderRoot("body", content, options, blocks);
  return `<!doctype html>${renderElement("html", {}, renderHead(content, options) + body)}`;
}
