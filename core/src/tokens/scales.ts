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
