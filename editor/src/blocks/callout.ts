import type { Node } from "prosemirror-model";
import type { NodeView } from "prosemirror-view";
import { setBlockAttribute } from "../commands/block-attribute";
import type { EditorContext } from "../context";
import { getBlockId } from "../document/block-queries";
import { openEmojiPicker } from "../page-style/icon-picker";
import { addControls, createBlockView } from "./block-view";
import {
  createBlockSpec,
  createShorthandRule,
  describeBlockElement,
  type BlockDefinition,
} from "./definition";

const ICON_ATTRIBUTES = {
  class: "callout-icon",
  type: "button",
  contenteditable: "false",
  "aria-label": "Callout icon",
};

function createCalloutView(context: EditorContext, initialNode: Node): NodeView {
  let node = initialNode;
  const blockView = createBlockView(initialNode, (dom, newNode) => {
    node = newNode;
    dom.querySelector("button")?.replaceChildren(node.attrs.icon);
  });
  const button = blockView.dom.querySelector("button")!;
  button.disabled = !context.isEditable;
  button.addEventListener("click", () => {
    const id = getBlockId(node);
    openEmojiPicker(context, button, node.attrs.icon, (icon) =>
      setBlockAttribute(context.binding, id, "icon", icon),
    );
  });
  return addControls(blockView, button);
}

export const callout: BlockDefinition = {
  spec: createBlockSpec("callout", {
    toDOM: (node) =>
      describeBlockElement(node, "div", { role: "note" }, [
        "div",
        { class: "callout" },
        ["button", ICON_ATTRIBUTES],
        ["div", { class: "block-text" }, 0],
      ]),
  }),
  inputRules: [createShorthandRule(/^!!\s$/, "callout")],
  createView: (context) => (node) => createCalloutView(context, node),
};
