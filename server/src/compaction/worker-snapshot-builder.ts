import { once } from "node:events";
import { Worker } from "node:worker_threads";
import { MINUTE_MS } from "../settings/tuning";
import type { Snapshot, SnapshotBuilder, SnapshotInput } from "./snapshot";

const BUILD_TIMEOUT_MS = 2 * MINUTE_MS;
const IDLE_TIMEOUT_MS = MINUTE_MS;
const MAX_HEAP_MEGABYTES = 2048;

/** Builds one snapshot at a time, in a thread that starts on demand and ends when idle. */
export class WorkerSnapshotBuilder implements SnapshotBuilder {
  private worker: Worker | null = null;
  private idleTimer?: NodeJS.Timeout;

  async build(input: SnapshotInput): Promise<Snapshot> {
    clearTimeout(this.idleTimer);
    this.worker ??= new Worker(new URL("./compaction-worker.js", import.meta.url), {
      execArgv: [],
      // A thread's default stack is 4 MB, which would accept nesting that overflows on a device.
      resourceLimits: { maxOldGenerationSizeMb: MAX_HEAP_MEGABYTES, stackSizeMb: 1 },
    });
    try {
      this.worker.postMessage(input);
      const [snapshot] = await once(this.worker, "message", {
        signal: AbortSignal.timeout(BUILD_TIMEOUT_MS),
      });
      this.idleTimer = setTimeout(() => void this.close(), IDLE_TIMEOUT_MS);
      return snapshot as Snapshot;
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
