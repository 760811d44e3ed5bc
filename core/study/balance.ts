/** How a chart's planets are spread: by sign quality, by hemisphere, and by day or night. */
import { type ComputedChart, type Position, positionOf } from '@/core/chart/computedChart';
import { PLANETS, type PointId } from '@/core/chart/points';
import {
  elementOf,
  ELEMENTS,
  MODALITIES,
  modalityOf,
  POLARITIES,
  polarityOf,
  signOf,
} from '@/core/chart/zodiac';
import { isOneOf } from '@/core/collections';
import { eclipticAltitudeDeg, isAboveHorizon } from '@/core/houses/sphere';
import { signedArcDeg } from '@/core/math/angles';

import type { Sect } from './dignities';

const HEMISPHERES = ['above', 'below', 'east', 'west'] as const;
const GROUPS = { element: ELEMENTS, modality: MODALITIES, polarity: POLARITIES, hemisphere: HEMISPHERES };

export type TallyKind = keyof typeof GROUPS;
export type TallyGroup = (typeof GROUPS)[TallyKind][number];

export interface Tally {
  kind: TallyKind;
  groups: { group: TallyGroup; bodies: PointId[] }[];
}

/** The Sun to Pluto: what every count and pattern is made of. */
export function planetsOf(chart: ComputedChart): Position[] {
  return chart.positions.filter(({ body }) => isOneOf(PLANETS, body));
}

export function talliesOf(chart: ComputedChart): Tally[] {
  const tally = (kind: TallyKind, groupsAt: (longitude: number) => TallyGroup[]): Tally => ({
    kind,
    groups: GROUPS[kind].map((group) => ({
      group,
      bodies: planetsOf(chart).flatMap(({ body, longitude }) =>
        groupsAt(longitude).includes(group) ? body : [],
      ),
    })),
  });
  const bySign = [
    tally('element', (longitude) => [elementOf(signOf(longitude))]),
    tally('modality', (longitude) => [modalityOf(signOf(longitude))]),
    tally('polarity', (longitude) => [polarityOf(signOf(longitude))]),
  ];
  const { houses, sphere } = chart;
  if (!houses || !sphere) return bySign;

  const eastward = Math.sign(signedArcDeg(houses.midheaven, houses.ascendant));
  const byHemisphere = tally('hemisphere', (longitude) => [
    isAboveHorizon(sphere, longitude + chart.ayanamsaDeg) ? 'above' : 'below',
    eastward * signedArcDeg(houses.midheaven, longitude) >= 0 ? 'east' : 'west',
  ]);
  return [...bySign, byHemisphere];
}

/** Null when the time is unknown. */
export function sectOf(chart: ComputedChart): { sect: Sect; sunAltitudeDeg: number } | null {
  if (!chart.sphere) return null;
  const sunDeg = positionOf(chart, 'sun').longitude + chart.ayanamsaDeg;
  return {
    sect: isAboveHorizon(chart.sphere, sunDeg) ? 'day' : 'night',
    sunAltitudeDeg: eclipticAltitudeDeg(chart.sphere, sunDeg),
  };
}
