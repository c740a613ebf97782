// Sizes are logical pixels and durations milliseconds.
import type { ThemeName } from "./colors";

export type LayoutName = "phone" | "desktop";

export const SPACE = {
  2: 2,
  4: 4,
  6: 6,
  8: 8,
  10: 10,
  12: 12,
  16: 16,
  20: 20,
  24: 24,
  32: 32,
  44: 44,
  64: 64,
} as const;

export const RADIUS = { small: 6, row: 8, card: 12, page: 16, sheet: 24, full: 999 } as const;

export const SHADOWS: Record<ThemeName, Record<"rest" | "paper" | "float", string>> = {
  light: {
    rest: "0 1px 3px rgba(42, 36, 20, 0.1)",
    paper: "0 6px 24px rgba(42, 36, 20, 0.1)",
    float: "0 20px 56px rgba(42, 36, 20, 0.24)",
  },
  dark: {
    rest: "0 1px 3px rgba(0, 0, 0, 0.3)",
    paper: "0 6px 24px rgba(0, 0, 0, 0.35)",
    float: "0 20px 56px rgba(0, 0, 0, 0.55)",
  },
};

export const MOTION = {
  easing: [0.2, 0, 0, 1],
  fade: 120,
  menu: 160,
  panel: 200,
  sheet: 250,
} as const;

/** Narrower windows get the phone layout. */
export const DESKTOP_MIN_WIDTH = 820;
/** A narrower desktop window gets smaller page margins and fewer toolbar buttons. */
export const WIDE_DESKTOP_MIN_WIDTH = 1100;

const DESKTOP_SIZES = {
  icon: 16,
  smallIcon: 14,
  button: 32,
  largeButton: 40,
  field: 36,
  iconTarget: 32,
  checkbox: 18,
  avatar: 24,
  navigationRow: 30,
  listRow: 42,
  tabsBar: 46,
  toolbar: 48,
  screenPadding: 44,
  miniatureWidth: 168,
  miniatureHeight: 176,
};

export type Sizes = typeof DESKTOP_SIZES;

export const SIZES: Record<LayoutName, Sizes> = {
  desktop: DESKTOP_SIZES,
  phone: {
    icon: 21,
    smallIcon: 16,
    button: 48,
    largeButton: 48,
    field: 48,
    iconTarget: 44,
    checkbox: 22,
    avatar: 36,
    navigationRow: 46,
    listRow: 46,
    tabsBar: 44,
    toolbar: 44,
    screenPadding: 20,
    miniatureWidth: 152,
    miniatureHeight: 174,
  },
};

export const WIDTHS = {
  sidebar: 252,
  sidePanel: 312,
  menu: 248,
  form: 360,
  dialog: 440,
  palette: 588,
  page: 768,
} as const;

export interface TextStyleTokens {
  font: "sans" | "serif";
  weight: 400 | 500 | 600;
  /** Font size and line height. */
  desktop: readonly [number, number];
  phone: readonly [number, number];
  /** Letter spacing as a fraction of the font size. */
  tracking?: number;
}

export const TEXT_STYLES = {
  title: { font: "serif", weight: 500, desktop: [40, 46], phone: [32, 38], tracking: -0.02 },
  heading: { font: "serif", weight: 600, desktop: [24, 30], phone: [22, 28] },
  serifBody: { font: "serif", weight: 400, desktop: [18, 28], phone: [19, 28] },
  numeral: { font: "serif", weight: 500, desktop: [22, 22], phone: [22, 22] },
  panelTitle: { font: "sans", weight: 600, desktop: [16, 20], phone: [17, 22] },
  query: { font: "sans", weight: 400, desktop: [18, 24], phone: [17, 22] },
  body: { font: "sans", weight: 400, desktop: [14, 20], phone: [16, 22] },
  button: { font: "sans", weight: 600, desktop: [13, 18], phone: [16, 20] },
  small: { font: "sans", weight: 400, desktop: [13, 20], phone: [14, 20] },
  caption: { font: "sans", weight: 400, desktop: [12, 16], phone: [13, 18] },
  label: { font: "sans", weight: 600, desktop: [12, 16], phone: [13, 18] },
  chip: { font: "sans", weight: 500, desktop: [12, 16], phone: [12, 16] },
  keyHint: { font: "sans", weight: 500, desktop: [11, 16], phone: [11, 16] },
  miniatureTitle: { font: "sans", weight: 600, desktop: [12, 16], phone: [12, 16] },
  miniature: { font: "sans", weight: 400, desktop: [8, 12], phone: [8, 12] },
} as const satisfies Record<string, TextStyleTokens>;

export type TextVariant = keyof typeof TEXT_STYLES;
