/** Faults that other astrology programs have had. Expected values are from Swiss Ephemeris. */
import { execFileSync } from 'node:child_process';

import { aspectsWithin } from '@/core/aspects/aspects';
import { BROAD_ORBS, MAJOR_ASPECTS } from '@/core/aspects/orbs';
import { positionOf } from '@/core/chart/computedChart';
import { castMoment } from '@/core/chart/natal';
import { BLANK_MOMENT } from '@/core/entry/momentDraft';
import { withAnswer, withZoneText } from '@/core/entry/momentEdits';
import { readMoment } from '@/core/entry/readMoment';
import { houseAt } from '@/core/houses/placement';
import { castOptionsFor, DEFAULT_SETTINGS } from '@/core/records/settings';
import { utOf } from '@/core/time/instant';
import { layOutWheel } from '@/core/wheel/layout';
import { ephemeris, zones } from '@/dev/node/bundledData';
import { formatPosition } from '@/i18n/format';

import { anyPlace, anyUt, fc } from '../support/arbitraries';
import { TEST_CHART } from '../support/charts';
import { faultsOf } from '../support/overlap';
import { castAt, expectLongitude } from '../support/reference';

const cast = (change = {}) => {
  const chart = { ...TEST_CHART, ...change };
  return castMoment(ephemeris, chart, castOptionsFor(chart, DEFAULT_SETTINGS));
};
const draftAt = (dateText, timeText, latitude, longitude) => ({
  ...BLANK_MOMENT,
  dateText,
  timeText,
  latitudeText: String(latitude),
  longitudeText: String(longitude),
});
const typingZone = (draft, text) => withZoneText(draft, readMoment(draft, zones).shownClock, text);

test('DST is neither ignored nor added', () => {
  const chart = cast();
  expect(utOf(chart.instant)).toEqual({ date: '1990-06-15', time: '11:00:00' });
  expectLongitude(positionOf(chart, 'sun').longitude, '24°05′23″ Gemini');
  expectLongitude(positionOf(chart, 'moon').longitude, '14°48′06″ Pisces');
  expectLongitude(chart.houses.ascendant, '14°44′38″ Virgo');
  expectLongitude(chart.houses.midheaven, '9°59′05″ Gemini');
});

test('in Equal houses the MC is not cusp 10', () => {
  const chart = cast({ houseSystem: 'equal' });
  expectLongitude(chart.houses.midheaven, '9°59′05″ Gemini');
  expectLongitude(chart.houses.cusps[9], '14°44′38″ Gemini');
  expect(positionOf(chart, 'midheaven').house).toBe(9);
});

test('a sidereal chart shifts its cusps too', () => {
  const chart = cast({ zodiacMode: 'sidereal' });
  expectLongitude(positionOf(chart, 'sun').longitude, '0°21′45″ Gemini');
  expectLongitude(chart.houses.cusps[0], '21°01′00″ Leo');
  expectLongitude(chart.houses.cusps[9], '16°15′26″ Taurus');
});

test('sidereal Whole Sign cusps start at 0° of the sidereal sign', () => {
  const chart = cast({ zodiacMode: 'sidereal', houseSystem: 'whole-sign' });
  expect(chart.houses.cusps[0]).toBe(120);
  expect(positionOf(chart, 'sun').house).toBe(11);
});

test('a body near a cusp stays in its own house', () => {
  const mercury = positionOf(cast(), 'mercury');
  expectLongitude(mercury.longitude, '5°37′09″ Gemini');
  expect(mercury.house).toBe(9);
});

test('a reversed zone draws a notice', () => {
  const draft = draftAt('1980-01-01', '06:45', 28.6, 77.2);
  const right = readMoment(typingZone(draft, '−5.5'), zones);
  expectLongitude(cast(right.moment).houses.ascendant, '1°58′21″ Capricorn');
  expect(right.disagreement).toBeNull();
  expect(readMoment(typingZone(draft, '+5.5'), zones).disagreement).toBe('sign');
});

test('a time that happened twice asks which', () => {
  const draft = { ...draftAt('1983-09-25', '02:30', 48.85341, 2.3488), zone: { timezoneId: 'Europe/Paris' } };
  const { proposal, awaitsAnswer, moment } = readMoment(draft, zones);
  expect([proposal.question, awaitsAnswer, moment]).toEqual(['repeated', true, null]);
  ['4°15′53″ Leo', '15°12′46″ Leo'].forEach((ascendant, answer) => {
    expectLongitude(
      cast(readMoment(withAnswer(draft, proposal, answer), zones).moment).houses.ascendant,
      ascendant,
    );
  });
});

test.each(['America/Toronto', 'Pacific/Kiritimati'])('the date does not slip on a device in %s', (TZ) => {
  const request = {
    ask: 'zone',
    timezoneId: 'Asia/Tokyo',
    longitude: 139.7,
    localDate: '10 Apr 1960',
    localTime: '21:00',
  };
  const answer = execFileSync(process.execPath, ['--import', 'tsx', 'dev/inspect/main.ts'], {
    input: JSON.stringify(request),
    env: { ...process.env, TZ },
  });
  expect(JSON.parse(answer).ut).toBe('1960-04-10T12:00:00Z');
});

