/**
 * Finds when a track reaches a longitude. The track is first cut at its stations into legs that each run one
 * way, so that two crossings close to a station cannot hide between two samples.
 */
import { sortedBy } from '@/core/collections';
import { signedArcDeg } from '@/core/math/angles';
import { type Evaluation, findRoot } from '@/core/math/roots';

import type { Span, Track } from './track';

/** Newton's method doubles its digits each step, so a last step of 17 s leaves far less than a second. */
const LAST_STEP_DAYS = 2e-4;

export interface Waypoint {
  jdUt: number;
  /** Counted on past 360° and back past 0°, so that it never jumps. */
  runningDeg: number;
  speed: number;
  isStation: boolean;
}

export interface Leg {
  from: Waypoint;
  to: Waypoint;
}

function waypointAt(track: Track, jdUt: number, nearDeg: number, isStation: boolean): Waypoint {
  const { longitude, speed } = track.at(jdUt);
  return { jdUt, runningDeg: nearDeg + signedArcDeg(nearDeg, longitude), speed, isStation };
}

function stationBetween(track: Track, from: Waypoint, to: Waypoint): Waypoint {
  let last: Pick<Waypoint, 'jdUt' | 'speed'> = from;
  const speedWithSecant = (jdUt: number): Evaluation => {
    const { speed } = track.at(jdUt);
    const slope = (speed - last.speed) / (jdUt - last.jdUt);
    last = { jdUt, speed };
    return { value: speed, slope };
  };
  const guess = from.jdUt + ((to.jdUt - from.jdUt) * from.speed) / (from.speed - to.speed);
  const jdUt = findRoot(
    speedWithSecant,
    { low: from.jdUt, high: to.jdUt, rises: to.speed > 0 },
    guess,
    LAST_STEP_DAYS,
  );
  return waypointAt(track, jdUt, from.runningDeg, true);
}

export function legsOf(track: Track, { fromJd, toJd }: Span): Leg[] {
  const legs: Leg[] = [];
  let from = waypointAt(track, fromJd, 180, false);
  while (from.jdUt < toJd) {
    const to = waypointAt(track, Math.min(toJd, from.jdUt + track.stepDays), from.runningDeg, false);
    if (from.speed * to.speed < 0) {
      const station = stationBetween(track, from, to);
      legs.push({ from, to: station });
      from = station;
    }
    legs.push({ from, to });
    from = to;
  }
  return legs;
}

/** The running longitude at which a leg passes a point of the zodiac, or null if it does not. */
function passedAt({ from, to }: Leg, longitude: number): number | null {
  const isForward = from.runningDeg < to.runningDeg;
  const runningDeg = longitude + 360 * Math.ceil(((isForward ? from : to).runningDeg - longitude) / 360);
  return runningDeg < (isForward ? to : from).runningDeg ? runningDeg : null;
}

/** When a leg reaches a running longitude that it passes. The cubic through its ends gives the first guess. */
export function timeOnLeg(
  track: Track,
  { from, to }: Leg,
  runningDeg: number,
  lastStepDays: number = LAST_STEP_DAYS,
): number {
  const days = to.jdUt - from.jdUt;
  const travel = to.runningDeg - from.runningDeg;
  const shortfall = from.runningDeg - runningDeg;
  const linear = from.speed * days;
  const cubic = linear + to.speed * days - 2 * travel;
  const square = travel - linear - cubic;
  const alongCubic = (s: number): Evaluation => ({
    value: shortfall + s * (linear + s * (square + s * cubic)),
    slope: linear + s * (2 * square + 3 * s * cubic),
  });
  const alongTrack = (jdUt: number): Evaluation => {
    const { longitude, speed } = track.at(jdUt);
    return { value: signedArcDeg(runningDeg, longitude), slope: speed };
  };
  const rises = travel > 0;
  const share = findRoot(alongCubic, { low: 0, high: 1, rises }, -shortfall / travel, 1e-4);
  const tolerance = Math.min(lastStepDays, days / 1000);
  return findRoot(alongTrack, { low: from.jdUt, high: to.jdUt, rises }, from.jdUt + share * days, tolerance);
}

export interface Crossing {
  jdUt: number;
  longitude: number;
  retrograde: boolean;
}

export function isRetrograde({ from, to }: Leg): boolean {
  return to.runningDeg < from.runningDeg;
}

/** Every time in the span that the track reaches one of the longitudes, in order. */
export function findCrossings(track: Track, span: Span, longitudes: readonly number[]): Crossing[] {
  const crossings: Crossing[] = [];
  for (const leg of legsOf(track, span)) {
    for (const longitude of longitudes) {
      const runningDeg = passedAt(leg, longitude);
      if (runningDeg === null) continue;
      crossings.push({ jdUt: timeOnLeg(track, leg, runningDeg), longitude, retrograde: isRetrograde(leg) });
    }
  }
  return sortedBy(crossings, (crossing) => crossing.jdUt);
}
