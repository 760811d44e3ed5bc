import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';

import type { AspectFamily } from '@/core/aspects/orbs';
import { linePath } from '@/core/wheel/geometry';
import type { Point } from '@/core/wheel/marks';
import { aspectDashes, type WheelPalette } from '@/theme';

interface Props {
  family: AspectFamily;
  ends: [Point, Point];
  /** 1 when exact, 0 at the edge of the orb. */
  strength: number;
  opacity?: number;
  scale?: number;
  palette: WheelPalette;
}

/** A line between two true positions; for a conjunction, a small ring between them. */
export function AspectLine({
  family,
  ends: [from, to],
  strength,
  opacity = 1,
  scale = 1,
  palette,
}: Props): ReactElement {
  const stroke = {
    fill: 'none',
    stroke: palette[family],
    strokeWidth: scale * (0.6 + 1.1 * strength),
    strokeOpacity: opacity * (0.6 + 0.4 * strength),
  };
  if (family === 'conjunction') {
    return <Circle {...stroke} cx={(from.x + to.x) / 2} cy={(from.y + to.y) / 2} r={scale * 2.2} />;
  }
  return (
    <Path
      {...stroke}
      d={linePath([from, to])}
      strokeDasharray={aspectDashes[family]?.map((length) => length * scale)}
    />
  );
}
