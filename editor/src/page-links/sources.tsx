import FilePlus from "@lucide/icons/icons/file-plus";
import { getDisplayTitle } from "@sheaf/core/blocks";
import type { EditorContext } from "../context";
import { PageIcon } from "../page-style/page-icon";
import type { Suggestion, SuggestionSource } from "../suggestions/source";
import { createLinkedPage, insertMention, insertPageLink, type LinkInserter } from "./insert-links";

/** Only "Link to page" opens this menu: text outside code never holds a line feed. */
export const PAGE_LINK_TRIGGER = "\npage";

type ItemLister = (
  title: string,
  context: EditorContext,
  insertLink: LinkInserter,
) => Suggestion[] | Promise<Suggestion[]>;

const listPages: ItemLister = async (query, context, insertLink) => {
  const pages = await context.host.sendRequest("searchPages", { query });
  return pages.map(({ id, summary, location }) => ({
    label: getDisplayTitle(summary.title),
    group: query ? "Pages" : "Recent pages",
    leading: <PageIcon icon={summary.icon} />,
    detail: location,
    run() {
      context.pages.addReferences([{ id, status: "available", summary }]);
      insertLink(context, id);
    },
  }));
};

const listNewPage: ItemLister = (title, context, insertLink) => {
  const run = () => void createLinkedPage(context, title, insertLink);
  return title ? [{ label: `Create “${title}”`, group: "New sub-page", icon: FilePlus, run }] : [];
};

function defineSources(listItems: ItemLister): SuggestionSource[] {
  const menus: [trigger: string, label: string, insertLink: LinkInserter][] = [
    ["[[", "Pages", insertMention],
    ["@", "Mentions", insertMention],
    [PAGE_LINK_TRIGGER, "Pages", insertPageLink],
  ];
  return menus.map(([trigger, label, insertLink]) => ({
    trigger,
    label,
    // People who know wiki links also type the closing brackets.
    getItems: (query, context) =>
      listItems(query.replace(/\]{1,2}$/, "").trim(), context, insertLink),
  }));
}

export const PAGE_SOURCES = defineSources(listPages);
/** Listed last, so that Enter never creates a page while something else matches. */
export const NEW_PAGE_SOURCES = defineSources(listNewPage);
