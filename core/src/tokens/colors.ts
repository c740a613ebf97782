import type { HighlightColor, PageStyle } from "../blocks";

export type ThemeName = "light" | "dark";

const LIGHT_COLORS = {
  canvas: "#F5F2EB",
  surface: "#FDFCF8",
  raised: "#FFFFFF",
  fill: "#EEEAE0",
  code: "#F5F2EB",
  line: "#E4DFD3",
  control: "#888A7E",
  ink: "#22261F",
  ink2: "#4F534A",
  ink3: "#606359",
  accent: "#1E5C4B",
  onAccent: "#FFFFFF",
  accentSoft: "#E1EDE5",
  mark: "#FCEBB6",
  gold: "#7D5507",
  danger: "#AB3722",
  dangerSoft: "#FBE7E0",
  keyword: "#76419A",
  call: "#215B8C",
  scrimSoft: "#3A2C1417",
  scrim: "#2A241452",
};

export type ColorName = keyof typeof LIGHT_COLORS;

export const COLORS: Record<ThemeName, Record<ColorName, string>> = {
  light: LIGHT_COLORS,
  dark: {
    canvas: "#131614",
    surface: "#1B1F1C",
    raised: "#2A302C",
    fill: "#323934",
    code: "#151917",
    line: "#39413B",
    control: "#7F8A82",
    ink: "#EEECE3",
    ink2: "#C5C8BD",
    ink3: "#A7AEA4",
    accent: "#94D3B6",
    onAccent: "#10241C",
    accentSoft: "#274136",
    mark: "#4A3E1B",
    gold: "#EFC868",
    danger: "#F5A08C",
    dangerSoft: "#472923",
    keyword: "#D0B0F0",
    call: "#97C6EE",
    scrimSoft: "#00000052",
    scrim: "#0000008F",
  },
};

export interface PageColors {
  backdrop: string;
  paper: string;
  accent: string;
  tint: string;
}

interface PageStyleTokens extends Record<ThemeName, PageColors> {
  label: string;
  font: "sans" | "serif";
}

export const PAGE_STYLE_TOKENS: Record<PageStyle, PageStyleTokens> = {
  linen: {
    label: "Linen",
    font: "sans",
    light: { backdrop: "#EFEBE1", paper: "#FFFFFF", accent: "#1E5C4B", tint: "#F0F3EC" },
    dark: { backdrop: "#101312", paper: "#212623", accent: "#94D3B6", tint: "#2B3731" },
  },
  tide: {
    label: "Tide",
    font: "serif",
    light: { backdrop: "#D9E6EB", paper: "#FFFEFB", accent: "#1F5A85", tint: "#ECF3F6" },
    dark: { backdrop: "#121B22", paper: "#1D2831", accent: "#97C6EE", tint: "#263643" },
  },
  clay: {
    label: "Clay",
    font: "serif",
    light: { backdrop: "#F2DED1", paper: "#FFFCF8", accent: "#A1442A", tint: "#FAEEE5" },
    dark: { backdrop: "#211714", paper: "#2D221E", accent: "#F0AA8E", tint: "#3E2D27" },
  },
  moss: {
    label: "Moss",
    font: "sans",
    light: { backdrop: "#DCE6D4", paper: "#FDFEFA", accent: "#3E6428", tint: "#EEF4E7" },
    dark: { backdrop: "#151F19", paper: "#202923", accent: "#B2D595", tint: "#2C392C" },
  },
  wheat: {
    label: "Wheat",
    font: "serif",
    light: { backdrop: "#F4E7C0", paper: "#FFFDF5", accent: "#7D5507", tint: "#FAF2D9" },
    dark: { backdrop: "#1F1B10", paper: "#2B261A", accent: "#EFC868", tint: "#3A3320" },
  },
  heather: {
    label: "Heather",
    font: "sans",
    light: { backdrop: "#E5DFEE", paper: "#FEFDFF", accent: "#634896", tint: "#F2EEF8" },
    dark: { backdrop: "#1B1823", paper: "#272331", accent: "#C8B4F0", tint: "#353046" },
  },
};

export const HIGHLIGHT_TOKENS: Record<HighlightColor, Record<ThemeName, string>> = {
  yellow: { light: "#FCEBB6", dark: "#4A3E1B" },
  green: { light: "#D9EBCB", dark: "#2F4429" },
  blue: { light: "#D5E7F5", dark: "#263F54" },
  purple: { light: "#E7DDF5", dark: "#3F3357" },
  red: { light: "#FADBD2", dark: "#522E26" },
};

/** Each person has their own index into these lists, unless someone in the same document has it. */
export const PRESENCE_COLORS = {
  light: ["#BC4630", "#94650C", "#5B7524", "#14777A", "#3565BD", "#7652B8", "#B03C76", "#566574"],
  dark: ["#F2A08E", "#E3BC68", "#B5CC7F", "#7CCBCB", "#9BBAF2", "#C2ABEE", "#EDA0C5", "#AEBBC8"],
} as const;

export function getPresenceColorIndex(userId: string): number {
  const checksum = [...userId].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return checksum % PRESENCE_COLORS.light.length;
}

/** The first of the least used colours, counting from the person's own. */
export function choosePresenceColorIndex(userId: string, usedIndexes: number[]): number {
  const ownIndex = getPresenceColorIndex(userId);
  const countUses = (index: number) => usedIndexes.filter((used) => used === index).length;
  return PRESENCE_COLORS.light
    .map((_color, offset, { length }) => (ownIndex + offset) % length)
    .reduce((best, index) => (countUses(index) < countUses(best) ? index : best));
}

/** The colour of a person's avatar, caret and name flag. */
export function getPresenceColor(colorIndex: number, theme: ThemeName): string {
  const colors = PRESENCE_COLORS[theme];
  return colors[colorIndex] ?? colors[0];
}
