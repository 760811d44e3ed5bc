/** How far the tropical zodiac has drawn ahead of each sidereal one. */
import { ARCSEC_PER_DEG } from '@/core/math/angles';
import { polynomial } from '@/core/math/numbers';
import { centuriesFromJ2000, DAYS_PER_CENTURY, type Instant } from '@/core/time/instant';

import { GENERAL_PRECESSION } from './constants';
import { type Orientation, orientationAt } from './orientation';

export const AYANAMSAS = ['lahiri', 'fagan-bradley', 'raman', 'krishnamurti'] as const;
export type Ayanamsa = (typeof AYANAMSAS)[number];

export const PRECESSION_DEG_PER_DAY = GENERAL_PRECESSION[1] / ARCSEC_PER_DEG / DAYS_PER_CENTURY;

function precessionArcsec(jdTt: number): number {
  return polynomial(GENERAL_PRECESSION, centuriesFromJ2000(jdTt));
}

/** `modelOffsetArcsec` allows for the older precession with which the ayanamsa was defined. */
function atJ2000(epochJdTt: number, meanArcsec: number, modelOffsetArcsec: number): number {
  return meanArcsec + modelOffsetArcsec - precessionArcsec(epochJdTt);
}

const LAHIRI_ARCSEC = atJ2000(2435553.5, 83683.881, 0.13036);
const MEAN_AT_J2000_ARCSEC: Record<Ayanamsa, number> = {
  lahiri: LAHIRI_ARCSEC,
  'fagan-bradley': atJ2000(2433282.42346, 86551.36, -0.41256),
  raman: atJ2000(2415020, 75652, -0.828),
  krishnamurti: LAHIRI_ARCSEC - 348.669,
};

/** Apparent tropical longitude minus sidereal longitude. */
export function ayanamsaDeg(
  name: Ayanamsa,
  instant: Instant,
  orientation: Orientation = orientationAt(instant.jdTt),
): number {
  return (
    (MEAN_AT_J2000_ARCSEC[name] + precessionArcsec(instant.jdTt)) / ARCSEC_PER_DEG + orientation.nutationDeg
  );
}
