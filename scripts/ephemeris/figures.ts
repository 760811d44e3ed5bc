/** The pull of a body that is not a sphere, from its unnormalised spherical harmonics. */
import type { Bodies } from './bodies';
import {
  addAt,
  combine,
  cross,
  type Frame,
  intoFrame,
  outOfFrame,
  subtract,
  type Vector,
  vectorAt,
} from './vectors';

export interface Harmonic {
  degree: number;
  order: number;
  c: number;
  s: number;
}

export interface Figure {
  radiusAu: number;
  /** The last one has the highest degree and the highest order. */
  harmonics: Harmonic[];
}

/** A figure with symmetry about its axis, from J2, J3 and so on. */
export function zonalFigure(radiusAu: number, zonals: number[]): Figure {
  return { radiusAu, harmonics: zonals.map((j, i) => ({ degree: i + 2, order: 0, c: -j, s: 0 })) };
}

const ROW = 8;
const V = new Float64Array(ROW * ROW);
const W = new Float64Array(ROW * ROW);

/** Cunningham's recurrences: Montenbruck and Gill, Satellite Orbits, equations 3.29 to 3.31. */
function fillSolidHarmonics([x, y, z]: Vector, radius: number, maxDegree: number, maxOrder: number): void {
  const k = radius / (x * x + y * y + z * z);
  V[0] = Math.sqrt(radius * k);
  for (let m = 0; m <= maxOrder; m++) {
    const diagonal = m * ROW + m;
    if (m > 0) {
      const before = diagonal - ROW - 1;
      V[diagonal] = (2 * m - 1) * k * (x * V[before] - y * W[before]);
      W[diagonal] = (2 * m - 1) * k * (x * W[before] + y * V[before]);
    }
    for (let n = m + 1; n <= maxDegree; n++) {
      const at = n * ROW + m;
      const near = ((2 * n - 1) * z * k) / (n - m);
      const far = ((n + m - 1) * radius * k) / (n - m);
      V[at] = near * V[at - ROW] - (n > m + 1 ? far * V[at - 2 * ROW] : 0);
      W[at] = near * W[at - ROW] - (n > m + 1 ? far * W[at - 2 * ROW] : 0);
    }
  }
}

/** The acceleration for a GM of 1 at a point of the body's own frame (the same book, equation 3.33). */
function field({ radiusAu, harmonics }: Figure, point: Vector): Vector {
  const highest = harmonics[harmonics.length - 1];
  fillSolidHarmonics(point, radiusAu, highest.degree + 1, highest.order + 1);
  let x = 0;
  let y = 0;
  let z = 0;
  for (const { degree: n, order: m, c, s } of harmonics) {
    const at = (n + 1) * ROW + m;
    if (m === 0) {
      x -= c * V[at + 1];
      y -= c * W[at + 1];
    } else {
      const factor = (n - m + 2) * (n - m + 1);
      x += (-c * V[at + 1] - s * W[at + 1] + factor * (c * V[at - 1] + s * W[at - 1])) / 2;
      y += (-c * W[at + 1] + s * V[at + 1] + factor * (s * V[at - 1] - c * W[at - 1])) / 2;
    }
    z -= (n - m + 1) * (c * V[at] + s * W[at]);
  }
  const radius2 = radiusAu * radiusAu;
  return [x / radius2, y / radius2, z / radius2];
}

/**
 * Adds the forces between one body's figure and some point masses.
 * Returns the torque on the body for each unit of its mass, in its own frame.
 */
export function addFigure(
  bodies: Bodies,
  slot: number,
  figure: Figure,
  frame: Frame,
  others: number[],
): Vector {
  const { gm, positions, accelerations } = bodies;
  let torque: Vector = [0, 0, 0];
  for (const other of others) {
    const point = intoFrame(frame, subtract(vectorAt(positions, other), vectorAt(positions, slot)));
    const pull = field(figure, point);
    const inertialPull = outOfFrame(frame, pull);
    addAt(accelerations, other, inertialPull, gm[slot]);
    addAt(accelerations, slot, inertialPull, -gm[other]);
    torque = combine(torque, 1, cross(point, pull), -gm[other]);
  }
  return torque;
}
