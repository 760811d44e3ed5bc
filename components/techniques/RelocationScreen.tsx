/** The birth's own instant, seen from another place. */
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { WheelPage } from '@/components/chart-panel/WheelPage';
import type { ChartScreenProps } from '@/components/shell/ChartGate';
import { NeedsTimePage } from '@/components/shell/NeedsTimePage';
import { SiteRow } from '@/components/time/SiteChip';
import { Copy } from '@/components/ui';
import { unixSecondsOfMoment } from '@/core/records/chart';
import type { Site } from '@/core/records/place';
import { momentAtSite } from '@/core/zones/site';
import { useCast, useScene } from '@/hooks/useCasting';
import { useZones } from '@/hooks/useZones';
import { describeWhen, dotted, formatUtcOffset, placeLabel } from '@/i18n/format';

export function RelocationScreen({ chart }: ChartScreenProps): ReactElement {
  const { t } = useTranslation();
  const zones = useZones();
  const [site, setSite] = useState<Site | null>(null);
  const moment = useMemo(
    () => (site ? momentAtSite(zones, site, unixSecondsOfMoment(chart)) : chart),
    [zones, site, chart],
  );
  const scene = useScene(useCast(moment, chart));
  const title = t('relocation.title');
  if (!chart.timeKnown) return <NeedsTimePage title={title} chart={chart} />;
  return (
    <WheelPage
      title={title}
      subtitle={chart.name}
      terms={['relocation']}
      scene={scene}
      picture={{ kind: title, subjects: [chart, { ...moment, name: title }] }}
    >
      <SiteRow onChange={setSite}>
        <Copy variant="heading">{placeLabel(moment)}</Copy>
        <Copy variant="caption" tone="muted">
          {site ? dotted(describeWhen(moment), formatUtcOffset(moment)) : t('relocation.start')}
        </Copy>
      </SiteRow>
    </WheelPage>
  );
}
