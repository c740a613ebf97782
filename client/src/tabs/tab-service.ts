import type { Json } from "@sheaf/core/blocks";
import { eq } from "drizzle-orm";
import type { ClientContext } from "../context";
import { isOutsideTrash } from "../database/expressions";
import { documents, openTabs } from "../database/schema";
import type { Store } from "../database/store";

export interface OpenTab {
  documentId: string;
  isActive: boolean;
  /** The editor's scroll position and caret. */
  viewState: Json;
}

export class TabService {
  readonly #store: Store;

  constructor({ store }: ClientContext) {
    this.#store = store;
  }

  /** The saved tabs in order, without those whose document is gone or in Trash. */
  async list(): Promise<OpenTab[]> {
    const { documentId, isActive, viewState } = openTabs;
    return this.#store.db
      .select({ documentId, isActive, viewState })
      .from(openTabs)
      .innerJoin(documents, eq(documents.id, documentId))
      .where(isOutsideTrash(documentId))
      .orderBy(openTabs.position);
  }

  async save(tabs: OpenTab[]): Promise<void> {
    await this.#store.write((tx) => {
      tx.add(tx.db.delete(openTabs));
      tabs.forEach((tab, position) => tx.add(tx.db.insert(openTabs).values({ ...tab, position })));
    });
  }
}
