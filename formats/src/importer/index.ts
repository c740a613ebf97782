export { type Checkpoint, forEachWithProgress, type Progress } from "../content/progress";
export { type Attachment, createAttachment } from "./attachments";
export { type Conversion, convertNotes, type ImportedPage } from "./convert-notes";
export { ImportLimitError, UnreadableFileError } from "./errors";
export { createMemoryFile, readBytes } from "./input-files";
export { type ImportSources, readSources } from "./read-sources";
export type { ImportReport } from "./report";
export type { ImportIssue, InputFile } from "./types";
