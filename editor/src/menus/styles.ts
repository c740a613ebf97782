export const MENU_STYLES = `
.bubble { flex-direction: row; align-items: center; gap: 2px; max-height: none; padding: 4px; box-shadow: var(--shadow-rest), var(--shadow-paper); scrollbar-width: none; }
.bubble hr { height: 20px; margin: 0 2px; border: 0; border-left: 1px solid var(--line); }
.bubble .bubble-type { --overlay-icon: 14px; padding-inline: 10px 6px; color: var(--ink); font-weight: 500; }
.color-swatch {
  width: var(--overlay-icon);
  height: var(--overlay-icon);
  border-radius: var(--radius-full);
  box-shadow: inset 0 0 0 1px color-mix(in srgb, var(--ink) 16%, transparent);
}

.selection-bar {
  position: fixed;
  z-index: 20;
  bottom: calc(16px + var(--overlay-inset));
  display: flex;
  align-items: center;
  padding: 4px 8px 4px 20px;
  border: 1px solid var(--line);
  border-radius: var(--radius-full);
  background: var(--raised);
  box-shadow: var(--shadow-float);
  animation: overlay-rise var(--motion-menu) var(--motion-easing);
}
.selection-bar [role="status"] { margin-inline-end: 12px; font-weight: 600; font-variant-numeric: tabular-nums; }
:is([data-has-popup], [data-dragging]) :is(.bubble, .selection-bar, .block-hover) { display: none; }

.popup-target { background: color-mix(in srgb, var(--page-accent) 24%, transparent); }
.editor-scroller .page .popup-target::selection { background: transparent; }
.link-form { display: grid; gap: 10px; width: 340px; max-width: 100%; padding: 12px; }
.link-form label { display: grid; gap: 4px; }
.link-form label > span { color: var(--ink3); font: 600 var(--caption-type) var(--font-sans); }
.link-form [role="alert"] { margin-top: -4px; color: var(--danger); font: 400 var(--caption-type) var(--font-sans); }
.link-form [aria-invalid="true"] { outline: 2px solid var(--danger); outline-offset: -2px; }
.link-form footer { display: flex; justify-content: flex-end; gap: 8px; }
.link-form .overlay-button { padding: 0 12px; font-weight: 600; }
.link-form .overlay-button[type="submit"] { background: var(--accent); color: var(--on-accent); outline-offset: 2px; }`;
