// For hosts that only show or copy pages, and have no use for the HTML parser.
export { serializeClipboardHtml } from "./clipboard";
export { loadHighlighters, renderPageFragment, renderPageFragmentSync } from "./page";
