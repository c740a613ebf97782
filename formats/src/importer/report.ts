import type { AssetKind } from "@sheaf/core/assets";
import { hasFormat } from "./file-kinds";
import type { PageNode } from "./hierarchy";
import type { ImportIssue, SourceName } from "./types";

export interface ImportReport {
  sources: SourceName[];
  /** Includes `dailyNoteCount` and `databaseCount`. */
  noteCount: number;
  dailyNoteCount: number;
  /** CSV files, each of which became a page of tables. */
  databaseCount: number;
  /** Directories and notebooks, each of which became an empty page. */
  directoryCount: number;
  imageCount: number;
  fileCount: number;
  issues: ImportIssue[];
}

export function createReport(
  nodes: readonly PageNode[],
  assetKinds: readonly AssetKind[],
  issues: ImportIssue[],
): ImportReport {
  const notes = nodes.flatMap(({ note }) => note ?? []);
  return {
    sources: [...new Set(notes.map(({ source }) => source))],
    noteCount: notes.length,
    dailyNoteCount: nodes.filter(({ isDaily }) => isDaily).length,
    databaseCount: notes.filter(({ path }) => hasFormat(path, "csv")).length,
    directoryCount: nodes.length - notes.length,
    imageCount: assetKinds.filter((kind) => kind === "image").length,
    fileCount: assetKinds.filter((kind) => kind === "file").length,
    issues,
  };
}
