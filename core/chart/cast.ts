/** Casts a chart: an instant and a place become positions and houses. */
import { type Ayanamsa, ayanamsaDeg, PRECESSION_DEG_PER_DAY } from '@/core/ephemeris/ayanamsa';
import { type Ephemeris, hasChiron, type Sky, type SkyPosition } from '@/core/ephemeris/ephemeris';
import { greenwichSiderealDeg, type Orientation } from '@/core/ephemeris/orientation';
import { computeHouses, type HouseSystem } from '@/core/houses/houses';
import { type LocalSphere, localSphere } from '@/core/houses/sphere';
import { normalizeDeg } from '@/core/math/angles';
import type { Coordinates } from '@/core/math/globe';
import type { Instant } from '@/core/time/instant';

import { type ComputedChart, placeInChart, type Position } from './computedChart';
import { localPoint } from './localPoints';
import { isLocalPoint, type PointId } from './points';

export interface CastOptions {
  houseSystem: HouseSystem;
  /** Null for the tropical zodiac. */
  ayanamsa: Ayanamsa | null;
  points: readonly PointId[];
}

/** Takes the ayanamsa off a tropical longitude, and its rate off the speed. */
export function toSidereal(tropical: SkyPosition, shiftDeg: number, orientation: Orientation): SkyPosition {
  return {
    longitude: normalizeDeg(tropical.longitude - shiftDeg),
    latitude: tropical.latitude,
    declination: tropical.declination,
    speed: tropical.speed - PRECESSION_DEG_PER_DAY - orientation.nutationDegPerDay,
  };
}

/** Opposite the true node where that is shown, otherwise opposite the mean one. */
function southNode(sky: Sky, points: readonly PointId[]): SkyPosition {
  const north = sky.position(points.includes('trueNode') ? 'trueNode' : 'meanNode');
  return { ...north, longitude: north.longitude + 180, declination: -north.declination };
}

function castPoint(
  point: PointId,
  sky: Sky,
  chart: ComputedChart,
  points: readonly PointId[],
): Position | null {
  if (isLocalPoint(point)) return localPoint(point, sky, chart);
  if (point === 'chiron' && chart.chironOmitted) return null;
  const tropical = point === 'southNode' ? southNode(sky, points) : sky.position(point);
  const inZodiac = chart.ayanamsa ? toSidereal(tropical, chart.ayanamsaDeg, sky.orientation) : tropical;
  return placeInChart(chart, point, inZodiac, tropical.declination);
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
