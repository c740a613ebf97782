/** Keeps uploads and removal markers. A key's content never changes, and no key holds a user's text. */
export interface FileStore {
  /** A local directory that holds each upload until it is complete and checked. */
  spoolDirectory: string;
  /** Stores the file at `spoolPath` durably, and may move it. */
  put(key: string, spoolPath: string): Promise<void>;
  /** Null if there is no such key. */
  get(key: string): Promise<ReadableStream<Uint8Array> | null>;
  /** Succeeds if there is no such key. */
  delete(key: string): Promise<void>;
}
