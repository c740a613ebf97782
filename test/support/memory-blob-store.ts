/** A device's files in a Map. `sendRequest(path, init)` returns a fetch Response. */
export function createMemoryBlobStore(files = new Map(), sendRequest?) {
  return {
    write: async (name, bytes) => void files.set(name, bytes),
    open: async (name) => new Blob([files.get(name)]),
    readBytes: async (name) => files.get(name),
    readRange: async (source, start, end) =>
      (source.uri ? files.get(source.uri) : source).slice(start, end),
    delete: async (name) => void files.delete(name),
    async upload(name, { path, headers, signal }) {
      const init = { method: "POST", headers, signal, body: files.get(name) };
      const response = await sendRequest(path, init);
      return { status: response.status, body: await response.text() };
    },
    async download(name, { path, headers, signal }) {
      const response = await sendRequest(path, { headers, signal });
      if (response.status !== 200) return { status: response.status, body: await response.text() };
      files.set(name, new Uint8Array(await response.arrayBuffer()));
      return { status: 200, body: "" };
    },
  };
}
