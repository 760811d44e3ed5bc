/** Points of the Moon's mean orbit, on the mean ecliptic and equinox of date. */
import { ARCSEC_PER_DEG, asinDeg, atan2Deg, cosDeg, sinDeg } from '@/core/math/angles';
import { polynomial } from '@/core/math/numbers';
import { centuriesFromJ2000, DAYS_PER_CENTURY } from '@/core/time/instant';

import { DELAUNAY, MEAN_LUNAR_INCLINATION_DEG, MEAN_NODE_DEG } from './constants';
import type { SkyPosition } from './position';

/** The higher powers add under 0.001″ a day. */
function ratePerDay(coefficients: number[], t: number): number {
  return (coefficients[1] + 2 * coefficients[2] * t) / DAYS_PER_CENTURY;
}

export function placeMeanNode(jdTt: number, into: SkyPosition): void {
  const t = centuriesFromJ2000(jdTt);
  into.longitude = polynomial(MEAN_NODE_DEG, t);
  into.latitude = 0;
  into.speed = ratePerDay(MEAN_NODE_DEG, t);
}

const NODE_DEG = DELAUNAY.node.map((arcsec) => arcsec / ARCSEC_PER_DEG);
const PERIGEE_FROM_NODE_DEG = DELAUNAY.moonFromNode.map(
  (arcsec, i) => (arcsec - DELAUNAY.moonAnomaly[i]) / ARCSEC_PER_DEG,
);

/** The mean apogee of Simon et al. 1994, projected from the inclined orbit to the ecliptic. */
export function placeMeanLilith(jdTt: number, into: SkyPosition): void {
  const t = centuriesFromJ2000(jdTt);
  const fromNodeDeg = polynomial(PERIGEE_FROM_NODE_DEG, t) + 180;
  const cosInclination = cosDeg(MEAN_LUNAR_INCLINATION_DEG);
  const sinLatitude = sinDeg(MEAN_LUNAR_INCLINATION_DEG) * sinDeg(fromNodeDeg);
  const foreshortening = cosInclination / (1 - sinLatitude * sinLatitude);
  into.longitude =
    polynomial(NODE_DEG, t) + atan2Deg(cosInclination * sinDeg(fromNodeDeg), cosDeg(fromNodeDeg));
  into.latitude = asinDeg(sinLatitude);
  into.speed = ratePerDay(NODE_DEG, t) + ratePerDay(PERIGEE_FROM_NODE_DEG, t) * foreshortening;
}
