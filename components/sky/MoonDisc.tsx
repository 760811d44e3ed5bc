import type { ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import { cosDeg } from '@/core/math/angles';
import { colors } from '@/theme';

/** The Moon as the northern hemisphere sees it: lit from the right while it waxes. */
export function MoonDisc({ elongationDeg, size }: { elongationDeg: number; size: number }): ReactElement {
  const isWaxing = elongationDeg < 180;
  const terminator = 10 * cosDeg(elongationDeg);
  const lit = `M0 -10A10 10 0 0 ${Number(isWaxing)} 0 10A${Math.abs(terminator).toFixed(2)} 10 0 0 ${Number(isWaxing === terminator < 0)} 0 -10`;
  return (
    <Svg aria-hidden width={size} height={size} viewBox="-11 -11 22 22">
      <Circle r={10} fill={colors.page} stroke={colors.outline} strokeWidth={22 / size} />
      <Path d={lit} fill={colors.accent} />
    </Svg>
  );
}
