import { Mutex } from "@sheaf/core/mutex";
import { SegmentCache } from "./segment-cache";
import type { InputFile, Spool } from "./types";

const SEGMENT_BYTES = 1024 * 1024;

/** Temporary storage outside memory. Its owner deletes the segments after the import. */
export interface SegmentStore {
  writeSegment(index: number, bytes: Uint8Array): Promise<void>;
  readSegment(index: number): Promise<Uint8Array>;
}

/** Appends all files to one sequence of segments. Less than a segment never leaves memory. */
export class SegmentedSpool implements Spool {
  readonly #store: SegmentStore;
  readonly #mutex = new Mutex();
  readonly #readRange: InputFile["readRange"];
  #lastSegment = new Uint8Array(SEGMENT_BYTES);
  #storedSegmentCount = 0;
  #byteCount = 0;

  constructor(store: SegmentStore) {
    this.#store = store;
    this.#readRange = new SegmentCache(SEGMENT_BYTES).createReader(async (index) =>
      index < this.#storedSegmentCount ? store.readSegment(index) : this.#lastSegment,
    );
  }

  createFile(
    path: string,
    write: (append: (bytes: Uint8Array) => Promise<void>) => Promise<void>,
  ): Promise<InputFile> {
    return this.#mutex.run(async () => {
      const offset = this.#byteCount;
      await write((bytes) => this.#appendBytes(bytes));
      return {
        path,
        byteCount: this.#byteCount - offset,
        readRange: this.#createReaderAt(offset),
      };
    });
  }

  /** A closure inside `createFile` would keep `write`, and so the file's content, in memory. */
  #createReaderAt(offset: number): InputFile["readRange"] {
    return (start, end) => this.#readRange(offset + start, offset + end);
  }

  async #appendBytes(bytes: Uint8Array): Promise<void> {
    for (let start = 0; start < bytes.length;) {
      const offset = this.#byteCount % SEGMENT_BYTES;
      const part = bytes.subarray(start, start + SEGMENT_BYTES - offset);
      this.#lastSegment.set(part, offset);
      start += part.length;
      this.#byteCount += part.length;
      if (offset + part.length < SEGMENT_BYTES) return;
      await this.#store.writeSegment(this.#storedSegmentCount, this.#lastSegment);
      this.#storedSegmentCount++;
      this.#lastSegment = new Uint8Array(SEGMENT_BYTES);
    }
  }
}
