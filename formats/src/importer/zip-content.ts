// Reads ranges of a zip's files, holding little more than the range in memory.
import { Inflate, inflateSync } from "fflate";
import type { Checkpoint } from "../progress";
import { UnreadableFileError } from "./errors";
import { SegmentCache } from "./segment-cache";
import type { InputFile } from "./types";
import { DAMAGED_MESSAGE, findDataOffset, type ZipRecord } from "./zip";

const METHODS = { stored: 0, deflated: 8 };
/** Deflate expands at most about 1,000 times, so one chunk gives at most 8 MB. */
const CHUNK_BYTES = 8 * 1024;
const SEGMENT_BYTES = 128 * 1024;

/** For a small file: a stream allocates a buffer that costs more than the file. */
function inflateWhole(compressed: Uint8Array, byteCount: number): Uint8Array {
  try {
    // The extra byte shows a file that exceeds its declared size.
    const bytes = inflateSync(compressed, { out: new Uint8Array(byteCount + 1) });
    if (bytes.length !== byteCount) throw new RangeError(`Expected ${byteCount} bytes`);
    return bytes;
  } catch {
    throw new UnreadableFileError(DAMAGED_MESSAGE);
  }
}

/** Inflates one file from its start. It can't go back before `position`. */
class InflatingCursor {
  readonly record: ZipRecord;
  /** The offset of `#chunks` in the inflated file. */
  position = 0;
  readonly #chunks: Uint8Array[] = [];
  readonly #inflater = new Inflate((chunk) => this.#chunks.push(chunk));
  readonly #readCompressed: InputFile["readRange"];
  #compressedOffset = 0;

  constructor(record: ZipRecord, readCompressed: InputFile["readRange"]) {
    this.record = record;
    this.#readCompressed = readCompressed;
  }

  /** Stops at a file that exceeds its declared size. */
  async readRange(start: number, end: number): Promise<Uint8Array> {
    const output = new Uint8Array(end - start);
    while (this.position < end) {
      const [chunk] = this.#chunks;
      if (!chunk) {
        await this.#inflateChunk();
        continue;
      }
      const chunkEnd = this.position + chunk.length;
      if (chunkEnd > this.record.byteCount) throw new UnreadableFileError(DAMAGED_MESSAGE);
      const part = chunk.subarray(Math.max(start - this.position, 0), end - this.position);
      output.set(part, Math.max(this.position - start, 0));
      if (chunkEnd > end) break;
      this.#chunks.shift();
      this.position = chunkEnd;
    }
    return output;
  }

  async #inflateChunk(): Promise<void> {
    const { compressedByteCount } = this.record;
    const start = this.#compressedOffset;
    if (start === compressedByteCount) throw new UnreadableFileError(DAMAGED_MESSAGE);
    const end = Math.min(start + CHUNK_BYTES, compressedByteCount);
    const bytes = await this.#readCompressed(start, end);
    this.#compressedOffset = end;
    try {
      this.#inflater.push(bytes, end === compressedByteCount);
    } catch {
      throw new UnreadableFileError(DAMAGED_MESSAGE);
    }
  }
}

/** Serves all archives of one import, so that their number doesn't add to its memory. */
export class ZipContentReader {
  readonly #cache = new SegmentCache(SEGMENT_BYTES);
  readonly #checkpoint: Checkpoint;
  /** Of the last read. Without it, each chunk of a file would be inflated from the file's start. */
  #cursor: InflatingCursor | null = null;

  constructor(checkpoint: Checkpoint) {
    this.#checkpoint = checkpoint;
  }

  /** Makes the small reads of `zip` cheap. */
  cacheReads(zip: InputFile): InputFile {
    const readRange = this.#cache.createReader((index) =>
      zip.readRange(index * SEGMENT_BYTES, Math.min((index + 1) * SEGMENT_BYTES, zip.byteCount)),
    );
    return { ...zip, readRange };
  }

  /** Calls must not overlap. */
  async readRange(
    zip: InputFile,
    record: ZipRecord,
    start: number,
    end: number,
  ): Promise<Uint8Array> {
    if (record.isEncrypted) throw new UnreadableFileError("It is protected by a password");
    if (!Object.values(METHODS).includes(record.method)) {
      throw new UnreadableFileError("Its compression isn’t supported. Unzip the archive first");
    }
    const offset = await findDataOffset(zip, record);
    if (record.method === METHODS.stored) {
      if (end > record.compressedByteCount) throw new UnreadableFileError(DAMAGED_MESSAGE);
      return zip.readRange(offset + start, offset + end);
    }
    if (record.compressedByteCount <= CHUNK_BYTES && record.byteCount <= SEGMENT_BYTES) {
      const compressed = await zip.readRange(offset, offset + record.compressedByteCount);
      return inflateWhole(compressed, record.byteCount).slice(start, end);
    }
    if (this.#cursor?.record !== record || start < this.#cursor.position) {
      this.#cursor = new InflatingCursor(record, async (chunkStart, chunkEnd) => {
        await this.#checkpoint();
        return zip.readRange(offset + chunkStart, offset + chunkEnd);
      });
    }
    return this.#cursor.readRange(start, end);
  }
}
