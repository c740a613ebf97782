import { onTestFinished } from "vitest";
import { createMemoryBlobStore } from "./memory-blob-store";
import { createOfflineClient } from "./offline-client";

/** An offline client for one test. Given an earlier result, it launches on that device again. */
export async function startClient({ files = new Map(), user, ...options } = {}) {
  const device = await createOfflineClient({
    blobStore: createMemoryBlobStore(files),
    userId: user?.id,
    ...options,
  });
  onTestFinished(() => device.client.close());
  return { ...device, files };
}

/** `contents` maps paths to text or bytes. The job id is "import". */
export function prepareImport(client, contents) {
  const files = Object.entries(contents).map(([path, content]) => {
    const source = Buffer.from(content);
    return { path, source, byteCount: source.length };
  });
  return client.imports.prepare({ jobId: "import", files });
}

export async function importFiles(client, contents, choices = {}) {
  const { pages } = await prepareImport(client, contents);
  return { pages, ...(await client.imports.commit({ jobId: "import", ...choices })) };
}
