import FilePlus from "@lucide/icons/icons/file-plus";
import { getDisplayTitle } from "@sheaf/core/blocks";
import type { EditorContext } from "../context";
import { PageIcon } from "../page-style/page-icon";
import type { Suggestion, SuggestionSource } from "../suggestions/source";
import { createLinkedPage, insertMention, insertPageLink, type LinkInserter } from "./insert-links";

/** Cannot be typed, because text outside code holds no line feed. Only "Link to page" opens it. */
export const PAGE_LINK_TRIGGER = "\npage";

interface PageMenu extends Pick<SuggestionSource, "trigger" | "label"> {
  insertLink: LinkInserter;
}

const PAGE_MENUS: PageMenu[] = [
  { trigger: "[[", label: "Pages", insertLink: insertMention },
  { trigger: "@", label: "Mentions", insertLink: insertMention },
  { trigger: PAGE_LINK_TRIGGER, label: "Pages", insertLink: insertPageLink },
];

/** People who know wiki links also type the closing brackets. */
function parseTitle(query: string): string {
  return query.replace(/\]{1,2}$/, "").trim();
}

async function listPages(
  menu: PageMenu,
  query: string,
  context: EditorContext,
): Promise<Suggestion[]> {
  const pages = await context.host.sendRequest("searchPages", { query: parseTitle(query) });
  return pages.map(({ id, summary, location }) => ({
    label: getDisplayTitle(summary.title),
    group: query ? "Pages" : "Recent pages",
    leading: <PageIcon icon={summary.icon} />,
    detail: location,
    run() {
      context.pages.addReferences([{ id, status: "available", summary }]);
      menu.insertLink(context, id);
    },
  }));
}

function listNewPage(menu: PageMenu, query: string, context: EditorContext): Suggestion[] {
  const title = parseTitle(query);
  // Enter after "ask @sam about lunch" must start a paragraph.
  const isProse = menu.trigger === "@" && /\s/.test(query);
  if (!title || isProse) return [];
  const run = () => void createLinkedPage(context, title, menu.insertLink);
  return [{ label: `Create “${title}”`, group: "New sub-page", icon: FilePlus, run }];
}

export const PAGE_SOURCES = PAGE_MENUS.map((menu): SuggestionSource => ({
  ...menu,
  getItems: (query, context) => listPages(menu, query, context),
}));

/** Listed last, so that Enter never creates a page while something else matches. */
export const NEW_PAGE_SOURCES = PAGE_MENUS.map((menu): SuggestionSource => ({
  ...menu,
  getItems: (query, context) => listNewPage(menu, query, context),
}));
