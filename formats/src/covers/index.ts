import covers from "./covers.json";

type CoverName = keyof typeof covers;
export const COVER_NAMES = Object.keys(covers) as CoverName[];

/** SVG markup that fills and crops to its container, or null if `cover` names no bundled cover. */
export function getCoverSvg(cover: string | null): string | null {
  const name = COVER_NAMES.find((candidate) => candidate === cover);
  return name ? covers[name] : null;
}
