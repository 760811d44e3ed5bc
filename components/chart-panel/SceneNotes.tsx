/** The line under a wheel that names its rings, houses and zodiac, and what it could not show. */
import type { ReactElement } from 'react';

import { Copy, Notice } from '@/components/ui';
import type { ComputedChart } from '@/core/chart/computedChart';
import { areInOrder, houseDirection } from '@/core/houses/placement';
import { chartsOf } from '@/core/wheel/layout';
import { t } from '@/i18n';
import type { NamedScene } from '@/i18n/describeScene';
import { describeFrame } from '@/i18n/format';

function hasStandIn({ houses }: ComputedChart): boolean {
  return houses !== null && houses.systemUsed !== houses.systemAsked;
}

function houseNotes({ inner, outer, ringNames }: NamedScene): string[] {
  if (hasStandIn(inner)) return [t(inner.sphere ? 'chart.fallback' : 'chart.uncombined')];
  const notes: string[] = [];
  const cusps = inner.houses?.cusps;
  if (cusps && !areInOrder(cusps)) notes.push(t('chart.disordered'));
  else if (cusps && houseDirection(cusps) < 0) notes.push(t('chart.backwards'));
  if (outer && hasStandIn(outer)) notes.push(t('chart.outerFallback', { name: ringNames?.[1] }));
  return notes;
}

export function SceneNotes({ scene }: { scene: NamedScene }): ReactElement {
  const { inner, ringNames } = scene;
  const charts = chartsOf(scene);
  return (
    <>
      <Copy variant="caption" tone="muted" centred>
        {ringNames && (
          <Copy variant="caption">
            {`${t('wheel.inside', { name: ringNames[0] })} · `}
            <Copy
              variant="caption"
              tone="outerRing"
            >{`${t('wheel.outside', { name: ringNames[1] })}\n`}</Copy>
          </Copy>
        )}
        {describeFrame(inner)}
      </Copy>
      {houseNotes(scene).map((text) => (
        <Notice key={text} kind="warning" text={text} />
      ))}
      {charts.some(({ chironOmitted }) => chironOmitted) && <Notice text={t('chart.chironOmitted')} />}
    </>
  );
}
