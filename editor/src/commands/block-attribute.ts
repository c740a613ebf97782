import type { Json } from "@sheaf/core/blocks";
import type { Binding } from "../binding/binding";
import { findBlockById } from "../document/block-queries";

/** Finds the block by id, because others may move or delete it while its menu is open. */
export function setBlockAttribute(
  binding: Binding,
  id: string | null,
  name: string,
  value: Json,
): void {
  const block = id && findBlockById(binding.state.doc, id);
  if (block) binding.dispatch(binding.state.tr.setNodeAttribute(block.pos, name, value));
}
