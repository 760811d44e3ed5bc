/** The systems that divide the quadrants between the Midheaven and the Ascendant. */
import {
  asinDeg,
  atan2Deg,
  cosDeg,
  DEG_PER_RAD,
  normalizeDeg,
  RAD_PER_DEG,
  sinDeg,
} from '@/core/math/angles';

import { eclipticCrossing, type LocalSphere } from './sphere';

export interface Angles {
  ascendant: number;
  midheaven: number;
}

/** Gives a function from a cusp's count east of the Midheaven (1, 2, 4, 5 for cusps 11, 12, 2, 3) to its longitude. */
type Division = (sphere: LocalSphere, angles: Angles) => (step: number) => number;

/** A third for the cusps beside the meridian, two thirds for those beside the horizon. */
function shareOfQuadrant(step: number): number {
  return Math.min(step, 6 - step) / 3;
}

/** By how much a point of the ecliptic's semi-arc above the horizon exceeds 90°. */
function ascensionalDifferenceDeg(sphere: LocalSphere, longitudeDeg: number): number {
  const sinDeclination = sphere.sinObliquity * sinDeg(longitudeDeg);
  return asinDeg((sphere.tanLatitude * sinDeclination) / Math.sqrt(1 - sinDeclination * sinDeclination));
}

/** Each cusp has covered its share of its own semi-arc: α = α₀ + share · asin(tan φ tan ε sin α), by Newton's method. */
const placidus: Division = (sphere) => (step) => {
  const { abs, asin, cos, sin, sqrt } = Math;
  const lean = (sphere.tanLatitude * sphere.sinObliquity) / sphere.cosObliquity;
  const share = shareOfQuadrant(step);
  const atEquator = (sphere.armcDeg + 30 * step) * RAD_PER_DEG;
  let shift = 0;
  for (let turn = 0; turn < 50; turn++) {
    const sine = lean * sin(atEquator + shift);
    const slope = 1 - (share * lean * cos(atEquator + shift)) / sqrt(1 - sine * sine);
    const change = (share * asin(sine) - shift) / slope;
    // Near the polar circle the curve has sharp bends, across which a full step would overshoot.
    shift += turn < 8 ? change : change * slope;
    if (abs(change) < (turn < 8 ? 1e-5 : 1e-9)) break;
  }
  return eclipticCrossing(sphere, 30 * step + shift * DEG_PER_RAD, 0);
};

/** The Ascendants at equal parts of the time since the Midheaven's degree rose. */
const koch: Division = (sphere, { midheaven }) => {
  const semiArcDeg = 90 + ascensionalDifferenceDeg(sphere, midheaven);
  return (step) => eclipticCrossing(sphere, 90 + ((step - 3) * semiArcDeg) / 3, sphere.tanLatitude);
};

/** A circle through the horizon's north and south points. */
function positionCircle(sphere: LocalSphere, eastOfMeridianDeg: number): number {
  return eclipticCrossing(sphere, eastOfMeridianDeg, sphere.tanLatitude * sinDeg(eastOfMeridianDeg));
}

/** Equal parts of the equator. */
const regiomontanus: Division = (sphere) => (step) => positionCircle(sphere, 30 * step);

/** Equal parts of the prime vertical. */
const campanus: Division = (sphere) => (step) =>
  positionCircle(sphere, atan2Deg(cosDeg(sphere.latitudeDeg) * sinDeg(30 * step), cosDeg(30 * step)));

/** Equal parts of each quadrant of the ecliptic. */
const porphyry: Division = (_sphere, { ascendant, midheaven }) => {
  const excessDeg = normalizeDeg(ascendant - midheaven) - 90;
  return (step) => normalizeDeg(midheaven + 30 * step + shareOfQuadrant(step) * excessDeg);
};

/** Equal parts of the Ascendant's semi-arcs, along hour circles. */
const alcabitius: Division = (sphere, { ascendant }) => {
  const excessDeg = ascensionalDifferenceDeg(sphere, ascendant);
  return (step) => eclipticCrossing(sphere, 30 * step + shareOfQuadrant(step) * excessDeg, 0);
};

/** Polich and Page: poles whose tangents are thirds of the latitude's. */
const topocentric: Division = (sphere) => (step) =>
  eclipticCrossing(sphere, 30 * step, shareOfQuadrant(step) * sphere.tanLatitude);

export const DIVISIONS = { placidus, koch, campanus, regiomontanus, porphyry, alcabitius, topocentric };
