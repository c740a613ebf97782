import { formatDocumentPath } from "@sheaf/core/blocks";
import { createBlockSpec, describeBlockElement, type BlockDefinition } from "./definition";

export const PAGE_LINK_LABEL = "Linked page";

export const pageLink: BlockDefinition = {
  spec: createBlockSpec("page_link", {
    toDOM(node) {
      const href = formatDocumentPath({ documentId: node.attrs.documentId, blockId: null });
      return describeBlockElement(node, "div", { "data-display": node.attrs.display }, [
        "a",
        { class: "page-link", href },
        ["span", { class: "page-link-icon", "aria-hidden": "true" }, "📄"],
        [
          "span",
          { class: "page-link-text" },
          ["span", { class: "page-link-title" }, PAGE_LINK_LABEL],
        ],
      ]);
    },
  }),
};
