import {
  createBlockSpec,
  createShorthandRule,
  describeBlockElement,
  type BlockDefinition,
} from "./definition";

export const heading: BlockDefinition = {
  spec: createBlockSpec("heading", {
    toDOM: (node) =>
      describeBlockElement(node, `h${node.attrs.level}`, { "data-level": node.attrs.level }, 0),
  }),
  getPlaceholder: (node) => `Heading ${node.attrs.level}`,
  inputRules: [
    createShorthandRule(/^(#{1,3})\s$/, "heading", ([, hashes = ""]) => ({ level: hashes.length })),
  ],
};
