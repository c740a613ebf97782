import type { Logger } from "pino";
import { SECOND_MS } from "../settings/tuning";

/** Runs `task` once, `delayMs` after any number of requests. A task that returns true runs again. */
export class DelayedJob {
  private readonly shutdown = new AbortController();
  private timer: NodeJS.Timeout | null = null;
  private currentRun?: Promise<void>;
  private isRequested = false;

  constructor(
    private readonly delayMs: number,
    private readonly logger: Logger,
    private readonly task: (signal: AbortSignal) => Promise<boolean>,
  ) {}

  schedule(delayMs = this.delayMs): void {
    if (this.shutdown.signal.aborted) return;
    this.isRequested = true;
    this.timer ??= setTimeout(() => {
      this.currentRun = this.runTask();
    }, delayMs);
  }

  async close(): Promise<void> {
    this.shutdown.abort();
    if (this.timer) clearTimeout(this.timer);
    await this.currentRun;
  }

  private async runTask(): Promise<void> {
    this.isRequested = false;
    let nextDelayMs = this.delayMs;
    try {
      if (await this.task(this.shutdown.signal)) this.isRequested = true;
    } catch (error) {
      this.logger.error({ err: error }, "A background job failed and will be retried");
      this.isRequested = true;
      nextDelayMs = Math.max(this.delayMs, SECOND_MS);
    }
    this.timer = null;
    if (this.isRequested) this.schedule(nextDelayMs);
  }
}
