/** The page behind every screen: a soft gradient and a few faint stars. They do not move, so they cost no frames. */
import { LinearGradient } from 'expo-linear-gradient';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { range } from '@/core/math/numbers';
import { seededRandom } from '@/core/math/random';
import { colors } from '@/theme';

const SIDE = 900;
const random = seededRandom(1962);
const LAYERS = [
  { count: 70, size: 1.1, opacity: 0.22 },
  { count: 18, size: 1.7, opacity: 0.3 },
].map((layer) => ({
  ...layer,
  path: range(layer.count)
    .map(() => `M${Math.round(random() * SIDE)} ${Math.round(random() * SIDE)}h0.01`)
    .join(''),
}));

export const Backdrop = memo(function Backdrop(): ReactElement {
  return (
    <LinearGradient
      aria-hidden
      colors={[colors.page, colors.pageGlow, colors.page]}
      style={StyleSheet.absoluteFill}
    >
      <Svg width="100%" height="100%" viewBox={`0 0 ${SIDE} ${SIDE}`} preserveAspectRatio="xMidYMid slice">
        {LAYERS.map(({ path, size, opacity }) => (
          <Path
            key={size}
            d={path}
            stroke={colors.text}
            strokeWidth={size}
            strokeOpacity={opacity}
            strokeLinecap="round"
          />
        ))}
      </Svg>
    </LinearGradient>
  );
});
