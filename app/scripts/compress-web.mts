// Writes a Brotli and a gzip copy beside each compressible file, for the server to send as is.
import { readdir, readFile, writeFile } from "node:fs/promises";
import path from "node:path";
import { promisify } from "node:util";
import { brotliCompress, constants, gzip } from "node:zlib";
import { WEB_BUILD_DIRECTORY } from "./paths.mts";

const COMPRESSIBLE_FILE = /\.(css|html|js|json|svg|ttf|wasm|webmanifest)$/;

async function compressFile(filePath: string): Promise<void> {
  const content = await readFile(filePath);
  await writeFile(`${filePath}.br`, await promisify(brotliCompress)(content));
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
