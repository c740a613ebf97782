import { type Block, type BlockType, getBlockText, readProps } from "@sheaf/core/blocks";
import type { WriteOptions } from "../../content/options";
import { resolveLinkedPage } from "../../content/page-links";
import { splitIntoSlices } from "../../content/slices";
import {
  type BlockGroup,
  type BlockNode,
  buildBlockTree,
  getNodeWeight,
  groupListItems,
} from "../../content/tree";
import { encodePayload, PAYLOAD_ATTRIBUTE } from "../clipboard-payload";
import { renderPlainLink, renderPortableRuns } from "./inline";
import { escapeHtml, renderElement, renderStartTag, renderTextElement } from "./markup";
import { renderFigure, renderFileLink } from "./media";
import { renderTableSections } from "./table";
import { describeWhiteboard } from "./whiteboard";

interface BlockParts {
  block: Block;
  textHtml: string;
  childrenHtml: string;
  options: WriteOptions;
}

const renderListItem = ({ textHtml, childrenHtml }: BlockParts): string =>
  renderElement("li", {}, textHtml + childrenHtml);

/** For an element that can't hold blocks: its children follow it. */
const appendChildren =
  (render: (parts: BlockParts) => string) =>
  (parts: BlockParts): string =>
    render(parts) + parts.childrenHtml;

const RENDERERS: Record<BlockType, (parts: BlockParts) => string> = {
  paragraph: appendChildren(({ textHtml }) => renderElement("p", {}, textHtml)),
  heading: appendChildren(({ block, textHtml }) =>
    renderElement(`h${readProps("heading", block.props).level}`, {}, textHtml),
  ),
  bullet: renderListItem,
  numbered: renderListItem,
  checklist: (parts) => {
    const { checked } = readProps("checklist", parts.block.props);
    const checkbox = renderStartTag("input", { type: "checkbox", disabled: true, checked });
    return renderListItem({ ...parts, textHtml: `${checkbox} ${parts.textHtml}` });
  },
  toggle: ({ textHtml, childrenHtml }) =>
    renderElement("details", { open: true }, renderElement("summary", {}, textHtml) + childrenHtml),
  quote: appendChildren(({ textHtml }) => renderElement("blockquote", {}, textHtml)),
  callout: appendChildren(({ block, textHtml }) => {
    const { icon } = readProps("callout", block.props);
    return renderElement("blockquote", {}, `${escapeHtml(icon)} ${textHtml}`);
  }),
  code_block: appendChildren(({ block }) => {
    const { language } = readProps("code_block", block.props);
    const attributes = { class: language !== "" && `language-${language}` };
    return renderElement("pre", {}, renderTextElement("code", attributes, getBlockText(block)));
  }),
  divider: appendChildren(() => "<hr>"),
  table: appendChildren(({ block, options }) => {
    const sections = renderTableSections(block, (tag, runs, align) =>
      renderElement(tag, { align }, runs.length > 0 ? renderPortableRuns(runs, options) : ""),
    );
    return renderElement("table", {}, sections);
  }),
  image: appendChildren(({ block, textHtml, options }) => renderFigure(block, textHtml, options)),
  file: appendChildren(({ block, options }) => renderFileLink(block, options)),
  whiteboard: appendChildren(({ block }) => renderTextElement("p", {}, describeWhiteboard(block))),
  page_link: appendChildren(({ block, options }) =>
    renderElement("p", {}, renderPlainLink(resolveLinkedPage(block.props, options))),
  ),
};

function renderGroup(group: BlockGroup, options: WriteOptions): string {
  const elements = group.map(({ type, block, children }) => {
    const textHtml = renderPortableRuns(block.runs ?? [], options);
    const childrenHtml = renderSiblings(children, options);
    return RENDERERS[type]({ block, textHtml, childrenHtml, options });
  });
  const html = elements.join("");
  const [{ type, listNumber }] = group;
  if (type === "numbered")
    return renderElement("ol", { start: listNumber !== 1 && listNumber }, html);
  return type === "bullet" || type === "checklist" ? renderElement("ul", {}, html) : html;
}

function renderSiblings(siblings: BlockNode[], options: WriteOptions): string {
  return groupListItems(siblings)
    .map((group) => renderGroup(group, options))
    .join("");
}

/** Semantic HTML for other apps. Each chunk takes a short time to produce. */
export function* serializePortableHtmlInChunks(
  blocks: readonly Block[],
  options: WriteOptions,
): Generator<string> {
  for (const nodes of splitIntoSlices(buildBlockTree(blocks), getNodeWeight)) {
    yield renderSiblings(nodes, options);
  }
}

/** Portable HTML that `parseHtml` reads back exactly, without ids. */
export function serializeClipboardHtml(
  blocks: readonly Block[],
  options: WriteOptions = {},
): string {
  const html = renderSiblings(buildBlockTree(blocks), options);
  return renderElement("div", { [PAYLOAD_ATTRIBUTE]: encodePayload(blocks) }, html);
}
