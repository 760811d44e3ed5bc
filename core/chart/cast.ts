/** Casts a chart: an instant and a place become positions and houses. */
import { type Ayanamsa, ayanamsaDeg, PRECESSION_DEG_PER_DAY } from '@/core/ephemeris/ayanamsa';
import { type Ephemeris, type EphemerisBody, hasChiron, type Sky } from '@/core/ephemeris/ephemeris';
import { greenwichSiderealDeg, type Orientation } from '@/core/ephemeris/orientation';
import type { SkyPosition } from '@/core/ephemeris/position';
import { computeHouses, type HouseSystem } from '@/core/houses/houses';
import { type LocalSphere, localSphere } from '@/core/houses/sphere';
import { normalizeDeg } from '@/core/math/angles';
import type { Coordinates } from '@/core/math/globe';
import type { Instant } from '@/core/time/instant';

import {
  blankPosition,
  type ChartFrame,
  completed,
  type ComputedChart,
  placeInChart,
  type Position,
} from './computedChart';
import { localPoint } from './localPoints';
import { isLocalPoint, type PointId } from './points';

export interface CastOptions {
  houseSystem: HouseSystem;
  /** Null for the tropical zodiac. */
  ayanamsa: Ayanamsa | null;
  points: readonly PointId[];
}

/** Takes the ayanamsa off a tropical longitude, and its rate off the speed. */
export function makeSidereal(position: SkyPosition, shiftDeg: number, orientation: Orientation): void {
  position.longitude = normalizeDeg(position.longitude - shiftDeg);
  position.speed -= PRECESSION_DEG_PER_DAY + orientation.nutationDegPerDay;
}

function castBody(body: EphemerisBody, sky: Sky, frame: ChartFrame): Position {
  const position = blankPosition(body);
  sky.position(body, position);
  if (frame.ayanamsa) makeSidereal(position, frame.ayanamsaDeg, sky.orientation);
  return completed(position, frame);
}

function castPoint(
  point: PointId,
  sky: Sky,
  chart: ComputedChart,
  points: readonly PointId[],
): Position | null {
  if (isLocalPoint(point)) return localPoint(point, sky, chart);
  if (point !== 'southNode')
    return point === 'chiron' && chart.chironOmitted ? null : castBody(point, sky, chart);
  const north = castBody(points.includes('trueNode') ? 'trueNode' : 'meanNode', sky, chart);
  return placeInChart(chart, point, { ...north, longitude: north.longitude + 180 });
}

/** Casts the bodies of one sky into the houses of a sphere, which a progressed chart turns by its own rule. */
export function castOnSphere(
  sky: Sky,
  instant: Instant,
  sphere: LocalSphere | null,
  { houseSystem, ayanamsa, points }: CastOptions,
): ComputedChart {
  const shiftDeg = ayanamsa ? ayanamsaDeg(ayanamsa, instant, sky.orientation) : 0;
  const chart: ComputedChart = {
    instant,
    orientation: sky.orientation,
    ayanamsa,
    ayanamsaDeg: shiftDeg,
    houses: sphere && computeHouses(sphere, houseSystem, shiftDeg),
    sphere,
    positions: [],
    chironOmitted: !hasChiron(instant) && points.includes('chiron'),
  };
  for (let index = 0; index < points.length; index++) {
    const position = castPoint(points[index], sky, chart, points);
    if (position) chart.positions.push(position);
  }
  return chart;
}

/** With no place, as when the time is unknown, the chart has no houses and no point that depends on them. */
export function castChart(
  ephemeris: Ephemeris,
  instant: Instant,
  place: Coordinates | null,
  options: CastOptions,
): ComputedChart {
  const sky = ephemeris.at(instant);
  if (!place) return castOnSphere(sky, instant, null, options);
  const armcDeg = normalizeDeg(greenwichSiderealDeg(instant, sky.orientation) + place.longitude);
  return castOnSphere(
    sky,
    instant,
    localSphere(armcDeg, place.latitude, sky.orientation.obliquityDeg),
    options,
  );
}
