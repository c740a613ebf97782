// Content names a file by its asset id. A copied block keeps the id: an Asset is the pair of a
// document and an id, so the copy is a new Asset that follows its own document's access.
import { validate as isUuid } from "uuid";
import type { Block } from "../blocks/types";

const COVER_PREFIX = "asset:";

/** Asset ids become file names and URL segments, so nothing else passes. */
export function isAssetId(value: unknown): value is string {
  return isUuid(value);
}

/** The page's `cover` prop for an uploaded image. */
export function formatAssetCover(assetId: string): string {
  return COVER_PREFIX + assetId;
}

export function getCoverAssetId(cover: string | null): string | null {
  const assetId = cover?.startsWith(COVER_PREFIX) ? cover.slice(COVER_PREFIX.length) : null;
  return isAssetId(assetId) ? assetId : null;
}

export type AssetKind = "image" | "file";

export interface AssetReference {
  assetId: string;
  kind: AssetKind;
}

/** Each asset that `blocks` or `cover` names, once. */
export function listAssetReferences(
  blocks: readonly Pick<Block, "type" | "props">[],
  cover: string | null,
): AssetReference[] {
  const kinds = new Map<string, AssetKind>();
  const coverAssetId = getCoverAssetId(cover);
  if (coverAssetId) kinds.set(coverAssetId, "image");
  for (const { type, props } of blocks) {
    const hasAsset = type === "image" || type === "file";
    if (hasAsset && isAssetId(props.assetId)) kinds.set(props.assetId, type);
  }
  return [...kinds].map(([assetId, kind]) => ({ assetId, kind }));
}
