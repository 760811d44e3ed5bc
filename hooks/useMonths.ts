/** A run of whole months on a place's own clock, which the user pages through. */
import { useMemo, useState } from 'react';

import type { Span } from '@/core/events/track';
import { clamp } from '@/core/math/numbers';
import type { Site } from '@/core/records/place';
import {
  addMonths,
  type CalendarDate,
  FIRST_YEAR,
  fromIsoDate,
  LAST_YEAR,
  toIsoDate,
} from '@/core/time/calendar';
import { instantOfUnixSeconds } from '@/core/time/instant';
import type { WallClock } from '@/core/time/stepping';
import { wallClockOf } from '@/core/zones/site';

import { useZones } from './useZones';

export interface Months {
  first: CalendarDate;
  last: CalendarDate;
  span: Span;
  wall: WallClock;
  /** The last step could not go further. */
  isAtLimit: boolean;
  step(direction: 1 | -1): void;
}

const FIRST_MONTH = { year: FIRST_YEAR, month: 1, day: 1 };
const MONTH_COUNT = 12 * (LAST_YEAR + 1 - FIRST_YEAR);

export function useMonths(site: Site, startUnixSeconds: number, count: number): Months {
  const zones = useZones();
  const wall = useMemo(() => wallClockOf(zones, site), [zones, site]);
  const [wanted, setWanted] = useState(() => {
    const { year, month } = fromIsoDate(wall.localAt(startUnixSeconds).date);
    return 12 * (year - FIRST_YEAR) + month - 1;
  });
  const index = clamp(wanted, 0, MONTH_COUNT - count);
  const span = useMemo(() => {
    const [fromJd, toJd] = [index, index + count].map(
      (months) =>
        instantOfUnixSeconds(
          wall.unixSecondsAt({ date: toIsoDate(addMonths(FIRST_MONTH, months)), time: '00:00:00' }),
        ).jdUt,
    );
    return { fromJd, toJd };
  }, [wall, index, count]);
  return {
    first: addMonths(FIRST_MONTH, index),
    last: addMonths(FIRST_MONTH, index + count - 1),
    span,
    wall,
    isAtLimit: wanted !== index,
    step: (direction) => setWanted(index + direction * count),
  };
}
