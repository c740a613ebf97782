import { rm } from "node:fs/promises";
import { join } from "node:path";
import { ASSET_VARIANTS, type AssetVariant } from "@sheaf/core/assets";
import type { FileStore } from "./file-store";

export function getFileKey(fileId: string, variant: AssetVariant): string {
  return `${fileId}.${variant}`;
}

export function getSpoolPath(fileStore: FileStore, fileId: string, variant: AssetVariant): string {
  return join(fileStore.spoolDirectory, getFileKey(fileId, variant));
}

export async function deleteSpoolFiles(fileStore: FileStore, fileId: string): Promise<void> {
  for (const variant of ASSET_VARIANTS) {
    await rm(getSpoolPath(fileStore, fileId, variant), { force: true });
  }
}
