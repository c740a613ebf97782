import type { DocumentContent } from "@sheaf/core/blocks";
import { readContent } from "@sheaf/core/model";
import { readStoredContents, readStoredModel, type StoredContent } from "../content/storage";
import type { Database } from "../database/store";

const DOCUMENTS_PER_READ = 20;

/** Reads ahead, because a query costs more than a page. Ask in the order of `documentIds`. */
export function createContentReader(
  db: Database,
  documentIds: string[],
): (documentId: string) => Promise<DocumentContent> {
  const indexesById = new Map(documentIds.map((id, index) => [id, index]));
  let contents = new Map<string, StoredContent>();
  return async (documentId) => {
    if (!contents.has(documentId)) {
      const index = indexesById.get(documentId) ?? documentIds.length;
      const nextIds = documentIds.slice(index + 1, index + DOCUMENTS_PER_READ);
      contents = await readStoredContents(db, [documentId, ...nextIds]);
    }
    return readStoredModel(contents.get(documentId), readContent);
  };
}
