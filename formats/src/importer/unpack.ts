// Turns what the user chose into one flat list of files, within the import limits.
import { LIMIT_MESSAGES, LIMITS } from "@sheaf/core/limits";
import { getDirectory, getExtension, joinPaths } from "../content/paths";
import { ImportLimitError, toSkippedIssue } from "./errors";
import { isAttachmentPath, isNotePath } from "./file-kinds";
import { copyToSpool } from "./input-files";
import type { ImportIssue, ImportJob, InputFile } from "./types";
import { findZipDirectory, listZipRecords } from "./zip";
import { ZipContentReader } from "./zip-content";

const MAX_ARCHIVE_DEPTH = 3;
/** A zip also has a record for each directory. */
const MAX_ZIP_RECORDS = 3 * LIMITS.importFiles;
const SYSTEM_FILE = /(^|\/)(__MACOSX\/|\._|\.DS_Store$|Thumbs\.db$|desktop\.ini$)/i;
const HIDDEN_DIRECTORY = /^(?:.*?\/)??\.\w[^/]*(?=\/)/;
/** The parts of a large Notion export share one tree. */
const ARCHIVE_PART = /part[-_ ]?\d+\.zip$/i;

interface UnpackedFiles {
  files: InputFile[];
  hiddenDirectories: string[];
  issues: ImportIssue[];
}

/** Inflating can't seek, so an inner archive is spooled when its content is first read. */
function spoolOnFirstRead(file: InputFile, job: ImportJob): InputFile {
  let copy: Promise<InputFile> | undefined;
  return {
    ...file,
    readRange: async (start, end) =>
      (await (copy ??= copyToSpool(file, job))).readRange(start, end),
  };
}

/** A zip that lies among notes is an attachment. */
function shouldUnpack(path: string, isAmongNotes: boolean): boolean {
  const extension = getExtension(path);
  if (isAttachmentPath(path)) return false;
  if (extension === "zip") return !path.includes("/") || !isAmongNotes || ARCHIVE_PART.test(path);
  return extension === "textpack" || extension === "bear2bk";
}

/** `content` has the bytes of `archive`, and is quick to read in any order. */
async function listArchive(
  archive: InputFile,
  content: InputFile,
  reader: ZipContentReader,
): Promise<InputFile[]> {
  const directory = await findZipDirectory(archive);
  if (directory.recordCount > MAX_ZIP_RECORDS)
    throw new ImportLimitError(LIMIT_MESSAGES.importFiles);
  const root = ARCHIVE_PART.test(archive.path) ? getDirectory(archive.path) : archive.path;
  return (await listZipRecords(archive, directory)).map((record) => ({
    path: joinPaths(root, joinPaths(record.name)).normalize("NFC"),
    byteCount: record.byteCount,
    readRange: (start, end) => reader.readRange(content, record, start, end),
  }));
}

/** Reads only archives' directories, so an import past the limits is refused before any content. */
export async function unpackFiles(
  inputs: readonly InputFile[],
  job: ImportJob,
): Promise<UnpackedFiles> {
  const reader = new ZipContentReader(job.checkpoint);
  const files: InputFile[] = [];
  const issues: ImportIssue[] = [];
  const hiddenDirectories = new Set<string>();
  let byteCount = 0;
  /** Listing an inner archive inflates it, so archives have a total of their own. */
  let archiveByteCount = 0;

  async function addFiles(siblings: InputFile[], depth: number): Promise<void> {
    const candidates = siblings.filter(({ path }) => !SYSTEM_FILE.test(path));
    const hasNotes = candidates.some(({ path }) => isNotePath(path));
    for (const [index, file] of candidates.entries()) {
      const hiddenDirectory = HIDDEN_DIRECTORY.exec(file.path)?.[0];
      if (hiddenDirectory) {
        hiddenDirectories.add(hiddenDirectory);
      } else if (byteCount + file.byteCount > LIMITS.importBytes) {
        throw new ImportLimitError(LIMIT_MESSAGES.importBytes);
      } else if (depth < MAX_ARCHIVE_DEPTH && shouldUnpack(file.path, hasNotes)) {
        archiveByteCount += depth > 0 ? file.byteCount : 0;
        if (archiveByteCount > LIMITS.importBytes)
          throw new ImportLimitError(LIMIT_MESSAGES.importBytes);
        await job.checkpoint({
          stage: "unpacking",
          completedCount: index,
          totalCount: candidates.length,
        });
        const content = depth > 0 ? spoolOnFirstRead(file, job) : reader.cacheReads(file);
        try {
          await addFiles(await listArchive(file, content, reader), depth + 1);
        } catch (error) {
          issues.push(toSkippedIssue(file.path, error));
        }
      } else {
        files.push(file);
        byteCount += file.byteCount;
        if (files.length > LIMITS.importFiles)
          throw new ImportLimitError(LIMIT_MESSAGES.importFiles);
      }
    }
  }

  await addFiles(
    inputs.map((file) => ({ ...file, path: joinPaths(file.path).normalize("NFC") })),
    0,
  );
  return { files, hiddenDirectories: [...hiddenDirectories], issues };
}
