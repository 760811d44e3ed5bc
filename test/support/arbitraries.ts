/** Generators for the property tests. Every run uses the same seed. */
import fc from 'fast-check';

import { HOUSE_SYSTEMS } from '@/core/houses/houses';
import { RODDEN_RATINGS } from '@/core/records/chart';
import { clockFromOffsets } from '@/core/time/clock';

fc.configureGlobal({ seed: 1962, numRuns: 200 });

export { fc };

export const degrees = (min, max) =>
  fc.integer({ min: min * 1e5, max: max * 1e5 }).map((steps) => steps / 1e5);
export const anyPlace = fc.record({ latitude: degrees(-90, 90), longitude: degrees(-180, 180) });

/** A UT in the accepted years, as an ISO string. */
export const anyUt = fc
  .noBias(fc.integer({ min: Date.UTC(1800, 0, 2) / 1000, max: Date.UTC(2399, 11, 30) / 1000 }))
  .map((seconds) => new Date(seconds * 1000).toISOString());

const words = (maxLength) =>
  fc
    .oneof(
      fc.string({ unit: 'grapheme-composite', minLength: 1, maxLength }),
      fc.string({ minLength: 1, maxLength }),
      fc.constantFrom(
        '=1+1',
        "'=quoted",
        '+44 Club',
        '@home',
        "O'Neil, Zoë",
        '"; DROP TABLE charts; --',
        '#A93:x',
      ),
    )
    .map((text) => text.trim())
    .filter((text) => /[^\s*\ufffd]/.test(text) && !text.includes('\ufffd'));

const stamp = { id: fc.uuid(), createdAt: fc.nat(), updatedAt: fc.integer({ min: 0, max: 2e12 }) };

/** Quarter-hour zones, local and legal mean times, and every kind of DST. */
export const anyChart = fc
  .record({
    ...stamp,
    name: words(60),
    ut: anyUt,
    place: anyPlace,
    placeName: words(30),
    timeKnown: fc.boolean(),
    oldStyle: fc.boolean(),
    standard: fc.oneof(
      fc.integer({ min: -48, max: 56 }).map((quarters) => 900 * quarters),
      fc.constantFrom('localMean', 561, -1521, 53_921),
    ),
    saving: fc.constantFrom(0, 0, 3600, 7200, 1800, 1200),
    houseSystem: fc.constantFrom(...HOUSE_SYSTEMS),
    zodiacMode: fc.constantFrom('tropical-geocentric', 'sidereal'),
    notes: fc.array(words(20), { maxLength: 3 }).map((lines) => lines.join('\n')),
    tags: fc.subarray(['Family', 'Clients', 'Événement']),
    rating: fc.constantFrom(undefined, ...RODDEN_RATINGS),
    timezoneId: fc.constantFrom(undefined, 'Europe/Paris'),
  })
  .map(({ ut, place, standard, saving, ...rest }) => ({
    ...rest,
    ...place,
    ...clockFromOffsets(standard === 'localMean' ? Math.round(place.longitude * 240) : standard, saving),
    localDate: ut.slice(0, 10),
    localTime: rest.timeKnown ? ut.slice(11, 19) : '12:00:00',
  }));

export const anyPersonalPlace = fc.record(
  {
    ...stamp,
    name: words(60),
    latitude: degrees(-90, 90),
    longitude: degrees(-180, 180),
    tzOffsetAstro: fc.integer({ min: -56, max: 56 }).map((quarters) => quarters / 4),
    dst: fc.boolean(),
    timezoneId: fc.constantFrom(undefined, 'Asia/Tokyo'),
    source: fc.constantFrom('atlas', 'gps', 'map', 'manual'),
  },
  { noNullPrototype: true },
);
