/** What a wheel shows, in words: for its information card, its lists and a screen reader alike. */
import type { Aspect } from '@/core/aspects/aspects';
import type { Position } from '@/core/chart/computedChart';
import { houseAt } from '@/core/houses/placement';
import { formatArc } from '@/core/text/figures';
import { chartsOf, type Scene } from '@/core/wheel/layout';
import { endsOf, type RingPoint } from '@/core/wheel/selection';

import { describeFrame, formatPosition, pointName } from './format';
import { t } from './index';

export interface NamedScene extends Scene {
  /** Whose the inner and the outer ring are. Only a bi-wheel has them. */
  ringNames?: [string, string];
}

export function nameInScene({ ring, body }: RingPoint, { ringNames }: NamedScene): string {
  return ringNames ? t('wheel.pointOf', { point: pointName(body), ring: ringNames[ring] }) : pointName(body);
}

/** The house of the wheel that a point lies in, whichever ring it belongs to. */
export function houseInScene({ longitude }: Position, { inner: { houses } }: Scene): number | null {
  return houses && houseAt(longitude, houses.cusps);
}

export function placementWords(position: Position, scene: Scene, withSeconds: boolean): string[] {
  const house = houseInScene(position, scene);
  return [
    formatPosition(position.longitude, withSeconds),
    ...(position.retrograde ? [t('wheel.retrograde')] : []),
    ...(house ? [t('wheel.inHouse', { house })] : []),
  ];
}

export function describePoint(
  position: Position,
  ring: number,
  scene: NamedScene,
  withSeconds: boolean,
): string {
  return [
    nameInScene({ ring, body: position.body }, scene),
    ...placementWords(position, scene, withSeconds),
  ].join(', ');
}

export function aspectTitle(aspect: Aspect, scene: NamedScene): string {
  const ends = endsOf(aspect, scene).map((end) => nameInScene(end, scene));
  const [first, second] = scene.outer ? ends.reverse() : ends;
  return t('wheel.aspect', { first, verb: t(`aspects.${aspect.type}.verb`), second });
}

export function orbWords({ orb, applying }: Aspect, withSeconds: boolean): string[] {
  return [
    t('wheel.orb', { orb: formatArc(orb, withSeconds) }),
    ...(applying === null ? [] : [t(applying ? 'wheel.applying' : 'wheel.separating')]),
  ];
}

export function describeAspect(aspect: Aspect, scene: NamedScene, withSeconds: boolean): string {
  return [aspectTitle(aspect, scene), ...orbWords(aspect, withSeconds)].join(', ');
}

export function describeWheel(scene: NamedScene): string {
  const points = chartsOf(scene).flatMap(({ positions }, ring) =>
    positions.map((position) => describePoint(position, ring, scene, false)),
  );
  return [t('wheel.label'), describeFrame(scene.inner), ...points].join('. ');
}
