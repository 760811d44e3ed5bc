import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PillButton, StatusView } from '@/components/ui';
import type { Chart } from '@/core/records/chart';
import { useOpenChart } from '@/hooks/useNavigate';

import { Page } from './Page';

/** Stands in for a screen that is all about houses and angles, when the birth time is unknown. */
export function NeedsTimePage({ title, chart }: { title: string; chart: Chart }): ReactElement {
  const { t } = useTranslation();
  const openChart = useOpenChart();
  return (
    <Page title={title} subtitle={chart.name}>
      <StatusView icon="clock" title={t('unknownTime.needed')} text={t('unknownTime.neededText')}>
        <PillButton kind="secondary" label={t('entry.editTitle')} onPress={() => openChart(chart, 'edit')} />
      </StatusView>
    </Page>
  );
}
