/** The bundled world atlas. */
import type { AtlasPlace, PlaceMatches } from '@/core/atlas/place';
import {
  isSearchable,
  MAX_RESULTS,
  placeKey,
  prefixKeys,
  type Reading,
  readingsOf,
} from '@/core/atlas/query';
import { inOrder, type Match, type RankedMatch, withTiers } from '@/core/atlas/ranking';
import { type Narrowed, narrowing, type Region } from '@/core/atlas/regions';
import { unique } from '@/core/collections';
import type { Coordinates } from '@/core/math/globe';
import { NEAR_KM } from '@/core/zones/doubts';

import { once } from '../async';
import type { SqlConnection } from '../sql';
import { allRegions, nearestPlace, placesByRank, prefixMatches, wholeMatches } from './queries';

export interface Atlas {
  /** Up to 50 places for what has been typed so far. Even an empty query opens the atlas. */
  search(query: string): Promise<AtlasPlace[]>;
  /** What each finished name means, as an import needs. */
  resolve(names: string[]): Promise<PlaceMatches[]>;
  /** Null when no place lies within 25 km. */
  nearest(point: Coordinates): Promise<AtlasPlace | null>;
}

interface OpenAtlas {
  sql: SqlConnection;
  regions: Region[];
  /** Shared by all the batches of an import. */
  narrowFinished(qualifiers: string[]): Narrowed;
}

interface Candidates {
  matches: RankedMatch[];
  loose: boolean;
}

/** `isTyping` lets the end of a name, or of a region, still be missing. */
async function find(
  { sql, regions, narrowFinished }: OpenAtlas,
  queries: string[],
  isTyping: boolean,
): Promise<PlaceMatches[]> {
  const readings = queries.map(readingsOf);
  const wholes = await wholeMatches(sql, unique(readings.flat().map(({ name }) => placeKey(name))));
  const narrow = isTyping ? narrowing(regions, true) : narrowFinished;

  const candidatesOf = async ({ name, qualifiers, marked }: Reading): Promise<Candidates> => {
    let matches: Match[] = wholes.get(placeKey(name)) ?? [];
    const takesPrefixes = isTyping && (marked || qualifiers.length === 0);
    let within: Narrowed | undefined;
    if (qualifiers.length > 0 && (takesPrefixes || matches.length > 0)) {
      within = narrow(qualifiers);
      const allowed = within.loose && !marked ? [] : within.regions;
      matches = matches.filter(({ regionId }) => allowed.some(({ id }) => id === regionId));
    }
    for (const key of takesPrefixes ? prefixKeys(name) : [])
      matches = matches.concat(await prefixMatches(sql, key, within?.regions ?? null));
    return { matches: withTiers(matches, marked || !isTyping), loose: within?.loose ?? false };
  };
  const bestOf = (all: Candidates[]): Candidates => {
    const strict = all.filter(({ loose }) => !loose).flatMap(({ matches }) => matches);
    const matches = strict.length > 0 ? strict : all.flatMap((candidates) => candidates.matches);
    return { matches: inOrder(matches).slice(0, MAX_RESULTS), loose: strict.length === 0 };
  };

  const found = await Promise.all(
    readings.map(async (own) => bestOf(await Promise.all(own.map(candidatesOf)))),
  );
  const places = await placesByRank(
    sql,
    unique(found.flatMap(({ matches }) => matches.map(({ rank }) => rank))),
  );
  return found.map(({ matches, loose }) => ({
    places: matches.flatMap(({ rank }) => places.get(rank) ?? []),
    loose,
  }));
}

/** The file is opened on first use, so it never delays the first screen. */
export function sqliteAtlas(connect: () => Promise<SqlConnection>): Atlas {
  const open = once(async (): Promise<OpenAtlas> => {
    const sql = await connect();
    await sql.execAsync('PRAGMA query_only = true');
    const regions = await allRegions(sql);
    return { sql, regions, narrowFinished: narrowing(regions, false) };
  });
  return {
    async search(query) {
      const atlas = await open();
      return isSearchable(query) ? (await find(atlas, [query], true))[0].places : [];
    },
    resolve: async (names) => find(await open(), names, false),
    nearest: async (point) => nearestPlace((await open()).sql, point, NEAR_KM),
  };
}
