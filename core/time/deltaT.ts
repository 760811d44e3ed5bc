/** ΔT = TT − UT, from 1600 on. It decides the Moon's error: one second moves the Moon 0.55″. */
import { clamp, polynomial } from '@/core/math/numbers';

import { DELTA_T_FIRST_TABLE_YEAR, DELTA_T_SPLINE, DELTA_T_YEARLY } from './deltaTData';

const LAST_TABLE_YEAR = DELTA_T_FIRST_TABLE_YEAR + DELTA_T_YEARLY.length - 1;

/** Brings the spline's tidal acceleration of the Moon to DE431's. */
const TIDAL_SECONDS_PER_YEAR2 = -4.55e-6;
/** The spline ends this far below the table, and is ramped up to it over its last 1,000 days. */
const JOIN_SECONDS = 0.661;
const JOIN_YEARS = 1000 / 365.25;

/** In years from 2000: the cubic through 64 s in 2000, 163 s in 2200, 297 s in 2300 and 855 s in 2500. */
const FORECAST = [64, 521 / 3000, 1 / 1250, 121 / 3e7];
const FORECAST_STEP_SECONDS =
  DELTA_T_YEARLY[DELTA_T_YEARLY.length - 1] - polynomial(FORECAST, LAST_TABLE_YEAR - 2000);
const FORECAST_FADE_YEARS = 100;

function historic(year: number): number {
  let row = 0;
  while (year >= DELTA_T_SPLINE[row][1]) row++;
  const { 0: from, 1: to, 2: cubic } = DELTA_T_SPLINE[row];
  const yearsToTable = DELTA_T_FIRST_TABLE_YEAR - year;
  return (
    polynomial(cubic, (year - from) / (to - from)) +
    TIDAL_SECONDS_PER_YEAR2 * yearsToTable * yearsToTable +
    JOIN_SECONDS * clamp(1 - yearsToTable / JOIN_YEARS, 0, 1)
  );
}

function measured(year: number): number {
  const row = Math.floor(year) - DELTA_T_FIRST_TABLE_YEAR;
  return DELTA_T_YEARLY[row] + (year % 1) * (DELTA_T_YEARLY[row + 1] - DELTA_T_YEARLY[row]);
}

function forecast(year: number): number {
  const fade = clamp(1 - (year - LAST_TABLE_YEAR) / FORECAST_FADE_YEARS, 0, 1);
  return polynomial(FORECAST, year - 2000) + FORECAST_STEP_SECONDS * fade;
}

/** ΔT at a year with its fraction. */
export function deltaTSeconds(year: number): number {
  if (year < DELTA_T_FIRST_TABLE_YEAR) return historic(year);
  return year < LAST_TABLE_YEAR ? measured(year) : forecast(year);
}
