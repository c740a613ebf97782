import Database from "better-sqlite3";

/** A device's database on better-sqlite3. `sqlite` is the connection, for direct inspection. */
export function createSqliteAdapter(filename = ":memory:") {
  const sqlite = new Database(filename);
  const statements = new Map();
  const execute = ({ sql, params }) => {
    if (!statements.has(sql)) statements.set(sql, sqlite.prepare(sql));
    const statement = statements.get(sql);
    if (statement.reader) return statement.raw().all(params);
    statement.run(params);
    return [];
  };
  const executeInTransaction = sqlite.transaction((batch) => batch.map(execute));
  return { sqlite, executeBatch: async (batch) => executeInTransaction(batch) };
}
