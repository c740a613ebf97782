import { buildLucideSvg } from "@lucide/icons/build";
import { LUCIDE_ICONS } from "./lucide-icons";

const ICONS_BY_VALUE = new Map(
  Object.entries(LUCIDE_ICONS).map(([name, icon]) => [`icon:${name}`, icon]),
);

/** Every bundled value of `PageProps.icon`, in the picker's order. */
export const PAGE_ICONS: readonly string[] = [...ICONS_BY_VALUE.keys()];

export function isEmojiIcon(icon: string | null): icon is string {
  return icon !== null && icon !== "" && !icon.startsWith("icon:");
}

/** 24 × 24 SVG markup in `currentColor`. A value that names no bundled icon gives a plain page. */
export function getIconSvg(icon: string | null): string {
  return buildLucideSvg(ICONS_BY_VALUE.get(icon ?? "") ?? LUCIDE_ICONS["file-text"], {
    strokeWidth: 1.75,
    includeDefaultClasses: false,
  });
}
