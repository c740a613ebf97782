// The engine and its fonts are too large for the service worker's install step. They are cached
// here instead: each when it is first used, and all of them once the app is idle.
import type { PdfManifest } from "../../src/features/export/pdf-protocol";

const CACHE_NAME = "pdf-files";
const DOWNLOAD_MESSAGE =
  "PDF export hasn’t finished downloading to this device. Connect once, or use Print";

export async function readManifest(): Promise<PdfManifest> {
  return (await fetch("/workers/pdf-manifest.json")).json();
}

export async function readCachedFile(url: string): Promise<ArrayBuffer> {
  const cache = await caches.open(CACHE_NAME);
  const cachedResponse = await cache.match(url);
  if (cachedResponse) return cachedResponse.arrayBuffer();
  const response = await fetch(url).catch(() => null);
  if (!response?.ok) throw new Error(DOWNLOAD_MESSAGE);
  await cache.put(url, response.clone());
  return response.arrayBuffer();
}

/** Downloads one file at a time, which leaves the network to sync. Drops earlier builds' files. */
export async function cacheAllFiles({ engineUrl, fonts }: PdfManifest): Promise<void> {
  const cache = await caches.open(CACHE_NAME);
  const missingUrls = new Set([engineUrl, ...fonts.map(({ url }) => url)]);
  for (const request of await cache.keys()) {
    const isCurrent = missingUrls.delete(new URL(request.url).pathname);
    if (!isCurrent) await cache.delete(request);
  }
  for (const url of missingUrls) await cache.add(url);
}
