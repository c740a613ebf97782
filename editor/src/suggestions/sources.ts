import { slashSource } from "./slash-source";
import type { SuggestionSource } from "./source";

/** Within one trigger's menu, the items of earlier sources come first. */
export const SUGGESTION_SOURCES: readonly SuggestionSource[] = [slashSource];
