import { Mutex } from "@sheaf/core/mutex";
import type { FeedClientMessage, FeedServerMessage } from "@sheaf/core/protocol";
import { and, lte, max, type SQL } from "drizzle-orm";
import type { Projector } from "../content/projector";
import type { ClientContext } from "../context";
import { isInList } from "../database/expressions";
import { pendingChanges } from "../database/schema";
import { requireDocument } from "../documents/queries";
import { BackgroundJob } from "../scheduler";
import { readFeedPage } from "./feed";
import { pullAllDocuments, pullDocument } from "./pull";
import { Pusher } from "./pusher";
import { ReconnectingSocket } from "./reconnecting-socket";
import { startRestoreReport } from "./restore-report";
import type { PushOutcome } from "./results";
import { Room } from "./room";
import type { ConnectionState, ServerRequest } from "./server-connection";

const POLL_INTERVAL_MS = 15_000;
const OUTBOX_CHECK_INTERVAL_MS = 50;
const OUTBOX_TIMEOUT_MS = 10_000;

/** Decides when to push, read the feed and pull. */
export class SyncEngine {
  readonly #context: ClientContext;
  readonly #projector: Projector;
  readonly #rooms = new Map<string, Room>();
  readonly #pusher: Pusher;
  readonly #feedJob: BackgroundJob;
  readonly #pullJob: BackgroundJob;
  readonly #feedSocket: ReconnectingSocket<FeedServerMessage, FeedClientMessage>;
  readonly #feedMutex = new Mutex();

  constructor(context: ClientContext, projector: Projector) {
    this.#context = context;
    this.#projector = projector;
    this.#pusher = new Pusher(context, this.#rooms, (outcomes) => this.#handleOutcomes(outcomes));
    this.#feedJob = new BackgroundJob(context.scheduler, () => this.#readFeed());
    this.#pullJob = new BackgroundJob(context.scheduler, () => pullAllDocuments(context));
    this.#feedSocket = new ReconnectingSocket(context, "/ws/sync", {
      onMessage: ({ type }) => {
        if (type !== "pong") this.requestFeed();
        if (type === "ready") this.#resumeSending();
      },
      // Only an HTTP response ends the session: a slow handshake closes with the same code.
      onRejected: () => this.requestFeed(),
    });
  }

  start(): void {
    const { store, server } = this.#context;
    store.subscribe((event) => {
      if (event.type === "changed" && event.topics.includes("sync")) this.#pusher.requestPush();
    });
    server.onStateChange((previous) => this.#handleConnectionChange(previous));
    this.resume();
    this.#schedulePoll();
    startRestoreReport(this.#context, () => this.requestFeed());
  }

  /** Syncs now, whatever backoff is running. */
  resume(): void {
    this.#feedSocket.resume();
    this.#resumeSending();
    this.requestFeed();
  }

  disconnect(): void {
    this.#feedSocket.disconnect();
    for (const room of this.#rooms.values()) room.socket.disconnect();
    this.#context.server.abortRequests();
  }

  requestFeed(): void {
    this.#feedJob.request();
  }

  hasRoom(documentId: string): boolean {
    return this.#rooms.has(documentId);
  }

  findRoom(documentId: string): Room | undefined {
    return this.#rooms.get(documentId);
  }

  joinRoom(documentId: string): void {
    if (this.#rooms.has(documentId)) return;
    const room = new Room(this.#context, documentId);
    this.#rooms.set(documentId, room);
    room.socket.resume();
    // Ahead of whatever else a first sync still has to download.
    this.#context.scheduler.runInBackground(() => pullDocument(this.#context, documentId));
  }

  leaveRoom(documentId: string): void {
    this.#rooms.get(documentId)?.socket.disconnect();
    this.#rooms.delete(documentId);
  }

  /** Resolves once the device has everything that the server had when this was called. */
  async receiveAll(): Promise<void> {
    await this.#readFeed();
    await pullAllDocuments(this.#context);
  }

  /** Runs an online command after the document's pending changes, then fetches its effects. */
  async runCommand<Response = void>(
    request: ServerRequest,
    documentId?: string,
  ): Promise<Response> {
    if (documentId) await this.#waitUntilDocumentSent(documentId);
    const response = await this.#context.server.request<Response>(request);
    try {
      await this.#readFeed();
      if (documentId) await pullDocument(this.#context, documentId);
    } catch {
      // The command has succeeded. Its effects arrive with the retry.
      this.requestFeed();
    }
    return response;
  }

  async #waitUntilDocumentSent(documentId: string): Promise<void> {
    const { path } = await requireDocument(this.#context.store.db, documentId);
    const queueIds = [documentId, ...path.map(({ id }) => id)];
    await this.waitUntilSent(isInList(pendingChanges.queueId, queueIds));
  }

  /** Waits for the changes that are pending now, unless the server is unreachable or too slow. */
  async waitUntilSent(isRelevant?: SQL): Promise<void> {
    const { store, server, scheduler } = this.#context;
    const [newest] = await store.db
      .select({ sequence: max(pendingChanges.sequence) })
      .from(pendingChanges)
      .where(isRelevant);
    if (!newest?.sequence) return;
    const isAwaited = and(isRelevant, lte(pendingChanges.sequence, newest.sequence));
    this.#pusher.resume();
    for (let waitedMs = 0; waitedMs < OUTBOX_TIMEOUT_MS; waitedMs += OUTBOX_CHECK_INTERVAL_MS) {
      await new Promise<void>((resolve) => scheduler.setTimeout(resolve, OUTBOX_CHECK_INTERVAL_MS));
      if (!server.state.isReachable || server.isRejected) return;
      if ((await store.db.$count(pendingChanges, isAwaited)) === 0) return;
    }
  }

  #readFeed(): Promise<void> {
    return this.#feedMutex.run(async () => {
      let hasMore = !this.#context.server.isRejected;
      while (hasMore) hasMore = await readFeedPage(this.#context, (id) => this.hasRoom(id));
      if (!this.#context.server.isRejected) this.#pullJob.request();
    });
  }

  #resumeSending(): void {
    for (const room of this.#rooms.values()) room.socket.resume();
    this.#pusher.resume();
  }

  #schedulePoll(): void {
    this.#context.scheduler.setTimeout(() => {
      // After one failed request, only another request shows that the server is reachable.
      if (!this.#feedSocket.isReady || !this.#context.server.state.isReachable) this.requestFeed();
      this.#schedulePoll();
    }, POLL_INTERVAL_MS);
  }

  #handleOutcomes(outcomes: PushOutcome[]): void {
    for (const { change, result } of outcomes) {
      if (result?.status === "refused") this.requestFeed();
      if (result?.status !== "done") continue;
      if (change.entity === "content") this.#projector.requestRebuild(change.id);
      // A new document's room exists only once the server has the document.
      else if (change.entity === "document") this.#rooms.get(change.id)?.socket.resume();
    }
    // Without sockets, an acknowledgement is the earliest sign of other people's revisions.
    if (!this.#feedSocket.isReady && outcomes.some(({ result }) => result)) this.#pullJob.request();
  }

  #handleConnectionChange(previous: ConnectionState): void {
    const { server, store } = this.#context;
    if (server.isOffline || server.isRejected) this.disconnect();
    else if (server.state.isReachable && !previous.isReachable) this.#feedSocket.resume();
    store.emit({ type: "changed", topics: ["sync"] });
  }
}
