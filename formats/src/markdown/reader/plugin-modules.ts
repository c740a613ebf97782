// The plugin ships no types. This is a .ts file that `parse-markdown` imports, so that the
// declaration reaches every workspace that compiles the reader.
declare module "markdown-it-mark" {
  export default function markPlugin(parser: import("markdown-it").MarkdownIt): void;
}
