/** Stands in for the map: a pin on Natural Earth's coastlines, with no tile requests. */
import { geoEquirectangular, geoGraticule10, geoPath } from 'd3-geo';
import { type PointerEvent, type ReactElement, useMemo } from 'react';
import { feature } from 'topojson-client';
import world from 'world-atlas/countries-110m.json';

import { clamp } from '@/core/math/numbers';
import type { MapViewProps } from '@/services/services';
import { colors } from '@/theme';

/** In this projection x is the longitude and y the latitude, southward. */
function outlines(): { land: string; grid: string } {
  const draw = geoPath(
    geoEquirectangular()
      .scale(180 / Math.PI)
      .translate([0, 0]),
  );
  const topology = world as unknown as Parameters<typeof feature>[0];
  return {
    land: draw(feature(topology, topology.objects.countries)) ?? '',
    grid: draw(geoGraticule10()) ?? '',
  };
}

export function OutlineMap({ pin, onMove }: MapViewProps): ReactElement {
  const { land, grid } = useMemo(() => outlines(), []);
  const drag = ({ buttons, clientX, clientY, currentTarget }: PointerEvent<SVGSVGElement>): void => {
    if (buttons !== 1) return;
    const { x, y } = new DOMPoint(clientX, clientY).matrixTransform(currentTarget.getScreenCTM()?.inverse());
    onMove({ latitude: clamp(-y, -90, 90), longitude: clamp(x, -180, 180) });
  };
  return (
    <svg
      role="img"
      aria-label="World outline with a pin"
      viewBox="-180 -90 360 180"
      style={{
        position: 'absolute',
        width: '100%',
        height: '100%',
        cursor: 'crosshair',
        touchAction: 'none',
      }}
      onPointerDown={drag}
      onPointerMove={drag}
    >
      <path d={grid} fill="none" stroke={colors.hairline} strokeWidth={0.3} />
      <path d={land} fill={colors.raised} stroke={colors.muted} strokeWidth={0.2} />
      <path
        d="M0 0C-2-6-6-8-6-13a6 6 0 1 1 12 0C6-8 2-6 0 0"
        fill={colors.accent}
        transform={`translate(${pin.longitude} ${-pin.latitude})`}
      />
    </svg>
  );
}
