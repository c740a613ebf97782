import { createBlockSpec, describeBlockElement, type BlockDefinition } from "./definition";

export const file: BlockDefinition = {
  spec: createBlockSpec("file", {
    toDOM: (node) =>
      describeBlockElement(node, "div", {}, ["div", { class: "file-card" }, node.attrs.name]),
  }),
};
