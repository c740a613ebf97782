import type { Command } from "prosemirror-state";
import type { NodeViewConstructor } from "prosemirror-view";
import type { EditorContext } from "../context";
import { listSelectedBlocks } from "../document/block-queries";
import { changeAttrs, replaceBlocks } from "../document/patch";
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
    items.map((item) => changeAttrs(item, { checked })),
  );
  dispatch?.(tr);
  return true;
};

function createView({ isEditable }: EditorContext): NodeViewConstructor {
  return (initialNode, view, getPos) => {
    const blockView = createBlockView(initialNode, ({ firstElementChild }, node) => {
      firstElementChild?.setAttribute("aria-checked", String(node.attrs.checked));
      firstElementChild?.setAttribute("aria-label", node.textContent || "To-do");
    });
    const checkbox = blockView.dom.querySelector("button")!;
    checkbox.disabled = !isEditable;
    // The default action would move the focus, which raises or dismisses the keyboard.
    checkbox.addEventListener("mousedown", (event) => event.preventDefault());
    checkbox.addEventListener("click", () => {
      const pos = getPos();
      if (pos === undefined) return;
      const { doc, tr } = view.state;
      view.dispatch(tr.setNodeAttribute(pos, "checked", !doc.nodeAt(pos)?.attrs.checked));
    });
    return { ...blockView, stopEvent: ({ target }) => target === checkbox };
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
};
