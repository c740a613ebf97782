import type { Scheduler } from "./scheduler";

const IDLE_DELAY_MS = 4000;

/** Opening and saving wait while a document is decoded, so decoding that can wait runs when idle. */
export class IdleMonitor {
  readonly #scheduler: Scheduler;
  readonly #listeners: (() => void)[] = [];
  #cancelTimer: (() => void) | null = null;

  /** The launch counts as activity. */
  constructor(scheduler: Scheduler) {
    this.#scheduler = scheduler;
    this.reportActivity();
  }

  get isIdle(): boolean {
    return this.#cancelTimer === null;
  }

  onIdle(listener: () => void): void {
    this.#listeners.push(listener);
  }

  reportActivity(): void {
    this.#cancelTimer?.();
    this.#cancelTimer = this.#scheduler.setTimeout(() => {
      this.#cancelTimer = null;
      for (const listener of this.#listeners) listener();
    }, IDLE_DELAY_MS);
  }
}
