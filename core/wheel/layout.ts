/** The wheel as data: a pure function from one chart, or two, to everything that is drawn. */
import type { Aspect } from '@/core/aspects/aspects';
import { type ComputedChart, positionOf } from '@/core/chart/computedChart';
import { isAngle } from '@/core/chart/points';
import { elementOf, SIGNS, signStartDeg } from '@/core/chart/zodiac';

import { type BodyLabel, layOutRing, type WheelFrame } from './bodyRing';
import { onCircle } from './geometry';
import { type HouseDrawing, layOutHouses } from './houseMarks';
import { type Mark, placed, type Point, symbolCell } from './marks';
import { metricsFor, middleOf } from './metrics';

/** The inner chart gives the wheel its houses. */
export interface Scene {
  inner: ComputedChart;
  outer?: ComputedChart;
  /** Within the chart, or from the inner to the outer; tightest first. */
  aspects: Aspect[];
}

export interface WheelLayout extends WheelFrame {
  /** Aries to Pisces. */
  signMarks: Mark[];
  /** The inner chart's labels, then the outer one's. */
  rings: BodyLabel[][];
  houseDrawing: HouseDrawing | null;
}

export function chartsOf({ inner, outer }: Omit<Scene, 'aspects'>): ComputedChart[] {
  return outer ? [inner, outer] : [inner];
}

/** What the wheel leaves free on each side of a screen. */
export const SCREEN_MARGIN = 2;

export function wheelSizeWithin(width: number, height: number): number {
  return Math.floor(Math.min(width, height)) - 2 * SCREEN_MARGIN;
}

/** All but a bi-wheel's outer ring. It stays the same while time runs. */
export function layOutInner(
  { houses, positions }: ComputedChart,
  size: number,
  ringCount: number,
): WheelLayout {
  const metrics = metricsFor(size, ringCount, houses !== null);
  const frame = { metrics, houses, originDeg: houses?.ascendant ?? 0 };
  // The inner chart's angles are the wheel's axes, and need no label of their own.
  const labels = layOutRing(
    positions.filter(({ body }) => !isAngle(body)),
    0,
    frame,
  );
  const signMarks = SIGNS.flatMap((sign) =>
    placed(
      symbolCell(sign, metrics.tightGlyph - 1.5 * metrics.scale, elementOf(sign)),
      onCircle(middleOf(metrics.zodiac) + 1.4 * metrics.scale, signStartDeg(sign) + 15 - frame.originDeg),
    ),
  );
  return {
    ...frame,
    signMarks,
    rings: [labels],
    houseDrawing: houses && layOutHouses(houses, frame, labels),
  };
}

export function withOuterRing(layout: WheelLayout, outer: ComputedChart | undefined): WheelLayout {
  return outer ? { ...layout, rings: [...layout.rings, layOutRing(outer.positions, 1, layout)] } : layout;
}

export function layOutWheel(scene: Omit<Scene, 'aspects'>, size: number): WheelLayout {
  return withOuterRing(layOutInner(scene.inner, size, chartsOf(scene).length), scene.outer);
}

/** An aspect's line runs between the two true positions. */
export function aspectEnds(
  { bodyA, bodyB }: Aspect,
  { inner, outer = inner }: Scene,
  { metrics, originDeg }: WheelFrame,
): [Point, Point] {
  const at = (longitude: number): Point => onCircle(metrics.numbers.inner, longitude - originDeg);
  return [at(positionOf(inner, bodyA).longitude), at(positionOf(outer, bodyB).longitude)];
}
