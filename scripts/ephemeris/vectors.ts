/** Three-vectors and rotations for the generator. */

export type Vector = [number, number, number];
/** A frame's three axes, each written in the outer frame. */
export type Frame = [Vector, Vector, Vector];

export const ICRF: Frame = [
  [1, 0, 0],
  [0, 1, 0],
  [0, 0, 1],
];

export function scale(a: Vector, factor: number): Vector {
  return [a[0] * factor, a[1] * factor, a[2] * factor];
}

/** aFactor · a + bFactor · b. */
export function combine(a: Vector, aFactor: number, b: Vector, bFactor: number): Vector {
  return [a[0] * aFactor + b[0] * bFactor, a[1] * aFactor + b[1] * bFactor, a[2] * aFactor + b[2] * bFactor];
}

export function add(a: Vector, b: Vector): Vector {
  return combine(a, 1, b, 1);
}

export function subtract(a: Vector, b: Vector): Vector {
  return combine(a, 1, b, -1);
}

export function dot(a: Vector, b: Vector): number {
  return a[0] * b[0] + a[1] * b[1] + a[2] * b[2];
}

export function cross(a: Vector, b: Vector): Vector {
  return [a[1] * b[2] - a[2] * b[1], a[2] * b[0] - a[0] * b[2], a[0] * b[1] - a[1] * b[0]];
}

export function length(a: Vector): number {
  return Math.sqrt(dot(a, a));
}

export function turnAboutX(frame: Frame, angleRad: number): Frame {
  const sine = Math.sin(angleRad);
  const cosine = Math.cos(angleRad);
  return [frame[0], combine(frame[1], cosine, frame[2], sine), combine(frame[1], -sine, frame[2], cosine)];
}

export function turnAboutZ(frame: Frame, angleRad: number): Frame {
  const turned = turnAboutX([frame[2], frame[0], frame[1]], angleRad);
  return [turned[1], turned[2], turned[0]];
}

/** The frame reached by turning about z, the new x, and the new z. */
export function eulerFrame(from: Frame, anglesRad: Vector): Frame {
  return turnAboutZ(turnAboutX(turnAboutZ(from, anglesRad[0]), anglesRad[1]), anglesRad[2]);
}

export function intoFrame(frame: Frame, a: Vector): Vector {
  return [dot(frame[0], a), dot(frame[1], a), dot(frame[2], a)];
}

export function outOfFrame(frame: Frame, a: Vector): Vector {
  return combine(combine(frame[0], a[0], frame[1], a[1]), 1, frame[2], a[2]);
}

/** The vector at a slot of a packed x, y, z array. */
export function vectorAt(packed: Float64Array, slot: number): Vector {
  return [packed[3 * slot], packed[3 * slot + 1], packed[3 * slot + 2]];
}

export function addAt(packed: Float64Array, slot: number, a: Vector, factor: number): void {
  for (let axis = 0; axis < 3; axis++) packed[3 * slot + axis] += a[axis] * factor;
}
