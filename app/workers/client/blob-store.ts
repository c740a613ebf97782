import type { BlobStore, FileRequest, HttpResponse, LocalFile } from "@sheaf/client";
import { openAccountDirectory, retryWhileLocked } from "../../src/platform/browser/opfs";

/** Only XMLHttpRequest reports the progress of an upload. */
function postFile(url: string, file: Blob, request: FileRequest): Promise<HttpResponse> {
  return new Promise((resolve, reject) => {
    const xhr = new XMLHttpRequest();
    xhr.open("POST", url);
    for (const [name, value] of Object.entries(request.headers)) xhr.setRequestHeader(name, value);
    xhr.upload.onprogress = ({ loaded, total }) => request.onProgress(loaded / total);
    xhr.onload = () => resolve({ status: xhr.status, body: xhr.responseText });
    xhr.onerror = xhr.onabort = () => reject(new TypeError(`POST ${url} got no response`));
    request.signal.addEventListener("abort", () => xhr.abort());
    xhr.send(file);
  });
}

function openSource(source: LocalFile | Uint8Array): ReadableStream<Uint8Array> {
  if ("uri" in source) throw new TypeError("In the browser, source must be a Blob or bytes");
  return new Blob([source as BlobPart]).stream();
}

/** Keeps the account's files in the origin private file system, beside its database. */
export function createBlobStore(databaseName: string, serverUrl: string): BlobStore {
  async function openDirectory(): Promise<FileSystemDirectoryHandle> {
    const accountDirectory = await openAccountDirectory(databaseName);
    return accountDirectory.getDirectoryHandle("files", { create: true });
  }

  async function openFile(name: string): Promise<File> {
    return (await (await openDirectory()).getFileHandle(name)).getFile();
  }

  async function deleteFile(name: string): Promise<void> {
    const directory = await openDirectory();
    // Creating it first makes a repeated removal succeed.
    await directory.getFileHandle(name, { create: true });
    await directory.removeEntry(name);
  }

  // Safari before 26 has no createWritable, but every worker has access handles.
  async function writeFile(
    name: string,
    stream: ReadableStream<Uint8Array>,
    onWrite?: (byteCount: number) => void,
  ): Promise<void> {
    const fileHandle = await (await openDirectory()).getFileHandle(name, { create: true });
    const handle = await retryWhileLocked(() => fileHandle.createSyncAccessHandle());
    try {
      handle.truncate(0);
      const reader = stream.getReader();
      for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
        const writtenCount = handle.write(chunk.value);
        if (writtenCount !== chunk.value.length) throw new Error(`Writing ${name} was cut short`);
        onWrite?.(handle.getSize());
      }
      handle.flush();
      handle.close();
    } catch (error) {
      handle.close();
      await deleteFile(name);
      throw error;
    }
  }

  return {
    write: async (name, source) => writeFile(name, openSource(source)),
    open: openFile,
    readBytes: async (name) => new Uint8Array(await (await openFile(name)).arrayBuffer()),
    readRange: async (source, start, end) =>
      new Uint8Array(await (source as Blob).slice(start, end).arrayBuffer()),
    delete: deleteFile,
    upload: async (name, request) =>
      postFile(serverUrl + request.path, await openFile(name), request),
    async download(name, { path, headers, signal, onProgress }) {
      const response = await fetch(serverUrl + path, { headers, signal });
      const { status, body } = response;
      if (status !== 200 || !body) return { status, body: await response.text() };
      const totalBytes = Number(response.headers.get("Content-Length"));
      await writeFile(name, body, (byteCount) => onProgress(byteCount / totalBytes));
      return { status, body: "" };
    },
  };
}
