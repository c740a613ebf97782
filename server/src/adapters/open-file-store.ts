import { join } from "node:path";
import type { FileStore } from "../assets/file-store";
import { createDiskFileStore } from "./disk-file-store";
import { createS3FileStore } from "./s3-file-store";

export const FILES_DIRECTORY_NAME = "files";

export function openFileStore(settings: { dataDirectory: string; s3Url?: string }): FileStore {
  const diskStore = createDiskFileStore(join(settings.dataDirectory, FILES_DIRECTORY_NAME));
  return settings.s3Url ? createS3FileStore(settings.s3Url, diskStore.spoolDirectory) : diskStore;
}
