/** Real SQLite in Node, behind the same calls as expo-sqlite. */
import initSqlJs from 'sql.js';

import type { SqlConnection, SqlValue } from '@/services/sql';

export interface NodeConnection extends SqlConnection {
  export(): Uint8Array;
}

export async function connectInMemory(bytes?: Uint8Array): Promise<NodeConnection> {
  const database = new (await initSqlJs()).Database(bytes);
  return {
    async execAsync(sql) {
      database.exec(sql);
    },
    runAsync: async (sql, params) => database.run(sql, params),
    async getAllAsync<Row>(sql: string, params: SqlValue[]) {
      const [{ columns, values } = { columns: [], values: [] }] = database.exec(sql, params);
      return values.map((cells) => Object.fromEntries(cells.map((cell, i) => [columns[i], cell])) as Row);
    },
    export: () => database.export(),
  };
}
