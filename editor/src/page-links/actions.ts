import FilePlus from "@lucide/icons/icons/file-plus";
import FileSymlink from "@lucide/icons/icons/file-symlink";
import IdCard from "@lucide/icons/icons/id-card";
import Minus from "@lucide/icons/icons/minus";
import type { EditorAction } from "../actions/action";
import type { EditorContext } from "../context";
import { findBlockAt, listSelectedBlocks } from "../document/block-queries";
import { changeAttrs, replaceBlocks } from "../document/patch";
import type { IconData } from "../overlays/icon";
import { openSuggestions } from "../suggestions/match";
import { createLinkedPage, insertPageLink } from "./insert-links";
import { PAGE_LINK_TRIGGER } from "./sources";

async function addSubPage(context: EditorContext): Promise<void> {
  const documentId = await createLinkedPage(context, "", insertPageLink, { willOpen: true });
  if (!documentId) return;
  context.send({ type: "openDocument", target: { documentId, blockId: null }, isNew: true });
}

function defineDisplayAction(display: "row" | "card", icon: IconData): EditorAction {
  return {
    id: `${display}Display`,
    label: `Show as ${display}`,
    icon,
    group: "Page link",
    surfaces: ["context"],
    isEnabled({ selection }) {
      const node = findBlockAt(selection.$from)?.node;
      return node?.type.name === "page_link" && node.attrs.display !== display;
    },
    run({ binding }) {
      const { selection, tr } = binding.state;
      const links = listSelectedBlocks(selection).filter(
        ({ node }) => node.type.name === "page_link",
      );
      replaceBlocks(
        tr,
        links.map((link) => changeAttrs(link, { display })),
      );
      binding.dispatch(tr);
    },
  };
}

export const PAGE_LINK_ACTIONS: EditorAction[] = [
  {
    id: "page",
    label: "Page",
    icon: FilePlus,
    group: "Insert",
    surfaces: ["slash"],
    keywords: ["sub-page", "subpage", "new page"],
    run: (context) => void addSubPage(context),
  },
  {
    id: "pageLink",
    label: "Link to page",
    icon: FileSymlink,
    group: "Insert",
    surfaces: ["slash"],
    keywords: ["card", "mention"],
    isEnabled: ({ selection: { empty, $from } }) =>
      empty && $from.parent.isTextblock && !$from.parent.type.spec.code,
    run: ({ binding }) => binding.dispatch(openSuggestions(binding.state.tr, PAGE_LINK_TRIGGER)),
  },
  defineDisplayAction("card", IdCard),
  defineDisplayAction("row", Minus),
];
