import type { BlockType } from "@sheaf/core/blocks";
import { LIMITS } from "@sheaf/core/limits";
import { CODE_STYLES, PAGE_LINK_STYLES, TABLE_STYLES } from "./framed-block-styles";
import { FILE_STYLES, IMAGE_STYLES } from "./media-styles";
import { WHITEBOARD_STYLES } from "./whiteboard-styles";

const INDENTS = Array.from({ length: LIMITS.indentDepth }, (_value, index) => index + 1);

// The percentage keeps deeply indented text readable on a narrow page.
const INDENT_RULES = INDENTS.map(
  (indent) =>
    `.block[data-indent="${indent}"] { margin-inline-start: min(${indent} * var(--indent-width), ${30 + indent * 1.5}%); }`,
);

const HOLLOW_BULLET_SELECTORS = INDENTS.filter((indent) => indent % 2 === 1).map(
  (indent) => `.block[data-type="bullet"][data-indent="${indent}"]::after`,
);

// Markers are ::after elements, which leaves ::before to the placeholder. The common blocks without
// a marker are not positioned, because each positioned element adds to the cost of every frame.
const STYLES_BY_TYPE: Record<BlockType, string> = {
  paragraph: `
.block[data-type="paragraph"] { position: static; padding-block: 5px; }`,

  heading: `
.block[data-type="heading"] {
  position: static;
  padding-block: var(--heading-gap) 4px;
  font: 600 var(--heading1-type) var(--page-font);
  letter-spacing: -0.01em;
}
.block[data-type="heading"][data-level="2"] { font: 600 var(--heading2-type) var(--page-font); }
.block[data-type="heading"][data-level="3"] { font: 600 var(--heading3-type) var(--page-font); }`,

  bullet: `
.block[data-type="bullet"] { padding-inline-start: var(--marker-width); }
.block[data-type="bullet"]::after {
  content: "";
  position: absolute;
  top: calc(var(--body-line) / 2 - var(--text-drop));
  inset-inline-start: calc(var(--checkbox-size) / 2 - 3px);
  width: 6px;
  height: 6px;
  border: 1.5px solid var(--page-accent);
  border-radius: 50%;
  background: var(--page-accent);
}
${HOLLOW_BULLET_SELECTORS.join(", ")} { background: none; }`,

  numbered: `
.block[data-type="numbered"] { padding-inline-start: var(--marker-width); }
.block[data-type="numbered"]::after {
  content: attr(data-number) ".";
  position: absolute;
  top: 3px;
  inset-inline-end: calc(100% - var(--marker-width) + 9px);
  color: var(--page-accent);
  font-variant-numeric: tabular-nums;
  white-space: nowrap;
}`,

  checklist: `
.block[data-type="checklist"] {
  --row-padding: calc((var(--checklist-row) - var(--body-line)) / 2);
  padding-block: calc(var(--row-padding) + var(--text-drop)) calc(var(--row-padding) - var(--text-drop));
  padding-inline-start: var(--marker-width);
}
.block-checkbox {
  position: absolute;
  top: calc((var(--checklist-row) - var(--checkbox-size)) / 2);
  inset-inline-start: 0;
  width: var(--checkbox-size);
  height: var(--checkbox-size);
  padding: 0;
  border: 0;
  border-radius: var(--radius-small);
  background: none;
  box-shadow: inset 0 0 0 1.25px var(--control);
}
.block-checkbox::before {
  content: "";
  position: absolute;
  inset: calc((var(--checkbox-size) - var(--checklist-row)) / 2);
}
.block-checkbox::after {
  content: "";
  position: absolute;
  top: 17%;
  left: 35%;
  width: 30%;
  height: 55%;
  border: solid var(--on-accent);
  border-width: 0 2px 2px 0;
  opacity: 0;
  transform: rotate(45deg) scale(0.8);
  transition: transform var(--motion-menu) var(--motion-easing);
}
.block[data-checked] > .block-checkbox { background: var(--page-accent); box-shadow: none; }
.block[data-checked] > .block-checkbox::after { opacity: 1; transform: rotate(45deg); }
.block[data-checked] > .block-text { color: var(--ink3); text-decoration: line-through; }`,

  toggle: `
.block[data-type="toggle"] { display: block; padding-inline-start: var(--marker-width); }
summary.block { cursor: pointer; }
summary.block::-webkit-details-marker { display: none; }
.block-toggle {
  position: absolute;
  top: calc(3px - var(--text-drop) + (var(--body-line) - var(--checklist-row)) / 2);
  inset-inline-start: calc((var(--checkbox-size) - var(--checklist-row)) / 2);
  width: var(--checklist-row);
  height: var(--checklist-row);
  padding: 0;
  border: 0;
  border-radius: var(--radius-row);
  background: none;
  cursor: pointer;
}
.block-toggle::after {
  content: "";
  position: absolute;
  inset: calc(50% - 4px);
  border: solid var(--page-accent);
  border-width: 2px 2px 0 0;
  transform: rotate(var(--chevron-angle, 45deg)) translate(-1px, 1px);
  transition: transform var(--motion-fade) var(--motion-easing);
}
.block-toggle:dir(rtl) { --chevron-angle: 225deg; }
.block[data-open] > .block-toggle, details[open] > .block > .block-toggle { --chevron-angle: 135deg; }`,

  quote: `
.block[data-type="quote"] {
  padding-block: 6px;
  padding-inline-start: 20px;
  color: var(--ink2);
}
.block[data-type="quote"]::after {
  content: "";
  position: absolute;
  inset-block: 6px;
  inset-inline-start: 0;
  width: 3px;
  border-radius: var(--radius-full);
  background: var(--page-accent);
}`,

  callout: `
.block[data-type="callout"] { padding-block: 8px; }
.callout {
  display: flex;
  align-items: flex-start;
  gap: 10px;
  padding: 12px 16px;
  border-radius: var(--radius-card);
  background: var(--page-tint);
}
.callout-icon {
  flex: none;
  max-width: 32px;
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
  font: 400 18px/var(--body-line) var(--font-sans);
  white-space: nowrap;
  overflow: hidden;
}
.callout > .block-text { flex: 1; min-width: 0; top: var(--text-drop); }`,

  code_block: CODE_STYLES,

  divider: `
.block[data-type="divider"] { padding-block: 16px; }
.block hr { margin: 0; border: 0; border-top: 1px solid var(--line); }`,

  table: TABLE_STYLES,
  whiteboard: WHITEBOARD_STYLES,
  page_link: PAGE_LINK_STYLES,
  image: IMAGE_STYLES,
  file: FILE_STYLES,
};

export const BLOCK_STYLES = `
.block {
  position: relative;
  margin: 0;
  padding: 3px 0;
  text-align: start;
  white-space: pre-wrap;
  overflow-wrap: break-word;
}
.block-text { position: relative; display: block; }
.page [data-placeholder]::before {
  content: attr(data-placeholder);
  position: absolute;
  color: var(--ink3);
  white-space: nowrap;
  pointer-events: none;
}
.block-placeholder {
  padding: 12px 16px;
  border: 1px dashed var(--control);
  border-radius: var(--radius-card);
  color: var(--ink3);
  font: 400 var(--interface-type) var(--font-sans);
}
${INDENT_RULES.join("\n")}
${Object.values(STYLES_BY_TYPE).join("\n")}`;
