/** Zooming and panning. Points are shares of the wheel's side, from its centre: −0.5 to 0.5. */
import { clamp } from '@/core/math/numbers';

import type { Point } from './marks';

/** `x` and `y` are the point of the wheel that is in the middle of the view. */
export interface Zoom extends Point {
  scale: number;
}

export const UNZOOMED: Zoom = { scale: 1, x: 0, y: 0 };
const MOST_SCALE = 5;

/** The point of the wheel that lies under a point of the view. */
export function underPoint(zoom: Zoom, inView: Point): Point {
  return { x: zoom.x + inView.x / zoom.scale, y: zoom.y + inView.y / zoom.scale };
}

/** The zoom that puts a point of the wheel under a point of the view, as nearly as keeps the view on the wheel. */
export function zoomHolding(onWheel: Point, inView: Point, wantedScale: number): Zoom {
  const scale = clamp(wantedScale, 1, MOST_SCALE);
  const reach = (1 - 1 / scale) / 2;
  return {
    scale,
    x: clamp(onWheel.x - inView.x / scale, -reach, reach),
    y: clamp(onWheel.y - inView.y / scale, -reach, reach),
  };
}
