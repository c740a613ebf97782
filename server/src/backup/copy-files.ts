import { mkdir, writeFile } from "node:fs/promises";
import type { AssetVariant } from "@sheaf/core/assets";
import { splitIntoChunks } from "@sheaf/core/sequences";
import { deleteSpoolFiles, getFileKey, getSpoolPath } from "../assets/file-keys";
import type { FileStore } from "../assets/file-store";
import type { Queries, Tables } from "../database/tables";

const CONCURRENT_FILES = 8;

export interface FileCounts {
  copiedCount: number;
  /** Files that the database names and the source lacks. */
  missingCount: number;
}

/** Returns false if `source` lacks the file. */
async function copyFile(
  { id, displayBytes }: Pick<Tables["files"], "id" | "displayBytes">,
  source: FileStore,
  target: FileStore,
): Promise<boolean> {
  const variants: AssetVariant[] = displayBytes === null ? ["original"] : ["original", "display"];
  try {
    for (const variant of variants) {
      const stream = await source.get(getFileKey(id, variant));
      if (!stream) return false;
      const spoolPath = getSpoolPath(target, id, variant);
      await writeFile(spoolPath, stream);
      await target.put(getFileKey(id, variant), spoolPath);
    }
    return true;
  } finally {
    await deleteSpoolFiles(target, id);
  }
}

/** Copies the files that the assets in `queries` name. */
export async function copyFiles(
  queries: Queries,
  source: FileStore,
  target: FileStore,
): Promise<FileCounts> {
  const files = await queries
    .selectFrom("files")
    .selectAll()
    .where("id", "in", queries.selectFrom("assets").select("fileId"))
    .execute();
  await mkdir(target.spoolDirectory, { recursive: true });
  let copiedCount = 0;
  for (const chunk of splitIntoChunks(files, CONCURRENT_FILES)) {
    const outcomes = await Promise.all(chunk.map((file) => copyFile(file, source, target)));
    copiedCount += outcomes.filter(Boolean).length;
  }
  return { copiedCount, missingCount: files.length - copiedCount };
}
