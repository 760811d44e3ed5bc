/** Each body's place, by proportion between two midnights. */
import type { ComputedChart } from '@/core/chart/computedChart';
import { normalizeDeg, signedArcDeg } from '@/core/math/angles';
import type { EphemerisRow } from '@/core/techniques/ephemerisPage';
import { SECONDS_PER_DAY } from '@/core/time/calendar';

import { type Slip, type Step, toArcsecond, worked } from './steps';

export const FRACTION_DECIMALS = 6;

/** All three hold the same bodies in the same order. */
interface Sources {
  before: EphemerisRow;
  after: EphemerisRow;
  exact: ComputedChart;
}

export function bodySteps({ before, after, exact }: Sources, utSeconds: number, slip?: Slip): Step[] {
  const fraction = Number((utSeconds / SECONDS_PER_DAY).toFixed(FRACTION_DECIMALS));
  const perBody = exact.positions.flatMap(({ body, longitude }, index): Step[] => {
    const [first, second] = [before, after].map((row) => toArcsecond(row.positions[index].longitude));
    const motion = signedArcDeg(first, second);
    const travelled = toArcsecond(fraction * (slip === 'retrogradeAdded' ? Math.abs(motion) : motion));
    return [
      worked('midnightBefore', first, body),
      worked('midnightAfter', second, body),
      worked('dailyMotion', motion, body),
      worked('travelled', travelled, body),
      worked('interpolated', toArcsecond(normalizeDeg(first + travelled)), body),
      { ...worked('exact', longitude, body), role: 'comparison' },
    ];
  });
  return [worked('dayFraction', fraction), ...perBody];
}
