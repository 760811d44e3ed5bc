/** Holds the integration against positions from JPL Horizons that it was not given. */
import { RAD_PER_ARCSEC } from '@/core/math/angles';

import { ECLIPTIC_J2000 } from './frames';
import { type CheckPosition, SMALL_BODIES } from './inputs';
import { heliocentric, type Trajectory } from './trajectory';
import { intoFrame, length, subtract } from './vectors';

const CHIRON_TOLERANCE_ARCSEC = 0.2;

export function checkAgainstHorizons(trajectory: Trajectory, checkPositions: CheckPosition[]): void {
  for (const body of SMALL_BODIES) {
    const errors = checkPositions
      .filter((row) => row.body === body)
      .map(({ jd_tdb, x, y, z }) => {
        const ours = intoFrame(ECLIPTIC_J2000, heliocentric(trajectory, body, jd_tdb));
        return length(subtract(ours, [x, y, z])) / length(ours) / RAD_PER_ARCSEC;
      });
    const worst = Math.max(...errors);
    console.log(`${body}: at most ${worst.toFixed(3)}″ from Horizons over ${errors.length} positions`);
    if (body === 'chiron' && !(worst <= CHIRON_TOLERANCE_ARCSEC)) throw new Error('Chiron fails its check.');
  }
}
