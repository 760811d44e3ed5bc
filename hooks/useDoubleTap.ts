import { useState } from 'react';

import type { Point } from '@/core/wheel/marks';

const WITHIN = { milliseconds: 400, points: 24 };

function doubleTapDetector(): (tap: Point) => boolean {
  let last = { x: 0, y: 0, at: -Infinity };
  return ({ x, y }) => {
    const at = performance.now();
    const isDouble = at - last.at < WITHIN.milliseconds && Math.hypot(x - last.x, y - last.y) < WITHIN.points;
    last = { x, y, at: isDouble ? -Infinity : at };
    return isDouble;
  };
}

/**
 * Gives a function that says whether a tap is the second of two in one place. The gesture library's own
 * double tap would delay every single tap, and in a browser it counts two taps however far apart.
 */
export function useDoubleTap(): (tap: Point) => boolean {
  return useState(doubleTapDetector)[0];
}
