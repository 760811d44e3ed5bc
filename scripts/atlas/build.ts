/** Writes assets/data/atlas.db. */
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import initSqlJs, { type Database, type SqlValue } from 'sql.js';

import { placeKey } from '@/core/atlas/query';
import { groupBy, unique, uniqueBy } from '@/core/collections';

import { writeAsset } from '../assets';
import { readPlaces, type SourcePlace } from './places';
import { locate } from './regions';

/** In ASCII, a name in lower case is a machine's transliteration, and one in capitals an airport's code. */
function isRealName(name: string): boolean {
  return name === 'NYC' || !/^[ -~]*$/.test(name) || !(/^[a-z]/.test(name) || name === name.toUpperCase());
}

function keyRows(place: SourcePlace, rank: number, regionId: SqlValue): SqlValue[][] {
  const own = [place.name, place.asciiName].map(placeKey);
  return unique([...own, ...place.alternateNames.filter(isRealName).map(placeKey)])
    .filter((key) => key !== '' && key !== place.asciiName.toLowerCase())
    .map((key) => [key, rank, Number(own.includes(key)), regionId]);
}

function insert(database: Database, table: string, rows: SqlValue[][]): void {
  const statement = database.prepare(`INSERT INTO ${table} VALUES (${rows[0].map(() => '?').join()})`);
  for (const row of rows) statement.run(row);
  statement.free();
}

function fill(database: Database): void {
  const places = readPlaces().map((place) => ({ ...place, ...locate(place) }));
  const regions = uniqueBy(places, ({ region }) => region.terms).map(({ region }) => region);
  const regionIds = new Map(regions.map(({ terms }, id) => [terms, id]));
  const placeRegions = places.map(({ region }) => regionIds.get(region.terms) ?? null);
  const zones = unique(places.map((place) => place.timezoneId));
  const namesakes = groupBy(places, (place) => place.name + place.region.terms);

  const placeRows = places.map((place, index) => [
    index + 1,
    place.id,
    place.population,
    placeRegions[index],
    zones.indexOf(place.timezoneId),
    Math.round(place.latitude * 1e5),
    Math.round(place.longitude * 1e5),
    place.asciiName,
    place.name === place.asciiName ? null : place.name,
    namesakes.get(place.name + place.region.terms)?.length === 1 ? null : place.county,
  ]);
  const tables = {
    region: regions.map(({ countryCode, country, admin1, terms }, id) => [
      id,
      countryCode,
      country,
      admin1,
      terms,
    ]),
    zone: zones.map((timezoneId, id) => [id, timezoneId]),
    place: placeRows,
    searchKey: places.flatMap((place, index) => keyRows(place, index + 1, placeRegions[index])),
  };
  for (const [table, rows] of Object.entries(tables)) insert(database, table, rows);
  console.log(
    `${places.length} places, ${places.filter(({ region }) => !region.admin1).length} with no region`,
  );
}

void initSqlJs().then((sqlite) => {
  const database = new sqlite.Database();
  database.exec(`${readFileSync(join(__dirname, 'schema.sql'), 'utf8')} BEGIN;`);
  fill(database);
  database.exec('COMMIT; VACUUM;');
  writeAsset('data/atlas.db', database.export());
});
