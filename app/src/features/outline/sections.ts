import type { BlockMove, OutlinePatch, OutlineRow } from "@sheaf/core/editor-messages";

export function applyOutlinePatch(rows: OutlineRow[], patch: OutlinePatch): OutlineRow[] {
  return rows
    .slice(0, patch.prefixLength)
    .concat(patch.rows, rows.slice(rows.length - patch.suffixLength));
}

/** Whether a later `row` continues the section of `first`: its children, or a heading's content. */
function isInSection(first: OutlineRow, row: OutlineRow): boolean {
  if (row.indent !== first.indent) return row.indent > first.indent;
  return first.level > 0 && (row.level === 0 || row.level > first.level);
}

function findSectionEnd(rows: OutlineRow[], first: OutlineRow, fromIndex: number): number {
  const end = rows.findIndex((row, index) => index > fromIndex && !isInSection(first, row));
  return end < 0 ? rows.length : end;
}

/**
 * Moves the section of `row` above an earlier `target`, or below a later one. A target inside the
 * section moves it past the next section. Null if there is nowhere to go.
 */
export function moveSection(
  rows: OutlineRow[],
  row: OutlineRow,
  target: OutlineRow,
): { move: BlockMove; rows: OutlineRow[] } | null {
  const start = rows.indexOf(row);
  const end = findSectionEnd(rows, row, start);
  let gap = rows.indexOf(target);
  if (gap >= end) gap++;
  else if (gap > start) gap = findSectionEnd(rows, row, end);
  if (gap >= start && gap <= end) return null;

  const section = rows.slice(start, end);
  const others = rows.slice(0, start).concat(rows.slice(end));
  const index = gap > start ? gap - section.length : gap;
  return {
    move: { firstId: row.id, lastId: rows[end - 1]!.id, beforeId: rows[gap]?.id ?? null },
    rows: others.slice(0, index).concat(section, others.slice(index)),
  };
}
