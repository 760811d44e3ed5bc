/** The moving frames of the ecliptic and the equator, in the ICRF. */
import { orientationAt } from '@/core/ephemeris/orientation';
import { RAD_PER_ARCSEC, RAD_PER_DEG } from '@/core/math/angles';
import { polynomial } from '@/core/math/numbers';
import { centuriesFromJ2000 } from '@/core/time/instant';

import { eulerFrame, type Frame, ICRF, scale, turnAboutX, turnAboutZ } from './vectors';

/** Fukushima–Williams angles with frame bias, in arc-seconds: IERS Conventions 2010, equation 5.40. */
const GAMMA = [-0.052928, 10.556378, 0.4932044, -0.00031238, -2.788e-6, 2.6e-8];
const PHI = [84381.412819, -46.811016, 0.0511268, 0.00053289, -4.4e-7, -1.76e-8];
const PSI = [-0.041775, 5038.481484, 1.5584175, -0.00018522, -2.6452e-5, -1.48e-8];

/** The ecliptic in which JPL Horizons gives elements and positions. */
export const ECLIPTIC_J2000: Frame = turnAboutX(ICRF, 84381.448 * RAD_PER_ARCSEC);

/** From the IAU's pole of the Sun: right ascension 286.13°, declination 63.87°. */
export const SUN_EQUATOR: Frame = eulerFrame(ICRF, scale([286.13 + 90, 90 - 63.87, 0], RAD_PER_DEG));

export function meanEclipticOfDate(jdTt: number): Frame {
  const t = centuriesFromJ2000(jdTt);
  return eulerFrame(
    ICRF,
    scale([polynomial(GAMMA, t), polynomial(PHI, t), -polynomial(PSI, t)], RAD_PER_ARCSEC),
  );
}

/** With the 18.6-year term of nutation alone, as in JPL's integration. */
export function earthEquatorOfDate(jdTt: number): Frame {
  const { nutationDeg, obliquityDeg } = orientationAt(jdTt, 1);
  return turnAboutX(
    turnAboutZ(meanEclipticOfDate(jdTt), -nutationDeg * RAD_PER_DEG),
    -obliquityDeg * RAD_PER_DEG,
  );
}
