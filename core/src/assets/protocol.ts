import { PLAN_LIMITS } from "../limits";
import { formatByteCount } from "./sizes";

/** An image's display copy is a scaled, upright WebP without metadata. */
export const ASSET_VARIANTS = ["original", "display"] as const;
export type AssetVariant = (typeof ASSET_VARIANTS)[number];

/** What every browser shows and what can't hold script. Other types attach as files. */
export const IMAGE_MEDIA_TYPES = [
  "image/jpeg",
  "image/png",
  "image/gif",
  "image/webp",
  "image/avif",
];

export interface AssetAddress {
  documentId: string;
  assetId: string;
}

export interface AssetResponse {
  /** The original's path. Null if the server has no file that the sender can read. */
  url: string | null;
}

export function getAssetPath(
  { documentId, assetId }: AssetAddress,
  variant?: AssetVariant,
): string {
  const path = `/documents/${documentId}/assets/${assetId}`;
  return variant ? `${path}/${variant}` : path;
}

export function formatUploadLimitMessage(plan: keyof typeof PLAN_LIMITS): string {
  const limit = formatByteCount(PLAN_LIMITS[plan].uploadBytes);
  return `A file can be at most ${limit}${plan === "free" ? " on the free plan" : ""}`;
}

export const UNREADABLE_IMAGE_MESSAGE =
  "This image is damaged or in a format that Sheaf can’t show";

export const LOST_SOURCE_MESSAGE =
  "This file couldn’t be copied: its original was deleted or is no longer shared with you";
