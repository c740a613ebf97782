export type UploadState = "pending" | "uploaded" | "failed";

/** What one device knows of an asset. */
export interface AssetStatus {
  assetId: string;
  isOnDevice: boolean;
  uploadState: UploadState;
  /** 0 to 100 while the file is being sent. */
  uploadPercent: number | null;
  /** Why `uploadState` is "failed", in the user's words. */
  uploadError: string | null;
}
