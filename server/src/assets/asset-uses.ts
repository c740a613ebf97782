// Which assets each document's content and versions name.
import { promisify } from "node:util";
import { inflateRaw } from "node:zlib";
import { LIMITS } from "@sheaf/core/limits";
import { executeInChunks } from "../database/chunks";
import type { WriteTransaction } from "../database/store";
import { DAY_MS, MEGABYTE } from "../settings/tuning";

export const UNUSED_ASSET_RETENTION_MS = LIMITS.unusedAssetDays * DAY_MS;

const MAX_VERSION_JSON_BYTES = 64 * MEGABYTE;
/** Matches a block's prop or the cover. Parsing a large version would hold up every write. */
const ASSET_ID_PATTERN = /(?:"assetId":"|"cover":"asset:)([\da-f-]{36})"/g;

const getVersionReferrer = (versionId: string): string => `version/${versionId}`;

async function insertUses(
  { queries }: WriteTransaction,
  use: { referrer: string; documentId: string },
  assetIds: string[],
): Promise<void> {
  await executeInChunks([...new Set(assetIds)], (chunk) =>
    queries.insertInto("assetUses").values(chunk.map((assetId) => ({ ...use, assetId }))),
  );
}

/** Restarts the retention period of each asset that the referrers named. */
async function deleteUses({ queries, now }: WriteTransaction, referrers: string[]): Promise<void> {
  await executeInChunks(referrers, (chunk) =>
    queries
      .updateTable("assets")
      .set({ expiresAt: now + UNUSED_ASSET_RETENTION_MS })
      .where(({ eb, refTuple, selectFrom }) =>
        eb(
          refTuple("documentId", "assetId"),
          "in",
          selectFrom("assetUses")
            .select(["assetUses.documentId", "assetUses.assetId"])
            .where("referrer", "in", chunk)
            .$asTuple("documentId", "assetId"),
        ),
      ),
  );
  await executeInChunks(referrers, (chunk) =>
    queries.deleteFrom("assetUses").where("referrer", "in", chunk),
  );
}

export async function replaceContentAssetUses(
  transaction: WriteTransaction,
  documentId: string,
  assetIds: string[],
): Promise<void> {
  const referrer = `content/${documentId}`;
  await deleteUses(transaction, [referrer]);
  await insertUses(transaction, { referrer, documentId }, assetIds);
}

export async function insertVersionAssetUses(
  transaction: WriteTransaction,
  { id, documentId, snapshot }: { id: string; documentId: string; snapshot: Buffer },
): Promise<void> {
  // Devices can't restore a malformed snapshot, so it needs no assets.
  const json = await promisify(inflateRaw)(snapshot, {
    maxOutputLength: MAX_VERSION_JSON_BYTES,
  }).then(String, () => "");
  const assetIds = Array.from(json.matchAll(ASSET_ID_PATTERN), (match) => match[1]!);
  await insertUses(transaction, { referrer: getVersionReferrer(id), documentId }, assetIds);
}

export function deleteVersionAssetUses(
  transaction: WriteTransaction,
  versions: { id: string }[],
): Promise<void> {
  return deleteUses(
    transaction,
    versions.map(({ id }) => getVersionReferrer(id)),
  );
}
