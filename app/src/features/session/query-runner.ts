import type { Client } from "@sheaf/client";
import type { Topic } from "@sheaf/client/api";
import { startTransition } from "react";

/** While changes keep coming, as in a first sync, a query waits this many times its own duration. */
const THROTTLE_FACTOR = 4;
const MAX_THROTTLE_MS = 250;

export interface QueryDefinition<Data> {
  topics: readonly Topic[];
  query(client: Client): Promise<Data>;
  /** The minimum time from the result `data` until the next run. */
  getPauseMs?(data: Data): number;
}

export interface QueryOutcome<Data> {
  data: Data | undefined;
  error: unknown;
}

type OutcomeListener<Data> = (outcome: QueryOutcome<Data>) => void;

/** Runs a query, and again after each change to its topics, until its last listener leaves. */
export class QueryRunner<Data> {
  private readonly listeners = new Set<OutcomeListener<Data>>();
  private readonly unsubscribe: () => void;
  /** Null from a change until a run has seen it. */
  private currentOutcome: QueryOutcome<Data> | null = null;
  private isRunning = false;
  private isStale = false;
  private followsBulkJob = false;
  private pauseTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly client: Client,
    private readonly definition: QueryDefinition<Data>,
    private readonly onStop?: () => void,
  ) {
    this.unsubscribe = client.subscribe((event) => {
      if (event.type === "progress") this.followsBulkJob = true;
      if (event.type !== "changed") return;
      if (event.topics.some((topic) => definition.topics.includes(topic))) void this.refresh();
    });
  }

  /** Returns a function that removes `listener`. */
  addListener(listener: OutcomeListener<Data>): () => void {
    this.listeners.add(listener);
    if (this.currentOutcome) listener(this.currentOutcome);
    else if (!this.isRunning) void this.refresh();
    return () => {
      this.listeners.delete(listener);
      if (this.listeners.size > 0) return;
      clearTimeout(this.pauseTimer);
      this.unsubscribe();
      this.onStop?.();
    };
  }

  async refresh(): Promise<void> {
    this.isStale = true;
    this.currentOutcome = null;
    if (this.isRunning) return;
    this.isRunning = true;
    while (this.isStale && this.listeners.size > 0) {
      const pauseMs = await this.runQuery();
      if (pauseMs === 0 || this.listeners.size === 0) continue;
      await new Promise((resolve) => (this.pauseTimer = setTimeout(resolve, pauseMs)));
    }
    this.isRunning = false;
  }

  /** Returns the time to wait before the next run. */
  private async runQuery(): Promise<number> {
    const { query, getPauseMs } = this.definition;
    const startTime = performance.now();
    this.isStale = false;
    const outcome = await query(this.client).then(
      (data) => ({ data, error: null }),
      (error: unknown) => ({ data: undefined, error }),
    );
    if (!this.isStale) this.currentOutcome = outcome;
    const notifyListeners = (): void => this.listeners.forEach((listener) => listener(outcome));
    // An import fills whole screens at once, and React renders a transition in short slices.
    if (this.followsBulkJob) startTransition(notifyListeners);
    else notifyListeners();
    this.followsBulkJob &&= this.isStale;

    const throttleMs = Math.min((performance.now() - startTime) * THROTTLE_FACTOR, MAX_THROTTLE_MS);
    const pauseMs = outcome.data === undefined ? 0 : (getPauseMs?.(outcome.data) ?? 0);
    return Math.max(this.isStale ? throttleMs : 0, pauseMs);
  }
}
