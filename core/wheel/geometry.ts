/**
 * The wheel's plane: its centre is the origin, y runs down, and an angle is counted anticlockwise from
 * the left, where the Ascendant lies.
 */
import { atan2Deg, cosDeg, sinDeg } from '@/core/math/angles';
import { clamp } from '@/core/math/numbers';

import type { Point } from './marks';

export function onCircle(radius: number, angleDeg: number): Point {
  return { x: -radius * cosDeg(angleDeg), y: radius * sinDeg(angleDeg) };
}

export function angleOf({ x, y }: Point): number {
  return atan2Deg(y, -x);
}

function pair({ x, y }: Point): string {
  return `${Math.round(x * 100) / 100} ${Math.round(y * 100) / 100}`;
}

export function linePath(points: Point[]): string {
  return `M${points.map(pair).join('L')}`;
}

export function spokePath(angleDeg: number, fromRadius: number, toRadius: number): string {
  return linePath([onCircle(fromRadius, angleDeg), onCircle(toRadius, angleDeg)]);
}

/** Part of a ring, from an angle onward. */
export function bandPath(startDeg: number, widthDeg: number, inner: number, outer: number): string {
  const large = widthDeg > 180 ? 1 : 0;
  const endDeg = startDeg + widthDeg;
  return (
    `M${pair(onCircle(outer, startDeg))}A${outer} ${outer} 0 ${large} 0 ${pair(onCircle(outer, endDeg))}` +
    `L${pair(onCircle(inner, endDeg))}A${inner} ${inner} 0 ${large} 1 ${pair(onCircle(inner, startDeg))}Z`
  );
}

export function distanceToSegment(point: Point, from: Point, to: Point): number {
  const dx = to.x - from.x;
  const dy = to.y - from.y;
  const share = clamp(((point.x - from.x) * dx + (point.y - from.y) * dy) / (dx * dx + dy * dy || 1), 0, 1);
  return Math.hypot(point.x - from.x - share * dx, point.y - from.y - share * dy);
}
