/** Runs the integration over the table's whole span, and interpolates in what it kept. */
import { JD_J2000 } from '@/core/time/instant';

import { CHARTED_COUNT, MOON, SLOT_NAMES, SUN } from './bodies';
import { type Inputs, SMALL_BODIES } from './inputs';
import { integrate, type Observer } from './integrator';
import { buildSolarSystem, type SolarSystem } from './solarSystem';
import { add, combine, subtract, type Vector, vectorAt } from './vectors';

/** From early 1648 to late 2652: a segment's margin around Chiron's years. */
const FIRST_JD = 2_323_000.5;
const LAST_JD = 2_690_000.5;
const SAMPLE_DAYS = 0.5;
const INTERPOLATION_POINTS = 12;

/** A sample holds the charted bodies' positions, and then the Moon's velocity. */
export const MOON_VELOCITY = CHARTED_COUNT;
const VECTORS_PER_SAMPLE = CHARTED_COUNT + 1;

export type Trajectory = Float64Array;

/** Gives the charted small bodies their Horizons orbits: they join at J2000 and are run back to the epoch. */
function seededState(
  { equations, initialState, bodyCount }: SolarSystem,
  { header, seeds }: Inputs,
): Float64Array {
  const atJ2000 = integrate(equations, initialState, header.JDEPOC, JD_J2000);
  for (const body of SMALL_BODIES) {
    const slot = SLOT_NAMES.indexOf(body);
    atJ2000.set(add(seeds[body].position, vectorAt(atJ2000, SUN)), 3 * slot);
    atJ2000.set(add(seeds[body].velocity, vectorAt(atJ2000, bodyCount + SUN)), 3 * (bodyCount + slot));
  }
  const returned = integrate(equations, atJ2000, JD_J2000, header.JDEPOC);
  const state = initialState.slice();
  for (const body of SMALL_BODIES) {
    const slot = SLOT_NAMES.indexOf(body);
    for (const vector of [slot, bodyCount + slot]) state.set(vectorAt(returned, vector), 3 * vector);
  }
  return state;
}

export function integrateTrajectory(inputs: Inputs): Trajectory {
  const system = buildSolarSystem(inputs);
  const samples = new Float64Array(((LAST_JD - FIRST_JD) / SAMPLE_DAYS + 1) * VECTORS_PER_SAMPLE * 3);
  const keep: Observer = (jdTt, state) => {
    const sample = (jdTt - FIRST_JD) / SAMPLE_DAYS;
    if (!Number.isInteger(sample)) return;
    const first = sample * VECTORS_PER_SAMPLE;
    samples.set(state.subarray(0, 3 * CHARTED_COUNT), 3 * first);
    samples.set(vectorAt(state, system.bodyCount + MOON), 3 * (first + MOON_VELOCITY));
  };
  const start = seededState(system, inputs);
  for (const endJd of [FIRST_JD, LAST_JD])
    integrate(system.equations, start, inputs.header.JDEPOC, endJd, keep);
  return samples;
}

/** One of the kept vectors at any time, by Lagrange's formula. */
export function interpolate(trajectory: Trajectory, vector: number, jdTt: number): Vector {
  const place = (jdTt - FIRST_JD) / SAMPLE_DAYS;
  const first = Math.floor(place) - INTERPOLATION_POINTS / 2 + 1;
  let total: Vector = [0, 0, 0];
  for (let i = 0; i < INTERPOLATION_POINTS; i++) {
    let weight = 1;
    for (let j = 0; j < INTERPOLATION_POINTS; j++) if (j !== i) weight *= (place - first - j) / (i - j);
    total = combine(total, 1, vectorAt(trajectory, (first + i) * VECTORS_PER_SAMPLE + vector), weight);
  }
  return total;
}

export function heliocentric(
  trajectory: Trajectory,
  body: (typeof SLOT_NAMES)[number],
  jdTt: number,
): Vector {
  return subtract(
    interpolate(trajectory, SLOT_NAMES.indexOf(body), jdTt),
    interpolate(trajectory, SUN, jdTt),
  );
}
