// The full-text queries. `title_search` and `block_search` are FTS5 tables, which drizzle's
// schema cannot describe.
import { and, desc, eq, min, ne, sql, type SQL } from "drizzle-orm";
import { isOutsideTrash } from "../database/expressions";
import { blocks, documents } from "../database/schema";
import type { Database } from "../database/store";
import { formatMatchExpression, type SearchTerm } from "./query";

/** Ranking costs time per hit, so only this many of the newest hits are ranked. */
const MAX_RANKED_BLOCKS = 1000;

export interface Match {
  documentId: string;
  blockRowId: number | null;
}

const isSearchable = and(ne(documents.kind, "template"), isOutsideTrash(documents.id));

export async function findTitleMatches(
  db: Database,
  terms: SearchTerm[],
  limit: number,
): Promise<Match[]> {
  const rows = await db
    .select({ documentId: documents.id })
    .from(sql`title_search(${formatMatchExpression(terms)}) hits`)
    .crossJoin(documents)
    .where(and(eq(documents.rowId, sql`hits.rowid`), isSearchable))
    .orderBy(sql`hits.rank`, desc(documents.updatedAt))
    .limit(limit);
  return rows.map((row) => ({ ...row, blockRowId: null }));
}

/** Documents with one block that has every term, best first. */
export async function findBlockMatches(
  db: Database,
  terms: SearchTerm[],
  limit: number,
): Promise<Match[]> {
  const bestRank = sql`min(hits.rank)`;
  return (
    db
      // SQLite takes `blockRowId` from the row that has the minimum.
      .select({ documentId: documents.id, blockRowId: blocks.rowId, bestRank })
      .from(
        sql`(select rowid, rank from block_search(${formatMatchExpression(terms)})
          order by rowid desc limit ${MAX_RANKED_BLOCKS}) hits`,
      )
      .crossJoin(blocks)
      .crossJoin(documents)
      .where(
        and(eq(blocks.rowId, sql`hits.rowid`), eq(documents.id, blocks.documentId), isSearchable),
      )
      .groupBy(blocks.documentId)
      .orderBy(bestRank, desc(documents.updatedAt))
      .limit(limit)
  );
}

function hasTermAnywhere(term: SearchTerm): SQL {
  const expression = formatMatchExpression([term]);
  return sql`(${documents.rowId} in (select rowid from title_search(${expression}))
    or +${documents.id} in (select document_id from blocks
      where row_id in (select rowid from block_search(${expression}))))`;
}

/** Documents with `term` in a block and `otherTerms` in any block or the title. Unranked. */
export async function findDocumentMatches(
  db: Database,
  term: SearchTerm,
  otherTerms: SearchTerm[],
  limit: number,
): Promise<Match[]> {
  return db
    .select({ documentId: documents.id, blockRowId: min(blocks.rowId) })
    .from(sql`block_search(${formatMatchExpression([term])}) hits`)
    .crossJoin(blocks)
    .crossJoin(documents)
    .where(
      and(
        eq(blocks.rowId, sql`hits.rowid`),
        eq(documents.id, blocks.documentId),
        isSearchable,
        ...otherTerms.map(hasTermAnywhere),
      ),
    )
    .groupBy(blocks.documentId)
    .orderBy(desc(documents.updatedAt))
    .limit(limit);
}
