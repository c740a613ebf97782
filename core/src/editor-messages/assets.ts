import type { AssetStatus } from "../assets";
import type { Block } from "../blocks";

export type FileSource = "library" | "camera" | "files";

/** A file that was pasted or dropped. */
export interface TransferredFile {
  name: string;
  mediaType: string;
  byteCount: number;
  /** An object URL, which the receiver revokes. It crosses the phone's bridge as a data URL. */
  url: string;
}

/** Where the result is blocks, their files are stored, and the host has reported any failure. */
export interface AssetRequests {
  pickFiles: { params: { source: FileSource }; result: Block[] };
  storeFiles: { params: { files: TransferredFile[] }; result: Block[] };
  /** The result is the page's new `cover`. */
  pickCover: { params: null; result: string | null };
  /** The result is a URL that the editor's page can show. */
  loadImage: { params: { assetId: string; linkedDocumentId?: string }; result: string };
  /** Shows an image full screen, or hands a file to the system. */
  openAsset: { params: { block: Block }; result: null };
  retryUpload: { params: { assetId: string }; result: null };
}

export interface AssetCommand {
  name: "setAssetStatuses";
  statuses: AssetStatus[];
}
