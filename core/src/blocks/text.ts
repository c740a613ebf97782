import { getElementsText } from "../whiteboard";
import { readProps } from "./props";
import type { Block, Run } from "./types";

/** In UTF-16 code units. An inline atom counts as one. */
export function getRunLength({ insert }: Run): number {
  return typeof insert === "string" ? insert.length : 1;
}

function getRunText({ insert }: Run): string {
  if (typeof insert === "string") return insert;
  return insert.inline === "hard_break" ? "\n" : " ";
}

export function getRunsText(runs: readonly Run[]): string {
  return runs.map(getRunText).join("");
}

/** A table gives tab-separated cells, one line per row. A file gives its name. */
export function getBlockText({ type, props, runs, table, elements }: Block): string {
  if (elements) return getElementsText(elements);
  if (type === "file") return readProps(type, props).name;
  if (table) return table.rows.map((row) => row.cells.map(getRunsText).join("\t")).join("\n");
  return getRunsText(runs ?? []);
}

export function getDisplayTitle(title: string): string {
  return title.trim() || "Untitled";
}
