import { fillPlaceholders, is, SQL, sql, type Query } from "drizzle-orm";
import { SQLiteAsyncDialect } from "drizzle-orm/sqlite-core";
import type { SqlStatement, SqlValue } from "../api";

export const CASING = { casing: "snake_case" } as const;

export type WriteQuery = SQL | { toSQL(): Query };

/** Building a statement costs drizzle more than SQLite needs to run it, so bulk writes reuse theirs. */
export class StatementCache {
  readonly #dialect = new SQLiteAsyncDialect(CASING);
  readonly #templates = new Map<string, SqlStatement>();

  compile(query: WriteQuery): SqlStatement {
    const { sql: text, params } =
      "toSQL" in query ? query.toSQL() : this.#dialect.sqlToQuery(query);
    return { sql: text, params: params as SqlValue[] };
  }

  /** `build` may receive placeholders, so it must only pass its values on, never read them. */
  compileOnce<Values extends object>(
    name: string,
    values: Values,
    build: (values: Values) => WriteQuery,
  ): SqlStatement {
    const entries = Object.entries(values).filter(([, value]) => value !== undefined);
    if (entries.some(([, value]) => is(value, SQL))) return this.compile(build(values));
    // Nulls are part of the template: a column would encode a placeholder's null as a value.
    const key = `${name}:${entries.map(([field, value]) => (value === null ? `!${field}` : field))}`;
    let template = this.#templates.get(key);
    if (!template) {
      const placeholders = entries.map(([field, value]) => [
        field,
        value === null ? null : sql.placeholder(field),
      ]);
      template = this.compile(build(Object.fromEntries(placeholders) as Values));
      this.#templates.set(key, template);
    }
    const params = fillPlaceholders(template.params, values as Record<string, unknown>);
    return { sql: template.sql, params: params as SqlValue[] };
  }
}
