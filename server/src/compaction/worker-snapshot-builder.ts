import { once } from "node:events";
import { Worker } from "node:worker_threads";
import type { DocumentContent } from "@sheaf/core/blocks";
import { MINUTE_MS } from "../settings/tuning";
import type { Snapshot, SnapshotBuilder, SnapshotInput } from "./snapshot";
import type { WorkerTask } from "./worker";

const BUILD_TIMEOUT_MS = 2 * MINUTE_MS;
const IDLE_TIMEOUT_MS = MINUTE_MS;
const MAX_HEAP_MEGABYTES = 2048;

/** Runs one task at a time, in a thread that starts on demand and ends when idle. */
export class WorkerSnapshotBuilder implements SnapshotBuilder {
  private worker: Worker | null = null;
  private idleTimer?: NodeJS.Timeout;

  build(input: SnapshotInput): Promise<Snapshot> {
    return this.runTask({ name: "build", input });
  }

  decodeContent(updates: Uint8Array[]): Promise<DocumentContent> {
    return this.runTask({ name: "decodeContent", updates });
  }

  private async runTask<Result>(task: WorkerTask): Promise<Result> {
    clearTimeout(this.idleTimer);
    this.worker ??= new Worker(new URL("./compaction-worker.js", import.meta.url), {
      execArgv: [],
      // A thread's default stack is 4 MB, which would accept nesting that overflows on a device.
      resourceLimits: { maxOldGenerationSizeMb: MAX_HEAP_MEGABYTES, stackSizeMb: 1 },
    });
    try {
      this.worker.postMessage(task);
      const [result] = await once(this.worker, "message", {
        signal: AbortSignal.timeout(BUILD_TIMEOUT_MS),
      });
      this.idleTimer = setTimeout(() => void this.close(), IDLE_TIMEOUT_MS);
      return result as Result;
    } catch (error) {
      await this.close();
      throw error;
    }
  }

  async close(): Promise<void> {
    const { worker } = this;
    this.worker = null;
    clearTimeout(this.idleTimer);
    await worker?.terminate();
  }
}
