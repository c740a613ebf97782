import { createImageView } from "../assets/image-view";
import { createBlockSpec, describeBlockElement, type BlockDefinition } from "./definition";

export const image: BlockDefinition = {
  spec: createBlockSpec("image", {
    hasCaption: true,
    // A virtual keyboard's clone of the element must not become a second image.
    parseDOM: [],
    toDOM: (node) =>
      describeBlockElement(node, "div", { "data-align": node.attrs.align }, [
        "figure",
        ["div", { class: "image-frame", contenteditable: "false" }],
        ["figcaption", 0],
      ]),
  }),
  getPlaceholder: () => "Add a caption",
  createView: (context) => (node) => createImageView(context, node),
};
