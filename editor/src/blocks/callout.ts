import {
  createBlockSpec,
  createShorthandRule,
  describeBlockElement,
  type BlockDefinition,
} from "./definition";

export const callout: BlockDefinition = {
  spec: createBlockSpec("callout", {
    toDOM: (node) =>
      describeBlockElement(node, "div", { role: "note" }, [
        "div",
        { class: "callout" },
        ["span", { class: "callout-icon", contenteditable: "false" }, node.attrs.icon],
        ["div", { class: "block-text" }, 0],
      ]),
  }),
  inputRules: [createShorthandRule(/^!!\s$/, "callout")],
};
