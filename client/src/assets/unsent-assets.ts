// What recovery and eviction do with files that can no longer be sent.
import { listAssetReferences } from "@sheaf/core/assets";
import type { Block, BlockRow } from "@sheaf/core/blocks";
import { and } from "drizzle-orm";
import { isInList } from "../database/expressions";
import type { Database, Transaction } from "../database/store";
import { hasAddress, isUnsent } from "./queries";
import { assets, type AssetRow } from "./schema";

export function listUnsentAssets(db: Database, documentIds: string[]): Promise<AssetRow[]> {
  return db
    .select()
    .from(assets)
    .where(and(isUnsent, isInList(assets.documentId, documentIds)));
}

/** The files stay on the device while a Recovered page names them. */
export function evictAssets(
  tx: Transaction,
  documentIds: string[],
  mode: "remove" | "refresh",
): void {
  const isEvicted = isInList(assets.documentId, documentIds);
  tx.add(tx.db.delete(assets).where(mode === "remove" ? isEvicted : and(isEvicted, isUnsent)));
}

/** Returns the block of an edit that crossed an eviction, or null if it names no asset. */
export function takeOrphanedAsset(
  tx: Transaction,
  documentId: string,
  row: BlockRow,
): Block | null {
  const [reference] = listAssetReferences([row], null);
  if (!reference) return null;
  const isOrphan = hasAddress({ documentId, assetId: reference.assetId });
  tx.add(tx.db.delete(assets).where(and(isOrphan, isUnsent)));
  const caption = row.text ? [{ insert: row.text.replaceAll("\n", " ") }] : [];
  return { type: row.type, props: row.props, runs: reference.kind === "image" ? caption : null };
}
