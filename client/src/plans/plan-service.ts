import type { BillingInterval, Entitlement, Prices, SubscribeResponse } from "@sheaf/core/plans";
import { readUser } from "../account/user";
import type { ClientContext } from "../context";
import { readDeviceValue, writeDeviceValue } from "../database/device-values";
import { findDocumentRow } from "../documents/queries";
import { BackgroundJob } from "../scheduler";
import type { SyncEngine } from "../sync/sync-engine";
import { countAvailableBlocks, countOwnedBlocks, requireRoomForBlocks } from "./limits";

const ENTITLEMENT_KEY = "entitlement";
/** Counting reads every document's row, so typing repeats it only this often. */
const USAGE_ANNOUNCEMENT_DELAY_MS = 1000;

/** The plan itself arrives with the feed, as `User.plan`. */
export class PlanService {
  readonly #context: ClientContext;
  readonly #sync: SyncEngine;

  constructor(context: ClientContext, sync: SyncEngine) {
    this.#context = context;
    this.#sync = sync;
    const { store, scheduler } = context;
    const announcement = new BackgroundJob(scheduler, async () =>
      store.emit({ type: "changed", topics: ["usage"] }),
    );
    store.subscribe((event) => {
      if (event.type === "changed" && event.topics.includes("blocks")) {
        announcement.requestAfter(USAGE_ANNOUNCEMENT_DELAY_MS);
      }
    });
  }

  /** As of the last `refreshEntitlement`, or null before the first. Topic: user. */
  async getEntitlement(): Promise<Entitlement | null> {
    return readDeviceValue(this.#context.store.db, ENTITLEMENT_KEY);
  }

  async refreshEntitlement(): Promise<Entitlement> {
    const { store, server, sessionUser } = this.#context;
    const entitlement = await server.request<Entitlement>({
      method: "GET",
      path: "/billing/entitlement",
    });
    await store.write((tx) => {
      writeDeviceValue(tx, ENTITLEMENT_KEY, entitlement);
      tx.markChanged("user");
    });
    // With SQLite, no socket announces a plan that the operator set from another process.
    if (entitlement.plan !== (await readUser(store.db, sessionUser)).plan) this.#sync.requestFeed();
    return entitlement;
  }

  /** Topics: `USAGE_TOPICS`. */
  async countBlocks(): Promise<number> {
    return countOwnedBlocks(this.#context.store.db, this.#context.userId);
  }

  /** How many more blocks fit. `Infinity` means no limit. Topics: `USAGE_TOPICS`. */
  async countAvailableBlocks(): Promise<number> {
    return countAvailableBlocks(this.#context);
  }

  /** The most blocks that the document may grow to, or null if its owner's plan sets no limit. */
  async getMaxBlockCount(documentId: string): Promise<number | null> {
    const ownerId = await this.#findOwnerId(documentId);
    const blockCount = await countAvailableBlocks(this.#context, ownerId, documentId);
    return blockCount === Infinity ? null : blockCount;
  }

  /** Rejects unless the document can take `blockCount` more blocks. */
  async requireRoom(documentId: string, blockCount: number): Promise<void> {
    await requireRoomForBlocks(this.#context, await this.#findOwnerId(documentId), blockCount);
  }

  async getPrices(): Promise<Prices> {
    return this.#context.server.request({ method: "GET", path: "/billing/prices" });
  }

  async subscribe(plan: BillingInterval): Promise<SubscribeResponse> {
    return this.#sync.runCommand({ method: "POST", path: "/billing/subscribe", body: { plan } });
  }

  async setCancelled(isCancelled: boolean): Promise<void> {
    const body = { isCancelled };
    await this.#context.server.request({ method: "PATCH", path: "/billing/subscription", body });
    await this.refreshEntitlement();
  }

  async createPortalSession(): Promise<{ url: string }> {
    return this.#context.server.request({ method: "POST", path: "/billing/portal" });
  }

  /** A daily note that is still a draft has no row. */
  async #findOwnerId(documentId: string): Promise<string> {
    const { store, userId } = this.#context;
    return (await findDocumentRow(store.db, documentId))?.ownerId ?? userId;
  }
}
