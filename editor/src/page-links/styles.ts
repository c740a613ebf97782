export const PAGE_LINK_STYLES = `
.page-link-cover { width: 100%; height: 100%; object-fit: cover; }
.editor-body [data-status="loading"] > a { visibility: hidden; }
.editor-body [data-status="trashed"] > a, .editor-body [data-status="trashed"] .page-link-icon { color: var(--ink3); }
.editor-body .page-mention {
  display: inline-block;
  max-width: 100%;
  line-height: 20px;
  white-space: nowrap;
  text-overflow: ellipsis;
  overflow-x: clip;
}
.page[data-layout="phone"] .block[data-pair="end"] { padding-top: 0; }
.page-link-status {
  flex: none;
  padding: 2px 8px;
  border-radius: var(--radius-full);
  background: var(--fill);
  color: var(--ink2);
  font: 500 12px/16px var(--font-sans);
  white-space: nowrap;
}
.page-mention > .page-link-status { margin-inline-start: 6px; padding: 0; background: none; }
.related-pages:not(:empty) { margin-top: 64px; border-top: 1px solid var(--line); }
.related-pages h2 { margin: 20px 0 6px; color: var(--ink3); font: 600 var(--caption-type) var(--font-sans); }`;
