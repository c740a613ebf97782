import { continueToggle, toggleFold } from "../folding/fold-commands";
import { createFoldingPlugins } from "../folding/plugins";
import { createToggleView } from "../folding/toggle-view";
import {
  createBlockSpec,
  createShorthandRule,
  describeBlockElement,
  type BlockDefinition,
} from "./definition";

export const toggle: BlockDefinition = {
  spec: createBlockSpec("toggle", {
    isListItem: true,
    toDOM: (node) =>
      describeBlockElement(
        node,
        "div",
        {},
        ["button", { class: "block-toggle", type: "button", contenteditable: "false" }],
        ["div", { class: "block-text" }, 0],
      ),
  }),
  getPlaceholder: () => "Toggle",
  keys: { Enter: continueToggle, "Mod-Enter": toggleFold() },
  inputRules: [createShorthandRule(/^>>\s$/, "toggle")],
  createView: () => createToggleView,
  createPlugins: createFoldingPlugins,
};
