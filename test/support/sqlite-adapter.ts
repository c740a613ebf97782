import Database from "better-sqlite3";

/** A device's database on better-sqlite3. `sqlite` is the connection, for direct inspection. */
export function createSqliteAdapter(filename = ":memory:") {
  const sqlite = new Database(filename);
  const statements = new Map();
  const prepareStatement = (sql) => {
    if (!statements.has(sql)) statements.set(sql, sqlite.prepare(sql));
    return statements.get(sql);
  };
  const execute = ({ sql, params }) => {
    const statement = prepareStatement(sql);
    if (statement.reader) return statement.raw().all(params);
    statement.run(params);
    return [];
  };
  const executeInTransaction = sqlite.transaction((batch) => batch.map(execute));
  return { sqlite, prepareStatement, executeBatch: async (batch) => executeInTransaction(batch) };
}
