import { PRINT_STYLESHEET } from "..";

/** The engine ignores the `font` shorthand. */
function expandFontShorthands(css: string): string {
  return css
    .replace(/--([\w-]+)-type: (\w+)\/(\w+);/g, "--$1-size: $2; --$1-line: $3;")
    .replace(/var\(--([\w-]+)-type\)/g, "var(--$1-size)/var(--$1-line)")
    .replace(
      /\bfont: (\d+) ([^/;]+)\/(\S+) ([^;]+);/g,
      "font-weight: $1; font-size: $2; line-height: $3; font-family: $4;",
    );
}

/** The engine drops the text beside a positioned pseudo-element, so markers are real elements. */
function removeGeneratedContent(css: string): string {
  return css.replace(/([\s{])content: [^;]+;/g, "$1");
}

export const PDF_STYLESHEET = `${removeGeneratedContent(expandFontShorthands(PRINT_STYLESHEET))}
.page { --font-sans: Inter; --font-serif: Newsreader; --font-mono: "Noto Sans Mono"; }
.block a { text-decoration: underline; }
.block .code pre > code { font-size: inherit; line-height: inherit; }
.block[data-header] thead + tbody > tr:first-child > * { font-size: inherit; font-weight: 400; }
.block tr > td + td, .block tr > th + th { border-left: 1px solid var(--line); }
.block figcaption { text-align: center; }
.page .block[data-marker] { display: flex; padding-inline-start: 0; }
.marker { flex: none; min-width: var(--marker-width); color: var(--page-accent); white-space: pre; }
.marker svg { display: block; margin-top: 4px; }
.block[data-type="quote"] > .marker {
  min-width: 3px;
  margin-inline-end: 17px;
  border-radius: var(--radius-full);
  background: var(--page-accent);
}
.marked-text { flex: 1; min-width: 0; }
.marked-text > .block-text { display: inline; }
.marked-text .task-chip { margin-inline: 8px 0; }
.block[data-checked] .block-text { color: var(--ink3); text-decoration: line-through; }`;
