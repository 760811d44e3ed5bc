import { aspectBetween, aspectsAcross, aspectsWithin } from '@/core/aspects/aspects';
import { positionOf } from '@/core/chart/computedChart';
import { ALL_POINTS } from '@/core/chart/points';
import { HOUSE_SYSTEMS } from '@/core/houses/houses';
import { aspectRulesFor, DEFAULT_SETTINGS } from '@/core/records/settings';
import { compositeChart } from '@/core/techniques/composite';
import { progress } from '@/core/techniques/progressions';
import { findReturn } from '@/core/techniques/returns';
import { GREENWICH, wallClockOf } from '@/core/zones/site';
import { ephemeris, zones } from '@/dev/node/bundledData';

import { anyPlace, anyUt, fc } from '../support/arbitraries';
import { LONDON, TEST_UT } from '../support/charts';
import { arcsecondsApart, at, castAt, expectLongitude } from '../support/reference';

const options = { houseSystem: 'placidus', ayanamsa: null, points: ALL_POINTS };
const natal = castAt(TEST_UT, LONDON, options);
const longitude = (chart, body) => positionOf(chart, body).longitude;

describe('aspects', () => {
  const point = (body, degrees, speed = 0) => ({ body, longitude: degrees, speed });
  const rules = (change) => aspectRulesFor({ ...DEFAULT_SETTINGS, ...change });

  test.each([
    ['sun', 97, 'square', 'square'],
    ['sun', 99, 'square', undefined],
    ['venus', 97, 'square', undefined],
    ['venus', 98, 'square', undefined],
    ['venus', 98.01, undefined, undefined],
    ['moon', 64, 'sextile', 'sextile'],
    ['moon', 65, 'sextile', undefined],
    ['moon', 351, 'conjunction', undefined],
  ])('%s %d° from Mars is %s with Broad orbs and %s with Classic', (body, separation, broad, classic) => {
    const types = ['broad', 'classic'].map(
      (orbSet) => aspectBetween(point(body, separation), point('mars', 0), rules({ orbSet }))?.type,
    );
    expect(types).toEqual([broad, classic]);
  });

  test('minor aspects, the angles and custom orbs count only when chosen', () => {
    const points = [point('sun', 0), point('mars', 151), point('ascendant', 272), point('venus', 12)];
    const found = (change) =>
      aspectsWithin(points, rules(change)).map(({ bodyA, type, bodyB }) => `${bodyA} ${type} ${bodyB}`);
    const customOrbs = { ...DEFAULT_SETTINGS.customOrbs, conjunction: { luminary: 12, other: 1 } };
    expect(found({ customOrbs })).toEqual([]);
    expect(found({ minorAspects: true })).toEqual(['sun quincunx mars']);
    expect(found({ aspectsToAngles: true })).toEqual(['mars trine ascendant', 'sun square ascendant']);
    expect(found({ customOrbs, orbSet: 'custom' })).toEqual(['sun conjunction venus']);
  });

  test('in a transit the natal point stands still', () => {
    expect(aspectsAcross([point('moon', 10, 13)], [point('saturn', 9, 0.1)], rules())).toMatchObject([
      { applying: true },
    ]);
    expect(aspectsAcross([point('moon', 10, 13)], [point('saturn', 9, -0.1)], rules())).toMatchObject([
      { applying: false },
    ]);
  });
});

test('the Part of Fortune is reversed at night, and the South Node opposes the node shown', () => {
  expectLongitude(longitude(natal, 'fortune'), '5°27′21″ Gemini', 2);
  const night = castAt('1990-06-15T23:00Z', LONDON, options);
  expect(
    arcsecondsApart(
      longitude(night, 'fortune'),
      night.houses.ascendant + longitude(night, 'sun') - longitude(night, 'moon'),
    ),
  ).toBeCloseTo(0);
  expect(arcsecondsApart(longitude(night, 'southNode'), longitude(night, 'trueNode') + 180)).toBeCloseTo(0);
});

test('no figure is NaN at the poles or on the equator', () => {
  fc.assert(
    fc.property(
      anyUt,
      fc.constantFrom(90, -90, 0),
      fc.constantFrom(...HOUSE_SYSTEMS),
      (ut, latitude, houseSystem) => {
        const { houses, positions } = castAt(ut, { latitude, longitude: 0 }, { ...options, houseSystem });
        const figures = [
          ...houses.cusps,
          ...positions.flatMap((one) => [one.longitude, one.speed, one.latitude, one.house]),
        ];
        expect(figures.filter((figure) => !Number.isFinite(figure))).toEqual([]);
      },
    ),
  );
});

