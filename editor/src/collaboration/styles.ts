export const COLLABORATION_STYLES = `
/* The margin cancels the padding, so that a highlight moves no text. */
.ProseMirror .commented { margin-inline: -2px; border-bottom-color: transparent; border-radius: 4px; cursor: pointer; }
.ProseMirror .commented.active-thread { border-bottom-color: var(--gold); border-radius: 4px 4px 0 0; }
.ProseMirror .commented + .commented { margin-inline-start: 0; padding-inline-start: 0; }
.commented-block { border-radius: var(--radius-small); outline: 3px solid var(--mark); }
.commented-block.active-thread { outline: 2px solid var(--gold); }

.presence-selection { background-image: linear-gradient(color-mix(in srgb, var(--presence-color) 22%, transparent) 0 0); }
.presence-layer { position: absolute; inset: 0 0 auto; z-index: 1; pointer-events: none; -webkit-user-select: none; user-select: none; }
.presence-caret { position: absolute; width: 2px; }
.presence-caret > span {
  position: absolute;
  bottom: 100%;
  left: 0;
  max-width: 110px;
  overflow: hidden;
  padding: 0 5px;
  border-radius: 4px 4px 4px 0;
  background: inherit;
  color: var(--on-accent);
  font: 600 11px/16px var(--font-sans);
  text-overflow: ellipsis;
  white-space: nowrap;
}
.presence-caret[data-flipped] > span { right: 0; left: auto; border-radius: 4px 4px 0; }`;
