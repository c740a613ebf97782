import { keymap } from "prosemirror-keymap";
import { TextSelection, type Command, type Plugin } from "prosemirror-state";
import {
  BLOCK_DEPTH,
  findBlockAfter,
  findBlockBefore,
  getBlockEnd,
} from "../document/block-queries";

function crossTaskEdge(direction: "left" | "right"): Command {
  return ({ doc, selection: { $from, empty }, tr }, dispatch, view) => {
    const { parent, parentOffset } = $from;
    const isAtEdge = parentOffset === 0 || parentOffset === parent.content.size;
    if (!empty || $from.depth !== BLOCK_DEPTH || !isAtEdge) return false;
    const isBackward = parent.content.size > 0 ? parentOffset === 0 : direction === "left";
    const neighbor = isBackward
      ? findBlockBefore(doc, $from.before())
      : findBlockAfter(doc, $from.after());
    if (!neighbor?.node.isTextblock) return false;
    if (![parent, neighbor.node].some(({ type }) => type.name === "checklist")) return false;

    const element = view?.nodeDOM(neighbor.pos);
    const isVisible = element instanceof HTMLElement && element.offsetParent !== null;
    if (!isVisible || !view?.endOfTextblock(direction)) return false;
    const pos = isBackward ? getBlockEnd(neighbor) - 1 : neighbor.pos + 1;
    dispatch?.(tr.setSelection(TextSelection.create(doc, pos)).scrollIntoView());
    return true;
  };
}

/** Browsers stop the caret at a task's checkbox and chips, so these keys cross them. */
export function createTaskArrowKeys(): Plugin {
  return keymap({ ArrowLeft: crossTaskEdge("left"), ArrowRight: crossTaskEdge("right") });
}
