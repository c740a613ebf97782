import type { CalendarDate } from "@sheaf/core/dates";
import type { ImportReport } from "@sheaf/formats/importer";
import type { LocalFile } from "../assets/blob-store";
import type { NewDocument } from "../documents/create";

export interface ImportFile {
  /** Its name, after those of any directories that were chosen with it. */
  path: string;
  byteCount: number;
  modifiedAt?: number;
  source: LocalFile;
}

export interface ImportPreview {
  /** Each page comes after its parent. */
  pages: { id: string; parentId: string | null; title: string; blockCount: number }[];
  /** How many notes could become daily notes. */
  datedNoteCount: number;
  remoteImageCount: number;
  report: ImportReport;
}

export interface ImportChoices {
  /** The default is the personal space. */
  spaceId?: string;
  /** Ids from the preview; the default is all. An ancestor that is left out stays, empty. */
  pageIds?: string[];
  createsDailyNotes?: boolean;
  downloadsImages?: boolean;
}

/** What an import added. */
export interface ImportReceipt {
  /** The new pages whose parent is not a new page. */
  rootIds: string[];
  dailyNotes: { id: string; blockIds: string[] }[];
}

export interface ImportResult {
  report: ImportReport;
  receipt: ImportReceipt;
}

/** Where a staged page goes: into a day's note, or into the tree. */
export type StagedPage = { date: CalendarDate } | Pick<NewDocument, "position" | "originalTimes">;
