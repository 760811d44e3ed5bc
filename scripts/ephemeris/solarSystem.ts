/**
 * The solar system as one set of first-order equations. A state is every body's position, then every
 * velocity, then the Moon's rotation. Bodies are barycentric, except that the Earth's slot carries the
 * Earth–Moon barycentre and the Moon's is geocentric.
 */
import { range } from '@/core/math/numbers';

import { type Bodies, CHARTED_COUNT, EARTH, MOON, SUN } from './bodies';
import { addEarthFigureAndTides } from './earth';
import { addFigure, zonalFigure } from './figures';
import { SUN_EQUATOR } from './frames';
import { CHARTED_NUMBERS, type Header, type Inputs } from './inputs';
import type { Equations } from './integrator';
import type { State } from './kepler';
import { lunarFigure } from './moon';
import { addNewtonianGravity, addRelativity } from './pointMasses';
import { add, addAt, combine, subtract, type Vector, vectorAt } from './vectors';

export interface SolarSystem {
  bodyCount: number;
  /** At the header's epoch. */
  initialState: Float64Array;
  equations: Equations;
}

const HEADER_SUFFIXES = ['S', '1', '2', 'B', '4', '5', '6', '7', '8', '9', 'M'];
const INNER_BODIES = [1, 2, EARTH, MOON, 4];

function majorBodies(header: Header): (State & { gm: number })[] {
  const moonGm = header.GMB / (1 + header.EMRAT);
  const ownGm: Record<string, number> = { B: header.GMB - moonGm, M: moonGm };
  const vector = (name: string): Vector => [header[`X${name}`], header[`Y${name}`], header[`Z${name}`]];
  return HEADER_SUFFIXES.map((suffix) => ({
    gm: ownGm[suffix] ?? header[`GM${suffix}`],
    position: vector(suffix),
    velocity: vector(`D${suffix}`),
  }));
}

/** The charted ones first. Chiron has no mass and no state at the epoch: it waits anywhere until it is seeded. */
function smallBodies({ asteroids, seeds }: Inputs): (State & { gm: number })[] {
  const numbers = Object.values(CHARTED_NUMBERS);
  return [
    ...numbers.map((number) => asteroids.find((row) => row.number === number) ?? { ...seeds.chiron, gm: 0 }),
    ...asteroids.filter((row) => !numbers.includes(row.number)),
  ];
}

function unpack(state: Float64Array, { gm, positions, velocities }: Bodies, moonShare: number): void {
  const moon = vectorAt(state, MOON);
  const earth = combine(vectorAt(state, EARTH), 1, moon, -moonShare);
  positions.set(state.subarray(0, positions.length));
  for (let slot = 0; slot < gm.length; slot++) addAt(positions, slot, earth, -1);
  positions.set([0, 0, 0], 3 * EARTH);
  positions.set(moon, 3 * MOON);

  velocities.set(state.subarray(positions.length, positions.length + velocities.length));
  const moonVelocity = vectorAt(velocities, MOON);
  addAt(velocities, EARTH, moonVelocity, -moonShare);
  velocities.set(add(vectorAt(velocities, EARTH), moonVelocity), 3 * MOON);
}

function equationsOfMotion(header: Header, gm: Float64Array): Equations {
  const size = 3 * gm.length;
  const accelerations = new Float64Array(size);
  const bodies = {
    gm,
    positions: new Float64Array(size),
    velocities: new Float64Array(3 * CHARTED_COUNT),
    accelerations,
  };
  const moonShare = 1 / (1 + header.EMRAT);
  const sunFigure = zonalFigure(header.ASUN / header.AU, [header.J2SUN]);
  const addLunarFigure = lunarFigure(header);

  return (jdTt, state, rates) => {
    unpack(state, bodies, moonShare);
    accelerations.fill(0);
    addNewtonianGravity(bodies);
    addRelativity(bodies);
    addFigure(bodies, SUN, sunFigure, SUN_EQUATOR, INNER_BODIES);
    addEarthFigureAndTides(bodies, header, jdTt);
    const [angles, spin] = range(2).map((i) => vectorAt(state, 2 * gm.length + i));
    const turning = addLunarFigure(bodies, { angles, spin });

    const moonFromEarth = subtract(vectorAt(accelerations, MOON), vectorAt(accelerations, EARTH));
    addAt(accelerations, EARTH, moonFromEarth, moonShare);
    accelerations.set(moonFromEarth, 3 * MOON);

    rates.set(state.subarray(size, 2 * size));
    rates.set(accelerations, size);
    rates.set([...turning.angles, ...turning.spin], 2 * size);
  };
}

export function buildSolarSystem(inputs: Inputs): SolarSystem {
  const { header } = inputs;
  const all = [...majorBodies(header), ...smallBodies(inputs)];
  return {
    bodyCount: all.length,
    initialState: Float64Array.from([
      ...all.flatMap((body) => body.position),
      ...all.flatMap((body) => body.velocity),
      ...[header.PHI, header.THT, header.PSI, header.OMEGAX, header.OMEGAY, header.OMEGAZ],
    ]),
    equations: equationsOfMotion(
      header,
      Float64Array.from(all, (body) => body.gm),
    ),
  };
}
