/** A chart's own wheel, reduced to its signs, axes, planets and tightest aspects. */
import { memo, type ReactElement } from 'react';
import Svg, { G, Path } from 'react-native-svg';

import { familyOf } from '@/core/aspects/orbs';
import { positionOf } from '@/core/chart/computedChart';
import { elementOf, SIGNS, signStartDeg } from '@/core/chart/zodiac';
import { groupBy } from '@/core/collections';
import type { Chart } from '@/core/records/chart';
import { planetsOf } from '@/core/study/balance';
import { linePath, onCircle, bandPath, spokePath } from '@/core/wheel/geometry';
import { useCast, useScene } from '@/hooks/useCasting';
import { screenPalette } from '@/theme';

const RADIUS = { outer: 28, ring: 25, planets: 20, aspects: 17 };
const MOST_ASPECTS = 8;

export const SmallWheel = memo(function SmallWheel({ chart }: { chart: Chart }): ReactElement {
  const { inner, aspects } = useScene(useCast(chart, chart));
  const { houses } = inner;
  const angle = (longitude: number): number => longitude - (houses?.ascendant ?? 0);
  const side = 2 * RADIUS.outer;
  return (
    <Svg aria-hidden width={side} height={side} viewBox={`${-RADIUS.outer} ${-RADIUS.outer} ${side} ${side}`}>
      {[...groupBy(SIGNS, elementOf)].map(([element, signs]) => (
        <Path
          key={element}
          d={signs
            .map((sign) => bandPath(angle(signStartDeg(sign)) + 1.5, 27, RADIUS.ring, RADIUS.outer))
            .join('')}
          fill={screenPalette[element]}
          fillOpacity={0.8}
        />
      ))}
      <G strokeWidth={0.7} strokeLinecap="round">
        {[...groupBy(aspects.slice(0, MOST_ASPECTS), ({ type }) => familyOf(type))].map(([family, group]) => (
          <Path
            key={family}
            d={group
              .map(({ bodyA, bodyB }) =>
                linePath(
                  [bodyA, bodyB].map((body) =>
                    onCircle(RADIUS.aspects, angle(positionOf(inner, body).longitude)),
                  ),
                ),
              )
              .join('')}
            stroke={screenPalette[family]}
            strokeOpacity={0.75}
          />
        ))}
        {houses && (
          <Path
            d={[houses.ascendant, houses.midheaven]
              .map((axis) => spokePath(angle(axis), -RADIUS.ring, RADIUS.ring))
              .join('')}
            stroke={screenPalette.axis}
            strokeOpacity={0.6}
          />
        )}
        <Path
          d={planetsOf(inner)
            .map(({ longitude }) => spokePath(angle(longitude), RADIUS.planets, RADIUS.planets + 0.1))
            .join('')}
          stroke={screenPalette.body}
          strokeWidth={3}
        />
      </G>
    </Svg>
  );
});
