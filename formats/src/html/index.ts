export type {
  ReadOptions,
  ResolvedFile,
  ResolvedImage,
  ResolvedPage,
  WriteOptions,
} from "../content/options";
export { parseHtml } from "./reader/parse-html";
export { serializeClipboardHtml } from "./writer/clipboard";
export { getFileName, renderFileSummary } from "./writer/media";
export { type PageHtmlOptions, renderPageFragment, renderPageHtml } from "./writer/page";
export { renderIcon, renderMention, renderPageLink } from "./writer/page-links";
