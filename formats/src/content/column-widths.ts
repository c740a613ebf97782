// GFM has no column widths, so an export puts them in a comment before the table.
import type { TableContent } from "@sheaf/core/blocks";

const PREFIX = "column widths:";

/** Null if no column has a width. */
export function formatWidthsComment(columns: TableContent["columns"]): string | null {
  if (!columns.some(({ width }) => width)) return null;
  return `<!-- ${PREFIX} ${columns.map(({ width }) => width ?? "auto").join(", ")} -->`;
}

/** Takes the text of a comment. A column without a width gives undefined. */
export function parseWidthsComment(comment: string): (number | undefined)[] {
  const text = comment.trim();
  if (!text.startsWith(PREFIX)) return [];
  const widths = text.slice(PREFIX.length).split(",").map(Number);
  return widths.map((width) => (Number.isFinite(width) && width > 0 ? width : undefined));
}
