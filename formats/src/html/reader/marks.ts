import { HIGHLIGHT_COLORS, type HighlightColor, isSafeHref, type Marks } from "@sheaf/core/blocks";
import type { Element } from "domhandler";
import type { Style } from "./elements";
import { BLOCK_TAGS } from "./tags";

type FlagMark = Exclude<keyof Marks, "link" | "highlight">;

const MARKS_BY_TAG = new Map<string, FlagMark>([
  ["b", "bold"],
  ["strong", "bold"],
  ["i", "italic"],
  ["em", "italic"],
  ["u", "underline"],
  ["ins", "underline"],
  ["s", "strike"],
  ["del", "strike"],
  ["strike", "strike"],
  ["code", "code"],
  ["kbd", "code"],
  ["samp", "code"],
  ["tt", "code"],
]);

/** The colour names that Word and Notion give their highlights. */
const COLOR_NAMES: Record<HighlightColor, string[]> = {
  yellow: ["yellow", "orange", "brown", "olive", "gray"],
  green: ["green", "lime", "teal"],
  blue: ["blue", "aqua", "cyan", "navy"],
  purple: ["purple", "fuchsia", "magenta"],
  red: ["red", "pink", "maroon"],
};

function matchNamedColor(name: string): HighlightColor | undefined {
  return HIGHLIGHT_COLORS.find((color) => COLOR_NAMES[color].includes(name));
}

function parseChannels(cssColor: string): number[] {
  const hexMatch = /^#(\w\w)(\w\w)(\w\w)$/.exec(cssColor);
  if (hexMatch) return hexMatch.slice(1).map((digits) => parseInt(digits, 16));
  return cssColor.startsWith("rgb") ? (cssColor.match(/[\d.]+/g) ?? []).map(Number) : [];
}

/** Browsers copy the page's own background onto text, so greys and dark colours don't count. */
function matchBackground(cssColor: string): HighlightColor | undefined {
  const [red = 0, green = 0, blue = 0, alpha = 1] = parseChannels(cssColor);
  const brightest = Math.max(red, green, blue);
  const chroma = brightest - Math.min(red, green, blue);
  const isColorful = alpha > 0 && brightest >= 150 && chroma >= 20;
  if (!isColorful) return matchNamedColor(cssColor);
  if (brightest === blue) return red > green ? "purple" : "blue";
  if (brightest === red) return green - blue > chroma / 3 ? "yellow" : "red";
  return "green";
}

function readHighlight({ name, attribs }: Element, style: Style): HighlightColor | undefined {
  const background = style.get("background-color") ?? style.get("background");
  if (name !== "mark") {
    return background && !BLOCK_TAGS.has(name) ? matchBackground(background) : undefined;
  }
  // Notion also uses mark for coloured text, which has no "_background" suffix.
  const [, notionColor, suffix] =
    /highlight-([a-z]+)(_background)?/.exec(attribs.class ?? "") ?? [];
  if (notionColor) return suffix ? matchNamedColor(notionColor) : undefined;
  return matchBackground(attribs["data-color"] ?? background ?? "") ?? "yellow";
}

/** The marks of the text in `element`. A style overrides its tag, as in Google Docs' plain <b>. */
export function readMarks(element: Element, style: Style, inherited: Marks): Marks {
  const marks = { ...inherited };
  const setMark = (name: FlagMark, isSet: boolean): void => {
    if (isSet) marks[name] = true;
    else delete marks[name];
  };

  const tagMark = MARKS_BY_TAG.get(element.name);
  if (tagMark) marks[tagMark] = true;
  const href = element.name === "a" ? element.attribs.href?.trim() : undefined;
  if (href && isSafeHref(href)) marks.link = { href };
  const color = readHighlight(element, style);
  if (color) marks.highlight = { color };

  const weight = style.get("font-weight");
  const isHeading = /^(h\d|th)$/.test(element.name);
  if (weight && !isHeading) setMark("bold", weight.startsWith("bold") || Number(weight) >= 600);
  const slant = style.get("font-style");
  if (slant) setMark("italic", slant === "italic" || slant === "oblique");
  const decoration = style.get("text-decoration-line") ?? style.get("text-decoration") ?? "";
  if (decoration.includes("line-through")) marks.strike = true;
  const hasNotionUnderline = style.get("border-bottom") === "0.05em solid";
  if ((decoration.includes("underline") || hasNotionUnderline) && !marks.link)
    marks.underline = true;
  return marks;
}
