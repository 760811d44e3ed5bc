/** When the Sun or the Moon comes back to its natal longitude, in the chart's own zodiac. */
import { type ComputedChart, positionOf } from '@/core/chart/computedChart';
import { sortedBy } from '@/core/collections';
import type { Ephemeris } from '@/core/ephemeris/ephemeris';
import { findCrossings } from '@/core/events/crossings';
import { around, bodyTrack } from '@/core/events/track';
import { instantOfUnixSeconds, unixSecondsOf } from '@/core/time/instant';
import { isAcceptedTime, type WallClock } from '@/core/time/stepping';

export const RETURNING_BODIES = ['sun', 'moon'] as const;
export type ReturningBody = (typeof RETURNING_BODIES)[number];

/** More than a cycle. */
const SEARCHED_DAYS: Record<ReturningBody, number> = { sun: 370, moon: 31 };
/** A return this close to the starting time is the one that is being left. */
const SAME_RETURN_SECONDS = 2;

export interface ReturnSearch {
  fromUnixSeconds: number;
  /** 1 for the next return, −1 for the previous one. */
  direction: 1 | -1;
}

/** Where the accepted years hold no further return, gives the last that they do hold. */
export function findReturn(
  ephemeris: Ephemeris,
  natal: ComputedChart,
  body: ReturningBody,
  { fromUnixSeconds, direction }: ReturnSearch,
  wall: WallClock,
): { unixSeconds: number; isAtLimit: boolean } {
  const span = around(instantOfUnixSeconds(fromUnixSeconds).jdUt, SEARCHED_DAYS[body]);
  const crossings = findCrossings(bodyTrack(ephemeris, body, natal.ayanamsa), span, [
    positionOf(natal, body).longitude,
  ]);
  const times = sortedBy(
    crossings.map(unixSecondsOf).filter((time) => isAcceptedTime(time, wall)),
    (time) => direction * time,
  );
  const beyond = times.find((time) => direction * (time - fromUnixSeconds) > SAME_RETURN_SECONDS);
  return { unixSeconds: beyond ?? times[times.length - 1], isAtLimit: beyond === undefined };
}
