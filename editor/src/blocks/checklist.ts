import { TextSelection, type Command } from "prosemirror-state";
import type { NodeViewConstructor } from "prosemirror-view";
import type { EditorContext } from "../context";
import {
  findBlockAt,
  getBlockEnd,
  listSelectedBlocks,
  type BlockEntry,
} from "../document/block-queries";
import { replaceBlocks } from "../document/patch";
import { createTaskArrowKeys } from "../tasks/arrow-keys";
import { TaskChipsView } from "../tasks/chips-view";
import { tickTask } from "../tasks/commands";
import { createBlockView } from "./block-view";
import {
  createBlockSpec,
  createShorthandRule,
  describeBlockElement,
  type BlockDefinition,
} from "./definition";

const CHECKBOX_ATTRIBUTES = {
  class: "block-checkbox",
  type: "button",
  role: "checkbox",
  contenteditable: "false",
  tabindex: "-1",
};

/** Ticks the selected items or, if all of them are ticked, unticks them. */
const toggleChecked: Command = ({ selection, tr }, dispatch) => {
  const items = listSelectedBlocks(selection).filter(({ node }) => node.type.name === "checklist");
  const checked = items.some(({ node }) => !node.attrs.checked);
  replaceBlocks(
    tr,
    items.map((item) => tickTask(item, checked)),
  );
  dispatch?.(tr);
  return true;
};

function createView(context: EditorContext): NodeViewConstructor {
  return (initialNode, view, getPos) => {
    function findTask(): BlockEntry | null {
      const pos = getPos();
      return pos === undefined ? null : findBlockAt(view.state.doc.resolve(pos));
    }
    const chips = new TaskChipsView(context);
    const blockView = createBlockView(initialNode, (dom, node) => {
      const { firstElementChild } = dom;
      chips.update(dom, node);
      firstElementChild?.setAttribute("aria-checked", String(node.attrs.checked));
      firstElementChild?.setAttribute("aria-label", node.textContent || "To-do");
    });
    const checkbox = blockView.dom.querySelector("button")!;
    checkbox.disabled = !context.isEditable;
    // The default action would move the focus, which raises or dismisses the keyboard.
    checkbox.addEventListener("mousedown", (event) => event.preventDefault());
    checkbox.addEventListener("click", () => {
      const task = findTask();
      if (!task) return;
      const { tr } = view.state;
      replaceBlocks(tr, [tickTask(task, !task.node.attrs.checked)]);
      view.dispatch(tr);
    });
    // A press beside the chips puts the caret at the end of the text.
    chips.element.addEventListener("mousedown", (event) => {
      event.preventDefault();
      const task = findTask();
      if (!task || event.target !== chips.element) return;
      const { doc, tr } = view.state;
      view.dispatch(tr.setSelection(TextSelection.create(doc, getBlockEnd(task) - 1)));
      view.focus();
    });
    return {
      ...blockView,
      stopEvent: (event) =>
        event.target === checkbox ||
        (event.type === "mousedown" && event.composedPath().includes(chips.element)),
      ignoreMutation: ({ type, target }) => type !== "selection" && chips.element.contains(target),
      destroy: () => chips.destroy(),
    };
  };
}

export const checklist: BlockDefinition = {
  spec: createBlockSpec("checklist", {
    isListItem: true,
    toDOM: (node) =>
      describeBlockElement(
        node,
        "div",
        { "data-checked": node.attrs.checked ? "" : null },
        ["button", CHECKBOX_ATTRIBUTES],
        ["div", { class: "block-text" }, 0],
      ),
  }),
  getPlaceholder: () => "To-do",
  keys: { "Mod-Enter": toggleChecked },
  inputRules: [
    createShorthandRule(/^(?:[-*+]\s)?\[(?:(x)|\s)?\]\s$/i, "checklist", ([, tick]) => ({
      checked: Boolean(tick),
    })),
  ],
  createView,
  createPlugins: () => [createTaskArrowKeys()],
};
