import { strToU8, Zip, ZipDeflate, ZipPassThrough } from "fflate";
import { toSafeFileName } from "./file-names";
import { type MarkdownFilesOptions, writeMarkdownFiles } from "./markdown-files";
import type { ExportSource } from "./types";

/** What a zip holds without the Zip64 extension, which fflate doesn't write. */
const MAX_ZIP_FILES = 0xffff;
const MAX_ZIP_BYTES = 4_000_000_000;
/** By default, a stream allocates a 2 MB hash table for each file. This makes it 64 KB. */
const DEFLATE_OPTIONS = { mem: 3 } as const;

export interface ExportedFile {
  name: string;
  mediaType: string;
  /** Consecutive parts, since a large archive may not fit one buffer. */
  chunks: Uint8Array[];
}

/** One Markdown file where that holds everything, and otherwise a zip named after `name`. */
export async function createMarkdownExport(
  source: ExportSource,
  { name, ...options }: Omit<MarkdownFilesOptions, "writeFile"> & { name: string },
): Promise<ExportedFile> {
  const chunks: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    chunks.push(chunk);
  });
  let firstFile: ExportedFile | undefined;
  let fileCount = 0;
  let byteCount = 0;

  function writeFile(path: string, content: string | Uint8Array): void {
    const isText = typeof content === "string";
    const bytes = isText ? strToU8(content) : content;
    firstFile ??= { name: path, mediaType: "text/markdown", chunks: [bytes] };
    byteCount += bytes.length;
    if (++fileCount > MAX_ZIP_FILES || byteCount > MAX_ZIP_BYTES) {
      throw new Error("One export holds at most 65,535 files or 4 GB. Export pages one at a time");
    }
    // Images and most attachments are compressed already.
    const entry = isText ? new ZipDeflate(path, DEFLATE_OPTIONS) : new ZipPassThrough(path);
    zip.add(entry);
    entry.push(bytes, true);
  }

  await writeMarkdownFiles(source, { ...options, writeFile });
  if (firstFile && fileCount === 1 && !options.hasFrontMatter) return firstFile;
  zip.end();
  return { name: `${toSafeFileName(name)}.zip`, mediaType: "application/zip", chunks };
}
