import {
  type Attachment,
  copyToSpool,
  createAttachment,
  createMemoryFile,
  type ImportJob,
} from "@sheaf/formats/importer";
import { systemClock } from "../clock";
import type { Job } from "./jobs";

const CONCURRENCY = 4;
const TIMEOUT_MS = 20_000;

/** Null if `url` doesn't give an image of at most `maxBytes`. */
async function downloadImage(
  url: string,
  maxBytes: number,
  signal: AbortSignal,
): Promise<Attachment | null> {
  const controller = new AbortController();
  const abortRequest = () => controller.abort();
  const cancelTimeout = systemClock.setTimeout(abortRequest, TIMEOUT_MS);
  signal.addEventListener("abort", abortRequest);
  try {
    const init = {
      credentials: "omit",
      referrerPolicy: "no-referrer",
      signal: controller.signal,
    } as const;
    const response = await fetch(url, init);
    if (!response.ok || Number(response.headers.get("Content-Length")) > maxBytes) return null;
    const bytes = new Uint8Array(await response.arrayBuffer());
    const attachment = createAttachment(createMemoryFile(url, bytes), bytes);
    return attachment.pixelSize && bytes.length <= maxBytes ? attachment : null;
  } catch {
    return null;
  } finally {
    cancelTimeout();
    abortRequest();
    signal.removeEventListener("abort", abortRequest);
  }
}

/** By URL, without those that failed. The conversion reports them. */
export async function downloadImages(
  urls: readonly string[],
  maxBytes: number,
  job: Job & ImportJob,
): Promise<Map<string, Attachment>> {
  const { checkpoint, signal } = job;
  const images = new Map<string, Attachment>();
  const queue = urls.entries();
  async function drainQueue(): Promise<void> {
    for (const [completedCount, url] of queue) {
      await checkpoint({ stage: "downloading", completedCount, totalCount: urls.length });
      const image = await downloadImage(url, maxBytes, signal);
      if (image) images.set(url, { ...image, file: await copyToSpool(image.file, job) });
    }
  }
  await Promise.all(Array.from({ length: CONCURRENCY }, drainQueue));
  return images;
}
