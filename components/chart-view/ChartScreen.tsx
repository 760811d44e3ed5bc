/** Chart View: a saved chart's own wheel. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { WheelPage } from '@/components/chart-panel/WheelPage';
import type { ChartScreenProps } from '@/components/shell/ChartGate';
import { useCast, useScene } from '@/hooks/useCasting';
import { describeWhen, dotted, placeLabel } from '@/i18n/format';

import { ChartRecord } from './ChartRecord';
import { ChartToolbar } from './ChartToolbar';
import { UnknownTimeNotice } from './UnknownTimeNotice';

export function ChartScreen({ chart }: ChartScreenProps): ReactElement {
  const { t } = useTranslation();
  const natal = useCast(chart, chart);
  return (
    <WheelPage
      title={chart.name}
      subtitle={dotted(describeWhen(chart), placeLabel(chart))}
      terms={chart.timeKnown ? [] : ['unknownTime']}
      laterTerms={['universalTime', 'zone', 'dst', 'siderealTime', 'deltaT', 'rodden']}
      scene={useScene(natal)}
      picture={{ kind: t('chart.kind'), subjects: [chart] }}
      tabs={[
        'positions',
        'houses',
        'aspects',
        { label: t('record.tab'), content: <ChartRecord chart={chart} natal={natal} /> },
      ]}
      toolbar={(exportPicture) => <ChartToolbar chart={chart} onExport={exportPicture} />}
    >
      {!chart.timeKnown && <UnknownTimeNotice chart={chart} noon={natal} />}
    </WheelPage>
  );
}
