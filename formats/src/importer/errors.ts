import type { ImportIssue } from "./types";

/** Refuses the whole import. The message is for the user. */
export class ImportLimitError extends Error {}

/** Skips one file. The message is for the user. */
export class UnreadableFileError extends Error {}

/** The issue to report for an `UnreadableFileError`. Rethrows any other error. */
export function toSkippedIssue(path: string, error: unknown): ImportIssue {
  if (!(error instanceof UnreadableFileError)) throw error;
  return { kind: "skipped", path, message: error.message };
}
