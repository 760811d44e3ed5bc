/** Cusps and angles in ten house systems, at any latitude. */
import { atan2Deg, cosDeg, normalizeDeg, oppositeDeg, signedArcDeg, sinDeg } from '@/core/math/angles';
import { range } from '@/core/math/numbers';

import { type Angles, DIVISIONS } from './quadrants';
import { eclipticCrossing, isPolar, type LocalSphere } from './sphere';

export const HOUSE_SYSTEMS = [
  'placidus',
  'koch',
  'campanus',
  'regiomontanus',
  'porphyry',
  'equal',
  'whole-sign',
  'alcabitius',
  'topocentric',
  'morinus',
] as const;
export type HouseSystem = (typeof HOUSE_SYSTEMS)[number];

export const HOUSE_NUMBERS = range(12).map((index) => index + 1);

export interface Houses extends Angles {
  systemAsked: HouseSystem;
  /** Porphyry where the system asked for is undefined. */
  systemUsed: HouseSystem;
  vertex: number;
  /** Cusps 1 to 12. */
  cusps: number[];
}

/** These need every degree to rise and set. */
const UNDEFINED_WHEN_POLAR: HouseSystem[] = ['placidus', 'koch'];
/** These keep the Midheaven above the horizon, so their cusps can run backwards. */
const BOUND_TO_HORIZON: HouseSystem[] = ['campanus', 'regiomontanus', 'topocentric'];

function anglesOf(sphere: LocalSphere, system: HouseSystem): Angles {
  const midheaven = eclipticCrossing(sphere, 0, 0);
  const ascendant = eclipticCrossing(sphere, 90, sphere.tanLatitude);
  if (!isPolar(sphere) || signedArcDeg(midheaven, ascendant) >= 0) return { ascendant, midheaven };
  // The culminating degree is below the horizon, and the formula has given the western crossing.
  return {
    ascendant: oppositeDeg(ascendant),
    midheaven: BOUND_TO_HORIZON.includes(system) ? oppositeDeg(midheaven) : midheaven,
  };
}

/** Where the prime vertical cuts the ecliptic in the west. */
function vertexOf(sphere: LocalSphere): number {
  const crossing = eclipticCrossing(sphere, -90, 1 / sphere.tanLatitude);
  const inTropics = Math.abs(sphere.latitudeDeg) <= sphere.obliquityDeg;
  return inTropics && signedArcDeg(eclipticCrossing(sphere, 0, 0), crossing) > 0
    ? oppositeDeg(crossing)
    : crossing;
}

/** Cusps 10, 11, 12, 1, 2 and 3, as tropical longitudes. */
function easternCusps(
  sphere: LocalSphere,
  system: Exclude<HouseSystem, 'whole-sign'>,
  angles: Angles,
): number[] {
  if (system === 'equal') return range(6).map((step) => angles.ascendant + 30 * (step - 3));
  if (system === 'morinus') {
    const equator = range(6).map((step) => sphere.armcDeg + 30 * step);
    return equator.map((ascension) => atan2Deg(sinDeg(ascension) * sphere.cosObliquity, cosDeg(ascension)));
  }
  const divide = DIVISIONS[system](sphere, angles);
  const isTurned = isPolar(sphere) && angles.midheaven !== eclipticCrossing(sphere, 0, 0);
  const cusp = isTurned ? (step: number): number => oppositeDeg(divide(step)) : divide;
  return [angles.midheaven, cusp(1), cusp(2), angles.ascendant, cusp(4), cusp(5)];
}

function allTwelve(east: number[], ayanamsaDeg: number): number[] {
  const cusps = [0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0];
  for (let step = 0; step < 6; step++) {
    const cusp = normalizeDeg(east[step] - ayanamsaDeg);
    cusps[(step + 9) % 12] = cusp;
    cusps[step + 3] = oppositeDeg(cusp);
  }
  return cusps;
}

export function wholeSignCusps(ascendant: number): number[] {
  return range(12).map((index) => normalizeDeg(30 * (Math.floor(ascendant / 30) + index)));
}

/** `ayanamsaDeg` is taken off every longitude; Whole Sign cusps then start from the sidereal Ascendant's sign. */
export function computeHouses(
  sphere: LocalSphere,
  systemAsked: HouseSystem,
  ayanamsaDeg: number = 0,
): Houses {
  const systemUsed = isPolar(sphere) && UNDEFINED_WHEN_POLAR.includes(systemAsked) ? 'porphyry' : systemAsked;
  const angles = anglesOf(sphere, systemUsed);
  const inZodiac = (tropicalDeg: number): number => normalizeDeg(tropicalDeg - ayanamsaDeg);
  const ascendant = inZodiac(angles.ascendant);
  return {
    systemAsked,
    systemUsed,
    ascendant,
    midheaven: inZodiac(angles.midheaven),
    vertex: inZodiac(vertexOf(sphere)),
    cusps:
      systemUsed === 'whole-sign'
        ? wholeSignCusps(ascendant)
        : allTwelve(easternCusps(sphere, systemUsed, angles), ayanamsaDeg),
  };
}
