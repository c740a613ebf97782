// The compaction thread. An exception ends it, and its owner starts another.
import { parentPort } from "node:worker_threads";
import { buildSnapshot, decodeContent, type SnapshotInput } from "./snapshot";

export type WorkerTask =
  { name: "build"; input: SnapshotInput } | { name: "decodeContent"; updates: Uint8Array[] };

parentPort?.on("message", (task: WorkerTask) =>
  parentPort?.postMessage(
    task.name === "build" ? buildSnapshot(task.input) : decodeContent(task.updates),
  ),
);
