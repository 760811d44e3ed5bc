/** The one type of chart that natal, transit, progressed, return and composite charts all are. */
import type { Ayanamsa } from '@/core/ephemeris/ayanamsa';
import { declinationDeg, type SkyPosition } from '@/core/ephemeris/ephemeris';
import type { Orientation } from '@/core/ephemeris/orientation';
import type { Houses } from '@/core/houses/houses';
import { houseOf } from '@/core/houses/placement';
import type { LocalSphere } from '@/core/houses/sphere';
import { normalizeDeg } from '@/core/math/angles';
import type { Instant } from '@/core/time/instant';

import { isLocalPoint, type PointId } from './points';

/** The longitude is in the chart's own zodiac. */
export interface Position extends SkyPosition {
  body: PointId;
  retrograde: boolean;
  /** Null when the time is unknown. */
  house: number | null;
}

/** What a chart's positions are measured against. */
export interface ChartFrame {
  instant: Instant;
  orientation: Orientation;
  /** Null in the tropical zodiac. */
  ayanamsa: Ayanamsa | null;
  ayanamsaDeg: number;
  /** Null when the time is unknown. */
  houses: Houses | null;
  /** Null too for a chart of no real sky, such as a composite. */
  sphere: LocalSphere | null;
}

export interface ComputedChart extends ChartFrame {
  positions: Position[];
  /** Chiron was asked for, but the date lies outside its years. */
  chironOmitted: boolean;
}

export function findPosition(chart: ComputedChart, body: PointId): Position | undefined {
  return chart.positions.find((position) => position.body === body);
}

/** For a point that the chart is known to have. */
export function positionOf(chart: ComputedChart, body: PointId): Position {
  const position = findPosition(chart, body);
  if (!position) throw new Error(`The chart has no ${body}.`);
  return position;
}

/** Completes a position from its ecliptic figures, which are in the frame's zodiac. */
export function placeInChart(
  frame: ChartFrame,
  body: PointId,
  { longitude, latitude, speed }: Omit<SkyPosition, 'declination'>,
  declination: number = declinationDeg(longitude + frame.ayanamsaDeg, latitude, frame.orientation),
): Position {
  const normalized = normalizeDeg(longitude);
  return {
    body,
    longitude: normalized,
    latitude,
    declination,
    speed,
    retrograde: speed < 0 && !isLocalPoint(body),
    house: frame.houses && houseOf(normalized, frame.houses.cusps),
  };
}
