import { NEW_PAGE_SOURCES, PAGE_SOURCES } from "../page-links/sources";
import { newTaskSource, TASK_SOURCES } from "../tasks/sources";
import { slashSource } from "./slash-source";
import type { SuggestionSource } from "./source";

/** Within one trigger's menu, the items of earlier sources come first. */
export const SUGGESTION_SOURCES: readonly SuggestionSource[] = [
  slashSource,
  ...TASK_SOURCES,
  ...PAGE_SOURCES,
  newTaskSource,
  ...NEW_PAGE_SOURCES,
];
