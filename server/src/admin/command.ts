import type { FileStore } from "../assets/file-store";
import type { Database } from "../database/database";
import type { Store } from "../database/store";

export interface AdminContext {
  database: Database;
  store: Store;
  fileStore: FileStore;
}

export interface AdminCommand {
  /** The names of its arguments, all required. */
  parameters: string[];
  description: string;
  /** Resolves with the text to print. */
  run(context: AdminContext, args: string[]): Promise<string>;
}

/** A mistake of the operator's. Only its message is printed. */
export class UsageError extends Error {}
