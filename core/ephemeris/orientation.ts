/** How the Earth stands and turns against the ecliptic of date: nutation, obliquity and sidereal time. */
import { ARCSEC_PER_DEG, cosDeg, normalizeDeg, RAD_PER_ARCSEC, sinDeg } from '@/core/math/angles';
import { polynomial, sum } from '@/core/math/numbers';
import { centuriesFromJ2000, DAYS_PER_CENTURY, type Instant, JD_J2000 } from '@/core/time/instant';

import { DELAUNAY, MEAN_OBLIQUITY, NUTATION_TERMS, SIDEREAL_TIME_MINUS_ROTATION } from './constants';

export interface Orientation {
  /** Nutation in longitude: true minus mean equinox. */
  nutationDeg: number;
  nutationDegPerDay: number;
  /** True obliquity of the ecliptic. */
  obliquityDeg: number;
  sinObliquity: number;
  cosObliquity: number;
}

const DEG_PER_AMPLITUDE_UNIT = 1e-7 / ARCSEC_PER_DEG;

/** Each term's argument as one quadratic in time, so that the five arguments need no evaluating. */
const TERMS = NUTATION_TERMS.map((row) => {
  const [phase, rate, acceleration] = [0, 1, 2].map(
    (power) => sum(Object.values(DELAUNAY).map((argument, i) => row[i] * argument[power])) * RAD_PER_ARCSEC,
  );
  const [psiSin, psiSinRate, psiCos, epsCos, epsCosRate, epsSin] = row
    .slice(5)
    .map((amplitude) => amplitude * DEG_PER_AMPLITUDE_UNIT);
  return { phase, rate, acceleration, psiSin, psiSinRate, psiCos, epsCos, epsCosRate, epsSin };
});

/** IAU 2006 obliquity with the largest IAU 2000B nutation terms; all twenty are good to 0.02″. */
export function orientationAt(jdTt: number, termCount: number = TERMS.length): Orientation {
  const { sin, cos } = Math;
  const t = centuriesFromJ2000(jdTt);
  let nutationDeg = 0;
  let nutationDegPerCentury = 0;
  let obliquityDeg = polynomial(MEAN_OBLIQUITY, t) / ARCSEC_PER_DEG;
  for (let i = 0; i < termCount; i++) {
    const term = TERMS[i];
    const argument = term.phase + t * (term.rate + t * term.acceleration);
    const sine = sin(argument);
    const cosine = cos(argument);
    nutationDeg += (term.psiSin + term.psiSinRate * t) * sine + term.psiCos * cosine;
    nutationDegPerCentury += term.psiSin * term.rate * cosine;
    obliquityDeg += (term.epsCos + term.epsCosRate * t) * cosine + term.epsSin * sine;
  }
  return {
    nutationDeg,
    nutationDegPerDay: nutationDegPerCentury / DAYS_PER_CENTURY,
    obliquityDeg,
    sinObliquity: sinDeg(obliquityDeg),
    cosObliquity: cosDeg(obliquityDeg),
  };
}

/**
 * Greenwich apparent sidereal time: IERS Conventions 2010, equations 5.15 and 5.32, plus the equation of
 * the equinoxes.
 */
export function greenwichSiderealDeg(
  instant: Instant,
  orientation: Orientation = orientationAt(instant.jdTt),
): number {
  const days = instant.jdUt - JD_J2000;
  const rotationTurns = (days % 1) + 0.779057273264 + 0.00273781191135448 * days;
  const precessionDeg =
    polynomial(SIDEREAL_TIME_MINUS_ROTATION, centuriesFromJ2000(instant.jdTt)) / ARCSEC_PER_DEG;
  return normalizeDeg(
    360 * rotationTurns + precessionDeg + orientation.nutationDeg * orientation.cosObliquity,
  );
}