test('a Placidus cusp has covered its share of its semi-arc, right up to the polar circle', () => {
  const rad = Math.PI / 180;
  fc.assert(
    fc.property(anyUt, fc.integer({ min: 65_000, max: 66_520 }), (ut, thousandths) => {
      const { houses, sphere } = castAt(ut, { latitude: thousandths / 1000, longitude: 0 }, { points: [] });
      const [cusp, obliquity] = [houses.cusps[11] * rad, sphere.obliquityDeg * rad];
      const semiArc = Math.acos(
        -Math.tan(sphere.latitudeDeg * rad) * Math.tan(Math.asin(Math.sin(cusp) * Math.sin(obliquity))),
      );
      const ascension = Math.atan2(Math.sin(cusp) * Math.cos(obliquity), Math.cos(cusp));
      expect(arcsecondsApart(ascension / rad - sphere.armcDeg, (2 * semiArc) / 3 / rad)).toBeLessThan(0.1);
    }),
    { numRuns: 3000 },
  );
});

describe('returns', () => {
  const wall = wallClockOf(zones, GREENWICH);
  const find = (chart, body, from, direction = 1) =>
    findReturn(ephemeris, chart, body, { fromUnixSeconds: Date.parse(from) / 1000, direction }, wall);

  test.each([
    ['sun', '2027-06-15T09:33:34Z'],
    ['moon', '2027-01-12T15:50:18Z'],
  ])('the %s returns on %s, from either side', (body, ut) => {
    const { unixSeconds } = find(natal, body, '2027-01-01');
    expect(Math.abs(unixSeconds - Date.parse(ut) / 1000)).toBeLessThanOrEqual(10);
    const next = find(natal, body, new Date(unixSeconds * 1000).toISOString());
    expect(find(natal, body, new Date(next.unixSeconds * 1000).toISOString(), -1).unixSeconds).toBe(
      unixSeconds,
    );
  });

  test('a sidereal chart returns to its sidereal longitude, half a degree of precession later', () => {
    const sidereal = castAt(TEST_UT, LONDON, { ayanamsa: 'lahiri' });
    const ut = find(sidereal, 'sun', '2027-01-01').unixSeconds * 1000;
    expectLongitude(longitude(castAt(ut, null, { ayanamsa: 'lahiri' }), 'sun'), '0°21′45″ Gemini');
    expect((ut - Date.parse('2027-06-15T09:33:34Z')) / 3_600_000).toBeCloseTo(13, 0);
  });

  test('the search stops at the accepted years', () => {
    const { unixSeconds, isAtLimit } = find(natal, 'sun', '2399-12-01');
    expect([new Date(unixSeconds * 1000).getUTCFullYear(), isAtLimit]).toEqual([2399, true]);
  });
});

describe('progressions to 2027', () => {
  test('secondary', () => {
    const { chart } = progress(ephemeris, natal, at('2027-01-01'), 'secondary', options);
    expectLongitude(longitude(chart, 'sun'), '28°57′22″ Cancer', 2);
    expectLongitude(longitude(chart, 'moon'), '27°24′56″ Cancer', 2);
    expectLongitude(chart.houses.midheaven, '14°51′04″ Cancer', 2);
    expectLongitude(chart.houses.ascendant, '11°21′45″ Libra', 2);
  });

  test('solar arc moves every point by 34°51′59″', () => {
    const { chart } = progress(ephemeris, natal, at('2027-01-01'), 'solarArc', options);
    for (const body of ALL_POINTS)
      expectLongitude(longitude(chart, body) - longitude(natal, body), '4°51′59″ Taurus', 2);
  });

  test('with no birth time there are no houses', () => {
    expect(
      progress(ephemeris, castAt(TEST_UT, null), at('2027-01-01'), 'secondary', options).chart.houses,
    ).toBeNull();
  });
});

test('a composite takes nearer midpoints, and its cusps stay in order anywhere on Earth', () => {
  fc.assert(
    fc.property(
      anyUt,
      anyPlace,
      anyUt,
      anyPlace,
      fc.constantFrom(...HOUSE_SYSTEMS),
      (utA, placeA, utB, placeB, houseSystem) => {
        const [a, b] = [castAt(utA, placeA, { houseSystem }), castAt(utB, placeB, { houseSystem })];
        const composite = compositeChart(a, b);
        const { cusps } = composite.houses;
        expect(
          cusps.reduce((total, cusp, index) => total + ((cusps[(index + 1) % 12] - cusp + 360) % 360), 0),
        ).toBeCloseTo(360, 5);
        const [toA, toB] = [a, b].map((chart) =>
          arcsecondsApart(longitude(composite, 'moon'), longitude(chart, 'moon')),
        );
        expect(toA).toBeCloseTo(toB, 3);
        expect(toA).toBeLessThanOrEqual(90 * 3600);
      },
    ),
    { numRuns: 1000 },
  );
  expect(compositeChart(natal, castAt('2000-01-01', null)).houses).toBeNull();
});
