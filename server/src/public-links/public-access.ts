// Which pages a link's token opens.
import type { Queries } from "../database/tables";
import { loadAncestry } from "../documents/tree";

export interface PublicPage {
  token: string;
  /** The document whose link this is. */
  rootId: string;
  includesSubPages: boolean;
  documentId: string;
  contentRevision: number;
}

const IDENTIFIER_PATTERN = /^[\w-]+$/;

/** The page `documentId`, by default the link's own. Null unless the token opens it. */
export async function findPublicPage(
  queries: Queries,
  token: string,
  documentId?: string,
): Promise<PublicPage | null> {
  if (!IDENTIFIER_PATTERN.test(token + (documentId ?? ""))) return null;
  const link = await queries
    .selectFrom("publicLinks")
    .selectAll()
    .where("token", "=", token)
    .executeTakeFirst();
  if (!link) return null;

  const rootId = link.documentId;
  const includesSubPages = link.includesSubPages === 1;
  if (documentId && documentId !== rootId) {
    const ancestry = includesSubPages ? await loadAncestry(queries, documentId) : [];
    if (!ancestry.some(({ id }) => id === rootId)) return null;
  }

  const head = await queries
    .selectFrom("documents")
    .innerJoin("documentHeads", "documentId", "id")
    .select(["documentId", "contentRevision"])
    .where("id", "=", documentId ?? rootId)
    .where("isInTrash", "=", 0)
    .executeTakeFirst();
  return head ? { token, rootId, includesSubPages, ...head } : null;
}
