import { HIGHLIGHT_COLORS, PAGE_STYLES } from "@sheaf/core/blocks";
import {
  COLORS,
  HIGHLIGHT_TOKENS,
  type LayoutName,
  MOTION,
  PAGE_STYLE_TOKENS,
  PRESENCE_COLORS,
  RADIUS,
  SHADOWS,
  type ThemeName,
  WIDE_DESKTOP_MIN_WIDTH,
} from "@sheaf/core/tokens";

/** Up to this viewport width, `data-layout="auto"` takes the phone's sizes. */
const PHONE_MAX_WIDTH = 700;

/** A pair such as "40px/46px" is the size and line height of a `font` shorthand. */
const DESKTOP_SIZES = {
  backdropPadding: "32px 24px 64px",
  paperPadding: "64px",
  paperTop: "44px",
  coverHeight: "156px",
  iconSize: "52px",
  iconRadius: "16px",
  iconGap: "12px",
  titleType: "40px/46px",
  titleGap: "4px",
  heading1Type: "30px/36px",
  heading2Type: "24px/30px",
  heading3Type: "20px/26px",
  headingGap: "18px",
  sansSize: "16px",
  serifSize: "18px",
  interfaceType: "14px/20px",
  captionType: "12px/16px",
  checklistRow: "32px",
  checkboxSize: "18px",
  markerWidth: "28px",
  indentWidth: "28px",
  tableWidth: "auto",
  cellMaxWidth: "480px",
  pairedCardWidth: "calc(50% - 6px)",
  pairedCardGap: "12px",
  backLeafTransform: "rotate(-1.5deg)",
  frontLeafTransform: "rotate(1.2deg)",
};

const SIZES: Record<LayoutName, typeof DESKTOP_SIZES> = {
  desktop: DESKTOP_SIZES,
  phone: {
    backdropPadding: "10px 6px 24px",
    paperPadding: "20px",
    paperTop: "24px",
    coverHeight: "96px",
    iconSize: "44px",
    iconRadius: "12px",
    iconGap: "6px",
    titleType: "32px/38px",
    titleGap: "0px",
    heading1Type: "26px/32px",
    heading2Type: "22px/28px",
    heading3Type: "20px/26px",
    headingGap: "14px",
    sansSize: "17px",
    serifSize: "19px",
    interfaceType: "16px/22px",
    captionType: "13px/18px",
    checklistRow: "44px",
    checkboxSize: "22px",
    markerWidth: "32px",
    indentWidth: "32px",
    tableWidth: "max-content",
    cellMaxWidth: "220px",
    pairedCardWidth: "100%",
    pairedCardGap: "0px",
    backLeafTransform: "scale(0)",
    frontLeafTransform: "translateY(-5px) scaleX(0.94)",
  },
};

const NARROW_DESKTOP_SIZES = { paperPadding: "32px", titleType: SIZES.phone.titleType };

const FONT_STACKS = {
  sans: 'Inter, system-ui, -apple-system, "Segoe UI", Roboto, sans-serif',
  serif: 'Newsreader, "Iowan Old Style", Georgia, serif',
  mono: 'ui-monospace, "SF Mono", Menlo, Consolas, "DejaVu Sans Mono", monospace',
};

/** Newsreader sits high on its line, so `textDrop` lowers it beside a checkbox or marker. */
const BODY_FONTS = {
  sans: {
    pageFont: "var(--font-sans)",
    bodySize: "var(--sans-size)",
    bodyLine: "26px",
    textDrop: "0px",
  },
  serif: {
    pageFont: "var(--font-serif)",
    bodySize: "var(--serif-size)",
    bodyLine: "28px",
    textDrop: "2px",
  },
};

function declareVariables(tokens: object, prefix = "", unit = ""): string {
  return Object.entries(tokens)
    .map(([name, value]) => {
      const kebabName = name.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
      return `--${prefix}${kebabName}: ${value}${unit};`;
    })
    .join(" ");
}

function buildThemeRules(selector: string, theme: ThemeName): string {
  const highlights = HIGHLIGHT_COLORS.map((color) => [color, HIGHLIGHT_TOKENS[color][theme]]);
  const styleRules = PAGE_STYLES.map((style) => {
    const variables = declareVariables(PAGE_STYLE_TOKENS[style][theme], "page-");
    return `${selector}[data-style="${style}"] { ${variables} }`;
  });
  return `${selector} {
  color-scheme: ${theme};
  ${declareVariables(COLORS[theme])}
  ${declareVariables(SHADOWS[theme], "shadow-")}
  ${declareVariables(PRESENCE_COLORS[theme], "person-")}
  ${declareVariables(Object.fromEntries(highlights), "highlight-")}
}
${styleRules.join("\n")}`;
}

const BODY_FONT_RULES = PAGE_STYLES.map((style) => {
  const variables = declareVariables(BODY_FONTS[PAGE_STYLE_TOKENS[style].font]);
  return `.page[data-style="${style}"] { ${variables} }`;
});

const { easing, ...durations } = MOTION;

// Dark colours and phone sizes apply to screens only, so every device prints the same page.
export const VARIABLE_STYLES = `
.page {
  ${declareVariables(FONT_STACKS, "font-")}
  ${declareVariables(RADIUS, "radius-", "px")}
  ${declareVariables(durations, "motion-", "ms")}
  --motion-easing: cubic-bezier(${easing.join(", ")});
  ${declareVariables(SIZES.desktop)}
}
${BODY_FONT_RULES.join("\n")}
${buildThemeRules(".page", "light")}
@media screen {
  ${buildThemeRules('.page[data-theme="dark"]', "dark")}
  .page[data-layout="phone"] { ${declareVariables(SIZES.phone)} }
}
@media screen and (prefers-color-scheme: dark) {
  ${buildThemeRules('.page[data-theme="auto"]', "dark")}
}
@media screen and (max-width: ${WIDE_DESKTOP_MIN_WIDTH - 1}px) {
  .page[data-layout="desktop"] { ${declareVariables(NARROW_DESKTOP_SIZES)} }
}
@media screen and (max-width: ${PHONE_MAX_WIDTH}px) {
  .page[data-layout="auto"] { ${declareVariables(SIZES.phone)} }
}`;
