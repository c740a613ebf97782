import {
  createBlockSpec,
  createShorthandRule,
  describeBlockElement,
  type BlockDefinition,
} from "./definition";

export const quote: BlockDefinition = {
  spec: createBlockSpec("quote", {
    toDOM: (node) => describeBlockElement(node, "blockquote", {}, 0),
  }),
  getPlaceholder: () => "Quote",
  inputRules: [createShorthandRule(/^>\s$/, "quote")],
};
