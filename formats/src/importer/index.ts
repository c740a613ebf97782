export { type Attachment, createAttachment } from "./attachments";
export { type Conversion, convertNotes, type ImportedPage } from "./convert-notes";
export { ImportLimitError, UnreadableFileError } from "./errors";
export { copyToSpool, createMemoryFile, readBytes } from "./input-files";
export { readSlice } from "./page-parts";
export { type ImportSources, readSources } from "./read-sources";
export type { ImportReport } from "./report";
export { SegmentedSpool, type SegmentStore } from "./spool";
export type { ImportIssue, ImportJob, InputFile, Spool } from "./types";
