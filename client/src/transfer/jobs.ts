import type { Checkpoint, Progress } from "@sheaf/formats/progress";
import { ClientError } from "../api";
import { systemClock } from "../clock";
import type { ClientContext } from "../context";

/** On the phone a job shares its thread with the screen, so it works this long between yields. */
const TIME_SLICE_MS = 30;

export interface Job {
  checkpoint: Checkpoint;
  signal: AbortSignal;
}

/** Lets rendering, input and other calls run. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => systemClock.setTimeout(resolve, 0));
}

/** Runs long work that reports "progress" events and is cancelled by its id. */
export class JobRunner {
  readonly #context: ClientContext;
  readonly #controllers = new Map<string, AbortController>();

  constructor(context: ClientContext) {
    this.#context = context;
  }

  /** Rejects with the code "cancelled" at the first checkpoint after `cancelJob`. */
  async runJob<Result>(jobId: string, work: (job: Job) => Promise<Result>): Promise<Result> {
    const { store, scheduler } = this.#context;
    const controller = new AbortController();
    const { signal } = controller;
    let sliceEnd = 0;
    let stage: Progress["stage"] | undefined;
    let unsentProgress: Progress | undefined;

    async function checkpoint(progress: Progress | undefined = unsentProgress): Promise<void> {
      unsentProgress = progress;
      if (systemClock.now() >= sliceEnd || (progress && progress.stage !== stage)) {
        stage = progress?.stage ?? stage;
        unsentProgress = undefined;
        if (progress) store.emit({ type: "progress", jobId, progress });
        await yieldToEventLoop();
        sliceEnd = systemClock.now() + TIME_SLICE_MS;
      }
      if (signal.aborted || scheduler.isStopped) throw new ClientError("cancelled", "Cancelled");
    }

    this.#controllers.set(jobId, controller);
    try {
      return await work({ checkpoint, signal });
    } finally {
      this.#controllers.delete(jobId);
    }
  }

  cancelJob(jobId: string): void {
    this.#controllers.get(jobId)?.abort();
  }
}
