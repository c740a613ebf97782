import { createBlockSpec, describeBlockElement, type BlockDefinition } from "./definition";

export const paragraph: BlockDefinition = {
  spec: createBlockSpec("paragraph", { toDOM: (node) => describeBlockElement(node, "p", {}, 0) }),
};
