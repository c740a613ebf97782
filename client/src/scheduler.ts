import type { Clock } from "./clock";

const FIRST_BACKOFF_MS = 500;
const MAX_BACKOFF_MS = 15_000;

/** Exponential, with jitter so that devices don't return to a restarted server all at once. */
export function getBackoffMs(failureCount: number): number {
  const ceiling = Math.min(FIRST_BACKOFF_MS * 2 ** (failureCount - 1), MAX_BACKOFF_MS);
  return ceiling * (0.5 + Math.random() / 2);
}

/** Owns a client's timers and background work, so that closing the client stops all of it. */
export class Scheduler {
  readonly #clock: Clock;
  readonly #onError: (error: unknown) => void;
  readonly #timers = new Set<() => void>();
  #isStopped = false;

  constructor(clock: Clock, onError: (error: unknown) => void) {
    this.#clock = clock;
    this.#onError = onError;
  }

  get isStopped(): boolean {
    return this.#isStopped;
  }

  setTimeout(callback: () => void, delayMs: number): () => void {
    if (this.#isStopped) return () => undefined;
    const cancel = this.#clock.setTimeout(() => {
      this.#timers.delete(cancel);
      callback();
    }, delayMs);
    this.#timers.add(cancel);
    return () => {
      this.#timers.delete(cancel);
      cancel();
    };
  }

  runInBackground(work: () => Promise<unknown>): void {
    if (this.#isStopped) return;
    work().catch((error: unknown) => {
      if (!this.#isStopped) this.#onError(error);
    });
  }

  stop(): void {
    this.#isStopped = true;
    for (const cancel of this.#timers) cancel();
  }
}

/** Runs one job at a time. Requests during a run cause one more run, and a failure is retried. */
export class BackgroundJob {
  readonly #scheduler: Scheduler;
  readonly #run: () => Promise<void>;
  #isRunning = false;
  #isRequested = false;
  #failureCount = 0;
  #cancelTimer: (() => void) | null = null;

  constructor(scheduler: Scheduler, run: () => Promise<void>) {
    this.#scheduler = scheduler;
    this.#run = run;
  }

  request(): void {
    this.#cancelTimer?.();
    this.#cancelTimer = null;
    this.#isRequested = true;
    if (!this.#isRunning) this.#scheduler.runInBackground(() => this.#runWhileRequested());
  }

  /** Does nothing if a run is already scheduled. */
  requestAfter(delayMs: number): void {
    this.#cancelTimer ??= this.#scheduler.setTimeout(() => this.request(), delayMs);
  }

  async #runWhileRequested(): Promise<void> {
    this.#isRunning = true;
    try {
      while (this.#isRequested && !this.#scheduler.isStopped) {
        this.#isRequested = false;
        await this.#run();
        this.#failureCount = 0;
      }
    } catch (error) {
      this.#failureCount += 1;
      this.requestAfter(getBackoffMs(this.#isRequested ? 1 : this.#failureCount));
      throw error;
    } finally {
      this.#isRunning = false;
    }
  }
}
