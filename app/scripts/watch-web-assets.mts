// Builds what the browser loads besides Metro's bundle, and rebuilds the workers on each change.
import { context } from "esbuild";
import { writeWebFonts } from "./fonts.mts";
import { DEV_ASSET_DIRECTORY } from "./paths.mts";
import { writePdfFiles } from "./pdf-files.mts";
import { copyWasmFiles, getWorkerBuildOptions } from "./workers.mts";

/** The number in public/index.html, which only a production build replaces. */
const DEV_BUILD_NUMBER = 0;

await Promise.all([copyWasmFiles(DEV_ASSET_DIRECTORY), writeWebFonts(DEV_ASSET_DIRECTORY)]);
const workers = await context({
  ...getWorkerBuildOptions(DEV_ASSET_DIRECTORY, DEV_BUILD_NUMBER),
  sourcemap: true,
});
await Promise.all([workers.watch(), writePdfFiles(DEV_ASSET_DIRECTORY)]);
