/** A tide as a change in a body's harmonics of degree 2 (IERS Conventions 2010, equation 6.6, unnormalised). */
import { type Bodies, EARTH } from './bodies';
import type { Harmonic } from './figures';
import { positionAfter } from './kepler';
import { length, scale, subtract, type Vector, vectorAt } from './vectors';

/** Where a body stood from the Earth a fraction of a day ago. */
export function earlierGeocentric(
  { gm, positions, velocities }: Bodies,
  slot: number,
  delayDays: number,
): Vector {
  const velocity = subtract(vectorAt(velocities, slot), vectorAt(velocities, EARTH));
  return positionAfter({ position: vectorAt(positions, slot), velocity }, gm[slot] + gm[EARTH], -delayDays);
}

/** `response` is the Love number times the raiser's mass over the body's; `raiser` is in the body's frame. */
export function tidalHarmonic(order: number, response: number, radiusAu: number, raiser: Vector): Harmonic {
  const distance = length(raiser);
  const [x, y, z] = scale(raiser, 1 / distance);
  const size = response * (radiusAu / distance) ** 3;
  if (order === 0) return { degree: 2, order, c: (size * (3 * z * z - 1)) / 2, s: 0 };
  if (order === 1) return { degree: 2, order, c: size * x * z, s: size * y * z };
  return { degree: 2, order, c: (size * (x * x - y * y)) / 4, s: (size * x * y) / 2 };
}
