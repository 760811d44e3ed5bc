/** Which body sits in which slot of the packed arrays that the forces work on. */
import { SMALL_BODIES } from './inputs';

export const SUN = 0;
export const EARTH = 3;
export const MOON = 10;
/** The Sun, the planets in JPL's numbering, and the Moon. */
export const MAJOR_COUNT = 11;
/** After those come the charted small bodies, and then the asteroids that only perturb. */
export const CHARTED_COUNT = MAJOR_COUNT + SMALL_BODIES.length;

export const SLOT_NAMES = [
  'sun',
  'mercury',
  'venus',
  'barycentre',
  'mars',
  'jupiter',
  'saturn',
  'uranus',
  'neptune',
  'pluto',
  'moon',
  ...SMALL_BODIES,
] as const;

export interface Bodies {
  /** In au³/day². */
  gm: Float64Array;
  /** From the Earth's centre, so that the Moon's keeps every digit. */
  positions: Float64Array;
  /** From the solar system's barycentre, as relativity needs. */
  velocities: Float64Array;
  /** Each force adds its share. */
  accelerations: Float64Array;
}
