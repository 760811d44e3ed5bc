/** Writes assets/data/zones.tzjson from tzdata.zi, zone.tab and the atlas's places. */
import { groupBy, unique } from '@/core/collections';
import {
  type CellGroup,
  cellOf,
  encodePoint,
  type ZoneData,
  type ZoneTableData,
} from '@/core/zones/tableFormat';

import { writeAsset } from '../assets';
import { compileZone } from './compile';
import { readZoneCities, readZoneSource, type ZoneLine } from './source';
import { readPlaces, type SourcePlace } from '../atlas/places';

const COVERED_SHARE = 0.95;

const { version, zones, links } = readZoneSource();
const cities = readZoneCities();
const places = readPlaces();
const countries = [...groupBy(places, (place) => place.countryCode)];

function zoneData(timezoneId: string, lines: ZoneLine[]): ZoneData {
  const [first, ...later] = compileZone(lines);
  const steps = later.map(({ fromUnixSeconds, kind }, i) =>
    JSON.stringify([fromUnixSeconds - (later[i - 1]?.fromUnixSeconds ?? 0), ...kind]),
  );
  const distinct = unique(steps);
  const covers = (own: SourcePlace[]): boolean =>
    own.filter((place) => place.timezoneId === timezoneId).length >= COVERED_SHARE * own.length;
  return {
    city: cities.get(timezoneId),
    coveredCountries: countries.filter(([, own]) => covers(own)).map(([countryCode]) => countryCode),
    firstKind: first.kind,
    changes: distinct.map((step) => JSON.parse(step) as ZoneData['changes'][number]),
    history: steps.map((step) => distinct.indexOf(step)),
  };
}

function cellGroups(inCell: SourcePlace[]): CellGroup[] {
  return [...groupBy(inCell, (place) => place.timezoneId + place.countryCode).values()].map((group) => [
    group[0].timezoneId,
    group[0].countryCode,
    unique(group.map(encodePoint)).join(''),
  ]);
}

const stray = places.find((place) => !zones.has(links[place.timezoneId] ?? place.timezoneId));
if (stray) throw new Error(`tzdata.zi has no zone ${stray.timezoneId}, which ${stray.name} needs.`);

const table: ZoneTableData = {
  version,
  links,
  zones: Object.fromEntries(
    [...zones].map(([timezoneId, lines]) => [timezoneId, zoneData(timezoneId, lines)]),
  ),
  cells: Object.fromEntries([...groupBy(places, cellOf)].map(([cell, inCell]) => [cell, cellGroups(inCell)])),
};
writeAsset('data/zones.tzjson', JSON.stringify(table));
