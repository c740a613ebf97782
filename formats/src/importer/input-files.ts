import { decodeBase64 } from "@sheaf/core/encoding";
import type { Checkpoint } from "../progress";
import { normalizeSource } from "../content/source";
import { UnreadableFileError } from "./errors";
import type { ImportJob, InputFile } from "./types";

// Browsers, Node and Expo all have it, but this workspace compiles without their type libraries.
declare const TextDecoder: new (
  encoding: "utf-8",
  options: { fatal: boolean },
) => { decode(bytes: Uint8Array, options: { stream: boolean }): string };

const CHUNK_BYTES = 128 * 1024;
const MAX_TEXT_BYTES = 64 * 1024 * 1024;
const ENCODING_MESSAGE = "It isn’t UTF-8 text. Save it as UTF-8 and import it again";

export function createMemoryFile(path: string, bytes: Uint8Array): InputFile {
  return {
    path,
    byteCount: bytes.length,
    readRange: async (start, end) => bytes.subarray(start, end),
  };
}

export function readBytes(file: InputFile): Promise<Uint8Array> {
  return file.readRange(0, file.byteCount);
}

/** Returns a function that decodes the consecutive chunks of one UTF-8 file. */
export function createTextDecoder(): (chunk: Uint8Array, isLast: boolean) => string {
  const decoder = new TextDecoder("utf-8", { fatal: true });
  return (chunk, isLast) => {
    // Null bytes are valid UTF-8, but occur only in UTF-16 and binary files.
    if (chunk.includes(0)) throw new UnreadableFileError(ENCODING_MESSAGE);
    try {
      return decoder.decode(chunk, { stream: !isLast });
    } catch {
      throw new UnreadableFileError(ENCODING_MESSAGE);
    }
  };
}

/** Visits the consecutive chunks of `file`, with a checkpoint before each. */
export async function forEachChunk(
  file: InputFile,
  checkpoint: Checkpoint,
  visit: (chunk: Uint8Array, end: number) => unknown,
): Promise<void> {
  for (let start = 0; start < file.byteCount; start += CHUNK_BYTES) {
    await checkpoint();
    const end = Math.min(start + CHUNK_BYTES, file.byteCount);
    await visit(await file.readRange(start, end), end);
  }
}

export function copyToSpool(file: InputFile, { spool, checkpoint }: ImportJob): Promise<InputFile> {
  return spool.createFile(file.path, (append) => forEachChunk(file, checkpoint, append));
}

export async function readText(file: InputFile, checkpoint: Checkpoint): Promise<string> {
  if (file.byteCount > MAX_TEXT_BYTES) throw new UnreadableFileError("A note can be at most 64 MB");
  const decodeChunk = createTextDecoder();
  let text = "";
  await forEachChunk(file, checkpoint, (chunk, end) => {
    text += decodeChunk(chunk, end === file.byteCount);
  });
  return normalizeSource(text);
}

/** A deep copy. A string that was cut from a file's text keeps all of that text in memory. */
export function detachStrings<Value>(value: Value): Value {
  return JSON.parse(JSON.stringify(value));
}

/** Null if `base64`, less its whitespace, is not valid Base64. */
export function decodeEmbeddedFile(base64: string): Uint8Array | null {
  const digits = base64.replace(/\s+/g, "");
  return digits.length % 4 === 0 && !/[^\w+/=]/.test(digits) ? decodeBase64(digits) : null;
}
