import { MAJOR_ASPECTS } from '@/core/aspects/orbs';
import { dayRange } from '@/core/chart/natal';
import { PLANETS } from '@/core/chart/points';
import { groupBy, sortedBy } from '@/core/collections';
import { findCrossings } from '@/core/events/crossings';
import { lunarPhase, voidOfCourse } from '@/core/events/moon';
import { findSkyEvents } from '@/core/events/skyEvents';
import { around, bodyTrack, PACES, widened } from '@/core/events/track';
import { findTransits } from '@/core/events/transits';
import { ephemeris } from '@/dev/node/bundledData';

import { anyUt, fc } from '../support/arbitraries';
import { TEST_UT } from '../support/charts';
import { arcsecondsApart, at, castAt, referenceRows, secondsFrom, toleranceOf } from '../support/reference';

const BODIES = [...PLANETS, 'chiron'];
const YEAR_2027 = { fromJd: at('2027-01-01').jdUt, toJd: at('2028-01-01').jdUt };
const SKY_EVENTS = referenceRows('sky-events');
const track = (body) => bodyTrack(ephemeris, body, null);

/** 10 s, or the time that the body takes to cover twice its tolerance. */
const allowedSeconds = (arcseconds, speed) => Math.max(10, (2 * arcseconds * 24) / Math.abs(speed));

/** Pairs each reference row with our event of the same kind, after checking that none is missed or invented. */
function paired(ours, rows, keyOf) {
  const found = groupBy(
    sortedBy(ours, ({ jdUt }) => jdUt),
    keyOf,
  );
  expect(ours.map(keyOf).sort()).toEqual(rows.map(keyOf).sort());
  return rows.map((row) => [row, found.get(keyOf(row)).shift()]);
}

test('2027’s ingresses, stations and phases', () => {
  for (const [row, event] of paired(
    findSkyEvents(ephemeris, BODIES, YEAR_2027, null),
    SKY_EVENTS,
    ({ kind, body }) => `${kind} ${body}`,
  )) {
    const allowed = row.kind.startsWith('station')
      ? 600
      : allowedSeconds(toleranceOf(row.body), track(row.body).at(event.jdUt).speed);
    expect(secondsFrom(event.jdUt, row.ut)).toBeLessThanOrEqual(allowed);
    expect(arcsecondsApart(event.longitude, row.longitude)).toBeLessThanOrEqual(2 * toleranceOf(row.body));
  }
});

describe('transits', () => {
  const query = {
    natal: castAt(TEST_UT, null, { points: BODIES }).positions,
    aspects: MAJOR_ASPECTS,
    ayanamsa: null,
  };
  const hits = BODIES.flatMap((body) => findTransits(ephemeris, body, YEAR_2027, query));

  test('2027’s exact hits to the test chart', () => {
    for (const [row, hit] of paired(
      hits,
      referenceRows('transit-hits'),
      ({ transiting, aspect, natal }) => `${transiting} ${aspect} ${natal}`,
    )) {
      expect(secondsFrom(hit.jdUt, row.ut)).toBeLessThanOrEqual(
        allowedSeconds(toleranceOf(row.transiting), row.speed),
      );
    }
  });

  test('each hit lies in a stretch that begins and ends exactly 1° away', () => {
    for (const { transiting, jdUt, passage } of hits) {
      const stretch = passage.inOrb.find(({ fromJd, toJd }) => fromJd < jdUt && jdUt < toJd);
      const [exact, ...edges] = [jdUt, stretch.fromJd, stretch.toJd].map(
        (time) => track(transiting).at(time).longitude,
      );
      for (const edge of edges) expect(arcsecondsApart(edge, exact)).toBeCloseTo(3600, 0);
    }
  });

  test.each(SKY_EVENTS.filter(({ kind }) => kind === 'station-retrograde'))(
    'both hits 10″ from $body’s station are found, as two of its passes',
    (station) => {
      const natal = [{ body: 'sun', longitude: station.longitude - 10 / 3600 }];
      const found = findTransits(ephemeris, station.body, around(at(station.ut).jdUt, 10), {
        natal,
        aspects: ['conjunction'],
        ayanamsa: null,
      });
      expect(found.map(({ pass, retrograde }) => [pass, retrograde])).toEqual([
        [1, false],
        [2, true],
      ]);
      expect(found[0].passage.exactJds.length).toBeGreaterThanOrEqual(3);
    },
  );

  test('a passage counts every pass, and is never cut short, whichever part of it the span holds', () => {
    const inland = anyUt.filter((ut) => ut > '1815' && ut < '2385');
    fc.assert(
      fc.property(inland, fc.constantFrom(...Object.keys(PACES)), (ut, body) => {
        const day = around(at(ut).jdUt, 0.01);
        const { longitude } = track(body).at(at(ut).jdUt);
        const [{ passage }] = findTransits(ephemeris, body, day, {
          natal: [{ body: 'sun', longitude }],
          aspects: ['conjunction'],
          ayanamsa: null,
        });
        const searched = widened(day, PACES[body].passageDays);
        expect(passage.exactJds).toHaveLength(
          findCrossings(track(body), widened(day, 1.8 * PACES[body].passageDays), [longitude]).length,
        );
        expect(passage.inOrb[0].fromJd).toBeGreaterThan(searched.fromJd);
        expect(passage.inOrb.at(-1).toJd).toBeLessThan(searched.toJd);
      }),
      { numRuns: 1000 },
    );
  });
});

describe('the Moon', () => {
  const ingresses = SKY_EVENTS.filter(({ kind, body }) => kind === 'ingress' && body === 'moon');

  test('is void from its last major aspect until its ingress', () => {
    const marks = [0, 60, 90, 120, 180, 240, 270, 300];
    const ahead = (planet, jdUt) =>
      (track('moon').at(jdUt).longitude - track(planet).at(jdUt).longitude + 360) % 360;
    const sector = (planet, jdUt) => marks.findLastIndex((mark) => ahead(planet, jdUt) >= mark);
    for (const { ut } of ingresses.slice(1, 40)) {
      const { fromJd, toJd, lastAspect } = voidOfCourse(ephemeris, at(ut).jdUt - 1, null);
      expect(secondsFrom(toJd, ut)).toBeLessThan(10);
      expect(sector(lastAspect.planet, fromJd - 1e-4)).not.toBe(sector(lastAspect.planet, fromJd + 1e-4));
      for (const planet of PLANETS) expect(sector(planet, toJd)).toBe(sector(planet, fromJd + 1e-4));
    }
  });

  test.each([
    [10, 'new', 0.01],
    [90, 'firstQuarter', 0.5],
    [181, 'full', 1],
    [350, 'balsamic', 0.01],
  ])('%i° ahead of the Sun is %s', (angle, name, lit) => {
    expect(lunarPhase(300, 300 + angle)).toMatchObject({ name, illumination: expect.closeTo(lit, 2) });
  });

  test('a day with no birth time gives its range and its changes of sign', () => {
    const {
      moonFromDeg,
      moonToDeg,
      ingresses: changes,
    } = dayRange(ephemeris, castAt('2027-01-03T12:00Z', null));
    expect(changes).toMatchObject([{ body: 'moon', sign: 'sagittarius' }]);
    expect(secondsFrom(changes[0].jdUt, '2027-01-03T20:56:59Z')).toBeLessThan(10);
    expect([moonFromDeg < 240, moonToDeg > 240]).toEqual([true, true]);
  });
});
