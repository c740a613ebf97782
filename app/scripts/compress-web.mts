// Writes a Brotli and a gzip copy beside each compressible file, for the server to send as is.
import { readdir, readFile, writeFile } from "node:fs/promises";
import path from "node:path";
import { promisify } from "node:util";
import { brotliCompress, constants, gzip } from "node:zlib";
import { WEB_BUILD_DIRECTORY } from "./paths.mts";
import { PDF_DIRECTORY } from "./pdf-files.mts";

const COMPRESSIBLE_FILE = /\.(css|html|js|json|svg|ttf|wasm|webmanifest)$/;

async function compressFile(filePath: string): Promise<void> {
  const content = await readFile(filePath);
  // Brotli is slow on the PDF engine and its fonts, which download in the background anyway.
  if (path.basename(path.dirname(filePath)) !== PDF_DIRECTORY) {
    await writeFile(`${filePath}.br`, await promisify(brotliCompress)(content));
  }
  await writeFile(
    `${filePath}.gz`,
    await promisify(gzip)(content, { level: constants.Z_BEST_COMPRESSION }),
  );
}

const fileNames = await readdir(WEB_BUILD_DIRECTORY, { recursive: true });
await Promise.all(
  fileNames
    .filter((fileName) => COMPRESSIBLE_FILE.test(fileName))
    .map((fileName) => compressFile(path.join(WEB_BUILD_DIRECTORY, fileName))),
);
