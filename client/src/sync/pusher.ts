import { SYNC_LIMITS } from "@sheaf/core/limits";
import type { ChangeResult, PushRequest, PushResponse } from "@sheaf/core/protocol";
import { eq, not } from "drizzle-orm";
import type { ClientContext } from "../context";
import { isInList } from "../database/expressions";
import { pendingChanges } from "../database/schema";
import { BackgroundJob, getBackoffMs } from "../scheduler";
import { readOutgoingChanges, type OutgoingChange } from "./outbox";
import { applyOutcomes, type PushOutcome } from "./results";
import type { Room } from "./room";
import { RequestError } from "./server-connection";

/** Responses that say nothing about the request's content. 0 is no response. */
const OUTAGE_STATUSES = [0, 200, 401, 429, 502, 503, 504];

/** Sends the outbox: edits of open documents over their sockets, and the rest over HTTP. */
export class Pusher {
  readonly #context: ClientContext;
  readonly #rooms: ReadonlyMap<string, Room>;
  readonly #onOutcomes: (outcomes: PushOutcome[]) => void;
  readonly #job: BackgroundJob;
  readonly #inFlightQueueIds = new Set<string>();
  /** Queues that wait for a retry, each with the function that cancels its timer. */
  readonly #delayedQueues = new Map<string, () => void>();
  #isRequestInFlight = false;
  #outageCount = 0;
  #cancelOutageDelay: (() => void) | null = null;
  #maxBatchRows: number = SYNC_LIMITS.changesPerRequest;

  constructor(
    context: ClientContext,
    rooms: ReadonlyMap<string, Room>,
    onOutcomes: (outcomes: PushOutcome[]) => void,
  ) {
    this.#context = context;
    this.#rooms = rooms;
    this.#onOutcomes = onOutcomes;
    this.#job = new BackgroundJob(context.scheduler, async () => {
      if (context.server.isRejected) return;
      await this.#dispatchToSockets();
      await this.#dispatchToHttp();
    });
  }

  requestPush(): void {
    this.#job.request();
  }

  /** Retries everything now. */
  resume(): void {
    this.#cancelOutageDelay?.();
    this.#cancelOutageDelay = null;
    for (const cancel of this.#delayedQueues.values()) cancel();
    this.#delayedQueues.clear();
    this.requestPush();
  }

  async #dispatchToSockets(): Promise<void> {
    for (const [documentId, room] of this.#rooms) {
      const isBlocked =
        this.#inFlightQueueIds.has(documentId) || this.#delayedQueues.has(documentId);
      if (isBlocked || !room.socket.isReady) continue;
      const [next] = await readOutgoingChanges(
        this.#context.store.db,
        eq(pendingChanges.queueId, documentId),
      );
      if (next?.change.entity !== "content" || next.change.op === "restore") continue;
      const { change } = next;
      if (change.update.length > SYNC_LIMITS.socketUpdateBytes || !room.socket.isReady) continue;
      this.#send([next], async () => {
        const result = await room.sendChange(change);
        return result ? [result] : [];
      });
    }
  }

  async #dispatchToHttp(): Promise<void> {
    if (this.#isRequestInFlight || this.#cancelOutageDelay) return;
    const blockedIds = [...this.#inFlightQueueIds, ...this.#delayedQueues.keys()];
    const isReady = not(isInList(pendingChanges.queueId, blockedIds));
    const batch = await readOutgoingChanges(this.#context.store.db, isReady, this.#maxBatchRows);
    if (batch.length > 0) this.#send(batch, () => this.#postBatch(batch));
  }

  async #postBatch(batch: OutgoingChange[]): Promise<ChangeResult[]> {
    const body: PushRequest = { changes: batch.map(({ change }) => change) };
    this.#isRequestInFlight = true;
    try {
      const response = await this.#context.server.request<PushResponse>({
        method: "POST",
        path: "/sync",
        body,
      });
      this.#outageCount = 0;
      this.#maxBatchRows = Math.min(this.#maxBatchRows * 2, SYNC_LIMITS.changesPerRequest);
      return response.results;
    } catch (error) {
      if (!(error instanceof RequestError)) throw error;
      this.#handleRequestError(batch, error);
      return [];
    } finally {
      this.#isRequestInFlight = false;
    }
  }

  #handleRequestError(batch: OutgoingChange[], error: RequestError): void {
    if (OUTAGE_STATUSES.includes(error.status)) {
      this.#outageCount += 1;
      this.#cancelOutageDelay = this.#context.scheduler.setTimeout(() => {
        this.#cancelOutageDelay = null;
        this.requestPush();
      }, getBackoffMs(this.#outageCount));
    } else if (new Set(batch.map(({ queueId }) => queueId)).size > 1) {
      // One change may be the cause, such as a proxy's size limit. Halving isolates its queue.
      this.#maxBatchRows = Math.floor(batch.length / 2);
    } else {
      for (const outgoing of batch) this.#delayQueue(outgoing);
    }
  }

  #send(batch: OutgoingChange[], transmit: () => Promise<ChangeResult[]>): void {
    for (const { queueId } of batch) this.#inFlightQueueIds.add(queueId);
    this.#context.scheduler.runInBackground(async () => {
      try {
        const results = new Map((await transmit()).map((result) => [result.changeId, result]));
        const outcomes = batch.map((outgoing) => ({
          ...outgoing,
          result: results.get(outgoing.change.changeId),
        }));
        for (const outcome of await applyOutcomes(this.#context, outcomes)) {
          if (outcome.result) this.#delayQueue(outcome);
        }
        this.#onOutcomes(outcomes);
      } catch (error) {
        for (const outgoing of batch) this.#delayQueue(outgoing);
        throw error;
      } finally {
        for (const { queueId } of batch) this.#inFlightQueueIds.delete(queueId);
        this.requestPush();
      }
    });
  }

  #delayQueue({ queueId, rows }: OutgoingChange): void {
    const attempts = rows[0]?.attempts ?? 0;
    // The first retry is immediate: it is usually a conflict, which the result has resolved.
    if (attempts === 0 || this.#delayedQueues.has(queueId)) return;
    const cancel = this.#context.scheduler.setTimeout(() => {
      this.#delayedQueues.delete(queueId);
      this.requestPush();
    }, getBackoffMs(attempts));
    this.#delayedQueues.set(queueId, cancel);
  }
}
