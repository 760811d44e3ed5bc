/** The one selection that the wheel and the lists share, and what it lights up. */
import { type Aspect, aspectKey, orbBandOf } from '@/core/aspects/aspects';
import type { Position } from '@/core/chart/computedChart';
import type { PointId } from '@/core/chart/points';
import { type Sign, signOf } from '@/core/chart/zodiac';
import { uniqueBy } from '@/core/collections';
import { houseAt } from '@/core/houses/placement';

import { chartsOf, type Scene } from './layout';

export interface RingPoint {
  /** 0 for the inner chart, 1 for the outer. */
  ring: number;
  body: PointId;
}

export type Selected =
  | ({ kind: 'point' } & RingPoint)
  | { kind: 'house'; house: number }
  | { kind: 'sign'; sign: Sign }
  | { kind: 'aspect'; key: string }
  /** Something that a study screen has found; that screen says what it lights. */
  | { kind: 'finding'; id: string };

export interface Highlight {
  points: RingPoint[];
  /** These are not dimmed, but not marked either. */
  partners?: RingPoint[];
  aspects?: Aspect[];
  houses?: number[];
  signs?: Sign[];
}

export function selectPoint(ring: number, body: PointId): Selected {
  return { kind: 'point', ring, body };
}

export function selectAspect(aspect: Aspect): Selected {
  return { kind: 'aspect', key: aspectKey(aspect) };
}

export function selectionKey(selection: Selected | null): string {
  return selection ? Object.values(selection).map(String).sort().join() : '';
}

export function endsOf({ bodyA, bodyB }: Aspect, scene: Scene): [RingPoint, RingPoint] {
  return [
    { ring: 0, body: bodyA },
    { ring: scene.outer ? 1 : 0, body: bodyB },
  ];
}

export function includesPoint(points: RingPoint[], { ring, body }: RingPoint): boolean {
  return points.some((point) => point.ring === ring && point.body === body);
}

function pointsWhere(scene: Scene, holds: (position: Position) => boolean): RingPoint[] {
  return chartsOf(scene).flatMap(({ positions }, ring) =>
    positions.filter(holds).map(({ body }) => ({ ring, body })),
  );
}

/** Null when the selected thing is no longer in the scene, as an aspect that time has moved out of orb. */
export function highlightOf(selection: Selected, scene: Scene): Highlight | null {
  const { houses } = scene.inner;
  switch (selection.kind) {
    case 'point': {
      if (
        !includesPoint(
          pointsWhere(scene, () => true),
          selection,
        )
      )
        return null;
      const aspects = scene.aspects.filter((aspect) => includesPoint(endsOf(aspect, scene), selection));
      return { points: [selection], partners: aspects.flatMap((aspect) => endsOf(aspect, scene)), aspects };
    }
    case 'aspect': {
      const aspect = scene.aspects.find((other) => aspectKey(other) === selection.key);
      return aspect ? { points: endsOf(aspect, scene), aspects: [aspect] } : null;
    }
    case 'house':
      return (
        houses && {
          points: pointsWhere(scene, ({ longitude }) => houseAt(longitude, houses.cusps) === selection.house),
          houses: [selection.house],
        }
      );
    case 'sign':
      return {
        points: pointsWhere(scene, ({ longitude }) => signOf(longitude) === selection.sign),
        signs: [selection.sign],
      };
    case 'finding':
      return null;
  }
}

/** A bi-wheel has too many contacts to draw: it shows those within 3°, and those that are lit. */
export function drawnAspects(scene: Scene, highlight: Highlight | null): Aspect[] {
  const always = scene.outer
    ? scene.aspects.filter((aspect) => orbBandOf(aspect) !== 'wider')
    : scene.aspects;
  return uniqueBy([...(highlight?.aspects ?? []), ...always], aspectKey);
}
