import type { Node } from "prosemirror-model";
import { getTextDirection } from "../plugins/text-direction";

/** `dir="auto"` cannot decide this, because it skips the cells, which each have their own. */
export function getTableDirection(table: Node): "ltr" | "rtl" {
  return getTextDirection(table.child(0).textContent) ?? "ltr";
}
