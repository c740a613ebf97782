import type { LucideIconData } from "@lucide/icons";
import { buildLucideSvg } from "@lucide/icons/build";
import type { ReactNode } from "react";

/** The default export of `@lucide/icons/icons/<name>`. The package root would bundle every icon. */
export type IconData = LucideIconData;

/** SVG markup in `currentColor`. */
export function buildIconSvg(icon: IconData): string {
  return buildLucideSvg(icon, { strokeWidth: 1.75, includeDefaultClasses: false });
}

export function Icon({ icon }: { icon: IconData }): ReactNode {
  const markup = { __html: buildIconSvg(icon) };
  return <span className="overlay-icon" aria-hidden dangerouslySetInnerHTML={markup} />;
}
