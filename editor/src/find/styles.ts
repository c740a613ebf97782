export const FIND_STYLES = `
.find-match, .find-current { border-radius: 2px; background: var(--mark); }
.find-current { background: var(--gold); color: var(--on-accent); }
.find-current-block .whiteboard { box-shadow: 0 0 0 2px var(--gold); }
.find-anchor { position: sticky; top: 8px; z-index: 10; order: -1; align-self: stretch; height: 0; }
.find-bar {
  display: grid;
  grid-template-columns: minmax(0, 1fr) auto;
  gap: 6px 4px;
  width: min(420px, 100%);
  margin-left: auto;
  padding: 6px;
  border: 1px solid var(--line);
  border-radius: var(--radius-card);
  background: var(--raised);
  box-shadow: var(--shadow-paper);
  animation: overlay-rise var(--motion-menu) var(--motion-easing);
}
.page[data-layout="phone"] .find-anchor { top: 4px; height: auto; margin-bottom: 12px; }
.find-field { display: flex; align-items: center; border-radius: var(--radius-row); background: var(--fill); }
.find-field:has(input:focus) { outline: 2px solid var(--accent); outline-offset: -2px; }
.find-field input.overlay-input { flex: 1; padding-right: 4px; background: none; outline: none; }
.find-field [role="status"] { color: var(--ink3); font: 400 var(--caption-type) var(--font-sans); font-variant-numeric: tabular-nums; }
.find-buttons { display: flex; font-weight: 500; }
.find-buttons .overlay-button { flex: auto; }`;
