import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import Papa from 'papaparse';

import { castChart } from '@/core/chart/cast';
import { ANGLES, DEFAULT_BODIES } from '@/core/chart/points';
import { instantOfUnixSeconds } from '@/core/time/instant';
import { ephemeris } from '@/dev/node/bundledData';

import { LONDON } from './charts';

export function referenceRows(name, dynamicTyping = true) {
  const text = readFileSync(join(__dirname, '../reference', `${name}.csv`), 'utf8');
  return Papa.parse(text, { header: true, skipEmptyLines: true, dynamicTyping }).data;
}

/** From an ISO string or a Date. */
export const at = (ut) => instantOfUnixSeconds(new Date(ut).getTime() / 1000);

export const castAt = (ut, place = LONDON, options = {}) =>
  castChart(ephemeris, at(ut), place, {
    houseSystem: 'placidus',
    ayanamsa: null,
    points: [...DEFAULT_BODIES, ...ANGLES],
    ...options,
  });

const SIGN_NAMES =
  'Aries Taurus Gemini Cancer Leo Virgo Libra Scorpio Sagittarius Capricorn Aquarius Pisces'.split(' ');

/** The longitude of a text such as 24°05′23″ Gemini. */
export function longitudeOf(text) {
  const [degrees, minutes = 0, seconds = 0] = text.match(/\d+/g).map(Number);
  return 30 * SIGN_NAMES.indexOf(text.split(' ')[1]) + degrees + minutes / 60 + seconds / 3600;
}

export const arcsecondsApart = (a, b) => 3600 * Math.abs(((((a - b) % 360) + 540) % 360) - 180);

export function expectLongitude(actual, text, withinArcseconds = 1) {
  expect(arcsecondsApart(actual, longitudeOf(text))).toBeLessThanOrEqual(withinArcseconds);
}

export const secondsFrom = (jdUt, ut) => Math.abs((jdUt - 2440587.5) * 86400 - new Date(ut).getTime() / 1000);

const TOLERANCES = {
  moon: 1,
  meanNode: 1,
  trueNode: 1,
  meanLilith: 1,
  chiron: 8,
  ceres: 20,
  pallas: 20,
  juno: 20,
  vesta: 20,
};

/** In arc-seconds. */
export const toleranceOf = (body) => TOLERANCES[body] ?? 0.5;
