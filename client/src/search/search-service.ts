import type { ClientContext } from "../context";
import { isInList } from "../database/expressions";
import { blocks } from "../database/schema";
import type { Database } from "../database/store";
import { readDocumentsWithPaths, type DocumentWithPath } from "../documents/queries";
import { createSnippet, highlightText, type TextPart } from "./highlight";
import { findBlockMatches, findDocumentMatches, findTitleMatches, type Match } from "./matches";
import { parseQuery, type SearchTerm } from "./query";

export interface SearchResult {
  document: DocumentWithPath;
  /** Empty for an untitled document. */
  title: TextPart[];
  /** The matching block. Null if only the title matched. */
  blockId: string | null;
  snippet: TextPart[];
}

export class SearchService {
  readonly #db: Database;

  constructor({ store }: ClientContext) {
    this.#db = store.db;
  }

  /** One result per document, title matches first. Topics: documents, blocks. */
  async find({ query, limit = 40 }: { query: string; limit?: number }): Promise<SearchResult[]> {
    const terms = parseQuery(query);
    if (terms.length === 0) return [];
    const matches = await this.#findMatches(terms, limit);
    const documents = await readDocumentsWithPaths(
      this.#db,
      matches.map((match) => match.documentId),
    );
    const blockRows = await this.#db
      .select({ id: blocks.id, documentId: blocks.documentId, text: blocks.text })
      .from(blocks)
      .where(
        isInList(
          blocks.rowId,
          matches.flatMap((match) => match.blockRowId ?? []),
        ),
      );

    return documents.map((document) => {
      const block = blockRows.find((row) => row.documentId === document.id);
      return {
        document,
        title: highlightText(document.title, terms),
        blockId: block?.id ?? null,
        snippet: createSnippet(block?.text ?? document.preview[0]?.text ?? "", terms),
      };
    });
  }

  async #findMatches(terms: SearchTerm[], limit: number): Promise<Match[]> {
    const matches = new Map<string, Match>();
    const addMatches = (found: Match[]) => {
      for (const match of found) {
        // Replacing an entry keeps its position, so a title match gains a block and stays first.
        if (!matches.get(match.documentId)?.blockRowId) matches.set(match.documentId, match);
      }
    };
    addMatches(await findTitleMatches(this.#db, terms, limit));
    addMatches(await findBlockMatches(this.#db, terms, limit));
    for (const term of terms) {
      if (matches.size >= limit) break;
      const otherTerms = terms.filter((other) => other !== term);
      addMatches(await findDocumentMatches(this.#db, term, otherTerms, limit));
    }
    return [...matches.values()].slice(0, limit);
  }
}
