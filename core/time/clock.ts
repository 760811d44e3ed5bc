/** How a clock stood against Greenwich. The west-positive sign is converted here and nowhere else. */
import { wrap } from '@/core/math/angles';
import { clamp } from '@/core/math/numbers';

import {
  type DateTime,
  fromClockSeconds,
  SECONDS_PER_DAY,
  SECONDS_PER_HOUR,
  toClockSeconds,
} from './calendar';

export const MAX_ZONE_HOURS = 14;
export const SECONDS_PER_DEG = 240;

/** UT = local time + tzOffsetAstro − (1 h if dst) + tzCorrectionSeconds. */
export interface Clock {
  /** Hours in quarter steps; west of Greenwich is positive. */
  tzOffsetAstro: number;
  dst: boolean;
  /** Whatever the zone and the flag cannot express. */
  tzCorrectionSeconds: number;
  /** DST's share of that correction: −3600 for double summer time. */
  dstCorrectionSeconds: number;
}

/** From a standard offset and a saving, both in seconds ahead of Greenwich. */
export function clockFromOffsets(standardSeconds: number, savingSeconds: number = 0): Clock {
  // Subtracting from zero, unlike negating, never gives −0.
  const tzOffsetAstro = clamp(0 - Math.round(standardSeconds / 900) / 4, -MAX_ZONE_HOURS, MAX_ZONE_HOURS);
  const dstCorrectionSeconds = savingSeconds === 0 ? 0 : SECONDS_PER_HOUR - savingSeconds;
  return {
    tzOffsetAstro,
    dst: savingSeconds !== 0,
    tzCorrectionSeconds: dstCorrectionSeconds - standardSeconds - tzOffsetAstro * SECONDS_PER_HOUR,
    dstCorrectionSeconds,
  };
}

/** Seconds ahead of Greenwich, without DST. */
export function standardOffsetSeconds(clock: Clock): number {
  return clock.dstCorrectionSeconds - clock.tzCorrectionSeconds - clock.tzOffsetAstro * SECONDS_PER_HOUR;
}

export function savingSeconds(clock: Pick<Clock, 'dst' | 'dstCorrectionSeconds'>): number {
  return (clock.dst ? SECONDS_PER_HOUR : 0) - clock.dstCorrectionSeconds;
}

/** The whole offset as the internet writes it: seconds ahead of Greenwich, DST included. */
export function utcOffsetSeconds(clock: Clock): number {
  return standardOffsetSeconds(clock) + savingSeconds(clock);
}

/** The clock of a zone and a flag alone. */
export function plainClock(tzOffsetAstro: number, dst: boolean = false): Clock {
  return { tzOffsetAstro, dst, tzCorrectionSeconds: 0, dstCorrectionSeconds: 0 };
}

export function unixSecondsAt(local: DateTime, clock: Clock): number {
  return toClockSeconds(local) - utcOffsetSeconds(clock);
}

export function localTimeAt(unixSeconds: number, clock: Clock): DateTime {
  return fromClockSeconds(unixSeconds + utcOffsetSeconds(clock));
}

/** A longitude's own time, on the same side of the date line as `nearSeconds`. */
export function localMeanOffsetSeconds(
  longitude: number,
  nearSeconds: number = longitude * SECONDS_PER_DEG,
): number {
  const own = Math.round(longitude * SECONDS_PER_DEG);
  return own + SECONDS_PER_DAY * Math.round((nearSeconds - own) / SECONDS_PER_DAY);
}

/** Whether the clock needs its correction to keep the longitude's own time. */
export function keepsLocalMeanTime(clock: Clock, longitude: number): boolean {
  const isCorrected = clock.tzCorrectionSeconds !== clock.dstCorrectionSeconds;
  return (
    isCorrected &&
    wrap(standardOffsetSeconds(clock) - localMeanOffsetSeconds(longitude), SECONDS_PER_DAY) === 0
  );
}
