import { COLORS } from "@sheaf/core/tokens";
import { type ChildNode, Element, isTag, Text } from "domhandler";
import { DomUtils, parseDocument } from "htmlparser2";
import { NO_BREAK_SPACE } from "../../content/runs";
import { getParentElement, hasClass } from "../../html/reader/elements";
import { PRINT_CONTENT_WIDTH, PRINT_IMAGE_HEIGHT } from "..";

const INDENT_WIDTH = 28;
const MAX_INDENT_WIDTH = PRINT_CONTENT_WIDTH / 2;
const COVER_HEIGHT = 156;
const TABLE_BORDER_WIDTH = 1;
const MARK_TAG = /^(a|code|em|mark|s|strong|u)$/;
const RIGHT_TO_LEFT_START = /^\P{L}*[\p{Script=Arabic}\p{Script=Hebrew}]/u;

const { control, onAccent } = COLORS.light;
const LINE_STYLE = 'fill="none" stroke-width="2" stroke-linecap="round" stroke-linejoin="round"';
const MARKER_SHAPES = {
  solidBullet: '<circle cx="9" cy="9" r="3" fill="currentColor"/>',
  hollowBullet:
    '<circle cx="9" cy="9" r="2.4" fill="none" stroke="currentColor" stroke-width="1.3"/>',
  uncheckedBox: `<rect x="0.7" y="0.7" width="16.6" height="16.6" rx="5.4" fill="none" stroke="${control}" stroke-width="1.25"/>`,
  checkedBox: `<rect width="18" height="18" rx="6" fill="currentColor"/><path d="M5 9.4l2.8 2.8L13 6.4" stroke="${onAccent}" ${LINE_STYLE}/>`,
  chevron: `<path d="M5 7l4 4 4-4" stroke="currentColor" ${LINE_STYLE}/>`,
};

function parseNodes(html: string): ChildNode[] {
  return parseDocument(html, { lowerCaseTags: false, lowerCaseAttributeNames: false }).children;
}

function createContainer(className: string, children: ChildNode[]): Element {
  return new Element("div", { class: className }, children);
}

/** Null for a block without a marker. A quote's is an empty box. */
function renderMarker({ attribs }: Element): string | null {
  const renderShape = (name: keyof typeof MARKER_SHAPES) =>
    `<svg xmlns="http://www.w3.org/2000/svg" width="18" height="18" viewBox="0 0 18 18">${MARKER_SHAPES[name]}</svg>`;
  switch (attribs["data-type"]) {
    case "bullet":
      return renderShape(Number(attribs["data-indent"]) % 2 === 1 ? "hollowBullet" : "solidBullet");
    case "checklist":
      return renderShape("data-checked" in attribs ? "checkedBox" : "uncheckedBox");
    case "toggle":
      return renderShape("chevron");
    case "numbered":
      return `${attribs["data-number"]}. `;
    case "quote":
      return "";
    default:
      return null;
  }
}

function adaptBlock(block: Element): void {
  const indent = Number(block.attribs["data-indent"]);
  if (indent)
    block.attribs.style = `margin-inline-start:${Math.min(indent * INDENT_WIDTH, MAX_INDENT_WIDTH)}px`;
  const markerHtml = renderMarker(block);
  if (markerHtml === null) return;
  const content = block.children.filter(
    (child) => !(isTag(child) && /^block-(checkbox|toggle)$/.test(child.attribs.class ?? "")),
  );
  block.attribs["data-marker"] = "true";
  block.children = [
    createContainer("marker", parseNodes(markerHtml)),
    createContainer("marked-text", content),
  ];
}

function fitImage({ attribs }: Element): void {
  const [width, height] = [Number(attribs.width), Number(attribs.height)];
  const scale = Math.min(1, PRINT_CONTENT_WIDTH / width, PRINT_IMAGE_HEIGHT / height);
  attribs.style = `width:${Math.round(width * scale)}px;height:${Math.round(height * scale)}px`;
}

/** The engine applies a percentage to the column, and then again to the cell within it. */
function fitCell(cell: Element): void {
  const { width = "", ...attributes } = cell.attribs;
  cell.attribs = {
    ...attributes,
    style: `width:${(PRINT_CONTENT_WIDTH * parseFloat(width)) / 100}px`,
  };
}

function endsBlock(element: Element): boolean {
  const parent = getParentElement(element);
  if (element.next || !parent) return false;
  return MARK_TAG.test(parent.name) ? endsBlock(parent) : true;
}

function adaptElement(element: Element): void {
  const { name, attribs } = element;
  if (attribs.dir === "auto") {
    attribs.dir = RIGHT_TO_LEFT_START.test(DomUtils.textContent(element)) ? "rtl" : "ltr";
  }
  // A final <br> only keeps an empty line open, but the engine starts another line after it.
  if (name === "br" && endsBlock(element))
    DomUtils.replaceElement(element, new Text(NO_BREAK_SPACE));
  if (/^t[dh]$/.test(name) && attribs.width) fitCell(element);
  if (name === "table" && "data-fixed" in attribs) {
    getParentElement(element)!.attribs.style =
      `width:${PRINT_CONTENT_WIDTH + 2 * TABLE_BORDER_WIDTH}px`;
  }
  if (name === "img" && attribs.width && attribs.height) fitImage(element);
  if (name === "svg" && hasClass(getParentElement(element) ?? element, "page-cover")) {
    Object.assign(attribs, {
      width: `${PRINT_CONTENT_WIDTH}`,
      height: `${COVER_HEIGHT}`,
      style: "width:100%",
    });
  }
  // The engine ignores the margin of an inline icon.
  if (name === "svg" && hasClass(getParentElement(element) ?? element, "page-mention")) {
    DomUtils.append(element, new Text(NO_BREAK_SPACE));
  }
  if (hasClass(element, "block")) adaptBlock(element);
}

/** Replaces `dir="auto"`, markers drawn in CSS and relative sizes, which the engine lacks. */
export function adaptMarkup(html: string): string {
  const nodes = parseNodes(html);
  // Children go first, since adapting a block moves them.
  DomUtils.findAll(() => true, nodes)
    .reverse()
    .forEach(adaptElement);
  return DomUtils.getOuterHTML(nodes, { encodeEntities: "utf8" });
}
