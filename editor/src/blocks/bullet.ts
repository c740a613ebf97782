import {
  createBlockSpec,
  createShorthandRule,
  describeBlockElement,
  type BlockDefinition,
} from "./definition";

export const bullet: BlockDefinition = {
  spec: createBlockSpec("bullet", {
    isListItem: true,
    toDOM: (node) => describeBlockElement(node, "div", {}, 0),
  }),
  getPlaceholder: () => "List",
  inputRules: [createShorthandRule(/^[-*+]\s$/, "bullet")],
};
