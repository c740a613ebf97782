export type SqlValue = string | number | null | Uint8Array;

export interface SqlStatement {
  sql: string;
  params: SqlValue[];
}

/** The platform's SQLite, with FTS5. */
export interface SqliteAdapter {
  /**
   * Runs the statements as one transaction and resolves, after the commit, with each statement's
   * rows as arrays of column values. Calls run one at a time, in the order they were made.
   */
  executeBatch(statements: SqlStatement[]): Promise<SqlValue[][][]>;
}
