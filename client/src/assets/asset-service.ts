import {
  formatUploadLimitMessage,
  isAssetId,
  type AssetAddress,
  type AssetKind,
  type AssetStatus,
  type AssetVariant,
} from "@sheaf/core/assets";
import { PLAN_LIMITS } from "@sheaf/core/limits";
import { and, eq, sql } from "drizzle-orm";
import type { AccountService } from "../account/account-service";
import { ClientError } from "../api";
import type { ClientContext } from "../context";
import type { BlobStore, LocalFile } from "./blob-store";
import { startAssetCleanup } from "./cleanup";
import { Downloader } from "./downloader";
import { rethrowWithLimitEvent } from "../plans/limits";
import { getBlobName, hasAddress, isOnDevice, listLocalVariants, updateAsset } from "./queries";
import { assetFiles, assets } from "./schema";
import { Uploader } from "./uploader";

interface NewAsset extends AssetAddress {
  kind: AssetKind;
  source: LocalFile | Uint8Array;
  byteCount: number;
}

export interface AssetFileQuery extends AssetAddress {
  /** "display" gives the original if the device has only that. */
  variant: AssetVariant;
}

export class AssetService {
  readonly #context: ClientContext;
  readonly #blobs: BlobStore;
  readonly #account: AccountService;
  readonly #uploader: Uploader;
  readonly #downloader: Downloader;

  constructor(context: ClientContext, blobs: BlobStore, account: AccountService) {
    this.#context = context;
    this.#blobs = blobs;
    this.#account = account;
    this.#uploader = new Uploader(context, blobs);
    this.#downloader = new Downloader(context, blobs);
    startAssetCleanup(context, blobs);
  }

  /**
   * Stores a file on the device and queues its upload. Call it before inserting the block; the
   * document need not exist yet. Rejects with "upload_limit" if the user's plan doesn't allow it.
   */
  async add({ documentId, assetId, kind, source, byteCount }: NewAsset): Promise<void> {
    const { store, clock } = this.#context;
    if (!isAssetId(assetId)) throw new TypeError(`assetId must be a UUID, but is "${assetId}"`);
    const { plan } = await this.#account.getUser();
    if (byteCount > PLAN_LIMITS[plan].uploadBytes) {
      const error = new ClientError("upload_limit", formatUploadLimitMessage(plan));
      rethrowWithLimitEvent(this.#context, error);
    }
    await this.#blobs.write(getBlobName(assetId, "original"), source).catch(() => {
      throw new ClientError(
        "storage",
        "It couldn’t be saved. Check that this device has free space",
      );
    });
    const asset = { documentId, assetId, kind, dueAt: 0, addedAt: clock.now() };
    await store.write((tx) => {
      tx.add(
        tx.db.insert(assetFiles).values({ assetId, variant: "original" }).onConflictDoNothing(),
        tx.db
          .insert(assets)
          .values({ ...asset, uploadState: "pending" })
          .onConflictDoNothing(),
      );
      tx.markChanged("assets", "sync");
    });
  }

  /** Topic: assets. */
  async listStatuses(documentId: string): Promise<AssetStatus[]> {
    const { assetId, uploadState, uploadError } = assets;
    const rows = await this.#context.store.db
      .select({
        assetId,
        uploadState,
        uploadError,
        isOnDevice: sql`${isOnDevice}`.mapWith(Boolean),
      })
      .from(assets)
      .where(eq(assets.documentId, documentId));
    return rows.map((row) => ({ ...row, uploadPercent: this.#uploader.getPercent(row.assetId) }));
  }

  async retryUpload(address: AssetAddress): Promise<void> {
    await this.#context.store.write(async (tx) => {
      const hasFailed = and(hasAddress(address), eq(assets.uploadState, "failed"));
      if ((await tx.db.$count(assets, hasFailed)) === 0) return;
      updateAsset(tx, address, { uploadState: "pending", uploadError: null, dueAt: 0 });
    });
  }

  /** Downloads the file if the device doesn't have it. */
  async open(query: AssetFileQuery): Promise<LocalFile> {
    return this.#blobs.open(await this.#ensureFile(query));
  }

  /** Like `open`, but loads the file into memory. */
  async readBytes(query: AssetFileQuery): Promise<Uint8Array> {
    return this.#blobs.readBytes(await this.#ensureFile(query));
  }

  /** Returns the file's name in the blob store. */
  async #ensureFile(query: AssetFileQuery): Promise<string> {
    const { store } = this.#context;
    const { assetId, variant } = query;
    const variants = await listLocalVariants(store.db, assetId);
    if (variants.includes(variant)) return getBlobName(assetId, variant);
    if (variants.includes("original")) return getBlobName(assetId, "original");
    try {
      await this.#downloader.downloadFile(query, variant);
    } catch (error) {
      // Someone is waiting for the file, so the background transfer starts its backoff again.
      await store.write((tx) => updateAsset(tx, query, { dueAt: 0, failureCount: 0 }));
      throw error;
    }
    return getBlobName(assetId, variant);
  }
}
