import type { Checkpoint, Progress } from "@sheaf/formats/importer";
import { ClientError } from "../api";
import { systemClock } from "../clock";
import type { ClientContext } from "../context";

/** On the phone a job shares its thread with the screen, so it works this long between yields. */
const TIME_SLICE_MS = 40;

export interface Job {
  checkpoint: Checkpoint;
  signal: AbortSignal;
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
    let stage: Progress["stage"] | null = null;

    async function checkpoint(progress: Progress): Promise<void> {
      if (systemClock.now() >= sliceEnd || progress.stage !== stage) {
        stage = progress.stage;
        store.emit({ type: "progress", jobId, progress });
        await new Promise<void>((resolve) => systemClock.setTimeout(resolve, 0));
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
