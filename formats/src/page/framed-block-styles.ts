export const CODE_STYLES = `
.block[data-type="code_block"] { padding-block: 10px; }
.code {
  direction: ltr;
  padding-block: 12px;
  border: 1px solid var(--line);
  border-radius: var(--radius-card);
  background: var(--code);
}
.code-header {
  display: flex;
  align-items: center;
  justify-content: space-between;
  min-height: var(--checklist-row);
  margin-top: -10px;
  padding-inline: 16px;
  color: var(--ink3);
  font: 400 var(--caption-type) var(--font-sans);
  user-select: none;
}
.code pre { display: flex; margin: 0; font: 400 13px/21px var(--font-mono); tab-size: 2; }
.code pre::before {
  content: attr(data-lines);
  flex: none;
  padding-inline: 16px 18px;
  color: var(--ink3);
  text-align: end;
  white-space: pre;
}
.block .code pre > code {
  flex: 1;
  min-width: 0;
  padding: 0 16px 0 0;
  border-radius: 0;
  background: none;
  font: inherit;
  white-space: pre;
  overflow-x: auto;
  scrollbar-width: thin;
}
.token-comment { color: var(--ink3); }
.token-keyword { color: var(--keyword); }
.token-call { color: var(--call); }
.token-string, .token-type { color: var(--accent); }
.token-literal { color: var(--gold); }
.token-deleted { color: var(--danger); }`;

// On the phone, up to three columns wrap their text to fit, and more scroll sideways.
export const TABLE_STYLES = `
.block[data-type="table"] { padding-block: 12px; }
.table-scroll {
  border: 1px solid var(--line);
  border-radius: var(--radius-card);
  overflow-x: auto;
  scrollbar-width: thin;
}
.block table {
  width: var(--table-width);
  min-width: 100%;
  border-spacing: 0;
  font: 400 var(--interface-type) var(--font-sans);
}
@media screen { .block table:where(:not(:has(tr > :nth-child(4)))) { width: auto; } }
.block table[data-fixed] { table-layout: fixed; width: 100%; }
.block td, .block th {
  position: relative;
  min-width: 76px;
  max-width: var(--cell-max-width);
  padding: 7px 14px;
  border: 0 solid var(--line);
  font-weight: inherit;
  text-align: start;
  vertical-align: top;
}
.block tr > * + * { border-inline-start-width: 1px; }
.block tr + tr > * { border-top-width: 1px; }
.block[data-header] tr:first-child > * {
  background: var(--page-tint);
  color: var(--page-accent);
  font-size: 0.93em;
  font-weight: 600;
}
.block[data-header] thead + tbody > tr:first-child > * {
  border-top-width: 1px;
  background: none;
  color: inherit;
  font: inherit;
}
.block [data-align="left"] { text-align: left; }
.block [data-align="center"] { text-align: center; }
.block [data-align="right"] { text-align: right; }`;

export const PAGE_LINK_STYLES = `
.block .page-link {
  display: flex;
  align-items: center;
  gap: 10px;
  border-radius: var(--radius-small);
  color: var(--ink);
  text-decoration: none;
  cursor: pointer;
}
.page-link-icon {
  flex: none;
  display: flex;
  align-items: center;
  justify-content: center;
  width: var(--checkbox-size);
  height: calc(var(--checklist-row) - 6px);
  color: var(--page-accent);
}
.page-link-icon svg { max-width: 100%; }
.page-link-text { min-width: 0; }
.page-link-text > * { display: block; overflow: hidden; text-overflow: ellipsis; white-space: nowrap; }
.page-link-title { position: relative; top: var(--text-drop); font-weight: 600; line-height: 24px; }
.page-link-preview { color: var(--ink2); font: 400 13px/20px var(--font-sans); }
.page-link-caption { color: var(--ink3); font: 400 12px/18px var(--font-sans); }
.block .page-link[data-missing], .page-link[data-missing] * { color: var(--ink3); font-weight: 400; cursor: default; }
@media (hover: hover) {
  .page-link:not([data-missing]):hover .page-link-title { color: var(--page-accent); }
}

.block[data-display="card"] { padding-block: 12px; }
.block[data-display="card"] > .page-link {
  gap: 12px;
  padding: 8px;
  border: 1px solid var(--line);
  border-radius: var(--radius-card);
}
.block[data-display="card"] .page-link-icon {
  width: 68px;
  height: 68px;
  border-radius: var(--radius-row);
  background: var(--page-tint);
  font-size: 28px;
  overflow: hidden;
}
.block[data-pair] { display: inline-block; width: var(--paired-card-width); vertical-align: top; }
.block[data-pair="end"] { margin-inline-start: var(--paired-card-gap); }`;
