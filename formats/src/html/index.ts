export type { ReadOptions, ResolvedPage, WriteOptions } from "../content/options";
export { parseHtml } from "./reader/parse-html";
export { serializeClipboardHtml } from "./writer/clipboard";
export { getFileName, renderFileSummary } from "./writer/media";
export { renderPageFragment, renderPageHtml } from "./writer/page";
export { renderIcon, renderMention, renderPageLink } from "./writer/page-links";
