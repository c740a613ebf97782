import { NEW_PAGE_SOURCES, PAGE_SOURCES } from "../page-links/sources";
import { slashSource } from "./slash-source";
import type { SuggestionSource } from "./source";

/** Within one trigger's menu, the items of earlier sources come first. */
export const SUGGESTION_SOURCES: readonly SuggestionSource[] = [
  slashSource,
  ...PAGE_SOURCES,
  ...NEW_PAGE_SOURCES,
];
