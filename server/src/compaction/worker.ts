// The compaction thread. An exception ends it, and its owner starts another.
import { parentPort } from "node:worker_threads";
import { buildSnapshot, type SnapshotInput } from "./snapshot";

parentPort?.on("message", (input: SnapshotInput) => parentPort?.postMessage(buildSnapshot(input)));
