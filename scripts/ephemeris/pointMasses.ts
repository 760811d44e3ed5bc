/** Gravity between point masses: Folkner et al. 2014 (IPN Progress Report 42-196), equation 27. */
import { LIGHT_AU_PER_DAY } from '@/core/ephemeris/constants';

import { type Bodies, CHARTED_COUNT, MAJOR_COUNT, SUN } from './bodies';
import { addAt, dot, length, subtract, type Vector, vectorAt } from './vectors';

/** Every pair attracts, except two asteroids of which neither is charted. */
export function addNewtonianGravity({ gm, positions, accelerations }: Bodies): void {
  // Lightest first, so that their small pulls are not rounded away.
  for (let i = CHARTED_COUNT - 1; i >= 0; i--) {
    const x = positions[3 * i];
    const y = positions[3 * i + 1];
    const z = positions[3 * i + 2];
    const ownGm = gm[i];
    let pullX = 0;
    let pullY = 0;
    let pullZ = 0;
    for (let j = gm.length - 1; j > i; j--) {
      const dx = positions[3 * j] - x;
      const dy = positions[3 * j + 1] - y;
      const dz = positions[3 * j + 2] - z;
      const distance2 = dx * dx + dy * dy + dz * dz;
      const inverseCube = 1 / (distance2 * Math.sqrt(distance2));
      const pull = gm[j] * inverseCube;
      const reaction = ownGm * inverseCube;
      pullX += pull * dx;
      pullY += pull * dy;
      pullZ += pull * dz;
      accelerations[3 * j] -= reaction * dx;
      accelerations[3 * j + 1] -= reaction * dy;
      accelerations[3 * j + 2] -= reaction * dz;
    }
    addAt(accelerations, i, [pullX, pullY, pullZ], 1);
  }
}

function chartedVectors(packed: Float64Array): Vector[] {
  const vectors: Vector[] = [];
  for (let slot = 0; slot < CHARTED_COUNT; slot++) vectors.push(vectorAt(packed, slot));
  return vectors;
}

/**
 * The first post-Newtonian terms (β = γ = 1) among the major bodies, and from the Sun on the charted small ones.
 * Call it after Newtonian gravity.
 */
export function addRelativity({ gm, positions, velocities, accelerations }: Bodies): void {
  const r = chartedVectors(positions);
  const v = chartedVectors(velocities);
  const a = chartedVectors(accelerations);
  const potentials = r.map((here, i) =>
    r.reduce((total, there, j) => (i === j ? total : total + gm[j] / length(subtract(there, here))), 0),
  );

  for (let i = 0; i < CHARTED_COUNT; i++) {
    const lastSource = i < MAJOR_COUNT ? MAJOR_COUNT - 1 : SUN;
    for (let j = 0; j <= lastSource; j++) {
      if (i === j) continue;
      const toward = subtract(r[j], r[i]);
      const distance2 = dot(toward, toward);
      const strength = gm[j] / (Math.sqrt(distance2) * LIGHT_AU_PER_DAY * LIGHT_AU_PER_DAY);
      const recession = dot(toward, v[j]);
      const radial =
        -4 * potentials[i] -
        potentials[j] +
        dot(v[i], v[i]) +
        2 * dot(v[j], v[j]) -
        4 * dot(v[i], v[j]) -
        (1.5 * recession * recession) / distance2 +
        0.5 * dot(toward, a[j]);
      const alongMotion = 3 * recession - 4 * dot(toward, v[i]);
      addAt(accelerations, i, toward, (strength * radial) / distance2);
      addAt(accelerations, i, subtract(v[i], v[j]), (strength * alongMotion) / distance2);
      addAt(accelerations, i, a[j], 3.5 * strength);
    }
  }
}
