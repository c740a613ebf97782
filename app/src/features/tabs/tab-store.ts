import type { Client, OpenTab } from "@sheaf/client";
import type { Json } from "@sheaf/core/blocks";
import { proxy } from "valtio";

interface TabState {
  documentIds: string[];
  /** The tab that is on screen, or was last. */
  activeId: string | null;
}

/** The open documents. Every change is saved at once, so it survives a killed app. */
export class TabStore {
  readonly state: TabState;
  // Outside `state`, so that scrolling a document renders nothing.
  private readonly viewStates: Map<string, Json>;

  constructor(
    savedTabs: OpenTab[],
    private readonly saveTabs: (tabs: OpenTab[]) => void,
  ) {
    this.viewStates = new Map(savedTabs.map((tab) => [tab.documentId, tab.viewState]));
    this.state = proxy({
      documentIds: savedTabs.map((tab) => tab.documentId),
      activeId: (savedTabs.find((tab) => tab.isActive) ?? savedTabs[0])?.documentId ?? null,
    });
  }

  static async load(client: Client): Promise<TabStore> {
    return new TabStore(await client.tabs.list(), (tabs) =>
      client.tabs.save(tabs).catch(console.warn),
    );
  }

  openTab(documentId: string): void {
    if (this.state.activeId === documentId) return;
    if (!this.state.documentIds.includes(documentId)) this.state.documentIds.push(documentId);
    this.state.activeId = documentId;
    this.saveState();
  }

  /** If the active tab closes, the next remaining one becomes active, or else the last. */
  closeTabs(closedIds: string[]): void {
    const { documentIds, activeId } = this.state;
    const isKept = (id: string): boolean => !closedIds.includes(id);
    const keptIds = documentIds.filter(isKept);
    const activeIndex = documentIds.findIndex((id) => id === activeId);
    this.state.activeId = documentIds.slice(activeIndex).find(isKept) ?? keptIds.at(-1) ?? null;
    this.state.documentIds = keptIds;
    for (const id of closedIds) this.viewStates.delete(id);
    this.saveState();
  }

  moveTab(documentId: string, index: number): void {
    const documentIds = this.state.documentIds.filter((id) => id !== documentId);
    documentIds.splice(Math.max(index, 0), 0, documentId);
    this.state.documentIds = documentIds;
    this.saveState();
  }

  /** The editor's scroll position and caret, or null. */
  getViewState(documentId: string): Json {
    return this.viewStates.get(documentId) ?? null;
  }

  setViewState(documentId: string, viewState: Json): void {
    if (!this.state.documentIds.includes(documentId)) return;
    this.viewStates.set(documentId, viewState);
    this.saveState();
  }

  private saveState(): void {
    this.saveTabs(
      this.state.documentIds.map((documentId) => ({
        documentId,
        isActive: documentId === this.state.activeId,
        viewState: this.getViewState(documentId),
      })),
    );
  }
}
