/** The points that depend on the place: the angles, the Vertex and the Part of Fortune. */
import type { Sky } from '@/core/ephemeris/ephemeris';
import { computeHouses } from '@/core/houses/houses';
import { isAboveHorizon } from '@/core/houses/sphere';
import { signedArcDeg } from '@/core/math/angles';

import { type ChartFrame, placeInChart, type Position } from './computedChart';
import type { LocalPoint } from './points';

const SIDEREAL_DEG_PER_DAY = 360.98564736629;
const NUDGE_DEG = 0.001;

/** Null when the chart has no houses. */
export function localPoint(point: LocalPoint, sky: Sky, frame: ChartFrame): Position | null {
  const { houses, sphere } = frame;
  if (!houses || !sphere) return null;

  const later = computeHouses(
    { ...sphere, armcDeg: sphere.armcDeg + NUDGE_DEG },
    houses.systemAsked,
    frame.ayanamsaDeg,
  );
  const angle = point === 'fortune' ? 'ascendant' : point;
  let longitude = houses[angle];
  let speed = (signedArcDeg(longitude, later[angle]) / NUDGE_DEG) * SIDEREAL_DEG_PER_DAY;

  if (point === 'fortune') {
    const sun = sky.position('sun');
    const moon = sky.position('moon');
    const bySect = isAboveHorizon(sphere, sun.longitude) ? 1 : -1;
    longitude += bySect * (moon.longitude - sun.longitude);
    speed += bySect * (moon.speed - sun.speed);
  }
  return placeInChart(frame, point, { longitude, latitude: 0, speed });
}
