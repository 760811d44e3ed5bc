/** Points of the Moon's mean orbit, on the mean ecliptic and equinox of date. */
import { ARCSEC_PER_DEG, asinDeg, atan2Deg, cosDeg, sinDeg } from '@/core/math/angles';
import { polynomial } from '@/core/math/numbers';
import { centuriesFromJ2000, DAYS_PER_CENTURY } from '@/core/time/instant';

import { DELAUNAY, MEAN_LUNAR_INCLINATION_DEG, MEAN_NODE_DEG } from './constants';

export interface MeanPlace {
  longitudeDeg: number;
  latitudeDeg: number;
  speedDegPerDay: number;
}

/** The higher powers add under 0.001″ a day. */
function ratePerDay(coefficients: number[], t: number): number {
  return (coefficients[1] + 2 * coefficients[2] * t) / DAYS_PER_CENTURY;
}

export function meanNode(jdTt: number): MeanPlace {
  const t = centuriesFromJ2000(jdTt);
  return {
    longitudeDeg: polynomial(MEAN_NODE_DEG, t),
    latitudeDeg: 0,
    speedDegPerDay: ratePerDay(MEAN_NODE_DEG, t),
  };
}

const NODE_DEG = DELAUNAY.node.map((arcsec) => arcsec / ARCSEC_PER_DEG);
const PERIGEE_FROM_NODE_DEG = DELAUNAY.moonFromNode.map(
  (arcsec, i) => (arcsec - DELAUNAY.moonAnomaly[i]) / ARCSEC_PER_DEG,
);

/** The mean apogee of Simon et al. 1994, projected from the inclined orbit to the ecliptic. */
export function meanLilith(jdTt: number): MeanPlace {
  const t = centuriesFromJ2000(jdTt);
  const fromNodeDeg = polynomial(PERIGEE_FROM_NODE_DEG, t) + 180;
  const cosInclination = cosDeg(MEAN_LUNAR_INCLINATION_DEG);
  const sinLatitude = sinDeg(MEAN_LUNAR_INCLINATION_DEG) * sinDeg(fromNodeDeg);
  const foreshortening = cosInclination / (1 - sinLatitude * sinLatitude);
  return {
    longitudeDeg:
      polynomial(NODE_DEG, t) + atan2Deg(cosInclination * sinDeg(fromNodeDeg), cosDeg(fromNodeDeg)),
    latitudeDeg: asinDeg(sinLatitude),
    speedDegPerDay: ratePerDay(NODE_DEG, t) + ratePerDay(PERIGEE_FROM_NODE_DEG, t) * foreshortening,
  };
}
