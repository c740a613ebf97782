import type { PageReference, PageRelations } from "@sheaf/core/editor-messages";

/** What the host has told this session about other pages. */
export class PageDirectory {
  relations: PageRelations = { subPages: [], backlinks: [], hasLeaves: false };
  readonly #references = new Map<string, PageReference>();
  readonly #listeners = new Set<() => void>();

  /** Undefined until the host has answered. */
  getReference(id: string): PageReference | undefined {
    return this.#references.get(id);
  }

  addReferences(references: readonly PageReference[]): void {
    for (const reference of references) this.#references.set(reference.id, reference);
    this.#notifyListeners();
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
