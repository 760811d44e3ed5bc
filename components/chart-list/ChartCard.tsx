import type { ReactElement } from 'react';

import { ItemRow, type ItemRowProps } from '@/components/ui';
import type { Chart } from '@/core/records/chart';
import { describeWhen, placeLabel } from '@/i18n/format';

import { SmallWheel } from './SmallWheel';

export function ChartCard({
  chart,
  ...row
}: Omit<ItemRowProps, 'title' | 'lines'> & { chart: Chart }): ReactElement {
  return (
    <ItemRow
      isCard
      title={chart.name}
      lines={[describeWhen(chart), placeLabel(chart)]}
      leading={<SmallWheel chart={chart} />}
      {...row}
    />
  );
}
