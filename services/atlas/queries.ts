/** The atlas's SQL. Names are compared by range and by equality, so `%`, `_` and quotes are only ever text. */
import type { AtlasPlace } from '@/core/atlas/place';
import { MAX_RESULTS } from '@/core/atlas/query';
import type { Match } from '@/core/atlas/ranking';
import type { Region } from '@/core/atlas/regions';
import { groupBy } from '@/core/collections';
import { cosDeg } from '@/core/math/angles';
import { type Coordinates, KM_PER_DEG } from '@/core/math/globe';

import type { SqlConnection, SqlValue } from '../sql';

type MatchRow = Pick<Match, 'rank' | 'population' | 'regionId'> & { own: number };

const MATCH_COLUMNS = ['rank', 'population', 'regionId', 'own'] as const;
const PLACE_COLUMNS = [
  'id',
  'name',
  'asciiName',
  'admin1',
  'county',
  'country',
  'countryCode',
  'latitude',
  'longitude',
  'timezoneId',
  'population',
] as const;
const HIGHEST_CHARACTER = '\u{10ffff}';

/** All the rows come back as one JSON text, which crosses from SQLite far faster than their cells do. */
async function rowsOf<Row>(
  sql: SqlConnection,
  columns: readonly (keyof Row & string)[],
  query: string,
  params: SqlValue[],
): Promise<Row[]> {
  const fields = columns.map((column) => `'${column}', ${column}`).join();
  const [{ json }] = await sql.getAllAsync<{ json: string }>(
    `SELECT json_group_array(json_object(${fields})) AS json FROM (${query})`,
    params,
  );
  return JSON.parse(json) as Row[];
}

export function allRegions(sql: SqlConnection): Promise<Region[]> {
  return rowsOf<Region>(sql, ['id', 'terms'], 'SELECT * FROM region', []);
}

/** The places that have each key as a whole name. */
export async function wholeMatches(sql: SqlConnection, keys: string[]): Promise<Map<string, Match[]>> {
  const rows = await rowsOf<MatchRow & { value: string }>(
    sql,
    [...MATCH_COLUMNS, 'value'],
    `SELECT value, rank, population, regionId, 1 AS own FROM json_each(?1) CROSS JOIN place ON asciiName = value
     UNION ALL
     SELECT value, rank, population, place.regionId, own FROM json_each(?1)
       CROSS JOIN searchKey ON own IN (0, 1) AND searchKey.key = value CROSS JOIN place USING (rank)`,
    [JSON.stringify(keys)],
  );
  return groupBy(
    rows.map((row) => ({ ...row, own: row.own === 1, whole: true })),
    (row) => row.value,
  );
}

/** The largest places whose own name starts with the key, and the largest with such an alternate. */
export async function prefixMatches(
  sql: SqlConnection,
  key: string,
  regions: Region[] | null,
): Promise<Match[]> {
  const inRegions = regions ? 'AND regionId IN (SELECT value FROM json_each(?3))' : '';
  // The plus stops SQLite from walking the whole table in rank order in place of the index.
  const largest = (own: number, source: string, column: string): string =>
    `SELECT * FROM (SELECT DISTINCT rank, ${own} AS own FROM ${source} AND ${column} >= ?1 AND ${column} < ?2 ${inRegions}
       ORDER BY +rank LIMIT ${MAX_RESULTS})`;
  const parts = [
    largest(1, 'place WHERE true', 'asciiName'),
    ...[0, 1].map((own) => largest(own, `searchKey WHERE searchKey.own = ${own}`, 'key')),
  ];
  const rows = await rowsOf<MatchRow>(
    sql,
    MATCH_COLUMNS,
    `SELECT * FROM (${parts.join(' UNION ALL ')}) CROSS JOIN place USING (rank)`,
    [key, key + HIGHEST_CHARACTER, ...(regions ? [JSON.stringify(regions.map(({ id }) => id))] : [])],
  );
  return rows.map((row) => ({ ...row, own: row.own === 1, whole: false }));
}

export async function placesByRank(sql: SqlConnection, ranks: number[]): Promise<Map<number, AtlasPlace>> {
  const query = 'SELECT * FROM places WHERE rank IN (SELECT value FROM json_each(?))';
  const rows = await rowsOf<AtlasPlace & { rank: number }>(sql, [...PLACE_COLUMNS, 'rank'], query, [
    JSON.stringify(ranks),
  ]);
  return new Map(rows.map(({ rank, ...place }) => [rank, place]));
}

export async function nearestPlace(
  sql: SqlConnection,
  { latitude, longitude }: Coordinates,
  withinKm: number,
): Promise<AtlasPlace | null> {
  const distance2 = '(latitudeE5 - ?1) * (latitudeE5 - ?1) + (longitudeE5 - ?2) * (longitudeE5 - ?2) * ?3';
  const query = `SELECT * FROM places WHERE rank =
    (SELECT rank FROM place WHERE abs(latitudeE5 - ?1) < ?4 AND ${distance2} < ?4 * ?4 ORDER BY ${distance2} LIMIT 1)`;
  const params = [latitude * 1e5, longitude * 1e5, cosDeg(latitude) ** 2, (withinKm / KM_PER_DEG) * 1e5];
  return (await rowsOf<AtlasPlace>(sql, PLACE_COLUMNS, query, params))[0] ?? null;
}
