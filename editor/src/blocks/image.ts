import { createBlockSpec, describeBlockElement, type BlockDefinition } from "./definition";

export const image: BlockDefinition = {
  spec: createBlockSpec("image", {
    toDOM: (node) => describeBlockElement(node, "div", {}, ["figure", ["figcaption", 0]]),
  }),
};
