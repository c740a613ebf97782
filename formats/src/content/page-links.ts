import { getDisplayTitle, type JsonObject } from "@sheaf/core/blocks";
import type { ResolvedPage, WriteOptions } from "./options";

export const UNAVAILABLE_PAGE_TITLE = "Unavailable page";

/** Takes the attrs of a page mention or the props of a page link. */
export function resolveLinkedPage(
  { documentId, blockId }: JsonObject,
  { resolvePage }: WriteOptions,
): ResolvedPage | null {
  if (typeof documentId !== "string") return null;
  const page = resolvePage?.({ documentId, blockId: typeof blockId === "string" ? blockId : null });
  return page ? { ...page, title: getDisplayTitle(page.title) } : null;
}
