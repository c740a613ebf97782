import { getDisplayTitle, type DocumentContent } from "@sheaf/core/blocks";
import { deriveId } from "@sheaf/core/ids";
import { LIMITS } from "@sheaf/core/limits";
import { readContent } from "@sheaf/core/model";
import { and, gt } from "drizzle-orm";
import { readDocumentModel } from "../content/storage";
import type { ClientContext } from "../context";
import { documents } from "../database/schema";
import type { Database, Transaction } from "../database/store";
import { requireRoomForBlocks } from "../plans/limits";
import { insertDocument } from "./create";
import { resolvePosition, type Destination } from "./position";
import {
  findDocumentRow,
  listDescendants,
  listDocuments,
  requireDocument,
  SIBLING_ORDER,
  type DocumentWithPath,
} from "./queries";
import { isChildOf } from "./tree";

/** Right after the original, or in the personal space if the user can't add pages there. */
async function findCopyDestination(db: Database, original: DocumentWithPath): Promise<Destination> {
  if (original.kind !== "page" || (original.role !== "owner" && original.isSharedRoot)) return {};
  const { parentId, spaceId, sortKey } = original;
  const [next] = await listDocuments(db, {
    where: and(isChildOf(parentId, spaceId), gt(documents.sortKey, sortKey)),
    orderBy: SIBLING_ORDER,
    limit: 1,
  });
  return { parentId, spaceId, beforeId: next?.id };
}

/** Points page links and mentions at the copies of their targets. */
function replaceLinkTargets(
  content: DocumentContent,
  copyIds: Map<string, string>,
): DocumentContent {
  return JSON.parse(JSON.stringify(content), (key, value: unknown) =>
    key === "documentId" && typeof value === "string" ? (copyIds.get(value) ?? value) : value,
  ) as DocumentContent;
}

/** Copies a page with its sub-pages, except those in Trash. */
export async function duplicateSubtree(
  tx: Transaction,
  context: ClientContext,
  id: string,
  copyId: string,
): Promise<void> {
  const { userId, clock } = context;
  const original = await requireDocument(tx.db, id);
  const copyIds = new Map([[id, copyId]]);
  const subPages = [];
  let height = 1;
  let { blockCount } = original;
  for (const descendant of await listDescendants(tx.db, id)) {
    const row = await findDocumentRow(tx.db, descendant.id);
    const parentId = row?.parentId && copyIds.get(row.parentId);
    if (!parentId || row.deletedAt !== null) continue;
    const subPageCopyId = deriveId(copyId, row.id);
    copyIds.set(row.id, subPageCopyId);
    subPages.push({ originalId: row.id, id: subPageCopyId, parentId, sortKey: row.sortKey });
    height = descendant.depth + 1;
    blockCount += row.blockCount;
  }

  const readCopy = async (originalId: string) =>
    replaceLinkTargets(await readDocumentModel(tx.db, originalId, readContent), copyIds);
  const destination = await findCopyDestination(tx.db, original);
  const position = await resolvePosition(tx.db, userId, destination, { id: copyId, height });
  await requireRoomForBlocks(context, position.ownerId, blockCount);
  const content = await readCopy(id);
  const title = `${getDisplayTitle(content.title)} copy`;
  if (title.length <= LIMITS.titleLength) content.title = title;

  insertDocument(tx, { id: copyId, position, content }, clock.now());
  for (const { originalId, id: subPageId, parentId, sortKey } of subPages) {
    insertDocument(
      tx,
      {
        id: subPageId,
        position: { ...position, parentId, sortKey },
        content: await readCopy(originalId),
      },
      clock.now(),
    );
  }
}
