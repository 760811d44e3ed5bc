/** The part of an expo-sqlite database that the app uses. */

export type SqlValue = string | number | null;

export interface SqlConnection {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, params: SqlValue[]): Promise<unknown>;
  getAllAsync<Row>(sql: string, params: SqlValue[]): Promise<Row[]>;
}

type Task<Result> = (sql: SqlConnection) => Promise<Result>;

export interface Database {
  read<Result>(task: Task<Result>): Promise<Result>;
  /** All of the task's changes are kept, or none. */
  write<Result>(task: Task<Result>): Promise<Result>;
}

/** Runs tasks one after another: on a single connection, any other statement would join an open transaction. */
export function takingTurns(sql: SqlConnection): Database {
  let last: Promise<unknown> = Promise.resolve();
  const read: Database['read'] = (task) => {
    const result = last.then(() => task(sql));
    last = result.catch(() => undefined);
    return result;
  };
  return {
    read,
    write: (task) =>
      read(async () => {
        await sql.execAsync('BEGIN IMMEDIATE');
        try {
          const result = await task(sql);
          await sql.execAsync('COMMIT');
          return result;
        } catch (error) {
          // After some errors, such as a full disk, SQLite has already rolled back.
          await sql.execAsync('ROLLBACK').catch(() => undefined);
          throw error;
        }
      }),
  };
}
