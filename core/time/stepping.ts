/** Steps through time. Minutes and hours are real elapsed time; days, months and years keep the clock time. */
import {
  addMonths,
  dateOfDayNumber,
  type DateTime,
  dayNumber,
  fromIsoDate,
  isAcceptedYear,
  SECONDS_PER_HOUR,
  toIsoDate,
} from './calendar';

export const STEP_UNITS = ['minute', 'hour', 'day', 'month', 'year'] as const;
export type StepUnit = (typeof STEP_UNITS)[number];

export interface TimeCursor {
  unixSeconds: number;
  /** The day of the month that a run of month or year steps began on, so that the 31st survives February. */
  anchorDay?: number;
  /** The clock time that a run of calendar steps began at, so that it survives a skipped hour. */
  anchorTime?: string;
}

/** Converts between instants and one place's clock. */
export interface WallClock {
  localAt(unixSeconds: number): DateTime;
  unixSecondsAt(local: DateTime): number;
}

function calendarStep(cursor: TimeCursor, unit: StepUnit, count: number, wall: WallClock): TimeCursor {
  const local = wall.localAt(cursor.unixSeconds);
  const from = fromIsoDate(local.date);
  const anchorTime = cursor.anchorTime ?? local.time;
  const anchorDay = unit === 'day' ? undefined : (cursor.anchorDay ?? from.day);
  const to =
    anchorDay === undefined
      ? dateOfDayNumber(dayNumber(from) + count)
      : addMonths({ ...from, day: anchorDay }, unit === 'year' ? 12 * count : count);
  const unixSeconds = wall.unixSecondsAt({ date: toIsoDate(to), time: anchorTime });
  // A day that a move across the date line left out reads as the day after it.
  if (unixSeconds === cursor.unixSeconds) return calendarStep(cursor, unit, 2 * count, wall);
  return { unixSeconds, anchorDay, anchorTime };
}

export function isAcceptedTime(unixSeconds: number, wall: WallClock): boolean {
  return isAcceptedYear(fromIsoDate(wall.localAt(unixSeconds).date).year);
}

/** Null where the step would leave the accepted years. */
export function stepTime(
  cursor: TimeCursor,
  unit: StepUnit,
  direction: 1 | -1,
  wall: WallClock,
): TimeCursor | null {
  const next =
    unit === 'minute' || unit === 'hour'
      ? { unixSeconds: cursor.unixSeconds + direction * (unit === 'hour' ? SECONDS_PER_HOUR : 60) }
      : calendarStep(cursor, unit, direction, wall);
  return isAcceptedTime(next.unixSeconds, wall) ? next : null;
}
