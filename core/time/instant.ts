/** One moment, on both time scales: UT turns the Earth, TT moves the planets. */
import { type DateTime, fromClockSeconds, SECONDS_PER_DAY, toClockSeconds } from './calendar';
import { deltaTSeconds } from './deltaT';

export interface Instant {
  readonly jdUt: number;
  readonly jdTt: number;
}

export const JD_J2000 = 2_451_545;
export const DAYS_PER_CENTURY = 36_525;
const JD_1970 = 2_440_587.5;
const JD_2000_JANUARY_1 = 2_451_544.5;
const DAYS_PER_GREGORIAN_YEAR = 365.2425;

export function instantAt(jdUt: number): Instant {
  const year = 2000 + (jdUt - JD_2000_JANUARY_1) / DAYS_PER_GREGORIAN_YEAR;
  return { jdUt, jdTt: jdUt + deltaTSeconds(year) / SECONDS_PER_DAY };
}

export function instantOfUnixSeconds(seconds: number): Instant {
  return instantAt(JD_1970 + seconds / SECONDS_PER_DAY);
}

/** To the nearest second. */
export function unixSecondsOf({ jdUt }: Pick<Instant, 'jdUt'>): number {
  return Math.round((jdUt - JD_1970) * SECONDS_PER_DAY);
}

export function instantOfUt(ut: DateTime): Instant {
  return instantOfUnixSeconds(toClockSeconds(ut));
}

export function utOf(instant: Pick<Instant, 'jdUt'>): DateTime {
  return fromClockSeconds(unixSecondsOf(instant));
}

export function centuriesFromJ2000(jdTt: number): number {
  return (jdTt - JD_J2000) / DAYS_PER_CENTURY;
}
