import { MAX_DRAWING_HEIGHT } from "../whiteboard/drawing";
import { PALETTE_STYLES } from "../whiteboard/palette";

export const WHITEBOARD_STYLES = `
.block[data-type="whiteboard"] { padding-block: 12px; }
.whiteboard {
  position: relative;
  display: flex;
  align-items: center;
  justify-content: center;
  min-height: 160px;
  border: 1px solid var(--line);
  border-radius: var(--radius-card);
  background: var(--surface);
  overflow: hidden;
  break-inside: avoid;
}
.whiteboard > .whiteboard-drawing { max-width: 100%; height: auto; max-height: ${MAX_DRAWING_HEIGHT}px; }
.whiteboard-drawing {
  direction: ltr;
  font-family: var(--font-sans);
  font-kerning: none;
  text-rendering: geometricPrecision;
}
${PALETTE_STYLES}`;
