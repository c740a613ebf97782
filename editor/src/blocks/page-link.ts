import { createLinkView } from "../page-links/link-views";
import { createPageLinksPlugin } from "../page-links/plugin";
import { createBlockSpec, describeBlockElement, type BlockDefinition } from "./definition";

export const pageLink: BlockDefinition = {
  spec: createBlockSpec("page_link", {
    toDOM: (node) => describeBlockElement(node, "div", { "data-display": node.attrs.display }),
  }),
  createView: (context) => (node) => createLinkView(context, node),
  createPlugins: (context) => [createPageLinksPlugin(context)],
};
