/** From a record to its chart, and what can still be said when the birth time is unknown. */
import { sortedBy } from '@/core/collections';
import type { Ephemeris } from '@/core/ephemeris/ephemeris';
import { findIngresses, type SkyEvent } from '@/core/events/skyEvents';
import { around, bodyTrack, isMover } from '@/core/events/track';
import { type Moment, unixSecondsOfMoment } from '@/core/records/chart';
import { instantOfUnixSeconds } from '@/core/time/instant';

import { castChart, type CastOptions } from './cast';
import type { ComputedChart } from './computedChart';

export function castMoment(ephemeris: Ephemeris, moment: Moment, options: CastOptions): ComputedChart {
  return castChart(
    ephemeris,
    instantOfUnixSeconds(unixSecondsOfMoment(moment)),
    moment.timeKnown ? moment : null,
    options,
  );
}

export interface DayRange {
  moonFromDeg: number;
  moonToDeg: number;
  ingresses: SkyEvent[];
}

/** From midnight to midnight, around a chart cast for local noon. */
export function dayRange(ephemeris: Ephemeris, noon: ComputedChart): DayRange {
  const day = around(noon.instant.jdUt, 0.5);
  const moon = bodyTrack(ephemeris, 'moon', noon.ayanamsa);
  const ingresses = noon.positions.flatMap(({ body }) =>
    isMover(body) ? findIngresses(ephemeris, body, day, noon.ayanamsa) : [],
  );
  return {
    moonFromDeg: moon.at(day.fromJd).longitude,
    moonToDeg: moon.at(day.toJd).longitude,
    ingresses: sortedBy(ingresses, ({ jdUt }) => jdUt),
  };
}
