import type { ReactNode } from "react";
import type { EditorContext } from "../context";
import type { IconData } from "../overlays/icon";

export interface Suggestion {
  label: string;
  /** The heading above it. */
  group?: string;
  icon?: IconData;
  /** Drawn instead of `icon`, such as an avatar or a page's icon. */
  leading?: ReactNode;
  /** Secondary text at the end of the row. */
  detail?: string;
  /** The Markdown that has the same effect. */
  shorthand?: string;
  /** Runs after the trigger and the query were deleted, with the caret in their place. */
  run(): void;
}

/** Sources with the same `trigger` share one menu. */
export interface SuggestionSource {
  /** A single character opens the menu only at the start of a word. */
  trigger: string;
  /** The menu's accessible name. */
  label: string;
  /** Sets the groups side by side until a query is typed. */
  hasColumns?: boolean;
  getItems(query: string, context: EditorContext): Suggestion[] | Promise<Suggestion[]>;
}
