/** Draws laid-out symbols and figures as paths, so that a picture needs no font. */
import { memo, type ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { groupBy } from '@/core/collections';
import { cosDeg, sinDeg } from '@/core/math/angles';
import { type Mark, OUTLINE_UNITS } from '@/core/wheel/marks';
import type { WheelPalette } from '@/theme';

type Matrix = [number, number, number, number, number, number];

/** As numbers, which react-native-svg need not parse. */
export function matrixOf(turnDeg: number, scale: number = 1, x: number = 0, y: number = 0): Matrix {
  const cos = scale * cosDeg(turnDeg);
  const sin = scale * sinDeg(turnDeg);
  return [cos, sin, -sin, cos, x, y];
}

export const Marks = memo(function Marks({
  marks,
  palette,
}: {
  marks: Mark[];
  palette: WheelPalette;
}): ReactElement[] {
  // Upright marks of one colour and size share a path: each element costs far more than its outline does.
  const groups = groupBy(marks, (mark) => (mark.turnDeg === 0 ? mark.tone + mark.size : mark));
  return [...groups.values()].map((group, index) => {
    const [first] = group;
    const scale = first.size / OUTLINE_UNITS;
    const paths = group.map(
      ({ x, y, path }) => `M${Math.round((x - first.x) / scale)} ${Math.round((y - first.y) / scale)}${path}`,
    );
    return (
      <Path
        key={index}
        d={paths.join('')}
        fill={palette[first.tone]}
        transform={matrixOf(first.turnDeg, scale, first.x, first.y)}
      />
    );
  });
});
