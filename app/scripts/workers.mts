// Metro cannot bundle SQLite's WASM loader, so esbuild builds the browser's workers. They are
// written beside the web bundle because a phone release would include everything in public/.
import { copyFile, mkdir } from "node:fs/promises";
import path from "node:path";
import type { BuildOptions } from "esbuild";
import { APP_DIRECTORY, resolvePackageFile } from "./paths.mts";

/** Keys are the names that `createWorker` takes. */
const ENTRY_POINTS = { client: "workers/client/main.ts", pdf: "workers/pdf/main.ts" };
const WASM_FILES = ["@sqlite.org/sqlite-wasm/sqlite3.wasm"];

export function getWorkerBuildOptions(outputDirectory: string, buildNumber: number): BuildOptions {
  return {
    absWorkingDir: APP_DIRECTORY,
    entryPoints: ENTRY_POINTS,
    // A page must never start a worker of another build.
    entryNames: `[name]-${buildNumber}`,
    outdir: path.join(outputDirectory, "workers"),
    bundle: true,
    splitting: true,
    format: "esm",
    target: "es2022",
    conditions: ["worker", "module"],
  };
}

export async function copyWasmFiles(outputDirectory: string): Promise<void> {
  const workerDirectory = path.join(outputDirectory, "workers");
  await mkdir(workerDirectory, { recursive: true });
  for (const filePath of WASM_FILES.map(resolvePackageFile)) {
    await copyFile(filePath, path.join(workerDirectory, path.basename(filePath)));
  }
}
