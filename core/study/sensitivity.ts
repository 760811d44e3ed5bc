/** What would change if the birth time were some minutes off. */
import { castChart, type CastOptions } from '@/core/chart/cast';
import { type ComputedChart, type Position, positionOf } from '@/core/chart/computedChart';
import { ANGLES, isAngle, type PointId } from '@/core/chart/points';
import { type Sign, signOf } from '@/core/chart/zodiac';
import { sortedBy, unique } from '@/core/collections';
import type { Ephemeris } from '@/core/ephemeris/ephemeris';
import type { Coordinates } from '@/core/math/globe';
import { range } from '@/core/math/numbers';
import { findRoot } from '@/core/math/roots';
import { SECONDS_PER_DAY } from '@/core/time/calendar';
import { type Instant, instantAt } from '@/core/time/instant';

export const MARGINS_MINUTES = [5, 15, 30, 60] as const;
const RANGED_POINTS = [...ANGLES, 'moon'] as const;
const SAMPLE_MINUTES = 5;

export interface Change<Value> {
  /** From the recorded time. */
  offsetSeconds: number;
  point: PointId;
  from: Value;
  to: Value;
}

export interface Sensitivity {
  ranges: { point: PointId; earliestDeg: number; recordedDeg: number; latestDeg: number }[];
  /** In order of time: an angle's sign, or a body's house. */
  changes: (Change<Sign> | Change<number>)[];
}

type Caster = (offsetSeconds: number, points: readonly PointId[]) => ComputedChart;

/**
 * Each time between two offsets at which a point's sign or house changes. Whole Sign cusps and polar angles
 * jump, so the root finder is given no slope, and halves the interval.
 */
function changesBetween<Value>(
  cast: Caster,
  point: PointId,
  read: (position: Position) => Value,
  low: number,
  high: number,
): Change<Value>[] {
  const valueAt = (offsetSeconds: number): Value => read(positionOf(cast(offsetSeconds, [point]), point));
  const from = valueAt(low);
  if (low >= high || from === valueAt(high)) return [];
  const side = (offsetSeconds: number): { value: number } => ({
    value: valueAt(offsetSeconds) === from ? -1 : 1,
  });
  const offsetSeconds = findRoot(side, { low, high, rises: true }, (low + high) / 2, 0.1);
  const after = offsetSeconds + 0.1;
  return [
    { offsetSeconds, point, from, to: valueAt(after) },
    ...changesBetween(cast, point, read, after, high),
  ];
}

export function sensitivityOf(
  ephemeris: Ephemeris,
  instant: Instant,
  place: Coordinates,
  options: CastOptions,
  marginMinutes: number,
): Sensitivity {
  const cast: Caster = (offsetSeconds, points) =>
    castChart(ephemeris, instantAt(instant.jdUt + offsetSeconds / SECONDS_PER_DAY), place, {
      ...options,
      points,
    });
  const points = unique([...ANGLES, ...options.points]);
  const offsets = range((2 * marginMinutes) / SAMPLE_MINUTES + 1).map(
    (i) => 60 * (i * SAMPLE_MINUTES - marginMinutes),
  );
  const samples = offsets.map((offset) => cast(offset, points));

  const changesOf = <Value>(point: PointId, read: (position: Position) => Value): Change<Value>[] => {
    const values = samples.map((chart) => read(positionOf(chart, point)));
    return values
      .slice(1)
      .flatMap((value, i) =>
        value === values[i] ? [] : changesBetween(cast, point, read, offsets[i], offsets[i + 1]),
      );
  };
  const changes = points.flatMap((point): Sensitivity['changes'] =>
    isAngle(point)
      ? changesOf(point, ({ longitude }) => signOf(longitude))
      : changesOf(point, ({ house }) => house ?? 0),
  );

  const ranges = RANGED_POINTS.map((point) => {
    const at = (share: number): number => positionOf(samples[share * (samples.length - 1)], point).longitude;
    return { point, earliestDeg: at(0), recordedDeg: at(0.5), latestDeg: at(1) };
  });
  return { ranges, changes: sortedBy(changes, ({ offsetSeconds }) => offsetSeconds) };
}
