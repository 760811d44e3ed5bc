import { DEFAULT_BODIES } from '@/core/chart/points';
import { houseTableFor } from '@/core/study/angleSteps';
import { answerKeyFor } from '@/core/study/checking';
import { EXERCISE_KINDS, makeExercise } from '@/core/study/exercises';
import { SLIPS } from '@/core/study/steps';
import { workChart } from '@/core/study/worksheet';
import { ephemeris, zones } from '@/dev/node/bundledData';
import { stepFigure } from '@/i18n/describeStep';

import { anyChart, fc } from '../support/arbitraries';
import { TEST_CHART, TEST_UT, utOfRecord } from '../support/charts';
import { arcsecondsApart, castAt, expectLongitude, longitudeOf } from '../support/reference';
import { workByHand } from '../support/student';

const options = { houseSystem: 'placidus', ayanamsa: null, points: DEFAULT_BODIES };
const sheetOf = (birth, change, read = (step) => step.value) =>
  Object.fromEntries(
    workChart(ephemeris, birth, { ...options, ...change }).map((step) => [step.id, read(step)]),
  );
const anyExercise = fc
  .tuple(fc.constantFrom(...EXERCISE_KINDS), fc.nat())
  .map(([kind, seed]) => ({ kind, birth: makeExercise(zones, kind, seed) }));

/** A printed time, arc or position, in its smallest unit. */
function printed(text) {
  if (/[a-z]$/.test(text)) return 3600 * longitudeOf(text);
  const [whole, minutes, seconds] = text.match(/[\d.]+/g).map(Number);
  return (text.startsWith('−') ? -1 : 1) * (3600 * whole + 60 * minutes + seconds);
}

test('the test chart’s sheet', () => {
  const sheet = sheetOf(TEST_CHART);
  const times = {
    universalTime: '11:00:00',
    midnightSidereal: '17:32:04',
    acceleration: '0:01:48',
    longitudeTime: '−0:00:30',
    localSidereal: '04:33:23',
  };
  for (const [id, text] of Object.entries(times))
    expect(Math.abs(sheet[id] - printed(text))).toBeLessThanOrEqual(1);
  const moon = {
    midnightBefore: '8°43′15″',
    midnightAfter: '22°05′03″',
    interpolated: '14°50′45″',
    exact: '14°48′06″',
  };
  for (const [name, text] of Object.entries(moon))
    expectLongitude(sheet[`${name}.moon`], `${text} Pisces`, 2);
  expectLongitude(sheet['ascendant.ascendant'], '14°44′38″ Virgo');
  expectLongitude(
    sheetOf(TEST_CHART, { ayanamsa: 'lahiri' })['siderealPlace.midheaven'],
    '16°15′26″ Taurus',
    2,
  );
});

test('a sheet with no birth time has no angles', () => {
  expect(
    Object.keys(sheetOf({ ...TEST_CHART, timeKnown: false })).filter((id) => /sidereal|ascendant/i.test(id)),
  ).toEqual([]);
});

test('the printed figures add up, for any chart', () => {
  fc.assert(
    fc.property(anyChart, (chart) => {
      const birth = { ...chart, timeKnown: true };
      const sheet = sheetOf(birth, { ayanamsa: 'lahiri' }, stepFigure);
      const expectSum = (period, total, ...parts) => {
        const excess = parts.reduce((sum, id) => sum + printed(sheet[id]), -printed(sheet[total]));
        expect(excess - period * Math.round(excess / period)).toBeCloseTo(0, 5);
      };
      expect(sheet.universalTime).toBe(utOfRecord(birth).slice(11, 19));
      expectSum(86_400, 'standardTime', 'clockTime', 'saving');
      expectSum(86_400, 'universalTime', 'standardTime', 'zone');
      expectSum(86_400, 'greenwichSidereal', 'midnightSidereal', 'interval', 'acceleration');
      expectSum(86_400, 'localSidereal', 'greenwichSidereal', 'longitudeTime');
      for (const body of DEFAULT_BODIES) {
        expectSum(1_296_000, `midnightAfter.${body}`, `midnightBefore.${body}`, `dailyMotion.${body}`);
        expectSum(1_296_000, `interpolated.${body}`, `midnightBefore.${body}`, `travelled.${body}`);
        expectSum(1_296_000, `interpolated.${body}`, `siderealPlace.${body}`, 'ayanamsa');
      }
    }),
  );
});

