/** Draws a wheel's layout. The screen and the exported picture both use it. */
import { memo, type ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

import { aspectKey } from '@/core/aspects/aspects';
import { familyOf } from '@/core/aspects/orbs';
import { signStartDeg } from '@/core/chart/zodiac';
import { houseArc } from '@/core/houses/placement';
import type { BodyLabel } from '@/core/wheel/bodyRing';
import { sectorPath } from '@/core/wheel/geometry';
import { aspectEnds, type Scene, type WheelLayout } from '@/core/wheel/layout';
import { drawnAspects, type Highlight, includesPoint } from '@/core/wheel/selection';
import type { WheelPalette } from '@/theme';

import { AspectLine } from './AspectLine';
import { Marks, matrixOf } from './Marks';
import { ZodiacRing } from './ZodiacRing';

const DIMMED = { label: 0.3, line: 0.14 };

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
      sectorPath(startDeg - originDeg, widthDeg, metrics.numbers.inner, metrics.zodiac.inner),
    ),
    ...signs.map((sign) =>
      sectorPath(signStartDeg(sign) - originDeg, 30, metrics.zodiac.inner, metrics.zodiac.outer),
    ),
  ].join('');
}

function Body({
  label,
  highlight,
  palette,
  scale,
}: Pick<Props, 'highlight' | 'palette'> & { label: BodyLabel; scale: number }): ReactElement {
  const isDimmed =
    highlight !== null && !includesPoint([...highlight.points, ...(highlight.partners ?? [])], label);
  const { tone } = label.marks[0];
  const own =
    highlight && includesPoint(highlight.points, label) ? { ...palette, [tone]: palette.axis } : palette;
  return (
    <G opacity={isDimmed ? DIMMED.label : 1}>
      <Path
        d={label.tickPath}
        stroke={label.ring === 0 ? palette.axis : own[tone]}
        strokeWidth={1.3 * scale}
      />
      <Path
        d={label.leaderPath}
        fill="none"
        stroke={own[tone]}
        strokeOpacity={0.65}
        strokeWidth={0.5 * scale}
      />
      <Marks marks={label.marks} palette={own} />
    </G>
  );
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
          opacity={highlight && !litKeys.includes(aspectKey(aspect)) ? DIMMED.line : 1}
          scale={Math.sqrt(scale) * (scene.outer ? 0.7 : 0.85)}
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
      {layout.labels.map((label) => (
        <Body
          key={`${label.ring}${label.body}`}
          label={label}
          highlight={highlight}
          palette={palette}
          scale={scale}
        />
      ))}
    </>
  );
});
