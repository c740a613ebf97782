export const PAGE_STYLE_STYLES = `
.page-header { position: relative; }
button.page-cover { display: block; width: calc(100% + 2 * var(--paper-padding)); padding: 0; border: 0; background: var(--page-tint); }
.page-header > button { cursor: pointer; }
.page-header-buttons {
  position: absolute;
  bottom: 0;
  left: -8px;
  display: flex;
  opacity: 0;
  transition: opacity var(--motion-fade);
}
.page-cover + .page-header-buttons { bottom: -29px; z-index: 1; }
.page-icon + .page-header-buttons { bottom: -4px; left: calc(var(--icon-size) + 10px); }
.page-header:is(:hover, :focus-within, :has(+ .page-title:hover), :has(+ [data-placeholder])) > .page-header-buttons { opacity: 1; }
.page[data-layout="phone"] .page-header-buttons { display: none; }

.overlay-popover.style-panel { width: 344px; max-height: min(var(--available-height), 420px); }
.style-tabs { display: flex; flex: none; margin: 12px 12px 0; padding: 2px; border-radius: var(--radius-card); background: var(--fill); }
.style-tabs .overlay-button { flex: 1; border-radius: calc(var(--radius-card) - 2px); }
.style-tabs .overlay-button[aria-selected="true"] { background: var(--raised); box-shadow: var(--shadow-rest); color: var(--ink); font-weight: 600; }
.style-tiles { display: grid; grid-template-columns: repeat(3, 1fr); gap: 12px; padding: 16px 14px 12px; }
.style-tile { padding: 0; border: 0; background: none; color: var(--ink2); font: 400 var(--caption-type) var(--font-sans); cursor: pointer; }
.style-tile:active { opacity: 0.7; }
.style-tile[aria-pressed="true"] { color: var(--accent); font-weight: 600; }
.style-preview {
  position: relative;
  display: block;
  height: 68px;
  margin-bottom: 8px;
  border-radius: var(--radius-row);
  background: var(--fill);
  box-shadow: 0 0 0 1px var(--line);
  overflow: hidden;
}
.style-preview > * { position: absolute; inset: 0; }
.style-preview > .overlay-icon { --overlay-icon: 22px; margin: auto; }
.style-tile[aria-pressed="true"] > .style-preview { outline: 2px solid var(--accent); outline-offset: 2px; }
.style-paper {
  inset: 12px 16px 0;
  display: grid;
  place-items: center;
  border-radius: var(--radius-small) var(--radius-small) 0 0;
  box-shadow: var(--shadow-rest);
  font-size: 22px;
  font-weight: 500;
}

.icon-search { display: flex; flex: none; gap: 4px; margin: 10px 12px 2px; }
.icon-search .search-field { flex: 1; margin: 0; }
.style-panel .overlay-list { height: 320px; padding: 2px 10px 10px; }
.icon-group { content-visibility: auto; contain-intrinsic-height: auto 600px; }
.icon-grid { display: grid; grid-template-columns: repeat(8, 1fr); }
.icon-grid .overlay-button { min-width: 0; min-height: 36px; padding: 0; color: var(--page-accent); font-size: 22px; }
.icon-grid svg { width: 21px; height: 21px; }
.icon-glyph, .page-header .page-icon, .editor-scroller :is(.callout-icon, .page-link-icon) {
  font-family: "Apple Color Emoji", "Segoe UI Emoji", "Noto Color Emoji", sans-serif;
}
.icon-glyph { display: flex; line-height: 1; }`;
