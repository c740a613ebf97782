import { formatDocumentPath, getDisplayTitle } from "@sheaf/core/blocks";
import type { RelatedPage } from "@sheaf/core/editor-messages";
import { renderPageLink } from "@sheaf/formats/html";
import type { EditorContext } from "../context";
import { createButton, createElement } from "../session/elements";

const INITIAL_ROW_COUNT = 30;

/** The lists below the text: sub-pages that it does not link, and the pages that link here. */
export class RelatedPages {
  readonly element = createElement("footer", "related-pages");
  readonly #context: EditorContext;
  #rowLimit = INITIAL_ROW_COUNT;

  constructor(context: EditorContext) {
    this.#context = context;
  }

  renderLists(linkedIds: ReadonlySet<string>): void {
    const { subPages, backlinks } = this.#context.pages.relations;
    const lists = Object.entries({
      "Sub-pages": subPages.filter(({ id }) => !linkedIds.has(id)),
      "Linked from": backlinks,
    });
    this.element.replaceChildren(
      ...lists.flatMap(([title, pages]) => (pages.length ? this.#createList(title, pages) : [])),
    );
  }

  #createList(title: string, pages: RelatedPage[]): HTMLElement {
    const rows = pages.slice(0, this.#rowLimit).map((page) => this.#createRow(page));
    const list = createElement("nav", "", createElement("h2", "", title), ...rows);
    list.setAttribute("aria-label", title);
    if (rows.length === pages.length) return list;

    const label = `Show all ${pages.length}`;
    const showAllRows = () => {
      this.#rowLimit = Infinity;
      list.replaceWith(this.#createList(title, pages));
    };
    list
      .appendChild(createButton({ className: "paper-button", label, onClick: showAllRows }))
      .append(label);
    return list;
  }

  #createRow({ id, title, icon, block }: RelatedPage): HTMLElement {
    const target = { documentId: id, blockId: block?.id ?? null };
    const page = { title: getDisplayTitle(title), icon, href: formatDocumentPath(target) };
    const row = createElement("div", "block");
    row.dir = "auto";
    row.innerHTML = renderPageLink(page, "row");
    const excerpt = block?.text.trim();
    if (excerpt)
      row
        .querySelector(".page-link-text")
        ?.append(createElement("span", "page-link-preview", excerpt));
    row.addEventListener("click", (event) => {
      event.preventDefault();
      this.#context.send({ type: "openDocument", target });
    });
    return row;
  }
}
