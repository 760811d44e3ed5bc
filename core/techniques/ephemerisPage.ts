/** A page of a printed ephemeris: each day's sidereal time and positions at 0h UT. */
import { castChart, type CastOptions } from '@/core/chart/cast';
import type { Position } from '@/core/chart/computedChart';
import type { Ephemeris } from '@/core/ephemeris/ephemeris';
import { greenwichSiderealDeg } from '@/core/ephemeris/orientation';
import { SECONDS_PER_DAY } from '@/core/time/calendar';
import { SECONDS_PER_DEG } from '@/core/time/clock';
import { instantOfUnixSeconds } from '@/core/time/instant';

export interface EphemerisRow {
  /** Days since 1970. */
  day: number;
  siderealSeconds: number;
  positions: Position[];
}

export function ephemerisRow(ephemeris: Ephemeris, day: number, options: CastOptions): EphemerisRow {
  const { instant, orientation, positions } = castChart(
    ephemeris,
    instantOfUnixSeconds(day * SECONDS_PER_DAY),
    null,
    options,
  );
  return { day, siderealSeconds: greenwichSiderealDeg(instant, orientation) * SECONDS_PER_DEG, positions };
}
