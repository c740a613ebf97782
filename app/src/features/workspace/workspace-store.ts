import type { Client } from "@sheaf/client";
import { proxy, subscribe } from "valtio";
import { array, boolean, object, string, type InferType } from "yup";
import { createRequiredContext } from "../../ui/required-context";

const STORAGE_KEY = "workspace";

const workspaceSchema = object({
  /** Null selects the personal space. */
  spaceId: string().nullable().default(null),
  expandedIds: array(string().defined()).default(() => []),
  isSidebarHidden: boolean().default(false),
  /** Whether a document is on screen, so that the next launch can return to it. */
  isOnDocument: boolean().default(false),
});

type WorkspaceState = InferType<typeof workspaceSchema>;

/** How the user has arranged the app on this device. Every change to `state` is saved. */
export class WorkspaceStore {
  private constructor(readonly state: WorkspaceState) {}

  static async load(client: Client): Promise<WorkspaceStore> {
    const state = proxy(
      workspaceSchema.cast((await client.preferences.getLocal(STORAGE_KEY)) ?? {}),
    );
    subscribe(state, () => {
      // A proxy cannot be sent to the client's worker.
      const copy = { ...state, expandedIds: [...state.expandedIds] };
      client.preferences.setLocal(STORAGE_KEY, copy).catch(console.warn);
    });
    return new WorkspaceStore(state);
  }

  expandPages(ids: string[]): void {
    const newIds = ids.filter((id) => !this.state.expandedIds.includes(id));
    if (newIds.length > 0) this.state.expandedIds.push(...newIds);
  }

  collapsePage(id: string): void {
    this.state.expandedIds = this.state.expandedIds.filter((expandedId) => expandedId !== id);
  }
}

export const [WorkspaceContext, useWorkspace] =
  createRequiredContext<WorkspaceStore>("WorkspaceContext");
