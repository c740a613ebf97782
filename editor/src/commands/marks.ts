import type { Marks } from "@sheaf/core/blocks";
import { toggleMark } from "prosemirror-commands";
import type { Command } from "prosemirror-state";

/** Adds the mark unless the whole selection has it. A link needs an address, so it is only removed. */
export function toggleNamedMark(name: keyof Marks): Command {
  return (state, dispatch) => {
    const type = state.schema.marks[name]!;
    if (name !== "link")
      return toggleMark(type, null, { removeWhenPresent: false })(state, dispatch);
    const { from, to } = state.selection;
    if (!state.doc.rangeHasMark(from, to, type)) return false;
    dispatch?.(state.tr.removeMark(from, to, type));
    return true;
  };
}
