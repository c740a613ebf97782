import { splitIntoChunks } from "@sheaf/core/sequences";

/** Keeps a statement with up to 16 parameters a row under SQLite's limit of 32,766. */
const ROWS_PER_STATEMENT = 2000;

/** Executes one statement for each chunk of `items`, and none when there are no items. */
export async function executeInChunks<Item, Row>(
  items: readonly Item[],
  buildStatement: (chunk: Item[]) => { execute(): Promise<Row[]> },
): Promise<Row[]> {
  const results: Row[][] = [];
  for (const chunk of splitIntoChunks(items, ROWS_PER_STATEMENT)) {
    results.push(await buildStatement(chunk).execute());
  }
  return results.flat();
}
