/** The user's charts and places, in one SQLite database. */
import type { Chart } from '@/core/records/chart';
import type { Stamp } from '@/core/records/fields';
import type { PersonalPlace } from '@/core/records/place';

import type { Job } from '../async';
import { type SqlConnection, takingTurns } from '../sql';
import { CHARTS, type ChartStore, chartStore } from './charts';
import { migrate } from './migrations';
import { PLACES, type PlaceStore, placeStore } from './places';
import { select, store, type Table } from './table';

export interface MergeCounts {
  added: number;
  updated: number;
  /** Already here, and no older than the incoming one. */
  kept: number;
}

export interface MergeResult {
  charts: MergeCounts;
  places: MergeCounts;
}

export interface Library {
  charts: ChartStore;
  places: PlaceStore;
  /** In one transaction. */
  addCharts(charts: readonly Chart[], job?: Job): Promise<void>;
  /** By id, in one transaction: the newer edit wins, and nothing is deleted. */
  merge(incoming: { charts: Chart[]; places: PersonalPlace[] }): Promise<MergeResult>;
}

/** A row that cannot be read counts as missing, so that a restore repairs it. */
async function mergeInto<Stored extends Stamp>(
  sql: SqlConnection,
  table: Table<Stored>,
  incoming: Stored[],
): Promise<MergeCounts> {
  const editedAt = new Map(
    (await select(sql, table, '')).records.map(({ id, updatedAt }) => [id, updatedAt]),
  );
  const newer = incoming.filter(({ id, updatedAt }) => updatedAt > (editedAt.get(id) ?? -Infinity));
  await store(sql, table, newer);
  const updated = newer.filter(({ id }) => editedAt.has(id)).length;
  return { added: newer.length - updated, updated, kept: incoming.length - newer.length };
}

export async function openLibrary(connection: SqlConnection): Promise<Library> {
  // Large pages and a 32 MB cache let a search read thousands of charts in few trips to the disk.
  await connection.execAsync('PRAGMA page_size = 32768; PRAGMA cache_size = -32768');
  const database = takingTurns(connection);
  await migrate(database);
  return {
    charts: chartStore(database),
    places: placeStore(database),
    addCharts: (charts, job) => database.write((sql) => store(sql, CHARTS, charts, job)),
    merge: ({ charts, places }) =>
      database.write(async (sql) => ({
        charts: await mergeInto(sql, CHARTS, charts),
        places: await mergeInto(sql, PLACES, places),
      })),
  };
}
