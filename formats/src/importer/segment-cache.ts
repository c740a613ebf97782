import type { InputFile } from "./types";

const CACHE_BYTES = 16 * 1024 * 1024;

/** Serves ranges from fixed-size segments, since each read of a file costs more than its bytes. */
export class SegmentCache {
  readonly #segmentBytes: number;
  /** The oldest first. */
  readonly #segments = new Map<string, Uint8Array>();
  #readerCount = 0;

  constructor(segmentBytes: number) {
    this.#segmentBytes = segmentBytes;
  }

  /** All readers share the cache's size limit. */
  createReader(loadSegment: (index: number) => Promise<Uint8Array>): InputFile["readRange"] {
    const readerId = this.#readerCount++;
    const segmentBytes = this.#segmentBytes;
    return async (start, end) => {
      const output = new Uint8Array(end - start);
      for (let index = Math.floor(start / segmentBytes); index * segmentBytes < end; index++) {
        const key = `${readerId}/${index}`;
        const segment = this.#segments.get(key) ?? this.#addSegment(key, await loadSegment(index));
        const offset = index * segmentBytes;
        const part = segment.subarray(Math.max(start - offset, 0), end - offset);
        output.set(part, Math.max(offset - start, 0));
      }
      return output;
    };
  }

  #addSegment(key: string, segment: Uint8Array): Uint8Array {
    const [oldestKey = ""] = this.#segments.keys();
    if (this.#segments.size * this.#segmentBytes >= CACHE_BYTES) this.#segments.delete(oldestKey);
    this.#segments.set(key, segment);
    return segment;
  }
}
