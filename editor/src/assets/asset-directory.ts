import type { AssetStatus } from "@sheaf/core/assets";
import type { HostRequests } from "../session/host-requests";

/** On the phone a URL holds its whole image. */
const MAX_CACHED_URLS = 32;

/** What the host has told this session about the document's files. */
export class AssetDirectory {
  readonly #host: HostRequests;
  readonly #imageUrls = new Map<string, Promise<string>>();
  readonly #loadedUrls = new WeakMap<Promise<string>, string>();
  readonly #listeners = new Set<() => void>();
  #statuses = new Map<string, AssetStatus>();

  constructor(host: HostRequests) {
    this.#host = host;
  }

  setStatuses(statuses: readonly AssetStatus[]): void {
    this.#statuses = new Map(statuses.map((status) => [status.assetId, status]));
    for (const listener of this.#listeners) listener();
  }

  /** Calls `listener` now, and whenever the status changes. Returns a function that stops it. */
  watchStatus(assetId: string, listener: (status: AssetStatus | undefined) => void): () => void {
    let previousJson: string | undefined | null = null;
    const reportChange = () => {
      const status = this.#statuses.get(assetId);
      const json = JSON.stringify(status);
      if (json !== previousJson) listener(status);
      previousJson = json;
    };
    reportChange();
    this.#listeners.add(reportChange);
    return () => this.#listeners.delete(reportChange);
  }

  /** Sets the source of `image` as soon as the device has the file. Returns a function that stops it. */
  showImage(assetId: string, image: HTMLImageElement, onUnavailable?: () => void): () => void {
    let wasOnDevice: boolean | null = null;
    return this.watchStatus(assetId, async (status) => {
      const isOnDevice = status?.isOnDevice ?? false;
      if (image.src || isOnDevice === wasOnDevice) return;
      wasOnDevice = isOnDevice;
      try {
        const request = this.loadImageUrl(assetId);
        image.src = await request;
        this.#loadedUrls.set(request, await request);
      } catch {
        onUnavailable?.();
      }
    });
  }

  /** Null unless the image was shown recently. */
  getLoadedImageUrl(assetId: string): string | null {
    const request = this.#imageUrls.get(assetId);
    return (request && this.#loadedUrls.get(request)) ?? null;
  }

  /** Shares an earlier request, unless that fails. `linkedDocumentId` is for another page's cover. */
  loadImageUrl(assetId: string, linkedDocumentId?: string): Promise<string> {
    const sendRequest = () => this.#host.sendRequest("loadImage", { assetId, linkedDocumentId });
    const url = this.#imageUrls.get(assetId)?.catch(sendRequest) ?? sendRequest();
    this.#imageUrls.set(assetId, url);
    const [oldestId] = this.#imageUrls.keys();
    if (this.#imageUrls.size > MAX_CACHED_URLS) this.#imageUrls.delete(oldestId!);
    return url;
  }
}
