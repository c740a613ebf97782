// Bundles the server and the workspaces that it imports into dist/, or the given directory.
import { readFile, rm } from "node:fs/promises";
import { join } from "node:path";
import { build } from "esbuild";

const directory = import.meta.dirname;
const outputDirectory = process.argv[2] ?? join(directory, "dist");
const { dependencies } = JSON.parse(await readFile(join(directory, "package.json"), "utf8"));

await rm(outputDirectory, { recursive: true, force: true });
await build({
  absWorkingDir: directory,
  entryPoints: {
    main: "src/main.ts",
    admin: "src/admin/main.ts",
    "compaction-worker": "src/compaction/worker.ts",
  },
  outdir: outputDirectory,
  bundle: true,
  platform: "node",
  target: "node20",
  format: "esm",
  sourcemap: true,
  external: Object.keys(dependencies).filter((name) => !name.startsWith("@sheaf/")),
  logLevel: "warning",
});
