import { getAssetPath, LOST_SOURCE_MESSAGE, type AssetResponse } from "@sheaf/core/assets";
import { getDisplayTitle } from "@sheaf/core/blocks";
import { and, sql } from "drizzle-orm";
import type { ClientContext } from "../context";
import { findDocumentRow } from "../documents/queries";
import { getBackoffMs } from "../scheduler";
import { evictDocuments } from "../sync/eviction";
import { RequestError } from "../sync/server-connection";
import type { BlobStore } from "./blob-store";
import { getBlobName, hasCopySource, isUnsent, listLocalVariants, updateAsset } from "./queries";
import type { AssetRow } from "./schema";
import { getMissingFileDelayMs, startTransferQueue } from "./transfer-queue";

const INTERRUPTED_MESSAGE = "The upload was interrupted";

const hasSyncedDocument = sql`exists (select 1 from documents where id = assets.document_id and version > 0)`;

export class Uploader {
  readonly #context: ClientContext;
  readonly #blobs: BlobStore;
  readonly #percentsByAssetId = new Map<string, number>();

  constructor(context: ClientContext, blobs: BlobStore) {
    this.#context = context;
    this.#blobs = blobs;
    startTransferQueue(context, {
      condition: and(isUnsent, hasSyncedDocument),
      concurrency: 2,
      transferAsset: (asset) =>
        this.#sendAsset(asset).catch((error: unknown) => this.#recordFailure(asset, error)),
    });
  }

  getPercent(assetId: string): number | null {
    return this.#percentsByAssetId.get(assetId) ?? null;
  }

  async #sendAsset(asset: AssetRow): Promise<void> {
    const { server, store } = this.#context;
    // For a copied block, and after a lost response, the server needs no bytes.
    const { url } = await server.request<AssetResponse>({
      method: "PUT",
      path: getAssetPath(asset),
    });
    const isUploaded = url !== null || (await this.#uploadFile(asset));
    if (!isUploaded) return this.#recordMissingFile(asset);
    await store.write((tx) =>
      updateAsset(tx, asset, {
        uploadState: "uploaded",
        uploadError: null,
        wasSent: true,
        failureCount: 0,
        dueAt: 0,
      }),
    );
  }

  /** For a copy whose file neither side has. It is retried, since another device may upload it. */
  async #recordMissingFile(asset: AssetRow): Promise<void> {
    const { store, clock } = this.#context;
    const failureCount = asset.failureCount + 1;
    await store.write(async (tx) => {
      const isSourceLost = !(await hasCopySource(tx.db, asset.assetId));
      updateAsset(tx, asset, {
        uploadState: isSourceLost ? "failed" : "pending",
        uploadError: isSourceLost ? LOST_SOURCE_MESSAGE : null,
        wasSent: true,
        failureCount,
        dueAt: clock.now() + getMissingFileDelayMs(failureCount),
      });
      if (!isSourceLost || asset.uploadError === LOST_SOURCE_MESSAGE) return;
      const { documentId } = asset;
      const document = await findDocumentRow(tx.db, documentId);
      if (!document) return;
      const message = `A file couldn’t be copied to “${getDisplayTitle(document.title)}”, because its original is gone`;
      tx.emit({ type: "notice", notice: { kind: "refused", message, documentId } });
    });
  }

  /** Returns false if the device has no file to send. */
  async #uploadFile({ documentId, assetId, kind }: AssetRow): Promise<boolean> {
    const { server, store } = this.#context;
    const variants = await listLocalVariants(store.db, assetId);
    // A copy of an image whose source is no longer readable survives as its display copy.
    const variant = variants.includes("original") ? "original" : variants[0];
    if (!variant) return false;
    this.#reportProgress(assetId, 0);
    try {
      await server.transferFile({
        path: `/assets?documentId=${documentId}&assetId=${assetId}&kind=${kind}`,
        send: (request) => this.#blobs.upload(getBlobName(assetId, variant), request),
        onProgress: (fraction) => this.#reportProgress(assetId, fraction),
      });
    } finally {
      this.#percentsByAssetId.delete(assetId);
    }
    return true;
  }

  #reportProgress(assetId: string, fraction: number): void {
    const percent = Math.floor(fraction * 100) || 0;
    if (percent === this.getPercent(assetId)) return;
    this.#percentsByAssetId.set(assetId, percent);
    this.#context.store.emit({ type: "changed", topics: ["assets"] });
  }

  async #recordFailure(asset: AssetRow, error: unknown): Promise<void> {
    if (!(error instanceof RequestError)) throw error;
    const { store, server, clock } = this.#context;
    if (error.code === "forbidden" || error.code === "gone") {
      return store.write((tx) => evictDocuments(tx, this.#context, [asset.documentId], "refresh"));
    }
    if (server.isOffline) {
      return store.write((tx) => updateAsset(tx, asset, { uploadState: "pending" }));
    }
    const isRefused = error.code === "too_large" || error.code === "invalid";
    const failureCount = asset.failureCount + 1;
    await store.write((tx) =>
      updateAsset(tx, asset, {
        uploadState: "failed",
        uploadError: isRefused ? error.message : INTERRUPTED_MESSAGE,
        failureCount,
        dueAt: isRefused ? null : Math.round(clock.now() + getBackoffMs(failureCount)),
      }),
    );
  }
}
