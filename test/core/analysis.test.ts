import { BROAD_ORBS } from '@/core/aspects/orbs';
import { DEFAULT_BODIES, PLANETS } from '@/core/chart/points';
import { groupBy } from '@/core/collections';
import { sectOf, talliesOf } from '@/core/study/balance';
import { isOutOfBounds, parallelsOf } from '@/core/study/declinations';
import { dignitiesOf, lordsOf } from '@/core/study/dignities';
import { findPatterns } from '@/core/study/patterns';
import { dispositorChain, finalDispositor, interceptedSigns, mutualReceptions } from '@/core/study/rulers';
import { sensitivityOf } from '@/core/study/sensitivity';
import { ephemeris } from '@/dev/node/bundledData';

import { LONDON, TEST_UT } from '../support/charts';
import { at, castAt, expectLongitude, longitudeOf } from '../support/reference';

const planetsAt = (...longitudes) =>
  longitudes.map((longitude, index) => ({ body: PLANETS[index], longitude, speed: 1 }));

describe('dignities against published values', () => {
  const degrees = Array.from({ length: 360 }, (_, degree) => lordsOf(degree + 0.5));

  test('each planet’s Egyptian terms add up to the total that Ptolemy gives it', () => {
    const totals = [...groupBy(degrees, ({ term }) => term)].map(([planet, held]) => [planet, held.length]);
    expect(Object.fromEntries(totals)).toEqual({ saturn: 57, jupiter: 79, mars: 66, venus: 82, mercury: 76 });
  });

  test('each sign’s first and last terms', () => {
    const lordsAt = (degree) =>
      Array.from({ length: 12 }, (_, sign) => degrees[30 * sign + degree].term).join(' ');
    expect(lordsAt(0)).toBe(
      'jupiter venus mercury mars jupiter mercury saturn mars jupiter mercury mercury venus',
    );
    expect(lordsAt(29)).toBe('saturn mars saturn saturn mars saturn mars saturn mars mars saturn saturn');
  });

  test.each([
    ['sun', '19° Aries', 'day', ['exaltation', 'triplicity', 'face']],
    ['sun', '19° Aries', 'night', ['exaltation', 'face']],
    ['mercury', '3° Virgo', 'day', ['domicile', 'exaltation', 'term']],
    ['mercury', '17° Pisces', 'day', ['term', 'detriment', 'fall']],
    ['mars', '28° Capricorn', null, ['exaltation', 'triplicity', 'term']],
    ['mars', '25° Pisces', 'night', ['triplicity', 'term', 'face']],
    ['venus', '27° Pisces', 'day', ['exaltation', 'triplicity']],
    ['moon', '3° Scorpio', 'day', ['triplicity', 'fall']],
    ['saturn', '5° Leo', 'day', ['triplicity', 'face', 'detriment']],
    ['jupiter', '6° Aries', 'day', []],
  ])('%s at %s by %s', (planet, place, sect, held) =>
    expect(dignitiesOf(planet, longitudeOf(place), sect)).toEqual(held),
  );
});

test('the 1962 chart is a night chart with seven planets in Aquarius, most below the horizon', () => {
  const chart = castAt('1962-02-05T00:10Z');
  const counts = talliesOf(chart).flatMap(({ groups }) =>
    groups.map(({ group, bodies }) => [group, bodies.length]),
  );
  expect(Object.fromEntries(counts)).toEqual({
    fire: 1,
    earth: 1,
    air: 7,
    water: 1,
    cardinal: 0,
    fixed: 9,
    mutable: 1,
    positive: 8,
    negative: 2,
    above: 2,
    below: 8,
    east: 5,
    west: 5,
  });
  expect([sectOf(chart).sect, sectOf(castAt(TEST_UT)).sect, sectOf(castAt(TEST_UT, null))]).toEqual([
    'night',
    'day',
    null,
  ]);
  expect(finalDispositor(chart, 'traditional')).toBe('saturn');
  expect(dispositorChain(chart, 'neptune', 'traditional')).toEqual(['neptune', 'mars', 'saturn']);
  expect([finalDispositor(chart, 'modern'), mutualReceptions(chart, 'modern')]).toEqual([
    undefined,
    [['sun', 'uranus']],
  ]);
});

test('a sign with no cusp is intercepted', () => {
  const cusps = [25, 65, 85, 100, 125, 160, 205, 245, 265, 280, 305, 340];
  expect(interceptedSigns(cusps)).toEqual([
    { sign: 'taurus', house: 1 },
    { sign: 'scorpio', house: 7 },
  ]);
});

test('parallels and bounds', () => {
  const positions = [23.45, 23.9, -23, 10].map((declination, index) => ({
    body: PLANETS[index],
    declination,
  }));
  expect(
    parallelsOf(positions)
      .map(({ a, b, kind }) => `${a.body} ${kind} ${b.body}`)
      .sort(),
  ).toEqual(['moon contraparallel mercury', 'sun contraparallel mercury', 'sun parallel moon']);
  expect(positions.map((position) => isOutOfBounds(position, castAt(TEST_UT)))).toEqual([
    false,
    true,
    false,
    false,
  ]);
});

test.each([
  [[1, 15, 29], ['stellium']],
  [[29, 31, 33], []],
  [[0, 121, 243], ['grandTrine']],
  [[0, 92, 181], ['tSquare']],
  [[0, 90, 180, 270], ['grandCross']],
  [
    [0, 120, 240, 300],
    ['kite', 'grandTrine'],
  ],
  [[0, 60, 211], ['yod']],
  [[0, 60, 214], []],
])('planets at %j make %j', (longitudes, kinds) => {
  expect(findPatterns(planetsAt(...longitudes), BROAD_ORBS).map(({ kind }) => kind)).toEqual(kinds);
});

test.each(['placidus', 'whole-sign'])(
  'within an hour, every %s change is found that a scan by the minute finds',
  (houseSystem) => {
    const { ranges, changes } = sensitivityOf(
      ephemeris,
      at(TEST_UT),
      LONDON,
      { houseSystem, ayanamsa: null, points: DEFAULT_BODIES },
      60,
    );
    const stateAt = (minute) =>
      castAt(Date.parse(TEST_UT) + 60_000 * minute, LONDON, { houseSystem }).positions.map(
        ({ body, house, longitude }) => [
          body,
          DEFAULT_BODIES.includes(body) ? house : Math.floor(longitude / 30),
        ],
      );
    const scanned = Array.from({ length: 120 }, (_, index) => index - 60).flatMap((minute) => {
      const next = stateAt(minute + 1);
      return stateAt(minute).flatMap(([body, value], index) =>
        value === next[index][1] ? [] : `${body} ${minute}`,
      );
    });
    expect(scanned.length).toBeGreaterThan(0);
    expect(
      changes.map(({ point, offsetSeconds }) => `${point} ${Math.floor(offsetSeconds / 60)}`).sort(),
    ).toEqual(scanned.sort());
    expectLongitude(ranges[0].recordedDeg, '14°44′38″ Virgo');
    expect(ranges[0].latestDeg).toBeCloseTo(castAt('1990-06-15T12:00Z').houses.ascendant, 5);
  },
);
