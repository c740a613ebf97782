import { getAssetPath, type AssetAddress, type AssetVariant } from "@sheaf/core/assets";
import { and, eq, not } from "drizzle-orm";
import type { ClientContext } from "../context";
import { RequestError } from "../sync/server-connection";
import type { BlobStore } from "./blob-store";
import { getBlobName, hasAddress, isUnsent, listLocalVariants, updateAsset } from "./queries";
import { assetFiles, assets, type AssetRow } from "./schema";
import { getMissingFileDelayMs, startTransferQueue } from "./transfer-queue";

/** Fetches the display copy of every image in the background, and other files on demand. */
export class Downloader {
  readonly #context: ClientContext;
  readonly #blobs: BlobStore;
  readonly #downloadsByName = new Map<string, Promise<void>>();

  constructor(context: ClientContext, blobs: BlobStore) {
    this.#context = context;
    this.#blobs = blobs;
    startTransferQueue(context, {
      condition: not(isUnsent),
      concurrency: 4,
      transferAsset: (asset) => this.#prefetchAsset(asset),
    });
  }

  /** Joins a download of the same file that is in progress. */
  downloadFile(address: AssetAddress, variant: AssetVariant): Promise<void> {
    const name = getBlobName(address.assetId, variant);
    const download =
      this.#downloadsByName.get(name) ??
      this.#fetchFile(address, variant).finally(() => this.#downloadsByName.delete(name));
    this.#downloadsByName.set(name, download);
    return download;
  }

  async #fetchFile(address: AssetAddress, variant: AssetVariant): Promise<void> {
    const { server, store } = this.#context;
    const { assetId } = address;
    await server.transferFile({
      path: getAssetPath(address, variant),
      send: (request) => this.#blobs.download(getBlobName(assetId, variant), request),
    });
    await store.write((tx) => {
      tx.add(tx.db.insert(assetFiles).values({ assetId, variant }).onConflictDoNothing());
      tx.markChanged("assets");
    });
  }

  async #prefetchAsset(asset: AssetRow): Promise<void> {
    const { store, clock } = this.#context;
    let values: Partial<AssetRow> = { dueAt: null };
    try {
      const isNeeded =
        asset.kind === "image" && (await listLocalVariants(store.db, asset.assetId)).length === 0;
      if (isNeeded) await this.downloadFile(asset, "display");
    } catch (error) {
      if (!(error instanceof RequestError)) throw error;
      const failureCount = asset.failureCount + 1;
      values = { failureCount, dueAt: clock.now() + getMissingFileDelayMs(failureCount) };
    }
    await store.write(async (tx) => {
      // A new `dueAt` asks for another attempt: the upload may have finished during this one.
      const isUnchanged = and(hasAddress(asset), eq(assets.dueAt, asset.dueAt ?? 0));
      if ((await tx.db.$count(assets, isUnchanged)) > 0) updateAsset(tx, asset, values);
    });
  }
}
