/** The library's schema. Its version is the number of migrations applied; a released one is never edited. */
import type { Database } from '../sql';

const MIGRATIONS = [
  `CREATE TABLE charts (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT NOT NULL,
    localDate TEXT NOT NULL,
    localTime TEXT NOT NULL,
    timeKnown INTEGER NOT NULL,
    oldStyle INTEGER NOT NULL,
    tzOffsetAstro REAL NOT NULL,
    dst INTEGER NOT NULL,
    tzCorrectionSeconds INTEGER NOT NULL,
    dstCorrectionSeconds INTEGER NOT NULL,
    timezoneId TEXT,
    placeName TEXT NOT NULL,
    latitude REAL NOT NULL,
    longitude REAL NOT NULL,
    houseSystem TEXT NOT NULL,
    zodiacMode TEXT NOT NULL,
    tags TEXT NOT NULL,
    rating TEXT,
    createdAt REAL NOT NULL,
    updatedAt REAL NOT NULL,
    sortName TEXT NOT NULL,
    tagKeys TEXT NOT NULL,
    searchText TEXT NOT NULL,
    notes TEXT NOT NULL
  );
  CREATE INDEX chartsByName ON charts (sortName);
  CREATE INDEX chartsByBirth ON charts (localDate, localTime);
  CREATE INDEX chartsByChange ON charts (updatedAt);
  CREATE INDEX chartsByTags ON charts (tags) WHERE tags <> '[]';
  CREATE TABLE places (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT NOT NULL,
    latitude REAL NOT NULL,
    longitude REAL NOT NULL,
    tzOffsetAstro REAL NOT NULL,
    dst INTEGER NOT NULL,
    timezoneId TEXT,
    source TEXT NOT NULL,
    createdAt REAL NOT NULL,
    updatedAt REAL NOT NULL,
    sortName TEXT NOT NULL
  );`,
];

/** The database was written by a later release. It is left untouched. */
export class NewerDatabaseError extends Error {}

export function migrate(database: Database, migrations: string[] = MIGRATIONS): Promise<void> {
  return database.write(async (sql) => {
    const [{ user_version: version }] = await sql.getAllAsync<{ user_version: number }>(
      'PRAGMA user_version',
      [],
    );
    if (version > migrations.length) throw new NewerDatabaseError(`Database version ${version}`);
    if (version === migrations.length) return;
    await sql.execAsync(`${migrations.slice(version).join(';')}; PRAGMA user_version = ${migrations.length}`);
  });
}
