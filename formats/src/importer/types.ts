import type { PageProps } from "@sheaf/core/blocks";
import type { BlockBatches } from "../content/blocks";
import type { Checkpoint } from "../progress";
import type { MarkdownReadOptions } from "../markdown";

/** A file that is read only on demand, so that listing an archive loads none of its content. */
export interface InputFile {
  path: string;
  byteCount: number;
  modifiedAt?: number;
  /** `end` is exclusive, and at most `byteCount`. */
  readRange(start: number, end: number): Promise<Uint8Array>;
}

export type SourceName =
  | "Bear"
  | "Craft"
  | "CSV"
  | "Evernote"
  | "HTML"
  | "Markdown"
  | "Notion"
  | "Obsidian"
  | "Text"
  | "TextBundle";

/** What a reader knows of a note before links can be resolved. */
export interface Note {
  source: SourceName;
  /** Relative links start from its directory. */
  path: string;
  /** Its position in the hierarchy: the parent is the note or directory one level up. */
  treePath: string;
  title: string;
  /** Other names and ids by which links refer to it. */
  aliases?: string[];
  createdAt?: number;
  updatedAt?: number;
  /** Orders siblings, ahead of their names. */
  position?: number;
  /** `cover` may be the relative URL of an image. */
  page?: Partial<PageProps>;
  /** It is read again for each conversion, so that no note's text stays in memory. */
  textFile: InputFile;
  /** `text` is that of `textFile`. */
  parseBlocks(text: string, options: MarkdownReadOptions): BlockBatches;
}

export interface ImportIssue {
  /** "skipped" was left out, "unresolved" stayed as text, and "changed" was adapted. */
  kind: "skipped" | "unresolved" | "changed";
  path: string;
  message: string;
}

/** Holds what an import has produced and needs later, outside memory. */
export interface Spool {
  /** The file holds what `write` appends. `write` must not create another file meanwhile. */
  createFile(
    path: string,
    write: (append: (bytes: Uint8Array) => Promise<void>) => Promise<void>,
  ): Promise<InputFile>;
}

/** What every step of an import works with. */
export interface ImportJob {
  spool: Spool;
  checkpoint: Checkpoint;
}

export interface ReaderContext extends ImportJob {
  files: readonly InputFile[];
  /** Directories whose name starts with a dot. `files` has none of their content. */
  hiddenDirectories: readonly string[];
  findFile(path: string): InputFile | undefined;
  /** Makes a file that is embedded in a note available to links. */
  addAttachment(file: InputFile): void;
  reportIssue(issue: ImportIssue): void;
}

export interface Reader {
  acceptsFile(file: InputFile): boolean;
  /** Throws `UnreadableFileError` to have the file reported as skipped. */
  readNotes(file: InputFile): Promise<Note[]>;
}
