/** The part of the wheel that no chart changes: rings, alternating sectors, degree ticks and the central glow. */
import { memo, type ReactElement, useId } from 'react';
import { Circle, Defs, G, Path, RadialGradient, Stop } from 'react-native-svg';

import { range } from '@/core/math/numbers';
import { bandPath, spokePath } from '@/core/wheel/geometry';
import { metricsFor } from '@/core/wheel/metrics';
import type { WheelPalette } from '@/theme';

interface Props {
  side: number;
  ringCount: number;
  hasHouses: boolean;
  palette: WheelPalette;
}

/** Drawn with 0° Aries at the left, and turned as a whole. */
export const ZodiacRing = memo(function ZodiacRing({
  side,
  ringCount,
  hasHouses,
  palette,
}: Props): ReactElement {
  const glow = `glow${useId().replace(/\W/g, '')}`;
  const { zodiac, rings, numbers, scale } = metricsFor(side, ringCount, hasHouses);
  const sectors = (first: number): string =>
    range(6)
      .map((pair) => bandPath(30 * first + 60 * pair, 30, zodiac.inner, zodiac.outer))
      .join('');
  const tickEnd = (degree: number): number =>
    degree % 30 === 0
      ? zodiac.outer
      : zodiac.inner + scale * (degree % 10 === 0 ? 4.6 : degree % 5 === 0 ? 3.2 : 1.8);

  return (
    <G fill="none">
      <Defs>
        <RadialGradient id={glow}>
          <Stop offset={0} stopColor={palette.glow} stopOpacity={0.16} />
          <Stop offset={1} stopColor={palette.glow} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Circle r={1.5 * numbers.inner} fill={`url(#${glow})`} />
      <Path d={sectors(0)} fill={palette.sector} fillOpacity={0.1} />
      <Path d={sectors(1)} fill={palette.sector} fillOpacity={0.035} />
      <Path
        d={range(360)
          .map((degree) => spokePath(degree, zodiac.inner, tickEnd(degree)))
          .join('')}
        stroke={palette.cusp}
        strokeWidth={0.55 * scale}
      />
      <G stroke={palette.ring} strokeWidth={0.8 * scale}>
        {[zodiac.outer, ...rings.map(({ outer }) => outer), numbers.outer, numbers.inner].map(
          (radius, index) => (
            <Circle key={index} r={radius} />
          ),
        )}
      </G>
    </G>
  );
});
