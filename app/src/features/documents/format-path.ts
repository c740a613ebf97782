import type { DocumentWithPath } from "@sheaf/client";
import { getDisplayTitle } from "@sheaf/core/blocks";

/** "Trips / Lisbon", or "" for a top-level page. */
export function formatPath({ path }: DocumentWithPath): string {
  return path.map(({ title }) => getDisplayTitle(title)).join(" / ");
}
