/** What a tap on the wheel means. Taps on SVG shapes are unreliable on phones, so one overlay takes them all. */
import type { Aspect } from '@/core/aspects/aspects';
import { signOf } from '@/core/chart/zodiac';
import { sortedBy } from '@/core/collections';
import { houseAt } from '@/core/houses/placement';
import { normalizeDeg } from '@/core/math/angles';

import { angleOf, distanceToSegment } from './geometry';
import { aspectEnds, type Scene, type WheelLayout } from './layout';
import type { Point } from './marks';
import { selectAspect, type Selected, selectPoint } from './selection';

/** Half of a 44 pt target. */
const REACH = 22;

function nearestWithinReach<Item>(items: Item[], distanceTo: (item: Item) => number): Item | undefined {
  return sortedBy(
    items.filter((item) => distanceTo(item) <= REACH),
    distanceTo,
  )[0];
}

export function selectionAt(
  point: Point,
  layout: WheelLayout,
  scene: Scene,
  drawn: Aspect[],
): Selected | null {
  const { metrics, houses, rings, originDeg } = layout;
  const radius = Math.hypot(point.x, point.y);
  const longitude = normalizeDeg(angleOf(point) + originDeg);
  if (radius > metrics.rim.outer) return null;
  if (radius > metrics.zodiac.inner) return { kind: 'sign', sign: signOf(longitude) };
  if (radius < metrics.numbers.inner) {
    const aspect = nearestWithinReach(drawn, (one) =>
      distanceToSegment(point, ...aspectEnds(one, scene, layout)),
    );
    return aspect ? selectAspect(aspect) : null;
  }
  const label = nearestWithinReach(radius > metrics.numbers.outer ? rings.flat() : [], ({ marks }) =>
    distanceToSegment(point, marks[0], marks[marks.length - 1]),
  );
  if (label) return selectPoint(label.ring, label.body);
  return houses && { kind: 'house', house: houseAt(longitude, houses.cusps) };
}
