/** Angles in degrees, the unit of every public figure in the core. */

// On Hermes each use of a global costs a look-up.
const { asin, atan2, cos, floor, sin, tan } = Math;

export const RAD_PER_DEG = Math.PI / 180;
export const DEG_PER_RAD = 180 / Math.PI;
export const ARCSEC_PER_DEG = 3600;
export const RAD_PER_ARCSEC = RAD_PER_DEG / ARCSEC_PER_DEG;

/** The remainder in [0, period), for negative values too. */
export function wrap(value: number, period: number): number {
  const remainder = value - period * floor(value / period);
  // Rounding can put the remainder of a tiny negative value just outside the range.
  return remainder >= period || remainder < 0 ? 0 : remainder;
}

/** The same direction in [0, 360). */
export function normalizeDeg(angleDeg: number): number {
  return angleDeg > 0 && angleDeg < 360 ? angleDeg : wrap(angleDeg, 360);
}

/** The shorter way from one direction to another, in [−180, 180); positive is forward in the zodiac. */
export function signedArcDeg(fromDeg: number, toDeg: number): number {
  return wrap(toDeg - fromDeg + 180, 360) - 180;
}

/** The angle between two directions, in [0, 180]. */
export function separationDeg(aDeg: number, bDeg: number): number {
  return Math.abs(signedArcDeg(aDeg, bDeg));
}

/** The point halfway along the shorter arc. */
export function midpointDeg(aDeg: number, bDeg: number): number {
  return normalizeDeg(aDeg + signedArcDeg(aDeg, bDeg) / 2);
}

export function oppositeDeg(angleDeg: number): number {
  return normalizeDeg(angleDeg + 180);
}

export function sinDeg(angleDeg: number): number {
  return sin(angleDeg * RAD_PER_DEG);
}

export function cosDeg(angleDeg: number): number {
  return cos(angleDeg * RAD_PER_DEG);
}

export function tanDeg(angleDeg: number): number {
  return tan(angleDeg * RAD_PER_DEG);
}

/** The direction of (x, y), in [0, 360). */
export function atan2Deg(y: number, x: number): number {
  return wrap(atan2(y, x) * DEG_PER_RAD, 360);
}

/** The arcsine, with an argument beyond ±1 taken as ±1. */
export function asinDeg(sine: number): number {
  return asin(sine > 1 ? 1 : sine < -1 ? -1 : sine) * DEG_PER_RAD;
}
