import { type ColorName, COLORS, HIGHLIGHT_TOKENS } from "@sheaf/core/tokens";
import { ELEMENT_COLORS, type ElementColor } from "@sheaf/core/whiteboard";

const LINE_TOKENS: Record<ElementColor, ColorName> = {
  gray: "ink2",
  yellow: "gold",
  green: "accent",
  blue: "call",
  purple: "keyword",
  red: "danger",
};

/** The markup names these, so that it needs no stylesheet in a file or a PDF. */
export function getLightColors(color: ElementColor): { line: string; fill: string } {
  const fill = color === "gray" ? COLORS.light.fill : HIGHLIGHT_TOKENS[color].light;
  return { line: COLORS.light[LINE_TOKENS[color]], fill };
}

const COLOR_RULES = ELEMENT_COLORS.map(
  (color) => `[data-element-color="${color}"] {
  --element-line: var(--${LINE_TOKENS[color]});
  --element-fill: var(--${color === "gray" ? "fill" : `highlight-${color}`});
}`,
);

/** Inside a page, these rules replace the markup's colours with the theme's. */
export const PALETTE_STYLES = `
${COLOR_RULES.join("\n")}
.element-fill { fill: var(--element-fill); }
.element-line { stroke: var(--element-line); }
.element-ink { fill: var(--element-line); }
.element-label { fill: var(--ink); }`;
