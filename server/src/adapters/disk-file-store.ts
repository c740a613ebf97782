import { mkdir, open, rename, rm } from "node:fs/promises";
import { dirname, join } from "node:path";
import { Readable } from "node:stream";
import type { FileStore } from "../assets/file-store";

async function flushToDisk(path: string): Promise<void> {
  const handle = await open(path, "r+");
  await handle.sync().finally(() => handle.close());
}

export function createDiskFileStore(directory: string): FileStore {
  // Keys start with a random id, so 256 subdirectories fill evenly.
  const getPath = (key: string): string => join(directory, key.slice(0, 2), key);
  return {
    spoolDirectory: join(directory, "spool"),
    async put(key, spoolPath) {
      await flushToDisk(spoolPath);
      await mkdir(dirname(getPath(key)), { recursive: true });
      await rename(spoolPath, getPath(key));
    },
    async get(key) {
      try {
        const handle = await open(getPath(key));
        return Readable.toWeb(handle.createReadStream(), {
          // The default would queue 65,536 chunks for a slow reader.
          strategy: { highWaterMark: 1 },
        }) as ReadableStream<Uint8Array>;
      } catch (error) {
        if ((error as NodeJS.ErrnoException).code === "ENOENT") return null;
        throw error;
      }
    },
    delete: (key) => rm(getPath(key), { force: true }),
  };
}
