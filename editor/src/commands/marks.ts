import type { HighlightColor, Marks } from "@sheaf/core/blocks";
import { toggleMark } from "prosemirror-commands";
import type { Mark } from "prosemirror-model";
import type { Command, EditorState } from "prosemirror-state";

/** Menus describe a selection by its start, so that a long one costs no more than a short one. */
const MAX_INSPECTED_LENGTH = 5000;

export function canFormatSelection({ doc, selection: { from, to } }: EditorState): boolean {
  let hasProse = false;
  doc.nodesBetween(from, Math.min(to, from + MAX_INSPECTED_LENGTH), (node) => {
    hasProse ||= node.isTextblock && !node.type.spec.code;
    return !hasProse;
  });
  return hasProse;
}

/** The first mark `name`, if all the selected text has one or the next typed text will. */
export function findSelectionMark(state: EditorState, name: keyof Marks): Mark | undefined {
  const type = state.schema.marks[name]!;
  const { $from, from, to, empty } = state.selection;
  if (empty) return type.isInSet(state.storedMarks ?? $from.marks());
  const marks: (Mark | undefined)[] = [];
  state.doc.nodesBetween(from, Math.min(to, from + MAX_INSPECTED_LENGTH), (node, pos) => {
    // As in toggleMark, white space does not count.
    const text = node.text?.slice(Math.max(from - pos, 0), to - pos);
    if (text?.trim()) marks.push(type.isInSet(node.marks));
    return !node.type.spec.code;
  });
  return marks.includes(undefined) ? undefined : marks[0];
}

/** Adds the mark unless the whole selection has it. */
export function toggleNamedMark(name: Exclude<keyof Marks, "link">): Command {
  return (state, dispatch) =>
    toggleMark(state.schema.marks[name]!, null, { removeWhenPresent: false })(state, dispatch);
}

/** Null removes the highlight. */
export function setHighlight(color: HighlightColor | null): Command {
  return ({ schema, selection, tr }, dispatch) => {
    for (const { $from, $to } of selection.ranges) {
      if (color) tr.addMark($from.pos, $to.pos, schema.mark("highlight", { color }));
      else tr.removeMark($from.pos, $to.pos, schema.marks.highlight);
    }
    dispatch?.(tr);
    return true;
  };
}

/** Links are content, so they stay. */
export const clearFormatting: Command = ({ schema, selection, tr }, dispatch) => {
  for (const type of Object.values(schema.marks)) {
    if (type.name === "link") continue;
    for (const { $from, $to } of selection.ranges) tr.removeMark($from.pos, $to.pos, type);
  }
  dispatch?.(tr);
  return true;
};
