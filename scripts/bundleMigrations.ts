// Collects the SQL files that drizzle-kit generated into one JSON module that Metro and Node can import.
import { writeFileSync } from 'node:fs';

import { readMigrationFiles } from 'drizzle-orm/migrator';

const MIGRATIONS_DIRECTORY = 'src/db/migrations';

const migrations = readMigrationFiles({ migrationsFolder: MIGRATIONS_DIRECTORY }).map((migration) =>
  migration.sql.map((statement) => statement.trim()),
);
writeFileSync(`${MIGRATIONS_DIRECTORY}/statements.json`, `${JSON.stringify(migrations, null, 2)}\n`);
