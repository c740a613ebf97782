import { DEFAULT_PAGE_PROPS } from "@sheaf/core/blocks";
import type { PageReference, PageRelations } from "@sheaf/core/editor-messages";

/** What the host has told this session about other pages. */
export class PageDirectory {
  relations: PageRelations = { subPages: [], backlinks: [], hasLeaves: false };
  readonly #references = new Map<string, PageReference>();
  readonly #pendingIds = new Set<string>();
  readonly #listeners = new Set<() => void>();

  /** Undefined until the host has answered. */
  getReference(id: string): PageReference | undefined {
    return this.#references.get(id);
  }

  addReferences(references: readonly PageReference[]): void {
    for (const reference of references) {
      if (reference.status !== "unavailable") this.#pendingIds.delete(reference.id);
      if (!this.#pendingIds.has(reference.id)) this.#references.set(reference.id, reference);
    }
    this.#notifyListeners();
  }

  /** Shows a page as available while the host is still creating it. */
  addPendingPage(id: string, title: string): void {
    const summary = { ...DEFAULT_PAGE_PROPS, title, blockCount: 0, preview: [] };
    this.#references.set(id, { id, status: "available", summary });
    this.#pendingIds.add(id);
  }

  setRelations(relations: PageRelations): void {
    this.relations = relations;
    this.#notifyListeners();
  }

  /** Returns a function that removes `listener`. */
  addListener(listener: () => void): () => void {
    this.#listeners.add(listener);
    return () => this.#listeners.delete(listener);
  }

  #notifyListeners(): void {
    for (const listener of this.#listeners) listener();
  }
}
