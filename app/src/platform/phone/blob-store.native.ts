import type { BlobStore } from "@sheaf/client";
import { Directory, File, FileMode, Paths } from "expo-file-system";

/** expo-file-system reports a refused download as an error whose message holds the status. */
const STATUS_PATTERN = /status:? (\d{3})\b/;

export interface PhoneBlobStore extends BlobStore {
  /** Deletes every file. */
  erase(): void;
}

function deleteEntry(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

/** Native code copies, uploads and downloads the files, so their bytes never enter JavaScript. */
export function createBlobStore(databaseName: string, serverUrl: string): PhoneBlobStore {
  const directory = new Directory(Paths.document, `${databaseName}-files`);
  const getFile = (name: string): File => new File(directory, name);

  async function writeFile(name: string, write: (file: File) => unknown): Promise<void> {
    directory.create({ idempotent: true });
    deleteEntry(getFile(name));
    try {
      await write(getFile(name));
    } catch (error) {
      deleteEntry(getFile(name));
      throw error;
    }
  }

  return {
    write: (name, source) =>
      writeFile(name, (file) => {
        if ("uri" in source) return new File(source.uri).copy(file);
        if (source instanceof Uint8Array) return file.write(source);
        throw new TypeError("On the phone, source must be a URI or bytes");
      }),
    open: async (name) => ({ uri: getFile(name).uri }),
    readBytes: (name) => getFile(name).bytes(),
    async readRange(source, start, end) {
      const handle = new File((source as { uri: string }).uri).open(FileMode.ReadOnly);
      try {
        handle.offset = start;
        return handle.readBytes(end - start);
      } finally {
        handle.close();
      }
    },
    delete: async (name) => deleteEntry(getFile(name)),
    upload: (name, { path, headers, signal, onProgress }) =>
      getFile(name).upload(serverUrl + path, {
        headers,
        signal,
        onProgress: ({ bytesSent, totalBytes }) => onProgress(bytesSent / totalBytes),
      }),
    async download(name, { path, headers, signal, onProgress }) {
      try {
        await writeFile(name, (file) =>
          File.downloadFileAsync(serverUrl + path, file, {
            headers,
            signal,
            onProgress: ({ bytesWritten, totalBytes }) => onProgress(bytesWritten / totalBytes),
          }),
        );
        return { status: 200, body: "" };
      } catch (error) {
        const status = STATUS_PATTERN.exec(String(error))?.[1];
        if (!status) throw error;
        return { status: Number(status), body: "" };
      }
    },
    erase: () => deleteEntry(directory),
  };
}
