/** Draws laid-out symbols and figures as paths, so that a picture needs no font. */
import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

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

export function Marks({ marks, palette }: { marks: Mark[]; palette: WheelPalette }): ReactElement[] {
  return marks.map(({ path, tone, turnDeg, size, x, y }, index) => (
    <Path
      key={index}
      d={path}
      fill={palette[tone]}
      transform={matrixOf(turnDeg, size / OUTLINE_UNITS, x, y)}
    />
  ));
}
