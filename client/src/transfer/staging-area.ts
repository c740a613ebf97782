import { splitIntoChunks } from "@sheaf/core/sequences";
import type { SegmentStore } from "@sheaf/formats/importer";
import { eq, inArray } from "drizzle-orm";
import { ClientError } from "../api";
import type { BlobStore } from "../assets/blob-store";
import type { Store } from "../database/store";
import { yieldToEventLoop } from "./jobs";
import { committedImports, stagedFiles, type StagedUpdate, stagedUpdates } from "./schema";
import type { ImportResult } from "./types";

/** Edits wait while a transaction runs, so these keep it short. */
export const UPDATES_PER_TRANSACTION = 100;
export const BYTES_PER_TRANSACTION = 200_000;
const FILES_PER_DELETION = 20;

/** One import's pages and files on disk, until they are published or discarded. */
export class StagingArea implements SegmentStore {
  readonly id: string;
  readonly #store: Store;
  readonly #blobs: BlobStore;
  readonly #batch: StagedUpdate[] = [];
  #batchByteCount = 0;

  constructor(store: Store, blobs: BlobStore, id: string) {
    this.#store = store;
    this.#blobs = blobs;
    this.id = id;
  }

  writeSegment(index: number, bytes: Uint8Array): Promise<void> {
    return this.writeFile(`${this.id}.${index}`, bytes);
  }

  readSegment(index: number): Promise<Uint8Array> {
    return this.#blobs.readBytes(`${this.id}.${index}`);
  }

  async writeFile(name: string, bytes: Uint8Array): Promise<void> {
    await this.#store.write((tx) =>
      tx.add(tx.db.insert(stagedFiles).values({ name, importId: this.id })),
    );
    await this.#blobs.write(name, bytes).catch(() => {
      throw new ClientError("storage", "Check that this device has free space, then try again");
    });
  }

  async addUpdate(update: StagedUpdate): Promise<void> {
    this.#batch.push(update);
    this.#batchByteCount += update.bytes.length;
    const isFull =
      this.#batch.length >= UPDATES_PER_TRANSACTION ||
      this.#batchByteCount >= BYTES_PER_TRANSACTION;
    if (isFull) await this.#writeBatch();
  }

  /** From here on the import is published, even after a crash. */
  async commit(jobId: string, result: ImportResult): Promise<void> {
    await this.#writeBatch();
    await this.#store.write((tx) =>
      tx.add(tx.db.insert(committedImports).values({ id: this.id, jobId, result })),
    );
  }

  /** Deletes whatever hasn't been published. If it is interrupted, it can run again. */
  async clear(): Promise<void> {
    const { db } = this.#store;
    const isOwnFile = eq(stagedFiles.importId, this.id);
    const files = await db.select({ name: stagedFiles.name }).from(stagedFiles).where(isOwnFile);
    // Files go first: on a full disk, the database needs room to delete rows.
    for (const chunk of splitIntoChunks(files, FILES_PER_DELETION)) {
      await Promise.all(chunk.map(({ name }) => this.#blobs.delete(name)));
      await yieldToEventLoop();
    }
    const selectBatch = () =>
      db
        .select({ sequence: stagedUpdates.sequence })
        .from(stagedUpdates)
        .where(eq(stagedUpdates.importId, this.id))
        .limit(UPDATES_PER_TRANSACTION);
    while ((await selectBatch()).length > 0) {
      await this.#store.write((tx) =>
        tx.add(db.delete(stagedUpdates).where(inArray(stagedUpdates.sequence, selectBatch()))),
      );
      await yieldToEventLoop();
    }
    await this.#store.write((tx) =>
      tx.add(
        db.delete(stagedFiles).where(isOwnFile),
        db.delete(committedImports).where(eq(committedImports.id, this.id)),
      ),
    );
  }

  #writeBatch(): Promise<void> {
    const updates = this.#batch.splice(0);
    this.#batchByteCount = 0;
    return this.#store.write((tx) => {
      for (const update of updates) {
        tx.addCached("stage update", { ...update, importId: this.id }, (row) =>
          tx.db.insert(stagedUpdates).values(row),
        );
      }
    });
  }
}
