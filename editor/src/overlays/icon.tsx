import type { LucideIconData } from "@lucide/icons";
import { buildLucideSvg } from "@lucide/icons/build";
import { memo } from "react";
import { memoizeByIdentity } from "../document/chunks";

/** The default export of `@lucide/icons/icons/<name>`. The package root would bundle every icon. */
export type IconData = LucideIconData;

/** SVG markup in `currentColor`. */
export const buildIconSvg = memoizeByIdentity((icon: IconData): string =>
  buildLucideSvg(icon, { strokeWidth: 1.75, includeDefaultClasses: false }),
);

// Rendering again would replace the SVG, and so cancel a click that is in progress on it.
export const Icon = memo(function Icon({ icon }: { icon: IconData }) {
  const markup = { __html: buildIconSvg(icon) };
  return <span className="overlay-icon" aria-hidden dangerouslySetInnerHTML={markup} />;
});
