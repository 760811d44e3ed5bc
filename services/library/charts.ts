import { uniqueBy } from '@/core/collections';
import { type Chart, chartSchema, type ChartView } from '@/core/records/chart';
import type { ChartOrder } from '@/core/records/settings';
import { foldLetters } from '@/core/text/fold';
import { parseJson } from '@/core/text/json';

import type { Database } from '../sql';
import { type Found, remove, select, store, type Table } from './table';

export interface ChartFilter {
  /** Every word must be in the name, the place or the notes, whatever its case and accents. */
  search?: string;
  tag?: string;
  order?: ChartOrder;
}

export interface ChartStore {
  list(filter?: ChartFilter, page?: { offset: number; limit: number }): Promise<Found<Chart>>;
  get(id: string): Promise<Chart | null>;
  count(): Promise<number>;
  tags(): Promise<string[]>;
  save(chart: Chart): Promise<void>;
  /** Not an edit: `updatedAt` stays as it is. */
  saveView(id: string, view: ChartView): Promise<void>;
  remove(id: string): Promise<void>;
}

const ORDERS: Record<ChartOrder, string> = {
  name: 'sortName',
  birth: 'localDate, localTime',
  changed: 'updatedAt DESC',
};
const MOST_SEARCH_WORDS = 20;

function tagKey(tag: string): string {
  return `\n${foldLetters(tag)}\n`;
}

export const CHARTS: Table<Chart> = {
  name: 'charts',
  schema: chartSchema,
  derived: {
    sortName: ({ name }) => foldLetters(name),
    tagKeys: ({ tags }) => tags.map(tagKey).join(''),
    searchText: ({ name, placeName, notes }) => [name, placeName, notes].map(foldLetters).join('\n'),
  },
  revive: (row) => ({
    timeKnown: row.timeKnown === 1,
    oldStyle: row.oldStyle === 1,
    dst: row.dst === 1,
    timezoneId: row.timezoneId ?? undefined,
    rating: row.rating ?? undefined,
    tags: parseJson(String(row.tags)),
  }),
};

export function chartStore({ read, write }: Database): ChartStore {
  return {
    list({ search = '', tag, order = 'name' } = {}, { offset, limit } = { offset: 0, limit: -1 }) {
      const words = foldLetters(search).split(/\s+/).filter(Boolean).slice(0, MOST_SEARCH_WORDS);
      const needles = [
        ...words.map((word) => ['searchText', word]),
        ...(tag ? [['tagKeys', tagKey(tag)]] : []),
      ];
      const where = needles.map(([column]) => `instr(${column}, ?)`).join(' AND ') || 'true';
      const params = [...needles.map(([, needle]) => needle), limit, offset];
      return read((sql) =>
        select(sql, CHARTS, `WHERE ${where} ORDER BY ${ORDERS[order]} LIMIT ? OFFSET ?`, params),
      );
    },
    get: (id) => read(async (sql) => (await select(sql, CHARTS, 'WHERE id = ?', [id])).records[0] ?? null),
    count: () =>
      read(
        async (sql) =>
          (await sql.getAllAsync<{ count: number }>('SELECT count(*) AS count FROM charts', []))[0].count,
      ),
    async tags() {
      const rows = await read((sql) =>
        sql.getAllAsync<{ tags: string }>("SELECT DISTINCT tags FROM charts WHERE tags <> '[]'", []),
      );
      const tags = rows.flatMap((row) => chartSchema.shape.tags.safeParse(parseJson(row.tags)).data ?? []);
      return uniqueBy(tags, tagKey).sort((a, b) => (tagKey(a) < tagKey(b) ? -1 : 1));
    },
    save: (chart) => write((sql) => store(sql, CHARTS, [chart])),
    async saveView(id, { houseSystem, zodiacMode }) {
      await write((sql) =>
        sql.runAsync('UPDATE charts SET houseSystem = ?, zodiacMode = ? WHERE id = ?', [
          houseSystem,
          zodiacMode,
          id,
        ]),
      );
    },
    remove: (id) => write((sql) => remove(sql, CHARTS, id)),
  };
}