test('midnight is a time, and southern cusps are right', () => {
  const draft = {
    ...draftAt('2000-01-01', '00:00', -33.86785, 151.20732),
    zone: { timezoneId: 'Australia/Sydney' },
  };
  const { moment } = readMoment(draft, zones);
  expect(moment).toMatchObject({ tzOffsetAstro: -10, dst: true, timeKnown: true });
  expectLongitude(cast(moment).houses.ascendant, '23°25′47″ Virgo');
  expectLongitude(cast(moment).houses.cusps[1], '3°48′03″ Scorpio');
});

test('Koch cusps are not 180° out', () => {
  const { cusps } = castAt(
    '1980-06-15T14:00Z',
    { latitude: 52.5, longitude: 13.4 },
    { houseSystem: 'koch' },
  ).houses;
  ['25°58′01″ Libra', '22°51′40″ Scorpio', '21°56′58″ Sagittarius'].forEach((text, index) =>
    expectLongitude(cusps[index], text),
  );
});

test('a house can span 0° Aries', () => {
  const sun = positionOf(castAt('2000-03-25T06:30Z'), 'sun');
  expectLongitude(sun.longitude, '4°54′49″ Aries');
  expect(sun.house).toBe(12);
});

test('the Descendant is in house 7 in every quadrant system', () => {
  const systems = fc.constantFrom(
    'placidus',
    'koch',
    'campanus',
    'regiomontanus',
    'porphyry',
    'alcabitius',
    'topocentric',
  );
  const offThePoles = anyPlace.filter(({ latitude }) => Math.abs(latitude) < 89.9);
  fc.assert(
    fc.property(anyUt, offThePoles, systems, (ut, place, houseSystem) => {
      const { ascendant, cusps } = castAt(ut, place, { houseSystem, points: [] }).houses;
      expect(houseAt((ascendant + 180) % 360, cusps)).toBe(7);
    }),
  );
});

test('retrograde bodies apply and separate rightly', () => {
  const aspects = aspectsWithin(castAt('2025-11-20T06:46Z').positions, {
    types: MAJOR_ASPECTS,
    orbs: BROAD_ORBS,
  });
  const withSun = (body) => aspects.find(({ bodyA, bodyB }) => bodyA === 'sun' && bodyB === body);
  expect(withSun('saturn')).toMatchObject({ type: 'trine', applying: false });
  expect(withSun('mercury')).toMatchObject({ type: 'conjunction', applying: true });
  expect(['saturn', 'mercury'].map((body) => Math.round(60 * withSun(body).orb))).toEqual([179, 16]);
});

test('a position does not round into the next sign', () => {
  const { longitude } = positionOf(castAt('2024-03-20T03:00Z'), 'sun');
  expect([formatPosition(longitude, true), formatPosition(longitude)]).toEqual([
    '29°59′44″ Pisces',
    '29°59′ Pisces',
  ]);
});

test('crowded glyphs keep their order and their houses', () => {
  const inner = castAt('1962-02-05T00:10Z');
  const layout = layOutWheel({ inner }, 386);
  const drawn = layout.rings.flat().map(({ body, drawnDeg }) => [body, (drawnDeg + layout.originDeg) % 360]);
  const crowd = [...drawn, ['IC', inner.houses.cusps[3]]]
    .filter(([, longitude]) => longitude > 280)
    .sort((a, b) => a[1] - b[1]);
  expect(crowd.map(([name]) => name).join(' ')).toBe('mars saturn IC sun moon mercury venus jupiter chiron');
  for (const [body, longitude] of drawn)
    expect([body, houseAt(longitude, inner.houses.cusps)]).toEqual([body, positionOf(inner, body).house]);
  expect(faultsOf(layout)).toEqual([]);
});

test('glyphs do not collide across 0° Aries', () => {
  const inner = castAt('2026-02-10T12:00Z', null);
  expect(['saturn', 'neptune'].map((body) => formatPosition(positionOf(inner, body).longitude))).toEqual([
    '29°37′ Pisces',
    '0°25′ Aries',
  ]);
  const layout = layOutWheel({ inner }, 386);
  const drawn = (name) => layout.rings.flat().find(({ body }) => body === name).drawnDeg;
  expect(drawn('saturn')).toBeGreaterThan(350);
  expect(drawn('neptune')).toBeLessThan(10);
  expect(faultsOf(layout)).toEqual([]);
});

test.each(['10:00', '12:00'])('polar cusps at %s UT give every body a house and a clear label', (time) => {
  const inner = castAt(
    `2000-01-01T${time}Z`,
    { latitude: 69.6489, longitude: 18.95508 },
    { houseSystem: 'regiomontanus' },
  );
  expect(inner.positions.filter(({ house }) => !(house >= 1 && house <= 12))).toEqual([]);
  expect(faultsOf(layOutWheel({ inner }, 386))).toEqual([]);
});

test.each(['1879-03-14', '1962-02-05'])('%s can be typed', (date) => {
  expect(readMoment(draftAt(date, '12:00', 0, 0), zones).date).toEqual({ value: date });
});
