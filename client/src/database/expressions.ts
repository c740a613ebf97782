import { sql, type SQL, type SQLWrapper } from "drizzle-orm";

/** Like `inArray`, with one parameter however long the list is. */
export function isInList(column: SQLWrapper, values: readonly (string | number)[]): SQL {
  return sql`${column} in (select value from json_each(${JSON.stringify(values)}))`;
}

/** Neither the document nor any of its ancestors is trashed. */
export function isOutsideTrash(documentId: SQLWrapper): SQL {
  return sql`${documentId} not in (select id from trashed_documents)`;
}
