import { strToU8, Zip, ZipDeflate, ZipPassThrough } from "fflate";
import { collectWithCheckpoints } from "../progress";
import { splitText } from "../content/slices";
import { toSafeFileName } from "./file-names";
import { type MarkdownFilesOptions, writeMarkdownFiles } from "./markdown-files";
import type { ExportSource } from "./types";

/** What a zip holds without the Zip64 extension, which fflate doesn't write. */
const MAX_ZIP_FILES = 0xffff;
const MAX_ZIP_BYTES = 4_000_000_000;
/** By default, a stream allocates a 2 MB hash table for each file. This makes it 64 KB. */
const DEFLATE_OPTIONS = { mem: 3 } as const;
/** Starting a stream takes a quarter of the time that a short page needs, and saves little. */
const MIN_DEFLATED_BYTES = 2048;
const CHUNK_BYTES = 512 * 1024;

export interface ExportedFile {
  name: string;
  mediaType: string;
  /** Consecutive parts, since a large archive may not fit one buffer. */
  chunks: Uint8Array[];
}

/** Joins the small chunks of a zip: each one costs the browser's main thread time to receive. */
class ChunkBuffer {
  readonly #chunks: Uint8Array[] = [];
  readonly #parts: Uint8Array[] = [];
  #partByteCount = 0;

  addPart(part: Uint8Array): void {
    this.#parts.push(part);
    this.#partByteCount += part.length;
    if (this.#partByteCount >= CHUNK_BYTES) this.#joinParts();
  }

  finish(): Uint8Array[] {
    this.#joinParts();
    return this.#chunks;
  }

  #joinParts(): void {
    const chunk = new Uint8Array(this.#partByteCount);
    let offset = 0;
    for (const part of this.#parts.splice(0)) {
      chunk.set(part, offset);
      offset += part.length;
    }
    this.#chunks.push(chunk);
    this.#partByteCount = 0;
  }
}

function* encodeInParts(content: string[] | Uint8Array): Generator<Uint8Array> {
  if (Array.isArray(content)) {
    for (const text of splitText(content.join(""))) yield strToU8(text);
    return;
  }
  for (let start = 0; start < content.length; start += CHUNK_BYTES) {
    yield content.subarray(start, start + CHUNK_BYTES);
  }
}

/** One Markdown file where that holds everything, and otherwise a zip named after `name`. */
export async function createMarkdownExport(
  source: ExportSource,
  { name, ...options }: Omit<MarkdownFilesOptions, "writeFile"> & { name: string },
): Promise<ExportedFile> {
  const { checkpoint } = options;
  const buffer = new ChunkBuffer();
  const zip = new Zip((error, part) => {
    if (error) throw error;
    buffer.addPart(part);
  });
  let firstFile: ExportedFile | undefined;
  let fileCount = 0;
  let byteCount = 0;

  async function writeFile(path: string, content: string[] | Uint8Array): Promise<void> {
    const parts = await collectWithCheckpoints(encodeInParts(content), checkpoint);
    firstFile ??= { name: path, mediaType: "text/markdown", chunks: parts };
    const fileByteCount = parts.reduce((total, part) => total + part.length, 0);
    byteCount += fileByteCount;
    if (++fileCount > MAX_ZIP_FILES || byteCount > MAX_ZIP_BYTES) {
      throw new Error("One export holds at most 65,535 files or 4 GB. Export pages one at a time");
    }
    // Images and most attachments are compressed already.
    const isDeflated = Array.isArray(content) && fileByteCount >= MIN_DEFLATED_BYTES;
    const entry = isDeflated ? new ZipDeflate(path, DEFLATE_OPTIONS) : new ZipPassThrough(path);
    zip.add(entry);
    for (const part of parts.slice(0, -1)) {
      entry.push(part);
      await checkpoint();
    }
    entry.push(parts.at(-1) ?? new Uint8Array(), true);
  }

  await writeMarkdownFiles(source, { ...options, writeFile });
  if (firstFile && fileCount === 1 && !options.isArchive) return firstFile;
  zip.end();
  const chunks = buffer.finish();
  return { name: `${toSafeFileName(name)}.zip`, mediaType: "application/zip", chunks };
}
