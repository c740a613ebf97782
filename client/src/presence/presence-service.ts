import type { Cursor, ColoredPresence } from "@sheaf/core/protocol";
import type { SyncEngine } from "../sync/sync-engine";

/** Presence in the documents that are open. Changes arrive as "presence" events. */
export class PresenceService {
  readonly #sync: SyncEngine;

  constructor(sync: SyncEngine) {
    this.#sync = sync;
  }

  /** One entry for each device of each other person. */
  async list(documentId: string): Promise<ColoredPresence[]> {
    return this.#sync.findRoom(documentId)?.presence.listOthers() ?? [];
  }

  async setCursor(documentId: string, cursor: Cursor): Promise<void> {
    this.#sync.findRoom(documentId)?.presence.setCursor(cursor);
  }
}
