import { MALFORMED_TYPE } from "@sheaf/core/model";
import type { NodeSpec } from "prosemirror-model";
import { describeBlockElement } from "./definition";

/** A block from a newer version, or a malformed one. `original` lets a paste recreate it. */
export const UNKNOWN_BLOCK_SPEC: NodeSpec = {
  group: "block",
  attrs: { id: { default: null }, indent: { default: 0 }, original: {} },
  toDOM(node) {
    const message =
      node.attrs.original.type === MALFORMED_TYPE
        ? "This block is damaged and can’t be shown."
        : "Update Sheaf to see this block.";
    return describeBlockElement(node, "div", {}, ["div", { class: "block-placeholder" }, message]);
  },
};
