/** Draws a wheel's layout. The screen and the exported picture both use it. */
import { memo, type ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

import { aspectKey } from '@/core/aspects/aspects';
import { familyOf } from '@/core/aspects/orbs';
import { signStartDeg } from '@/core/chart/zodiac';
import { houseArc } from '@/core/houses/placement';
import { bandPath } from '@/core/wheel/geometry';
import { aspectEnds, type Scene, type WheelLayout } from '@/core/wheel/layout';
import { drawnAspects, type Highlight } from '@/core/wheel/selection';
import type { WheelPalette } from '@/theme';

import { AspectLine } from './AspectLine';
import { Labels } from './Labels';
import { Marks, matrixOf } from './Marks';
import { ZodiacRing } from './ZodiacRing';

const DIMMED = 0.14;

interface Props {
  layout: WheelLayout;
  scene: Scene;
  highlight: Highlight | null;
  palette: WheelPalette;
}

export function viewBoxOf(
  { metrics: { side } }: WheelLayout,
  { scale, x, y } = { scale: 1, x: 0, y: 0 },
): string {
  const shown = side / scale;
  return `${x * side - shown / 2} ${y * side - shown / 2} ${shown} ${shown}`;
}

function litSectors(
  { metrics, houses, originDeg }: WheelLayout,
  { houses: litHouses = [], signs = [] }: Highlight,
): string {
  const arcs = houses ? litHouses.map((house) => houseArc(house, houses.cusps)) : [];
  return [
    ...arcs.map(({ startDeg, widthDeg }) =>
      bandPath(startDeg - originDeg, widthDeg, metrics.numbers.inner, metrics.zodiac.inner),
    ),
    ...signs.map((sign) =>
      bandPath(signStartDeg(sign) - originDeg, 30, metrics.zodiac.inner, metrics.zodiac.outer),
    ),
  ].join('');
}

export const WheelDrawing = memo(function WheelDrawing({
  layout,
  scene,
  highlight,
  palette,
}: Props): ReactElement {
  const { metrics, houseDrawing, originDeg } = layout;
  const { scale } = metrics;
  const litKeys = highlight?.aspects?.map(aspectKey) ?? [];
  const sectors = highlight && litSectors(layout, highlight);

  return (
    <>
      <G transform={matrixOf(originDeg)}>
        <ZodiacRing
          side={metrics.side}
          ringCount={metrics.rings.length}
          hasHouses={houseDrawing !== null}
          palette={palette}
        />
      </G>
      {sectors ? <Path d={sectors} fill={palette.axis} fillOpacity={0.18} /> : null}
      <Marks marks={layout.signMarks} palette={palette} />
      {drawnAspects(scene, highlight).map((aspect) => (
        <AspectLine
          key={aspectKey(aspect)}
          family={familyOf(aspect.type)}
          ends={aspectEnds(aspect, scene, layout)}
          strength={1 - aspect.orb / (aspect.allowedOrb || 1)}
          opacity={highlight && !litKeys.includes(aspectKey(aspect)) ? DIMMED : 1}
          scale={Math.sqrt(scale) * (litKeys.includes(aspectKey(aspect)) ? 1.2 : scene.outer ? 0.7 : 0.85)}
          palette={palette}
        />
      ))}
      {houseDrawing && (
        <>
          <Path d={houseDrawing.cuspPath} stroke={palette.cusp} strokeWidth={0.8 * scale} />
          <Path d={houseDrawing.axisPath} stroke={palette.axis} strokeWidth={1.4 * scale} />
          <Marks marks={houseDrawing.rimMarks} palette={palette} />
          <Marks marks={houseDrawing.numberMarks} palette={palette} />
        </>
      )}
      {layout.rings.map((labels, ring) => (
        <Labels key={ring} labels={labels} highlight={highlight} palette={palette} scale={scale} />
      ))}
    </>
  );
});
