/** The one type of chart that natal, transit, progressed, return and composite charts all are. */
import type { Ayanamsa } from '@/core/ephemeris/ayanamsa';
import type { Orientation } from '@/core/ephemeris/orientation';
import type { SkyPosition } from '@/core/ephemeris/position';
import type { Houses } from '@/core/houses/houses';
import { houseAt } from '@/core/houses/placement';
import type { LocalSphere } from '@/core/houses/sphere';
import { asinDeg, cosDeg, normalizeDeg, sinDeg } from '@/core/math/angles';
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
  /** A progressed or directed chart's speeds are for a year of life. */
  isProgressed?: boolean;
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

export function blankPosition(body: PointId): Position {
  // Hermes copies a literal of constants in one step, but adds any other property by property.
  const position: Position = {
    body: 'sun',
    longitude: 0,
    latitude: 0,
    speed: 0,
    retrograde: false,
    house: null,
  };
  position.body = body;
  return position;
}

/** Adds what follows from a position's longitude and speed. */
export function completed(position: Position, { houses }: ChartFrame): Position {
  position.retrograde = position.speed < 0 && !isLocalPoint(position.body);
  position.house = houses && houseAt(position.longitude, houses.cusps);
  return position;
}

/** A position from its ecliptic figures, which are in the frame's zodiac. */
export function placeInChart(
  frame: ChartFrame,
  body: PointId,
  { longitude, latitude, speed }: SkyPosition,
): Position {
  return completed({ ...blankPosition(body), longitude: normalizeDeg(longitude), latitude, speed }, frame);
}

export interface EquatorialPosition extends Position {
  declination: number;
}

/** Few screens show a declination, so casting leaves it out. */
export function withDeclination(
  position: Position,
  { ayanamsaDeg, orientation }: ChartFrame,
): EquatorialPosition {
  const { longitude, latitude } = position;
  const sine =
    sinDeg(latitude) * orientation.cosObliquity +
    cosDeg(latitude) * sinDeg(longitude + ayanamsaDeg) * orientation.sinObliquity;
  return { ...position, declination: asinDeg(sine) };
}
