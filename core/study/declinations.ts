/** Parallels, and bodies beyond the Sun's greatest declination. */
import type { ComputedChart, EquatorialPosition } from '@/core/chart/computedChart';
import { isNode } from '@/core/chart/points';
import { sortedBy } from '@/core/collections';

const PARALLEL_ORB_DEG = 1;

export interface Parallel {
  a: EquatorialPosition;
  b: EquatorialPosition;
  kind: 'parallel' | 'contraparallel';
  orb: number;
}

export function parallelsOf(positions: EquatorialPosition[]): Parallel[] {
  const pairs = positions.flatMap((a, index) =>
    positions.slice(index + 1).map((b): Parallel => {
      const orb = Math.abs(Math.abs(a.declination) - Math.abs(b.declination));
      return { a, b, kind: a.declination * b.declination >= 0 ? 'parallel' : 'contraparallel', orb };
    }),
  );
  return sortedBy(
    pairs.filter(({ a, b, orb }) => orb <= PARALLEL_ORB_DEG && !(isNode(a.body) && isNode(b.body))),
    ({ orb }) => orb,
  );
}

/** The Sun sets the bounds, so it is never out of them. */
export function isOutOfBounds(
  { body, declination }: EquatorialPosition,
  { orientation }: ComputedChart,
): boolean {
  return body !== 'sun' && Math.abs(declination) > orientation.obliquityDeg;
}
