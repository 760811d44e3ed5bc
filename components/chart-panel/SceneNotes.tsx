/** The line under a wheel that names its rings, houses and zodiac, and what it could not show. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Copy, Notice } from '@/components/ui';
import { houseDirection } from '@/core/houses/placement';
import { chartsOf } from '@/core/wheel/layout';
import type { NamedScene } from '@/i18n/describeScene';
import { describeFrame } from '@/i18n/format';

export function SceneNotes({ scene }: { scene: NamedScene }): ReactElement {
  const { t } = useTranslation();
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
      {charts.some(({ houses }) => houses && houses.systemUsed !== houses.systemAsked) && (
        <Notice kind="warning" text={t('chart.fallback')} />
      )}
      {inner.houses && houseDirection(inner.houses.cusps) < 0 && <Notice text={t('chart.backwards')} />}
      {charts.some(({ chironOmitted }) => chironOmitted) && <Notice text={t('chart.chironOmitted')} />}
    </>
  );
}
