import { SPACE } from "@sheaf/core/tokens";

/** Scrolls the row's `.overlay-list` only. `scrollIntoView` would scroll the document as well. */
export function revealRow(row: HTMLElement | null): void {
  const list = row?.closest(".overlay-list");
  if (!row || !list) return;
  const minScrollTop = row.offsetTop + row.offsetHeight + SPACE[6] - list.clientHeight;
  const maxScrollTop = row.offsetTop - SPACE[32]; // Leaves room for a group's heading.
  list.scrollTop = Math.max(Math.min(list.scrollTop, maxScrollTop), minScrollTop);
}
