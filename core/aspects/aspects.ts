/** Finds the aspects within one chart, or between two. */
import type { Position } from '@/core/chart/computedChart';
import { isAngle, isNode, type PointId } from '@/core/chart/points';
import { sortedBy } from '@/core/collections';
import { signedArcDeg } from '@/core/math/angles';

import { allowedOrbDeg, ASPECT_ANGLES_DEG, type AspectRules, type AspectType, MAX_ORB_DEG } from './orbs';

export interface Aspect {
  /** On a bi-wheel, A is in the inner ring and B in the outer. */
  bodyA: PointId;
  bodyB: PointId;
  type: AspectType;
  orb: number;
  allowedOrb: number;
  /** Whether the orb is shrinking; null between two charts that both stand still. */
  applying: boolean | null;
}

export type MovingPoint = Pick<Position, 'body' | 'longitude' | 'speed'>;

/** The closest aspect within its orb, if there is one. */
export function aspectBetween(a: MovingPoint, b: MovingPoint, { types, orbs }: AspectRules): Aspect | null {
  const arcDeg = signedArcDeg(a.longitude, b.longitude);
  const wideningDegPerDay = Math.sign(arcDeg) * (b.speed - a.speed);
  let closest: Aspect | null = null;
  for (const type of types) {
    const excessDeg = Math.abs(arcDeg) - ASPECT_ANGLES_DEG[type];
    const orb = Math.abs(excessDeg);
    if (orb > (closest?.orb ?? MAX_ORB_DEG)) continue;
    const allowedOrb = allowedOrbDeg(orbs, type, a.body, b.body);
    if (orb > allowedOrb) continue;
    const applying = a.speed === 0 && b.speed === 0 ? null : excessDeg * wideningDegPerDay < 0;
    closest = { bodyA: a.body, bodyB: b.body, type, orb, allowedOrb, applying };
  }
  return closest;
}

function tightestFirst(found: (Aspect | null)[]): Aspect[] {
  return sortedBy(
    found.filter((aspect) => aspect !== null),
    (aspect) => aspect.orb,
  );
}

/** Two nodes, or two angles, are tied by geometry: that is no aspect. */
function areTied(a: PointId, b: PointId): boolean {
  return (isNode(a) && isNode(b)) || (isAngle(a) && isAngle(b));
}

export function aspectingPoints<Point extends MovingPoint>(
  points: readonly Point[],
  { toAngles }: AspectRules,
): Point[] {
  return points.filter(({ body }) => toAngles || !isAngle(body));
}

export function aspectsWithin(all: readonly MovingPoint[], rules: AspectRules): Aspect[] {
  const points = aspectingPoints(all, rules);
  return tightestFirst(
    points.flatMap((a, index) =>
      points.slice(index + 1).map((b) => (areTied(a.body, b.body) ? null : aspectBetween(a, b, rules))),
    ),
  );
}

export function standingStill(points: readonly MovingPoint[]): MovingPoint[] {
  return points.map(({ body, longitude }) => ({ body, longitude, speed: 0 }));
}

/** Aspects from moving points to a natal chart's, which stand still. */
export function aspectsAcross(
  natal: readonly MovingPoint[],
  moving: readonly MovingPoint[],
  rules: AspectRules,
): Aspect[] {
  const outer = aspectingPoints(moving, rules);
  return tightestFirst(
    standingStill(aspectingPoints(natal, rules)).flatMap((a) => outer.map((b) => aspectBetween(a, b, rules))),
  );
}

export function orbBandOf({ orb }: Aspect): 'within1' | 'within3' | 'wider' {
  return orb <= 1 ? 'within1' : orb <= 3 ? 'within3' : 'wider';
}

export function aspectKey({ bodyA, bodyB }: Pick<Aspect, 'bodyA' | 'bodyB'>): string {
  return `${bodyA}-${bodyB}`;
}
