import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Sheet } from '@/components/ui';
import type { Chart } from '@/core/records/chart';

import { ChartBrowser } from './ChartBrowser';
import { ChartCard } from './ChartCard';

export function ChartPicker({
  onPick,
  onClose,
}: {
  onPick(chart: Chart): void;
  onClose(): void;
}): ReactElement {
  const { t } = useTranslation();
  const pick = (chart: Chart): void => {
    onClose();
    onPick(chart);
  };
  return (
    <Sheet tall title={t('list.pick')} onClose={onClose}>
      <ChartBrowser card={(chart) => <ChartCard chart={chart} onPress={() => pick(chart)} />} />
    </Sheet>
  );
}
