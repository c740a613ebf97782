// Devices have no migrations directory to read, so the statements ship as one JSON module.
import { writeFileSync } from "node:fs";
import { readMigrationFiles } from "drizzle-orm/migrator";

const migrations = readMigrationFiles({ migrationsFolder: "migrations" }).map(({ sql }) =>
  sql.map((statement) => statement.trim()),
);
writeFileSync("src/database/migrations.json", JSON.stringify(migrations, null, 2));
