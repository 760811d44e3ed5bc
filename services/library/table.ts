/** Reads and writes records in a table whose columns mirror their fields. */
import type * as z from 'zod/mini';

import { chunks } from '@/core/collections';

import { checkIn, type Job } from '../async';
import type { SqlConnection, SqlValue } from '../sql';

export type Row = Record<string, SqlValue>;

export interface Table<Stored> {
  name: string;
  schema: z.ZodMiniType<Stored> & { shape: object };
  /** Columns kept only for searching and sorting. */
  derived: Record<string, (record: Stored) => string>;
  /** The fields that SQLite has no type for. */
  revive(row: Row): Partial<Record<keyof Stored, unknown>>;
}

export interface Found<Stored> {
  records: Stored[];
  /** Rows that break the record's rules. They stay in the database. */
  unreadable: number;
}

/** Well under SQLite's limit of 32,766 parameters. */
const ROWS_PER_STATEMENT = 250;

function toSqlValue(value: unknown): SqlValue {
  if (typeof value === 'boolean') return Number(value);
  return Array.isArray(value) ? JSON.stringify(value) : ((value as SqlValue | undefined) ?? null);
}

export async function select<Stored>(
  sql: SqlConnection,
  table: Table<Stored>,
  clauses: string,
  params: SqlValue[] = [],
): Promise<Found<Stored>> {
  const rows = await sql.getAllAsync<Row>(
    `SELECT ${Object.keys(table.schema.shape).join()} FROM ${table.name} ${clauses}`,
    params,
  );
  const records = rows.flatMap(
    (row) => table.schema.safeParse({ ...row, ...table.revive(row) }).data ?? [],
  ) as Stored[];
  return { records, unreadable: rows.length - records.length };
}

/** Inserts each record, or replaces the one with its id. A record that could not be read back is refused. */
export async function store<Stored>(
  sql: SqlConnection,
  table: Table<Stored>,
  records: readonly Stored[],
  job: Job = {},
): Promise<void> {
  const fields = Object.keys(table.schema.shape) as (keyof Stored & string)[];
  const columns = [...fields, ...Object.keys(table.derived)];
  const derivations = Object.values(table.derived);
  const tuple = `(${columns.map(() => '?').join()})`;

  let stored = 0;
  for (const batch of chunks(records, ROWS_PER_STATEMENT)) {
    const params = batch
      .map((record) => table.schema.parse(record))
      .flatMap((record) => [
        ...fields.map((field) => toSqlValue(record[field])),
        ...derivations.map((derive) => derive(record)),
      ]);
    await sql.runAsync(
      `INSERT OR REPLACE INTO ${table.name} (${columns.join()}) VALUES ${batch.map(() => tuple).join()}`,
      params,
    );
    stored += batch.length;
    checkIn(job, stored / records.length);
  }
}

export async function remove<Stored>(sql: SqlConnection, table: Table<Stored>, id: string): Promise<void> {
  await sql.runAsync(`DELETE FROM ${table.name} WHERE id = ?`, [id]);
}
