// The framed content of code and table blocks.
import { type Block, getBlockText, readProps } from "@sheaf/core/blocks";
import { type CodeToken, getLanguageLabel, type Highlighter } from "../../highlight";
import { formatLineNumbers } from "../../page";
import { type InlineOptions, renderRuns } from "./inline";
import { escapeHtml, renderElement, renderStartTag, renderTextElement } from "./markup";
import { renderTableSections } from "./table";

/** The width of a column that was never resized, beside one that was. */
const DEFAULT_COLUMN_WIDTH = 140;
/** From each of these column counts, a table prints in smaller type. */
const DENSE_COLUMN_COUNTS = [8, 13];
/** Code below both limits is printed on one page. */
const SHORT_CODE = { length: 1000, lineCount: 12 };

function renderTokens(code: string, tokens: CodeToken[]): string {
  let html = "";
  let offset = 0;
  for (const { from, to, kind } of tokens) {
    html += escapeHtml(code.slice(offset, from));
    html += renderTextElement("span", { class: `token-${kind}` }, code.slice(from, to));
    offset = to;
  }
  return html + escapeHtml(code.slice(offset));
}

export function renderCodeFrame(
  block: Block,
  highlighters: ReadonlyMap<string, Highlighter>,
): string {
  const { language } = readProps("code_block", block.props);
  const text = getBlockText(block);
  const tokens = highlighters.get(language)?.(text) ?? [];
  const header = renderTextElement("div", { class: "code-header" }, getLanguageLabel(language));
  const code = renderElement("code", {}, renderTokens(text, tokens));
  const pre = renderElement("pre", { "data-lines": formatLineNumbers(text) }, code);
  const isShort = text.length < SHORT_CODE.length && text.split("\n").length < SHORT_CODE.lineCount;
  return renderElement("div", { class: "code", "data-short": isShort }, header + pre);
}

export function renderTableFrame(block: Block, options: InlineOptions): string {
  const columns = block.table?.columns ?? [];
  const isFixed = columns.some(({ width }) => width !== undefined);
  const widths = columns.map(({ width = DEFAULT_COLUMN_WIDTH }) => width);
  const totalWidth = widths.reduce((total, width) => total + width, 0);
  // On paper, a table drops its pixel widths and keeps these proportions.
  const shares = isFixed
    ? widths.map((width) => `${((100 * width) / totalWidth).toFixed(2)}%`)
    : [];
  const cols = widths.map((width) => renderStartTag("col", { width }));
  const colgroup = isFixed ? renderElement("colgroup", {}, cols.join("")) : "";
  const sections = renderTableSections(block, (tag, runs, align, columnIndex) =>
    renderElement(
      tag,
      { "data-align": align, width: shares[columnIndex] },
      renderRuns(runs, options),
    ),
  );
  const density = DENSE_COLUMN_COUNTS.filter((count) => columns.length >= count).length;
  const attributes = { "data-fixed": isFixed, "data-density": density > 0 && density };
  const table = renderElement("table", attributes, colgroup + sections);
  return renderElement("div", { class: "table-scroll" }, table);
}
