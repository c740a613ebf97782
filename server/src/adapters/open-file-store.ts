import { join } from "node:path";
import type { FileStore } from "../assets/file-store";
import { createDiskFileStore } from "./disk-file-store";
import { createS3FileStore } from "./s3-file-store";

export function openFileStore(settings: { dataDirectory: string; s3Url?: string }): FileStore {
  const diskStore = createDiskFileStore(join(settings.dataDirectory, "files"));
  return settings.s3Url ? createS3FileStore(settings.s3Url, diskStore.spoolDirectory) : diskStore;
}
