import { ASSET_STYLES } from "../assets/styles";
import { BLOCK_CONTROL_STYLES } from "../blocks/styles";
import { FIND_STYLES } from "../find/styles";
import { PAGE_LINK_STYLES } from "../page-links/styles";
import { PAGE_CAPTION_STYLES } from "../page-style/page-caption";
import { PAGE_STYLE_STYLES } from "../page-style/styles";
import { TABLE_CONTROL_STYLES } from "../tables/styles";
import { TASK_STYLES } from "../tasks/styles";
import { WHITEBOARD_PREVIEW_STYLES } from "../whiteboard/styles";

/** Rules that only the editor needs. They include what ProseMirror requires of its host. */
export const EDITOR_STYLESHEET = `
.editor-scroller {
  /* Without offsets this equals "relative", but ProseMirror then measures no ancestor on a key. */
  position: sticky;
  outline: none;
  width: 100%;
  height: 100%;
  overflow: hidden auto;
  overscroll-behavior: contain;
  -webkit-tap-highlight-color: transparent;
}
.editor-scroller .page-paper { padding-bottom: calc(160px + var(--bottom-inset)); }
.editor-scroller .page ::selection {
  background: color-mix(in srgb, var(--page-accent) 24%, transparent);
}
/* The browser reuses the paint of a transformed element, even after Enter has moved it. */
.editor-chunk { translate: 0; }
.editor-spacer { contain: strict; overflow-anchor: none; }

.ProseMirror {
  position: relative;
  outline: none;
  white-space: pre-wrap;
  font-variant-ligatures: none;
  -webkit-user-select: text;
  user-select: text;
}
.editor-scroller .page .ProseMirror-hideselection ::selection { background: transparent; }
.ProseMirror-hideselection { caret-color: transparent; }
img.ProseMirror-separator { display: inline; margin: 0; border: 0; }
.ProseMirror-focused .ProseMirror-selectednode {
  border-radius: var(--radius-small);
  background: var(--page-tint);
  box-shadow: 0 0 0 2px var(--page-accent);
}
.ProseMirror .selectedCell::after {
  content: "";
  position: absolute;
  inset: 0;
  background: var(--page-accent);
  opacity: 0.16;
  pointer-events: none;
}
.ProseMirror-gapcursor {
  position: absolute;
  display: none;
  width: 20px;
  border-top: 2px solid var(--page-accent);
  pointer-events: none;
  animation: editor-caret-blink 1.1s steps(2, start) infinite;
}
.ProseMirror-focused .ProseMirror-gapcursor { display: block; }
@keyframes editor-caret-blink { to { visibility: hidden; } }

.ProseMirror .block-checkbox:enabled, .ProseMirror a[href] { cursor: pointer; }
.ProseMirror .block-checkbox, .ProseMirror .callout-icon { -webkit-user-select: none; user-select: none; }
${BLOCK_CONTROL_STYLES}
${TABLE_CONTROL_STYLES}
${ASSET_STYLES}
${PAGE_LINK_STYLES}
${PAGE_STYLE_STYLES}
${PAGE_CAPTION_STYLES}
${TASK_STYLES}
${WHITEBOARD_PREVIEW_STYLES}
${FIND_STYLES}`;
