export type { WriteOptions } from "../content/options";
export { parseDelimitedText } from "./reader/delimited-text";
export type { MarkdownDialect } from "./reader/dialect-plugin";
export { parseGeneratedMarkdown } from "./reader/parse-generated-markdown";
export { type MarkdownReadOptions, parseMarkdown } from "./reader/parse-markdown";
export { serializeMarkdown } from "./writer/serialize-markdown";
