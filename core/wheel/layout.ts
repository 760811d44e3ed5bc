/** The wheel as data: a pure function from one chart, or two, to everything that is drawn. */
import type { Aspect } from '@/core/aspects/aspects';
import { type ComputedChart, positionOf } from '@/core/chart/computedChart';
import { isAngle } from '@/core/chart/points';
import { elementOf, SIGNS, signStartDeg } from '@/core/chart/zodiac';

import { type BodyLabel, layOutRing, type WheelFrame } from './bodyRing';
import { polar } from './geometry';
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
  labels: BodyLabel[];
  houseDrawing: HouseDrawing | null;
}

export function chartsOf({ inner, outer }: Omit<Scene, 'aspects'>): ComputedChart[] {
  return outer ? [inner, outer] : [inner];
}

/** What the wheel leaves free on each side of a screen. */
const SCREEN_MARGIN = 2;

export function wheelSizeWithin(width: number, height: number): number {
  return Math.floor(Math.min(width, height)) - 2 * SCREEN_MARGIN;
}

export function layOutWheel(scene: Omit<Scene, 'aspects'>, size: number): WheelLayout {
  const { houses } = scene.inner;
  const charts = chartsOf(scene);
  const metrics = metricsFor(size, charts.length, houses !== null);
  const frame = { metrics, houses, originDeg: houses?.ascendant ?? 0 };
  // The inner chart's angles are the wheel's axes, and need no label of their own.
  const labels = charts.flatMap(({ positions }, ring) =>
    layOutRing(
      positions.filter(({ body }) => ring > 0 || !isAngle(body)),
      ring,
      frame,
    ),
  );
  const signMarks = SIGNS.flatMap((sign) =>
    placed(
      symbolCell(sign, metrics.tightGlyph - 1.5 * metrics.scale, elementOf(sign)),
      polar(middleOf(metrics.zodiac) + 1.4 * metrics.scale, signStartDeg(sign) + 15 - frame.originDeg),
    ),
  );
  return { ...frame, signMarks, labels, houseDrawing: houses && layOutHouses(houses, frame, labels) };
}

/** An aspect's line runs between the two true positions. */
export function aspectEnds(
  { bodyA, bodyB }: Aspect,
  { inner, outer = inner }: Scene,
  { metrics, originDeg }: WheelFrame,
): [Point, Point] {
  const at = (longitude: number): Point => polar(metrics.numbers.inner, longitude - originDeg);
  return [at(positionOf(inner, bodyA).longitude), at(positionOf(outer, bodyB).longitude)];
}
