import type { FileRequest, HttpResponse } from "../sync/transport";

/** A handle that doesn't hold the file in memory: a Blob in the browser, a URI on the phone. */
export type LocalFile = Blob | { uri: string };

/** One account's files on one device. It moves them to and from the server without loading them. */
export interface BlobStore {
  /** Copies `source`. A failed write leaves no file. */
  write(name: string, source: LocalFile | Uint8Array): Promise<void>;
  open(name: string): Promise<LocalFile>;
  readBytes(name: string): Promise<Uint8Array>;
  /** Reads part of a file that the user chose. `end` is exclusive. */
  readRange(source: LocalFile, start: number, end: number): Promise<Uint8Array>;
  /** Succeeds if there is no such file. */
  delete(name: string): Promise<void>;
  /** POSTs the file as the body. Rejects only if no response arrived. */
  upload(name: string, request: FileRequest): Promise<HttpResponse>;
  /** Stores the body of a 200 response as the file, and returns it empty. */
  download(name: string, request: FileRequest): Promise<HttpResponse>;
}
