import type {
  ChangeResult,
  ContentChange,
  RoomClientMessage,
  RoomServerMessage,
} from "@sheaf/core/protocol";
import { updateDocumentRow } from "../content/storage";
import type { ClientContext } from "../context";
import { findDocumentRow } from "../documents/queries";
import { RoomPresence } from "../presence/room-presence";
import { BackgroundJob } from "../scheduler";
import { pullDocument, storeRevisions } from "./pull";
import { ReconnectingSocket } from "./reconnecting-socket";

const RESULT_TIMEOUT_MS = 10_000;

/** Consecutive revisions that end at `revision`. Without updates, only an announcement. */
interface RevisionRange {
  revision: number;
  updates: string[];
}

/** The live connection of one open document. */
export class Room {
  readonly socket: ReconnectingSocket<RoomServerMessage, RoomClientMessage>;
  readonly presence: RoomPresence;
  readonly #context: ClientContext;
  readonly #documentId: string;
  readonly #storeJob: BackgroundJob;
  readonly #receivedRanges: RevisionRange[] = [];
  readonly #resultHandlers = new Map<string, (result: ChangeResult | null) => void>();

  constructor(context: ClientContext, documentId: string) {
    this.#context = context;
    this.#documentId = documentId;
    this.#storeJob = new BackgroundJob(context.scheduler, () => this.#storeReceivedRanges());
    this.presence = new RoomPresence(context, documentId, (cursor) =>
      this.socket.send({ type: "presence", ...cursor }),
    );
    this.socket = new ReconnectingSocket(context, `/ws/doc/${encodeURIComponent(documentId)}`, {
      onMessage: (message) => this.#receive(message),
      onDisconnect: () => {
        for (const handleResult of this.#resultHandlers.values()) handleResult(null);
        this.presence.clear();
      },
    });
  }

  /** Resolves with null if the connection fails before the result arrives. */
  sendChange({ changeId, update }: ContentChange): Promise<ChangeResult | null> {
    return new Promise((resolve) => {
      const cancelTimeout = this.#context.scheduler.setTimeout(
        () => this.socket.reconnectAfterBackoff(),
        RESULT_TIMEOUT_MS,
      );
      this.#resultHandlers.set(changeId, (result) => {
        this.#resultHandlers.delete(changeId);
        cancelTimeout();
        resolve(result);
      });
      this.socket.send({ type: "block_changed", changeId, update });
    });
  }

  #receive(message: RoomServerMessage): void {
    if (message.type === "ready") this.presence.announce();
    switch (message.type) {
      case "result":
        return this.#resultHandlers.get(message.result.changeId)?.(message.result);
      case "block_changed":
        return this.#enqueueRange(message);
      case "presence":
      case "presence_left":
        return this.presence.receive(message);
      case "ready":
      case "comment_added":
      case "revision_changed":
        return this.#enqueueRange({ revision: message.revision, updates: [] });
    }
  }

  // Ranges that arrive during one write are joined, so a busy room costs few transactions.
  #enqueueRange({ revision, updates }: RevisionRange): void {
    const lastRange = this.#receivedRanges.at(-1);
    if (lastRange?.revision === revision - updates.length) {
      lastRange.revision = revision;
      lastRange.updates.push(...updates);
    } else {
      this.#receivedRanges.push({ revision, updates });
    }
    this.#storeJob.request();
  }

  async #storeReceivedRanges(): Promise<void> {
    for (const range of this.#receivedRanges.splice(0)) await this.#storeRange(range);
    // Fills any gap. Ranges that arrive meanwhile wait, and continue from the pulled revision.
    await pullDocument(this.#context, this.#documentId);
  }

  async #storeRange({ revision, updates }: RevisionRange): Promise<void> {
    await this.#context.store.write(async (tx) => {
      const document = await findDocumentRow(tx.db, this.#documentId);
      if (!document || revision <= document.localRevision) return;
      const missingCount = revision - document.localRevision;
      if (missingCount <= updates.length)
        storeRevisions(
          tx,
          document,
          revision,
          updates.slice(-missingCount),
          this.#context.clock.now(),
        );
      else if (revision > document.serverRevision)
        updateDocumentRow(tx, document.id, { serverRevision: revision });
      if (document.localRevision < document.serverRevision) tx.markChanged("sync");
    });
  }
}