test('the table of houses brackets the angles, by the northern method for a southern birth', () => {
  for (const [latitude, turn] of [
    [51.5, 0],
    [-33.5, 180],
  ]) {
    const { sphere, houses } = castAt(TEST_UT, { latitude, longitude: 0 });
    const entryDeg = (sphere.armcDeg + turn) % 360;
    const { rows } = houseTableFor(sphere);
    const row = rows.findIndex(({ siderealSeconds }) => siderealSeconds === 240 * Math.floor(entryDeg));
    const [before, after] = [rows[row], rows[row + 1]].map(
      ({ angles }) => (angles[0].ascendant + angles[1].ascendant) / 2,
    );
    expect(arcsecondsApart(before + (entryDeg % 1) * (after - before) + turn, houses.ascendant)).toBeLessThan(
      60,
    );
  }
});

test('each kind of exercise has its own difficulty', () => {
  fc.assert(
    fc.property(anyExercise, ({ kind, birth }) => {
      const traits = {
        dst: birth.dst,
        midnight: !utOfRecord(birth).startsWith(birth.localDate),
        southern: birth.latitude < 0,
      };
      expect(Object.keys(traits).filter((trait) => traits[trait])).toEqual(kind === 'easy' ? [] : [kind]);
    }),
  );
});

test('right work is accepted, and each slip that changes a figure is named', () => {
  const named = new Set();
  fc.assert(
    fc.property(anyExercise, ({ birth }) => {
      const { steps, mark } = answerKeyFor(ephemeris, birth, options);
      const verdictOn = (id, { value }) => {
        const step = steps.find((other) => other.id === id);
        return mark(step, stepFigure({ kind: step.kind, value }));
      };
      const right = workByHand(birth);
      for (const [id, figure] of Object.entries(right))
        expect([id, verdictOn(id, figure).outcome]).toEqual([id, 'right']);

      for (const slip of SLIPS) {
        for (const [id, figure] of Object.entries(workByHand(birth, slip))) {
          // A tenth is left for the rounding of the two sheets.
          if (figure.distanceTo(right[id]) <= 1.1 * figure.tolerance) continue;
          expect([id, verdictOn(id, figure).slips]).toEqual([id, expect.arrayContaining([slip])]);
          named.add(slip);
        }
      }
    }),
    { numRuns: 80 },
  );
  expect([...named].sort()).toEqual([...SLIPS].sort());
});

describe('typed figures on the test chart', () => {
  const { steps, mark } = answerKeyFor(ephemeris, TEST_CHART, options);
  test.each([
    ['universalTime', '11am', { outcome: 'right' }],
    ['universalTime', '12:00', { slips: ['dstForgotten'] }],
    ['universalTime', '13:00', { slips: ['dstAdded'] }],
    ['localSidereal', '4h33m24s', { outcome: 'right' }],
    ['localSidereal', '4 33 26', { slips: [] }],
    ['localSidereal', '4:31:35', { slips: ['accelerationLeftOut'] }],
    ['acceleration', '1:48', { outcome: 'right' }],
    ['acceleration', '1 min 50 sec', { outcome: 'right' }],
    ['longitudeTime', '-30', { outcome: 'right' }],
    ['longitudeTime', '30s', { outcome: 'right' }],
    ['longitudeTime', '30s W', { outcome: 'right' }],
    ['longitudeTime', '+30s', { slips: ['longitudeReversed'] }],
    ['longitudeTime', '30s east', { slips: ['longitudeReversed'] }],
    ['greenwichSidereal', '28:33:53', { outcome: 'right' }],
    ['dayFraction', '0.46', { nearly: 'decimals' }],
    ['interpolated.moon', '14 Pisces 48', { nearly: 'exact' }],
    ['dayFraction', '11/24', { outcome: 'right' }],
    ['interpolated.moon', '14 Pis 51', { outcome: 'right' }],
    ['interpolated.moon', '14 Pis 53', { outcome: 'wrong' }],
    ['interpolated.moon', '14 Ca 51', { outcome: 'unreadable' }],
    ['ascendant.ascendant', "14°49' virgo", { outcome: 'right' }],
    ['ascendant.ascendant', "14°50' virgo", { outcome: 'wrong' }],
    ['dailyMotion.saturn', "3'30", { nearly: 'sign' }],
  ])('%s typed as %s', (id, text, verdict) =>
    expect(
      mark(
        steps.find((step) => step.id === id),
        text,
      ),
    ).toMatchObject(verdict),
  );
});

test('a polar sheet reads the table’s Midheaven, and turns it where the house system does', () => {
  // Noon at midwinter in Tromsø: the Sun is on the meridian, and below the horizon.
  const birth = {
    ...TEST_CHART,
    localDate: '2000-12-21',
    localTime: '10:42:00',
    dst: false,
    latitude: 69.65,
    longitude: 18.96,
  };
  const midheavens = (houseSystem) =>
    workChart(ephemeris, birth, { ...options, houseSystem }).flatMap(({ point, value }) =>
      point === 'midheaven' ? Math.round(value) : [],
    );
  expect(['koch', 'regiomontanus'].map(midheavens)).toEqual([[270], [270, 90]]);
});
