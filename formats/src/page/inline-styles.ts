import { HIGHLIGHT_COLORS } from "@sheaf/core/blocks";

const HIGHLIGHT_RULES = HIGHLIGHT_COLORS.map(
  (color) => `.block mark[data-color="${color}"] { background: var(--highlight-${color}); }`,
);

export const INLINE_STYLES = `
.block strong { font-weight: 600; }
.block a, .block u { text-decoration-thickness: 1px; text-underline-offset: 3px; }
.block a { color: var(--page-accent); }
.block code {
  padding: 2px 4px;
  border-radius: 4px;
  background: var(--fill);
  font-family: var(--font-mono);
  font-size: max(13px, 0.8em);
  line-height: 1;
}
.block mark, .commented {
  padding: calc(1px + var(--text-drop)) 2px 1px;
  border-radius: 4px;
  background: var(--mark);
  color: inherit;
}
${HIGHLIGHT_RULES.join("\n")}
.commented { border-bottom: 1px solid var(--gold); border-radius: 4px 4px 0 0; }
.block .page-mention {
  padding: calc(2px + var(--text-drop)) 6px calc(2px - var(--text-drop));
  border-radius: var(--radius-small);
  background: var(--page-tint);
  color: var(--page-accent);
  font-weight: 500;
  text-decoration: none;
  unicode-bidi: isolate;
  cursor: pointer;
}
.block .page-mention[data-missing] { color: var(--ink3); font-weight: 400; cursor: default; }
.page-mention svg {
  width: 14px;
  height: 14px;
  margin-inline-end: 4px;
  vertical-align: -1px;
}
.block code, .block mark, .commented, .page-mention {
  -webkit-box-decoration-break: clone;
  box-decoration-break: clone;
}`;
