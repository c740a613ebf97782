// The first pass of an import: finds every note and attachment.
import { createId, createOrderedId } from "@sheaf/core/ids";
import { foldName, sortByName } from "../content/paths";
import { forEachWithProgress } from "../progress";
import { type Attachment, readAttachment } from "./attachments";
import { toSkippedIssue } from "./errors";
import { isAttachmentPath } from "./file-kinds";
import { detachStrings } from "./input-files";
import { createCsvReader } from "./readers/csv";
import { createEvernoteReader } from "./readers/evernote";
import { createHtmlReader } from "./readers/html";
import { createMarkdownReader } from "./readers/markdown";
import { createNotionReader } from "./readers/notion";
import { createObsidianReader } from "./readers/obsidian";
import { createTextReader } from "./readers/text";
import { createTextBundleReader } from "./readers/text-bundle";
import type { ImportIssue, ImportJob, InputFile, Note, Reader, ReaderContext } from "./types";
import { unpackFiles } from "./unpack";

/** The first reader that accepts a file reads it. */
const READER_FACTORIES: ((context: ReaderContext) => Reader)[] = [
  createTextBundleReader,
  createEvernoteReader,
  createObsidianReader,
  createNotionReader,
  createMarkdownReader,
  createHtmlReader,
  createCsvReader,
  createTextReader,
];

export interface ImportSources {
  /** The ids of directories derive from it, so they are the same in every conversion of these sources. */
  id: string;
  /** Each with the id of its page. */
  notes: (Note & { id: string })[];
  attachments: Attachment[];
  issues: ImportIssue[];
}

function detachNote({ textFile, parseBlocks, ...fields }: Note): Note {
  return { ...detachStrings(fields), textFile, parseBlocks };
}

/** Throws `ImportLimitError`. A file that can't be read is an issue, not an error. */
export async function readSources(
  inputs: readonly InputFile[],
  job: ImportJob,
): Promise<ImportSources> {
  const { checkpoint } = job;
  const { hiddenDirectories, issues, ...unpacked } = await unpackFiles(inputs, job);
  await checkpoint();
  const files = sortByName(unpacked.files, ({ path }) => path);
  await checkpoint();
  for (const path of hiddenDirectories) {
    issues.push({ kind: "skipped", path, message: "It is a hidden folder" });
  }
  const filesByPath = new Map(files.map((file) => [foldName(file.path), file]));
  const otherFiles = new Map<string, InputFile>();
  const context: ReaderContext = {
    files,
    hiddenDirectories,
    ...job,
    findFile: (path) => filesByPath.get(foldName(path)),
    addAttachment: (file) => otherFiles.set(file.path, file),
    reportIssue: (issue) => issues.push(issue),
  };
  const readers = READER_FACTORIES.map((createReader) => createReader(context));

  function readEach(items: InputFile[], read: (file: InputFile) => Promise<void>): Promise<void> {
    return forEachWithProgress(items, "reading", checkpoint, (file) =>
      read(file).catch((error: unknown) => issues.push(toSkippedIssue(file.path, error))),
    );
  }

  const notes: ImportSources["notes"] = [];
  await readEach(files, async (file) => {
    const { path } = file;
    if (path.includes("\ufffd")) {
      issues.push({ kind: "changed", path, message: "Some letters of its name couldn’t be read" });
    }
    const reader = readers.find(({ acceptsFile }) => acceptsFile(file));
    if (!reader || isAttachmentPath(path)) return context.addAttachment(file);
    for (const note of await reader.readNotes(file)) {
      notes.push({ ...detachNote(note), id: createOrderedId() });
    }
  });

  const attachments: Attachment[] = [];
  await readEach([...otherFiles.values()], async (file) => {
    attachments.push(await readAttachment(file, checkpoint));
  });
  return { id: createId(), notes, attachments, issues };
}
