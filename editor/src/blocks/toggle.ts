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
        { "data-open": "" },
        ["span", { class: "block-toggle", contenteditable: "false" }],
        ["div", { class: "block-text" }, 0],
      ),
  }),
  getPlaceholder: () => "Toggle",
  inputRules: [createShorthandRule(/^>>\s$/, "toggle")],
};
