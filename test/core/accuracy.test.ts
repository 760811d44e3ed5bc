/** Every reference row against its tolerance. The worst errors that it prints are those in docs/methods.md. */
import { castChart } from '@/core/chart/cast';
import { withDeclination } from '@/core/chart/computedChart';
import { groupBy } from '@/core/collections';
import { ayanamsaDeg, AYANAMSAS } from '@/core/ephemeris/ayanamsa';
import { greenwichSiderealDeg, orientationAt } from '@/core/ephemeris/orientation';
import { computeHouses } from '@/core/houses/houses';
import { localSphere } from '@/core/houses/sphere';
import { ephemeris } from '@/dev/node/bundledData';

import { arcsecondsApart, at, castAt, referenceRows, toleranceOf } from '../support/reference';

const report = [];
afterAll(() => process.stdout.write(`\nWorst errors, in arc-seconds\n${report.join('\n')}\n`));

function expectWorst(label, rows, errorOf, tolerance) {
  expect(rows.length).toBeGreaterThan(0);
  const worst = Math.max(...rows.map(errorOf));
  report.push(`${label.padEnd(40)}${worst.toFixed(3).padStart(8)}  of ${tolerance}`);
  expect(worst).toBeLessThanOrEqual(tolerance);
}

const isModern = ({ ut }) => ut.getUTCFullYear() >= 1850 && ut.getUTCFullYear() <= 2049;

describe('positions', () => {
  const byBody = groupBy(referenceRows('positions'), (row) => row.body);
  const sunAt = new Map(byBody.get('sun').map((row) => [row.ut.getTime(), row.longitude]));
  const error = (quantity) => (row) => {
    const chart = castChart(ephemeris, at(row.ut), null, { ayanamsa: null, points: [row.body] });
    return arcsecondsApart(withDeclination(chart.positions[0], chart)[quantity], row[quantity]);
  };

  test.each([...byBody.keys()])('%s', (body) => {
    const worstOfThree = (row) =>
      Math.max(...['longitude', 'latitude', 'declination'].map((quantity) => error(quantity)(row)));
    expectWorst(body, byBody.get(body), worstOfThree, toleranceOf(body));
  });

  test('speeds of the twelve default bodies, more than 3° from the Sun', () => {
    const bodies = 'sun moon mercury venus mars jupiter saturn uranus neptune pluto meanNode chiron'.split(
      ' ',
    );
    const isClearOfSun = (row) =>
      row.body === 'sun' || !(arcsecondsApart(row.longitude, sunAt.get(row.ut.getTime())) <= 3 * 3600);
    expectWorst(
      'speed, per day',
      bodies.flatMap((body) => byBody.get(body)).filter(isClearOfSun),
      error('speed'),
      1,
    );
  });

  test.each([
    ['1649-12-31T23:00:00Z', false],
    ['1650-01-01T00:00:00Z', true],
    ['2650-12-31T23:59:59Z', true],
    ['2651-01-01T00:00:00Z', false],
  ])('Chiron on %s is given: %s', (ut, isGiven) => {
    const chart = castChart(ephemeris, at(ut), null, {
      houseSystem: 'equal',
      ayanamsa: null,
      points: ['chiron'],
    });
    expect(chart.positions).toHaveLength(Number(isGiven));
    expect(chart.chironOmitted).toBe(!isGiven);
  });
});

describe('time and ayanamsas', () => {
  const rows = referenceRows('time-and-ayanamsa');

  test.each(AYANAMSAS)('%s', (name) => {
    expectWorst(name, rows, (row) => arcsecondsApart(ayanamsaDeg(name, at(row.ut)), row[name]), 0.1);
  });

  test('obliquity, sidereal time and ΔT', () => {
    const sidereal = (row) => arcsecondsApart(greenwichSiderealDeg(at(row.ut)), row.greenwichSiderealDegrees);
    expectWorst(
      'obliquity',
      rows,
      (row) => arcsecondsApart(orientationAt(at(row.ut).jdTt).obliquityDeg, row.trueObliquity),
      0.1,
    );
    expectWorst('sidereal time, 1850–2049', rows.filter(isModern), sidereal, 1);
    expectWorst('sidereal time, all years', rows, sidereal, 60);
    expectWorst(
      'ΔT, in seconds',
      rows,
      (row) => Math.abs((at(row.ut).jdTt - at(row.ut).jdUt) * 86400 - row.deltaTSeconds),
      1,
    );
  });
});

describe('houses', () => {
  const rows = referenceRows('houses');
  const errorOf = (houses, row) =>
    Math.max(
      ...houses.cusps.map((cusp, index) => arcsecondsApart(cusp, row[`cusp${index + 1}`])),
      ...['ascendant', 'midheaven'].map((angle) => arcsecondsApart(houses[angle], row[angle])),
    );

  test.each([...groupBy(rows, (row) => row.system)])('%s from sidereal time and obliquity', (system, own) => {
    const error = (row) => {
      const houses = computeHouses(localSphere(row.armc, row.latitude, row.trueObliquity), system);
      expect(houses.systemUsed).toBe(row.systemUsed);
      return Math.max(errorOf(houses, row), arcsecondsApart(houses.vertex, row.vertex));
    };
    expectWorst(`${system} cusps`, own, error, 0.1);
  });

  test('from UT, to latitude 60°', () => {
    const temperate = rows.filter((row) => Math.abs(row.latitude) <= 60);
    const error = (row) => errorOf(castAt(row.ut, row, { houseSystem: row.system, points: [] }).houses, row);
    expectWorst('cusps from UT, 1850–2049', temperate.filter(isModern), error, 1);
    expectWorst('cusps from UT, all years', temperate, error, 60);
  });
});
