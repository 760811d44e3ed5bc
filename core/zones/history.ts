/** What a zone's clocks showed at any time. */
import { SECONDS_PER_DAY } from '@/core/time/calendar';
import { type Clock, clockFromOffsets, localMeanOffsetSeconds, utcOffsetSeconds } from '@/core/time/clock';

import type { ClockKind, ZoneData } from './tableFormat';

export interface Period {
  fromUnixSeconds: number;
  kind: ClockKind;
}

export interface KeptTime {
  clock: Clock;
  isLocalMean: boolean;
}

export function periodsOf({ firstKind, changes, history }: ZoneData): Period[] {
  let fromUnixSeconds = 0;
  const later = history.map((index) => {
    const [gapSeconds, ...kind] = changes[index];
    fromUnixSeconds += gapSeconds;
    return { fromUnixSeconds, kind };
  });
  return [{ fromUnixSeconds: -Infinity, kind: firstKind }, ...later];
}

function indexAt(periods: Period[], unixSeconds: number): number {
  let low = 0;
  let high = periods.length;
  while (high - low > 1) {
    const middle = (low + high) >> 1;
    if (periods[middle].fromUnixSeconds <= unixSeconds) low = middle;
    else high = middle;
  }
  return low;
}

/** Local mean time is the place's own, not that of the zone's city. */
function keptIn({ kind: [standard, saving, isLocalMean] }: Period, longitude: number): KeptTime {
  const own = isLocalMean ? localMeanOffsetSeconds(longitude, standard) : standard;
  return { clock: clockFromOffsets(own, saving), isLocalMean: isLocalMean === 1 };
}

export function keptAt(periods: Period[], longitude: number, unixSeconds: number): KeptTime {
  return keptIn(periods[indexAt(periods, unixSeconds)], longitude);
}

/** Two readings, the earlier first, for a time that happened twice. A skipped time gets the clock from before the gap. */
export function readingsOf(
  periods: Period[],
  longitude: number,
  localSeconds: number,
): { readings: KeptTime[]; skipped: boolean } {
  const first = indexAt(periods, localSeconds - SECONDS_PER_DAY);
  const last = indexAt(periods, localSeconds + SECONDS_PER_DAY);
  const readings: KeptTime[] = [];
  let beforeGap = keptIn(periods[first], longitude);
  for (let index = first; index <= last; index++) {
    const kept = keptIn(periods[index], longitude);
    const landsIn = indexAt(periods, localSeconds - utcOffsetSeconds(kept.clock));
    if (landsIn === index) readings.push(kept);
    else if (landsIn > index) beforeGap = kept;
  }
  return readings.length > 0 ? { readings, skipped: false } : { readings: [beforeGap], skipped: true };
}
