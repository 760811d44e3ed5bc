import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { WheelPage } from '@/components/chart-panel/WheelPage';
import type { ChartScreenProps } from '@/components/shell/ChartGate';
import { StepUnits, TimeStepper } from '@/components/time/TimeStepper';
import { Notice } from '@/components/ui';
import { useBirthSite } from '@/hooks/useBirthSite';
import { useCast, useScene } from '@/hooks/useCasting';
import { useLinkedTime } from '@/hooks/useLinkedTime';
import { useTimeAndPlace } from '@/hooks/useTimeAndPlace';

export function TransitWheelScreen({ chart }: ChartScreenProps): ReactElement {
  const { t } = useTranslation();
  const { aspect } = useLocalSearchParams<{ aspect?: string }>();
  const [site, setSite] = useBirthSite(chart);
  const time = useTimeAndPlace(site, setSite, 'day', useLinkedTime());
  return (
    <WheelPage
      title={t('transits.title')}
      subtitle={chart.name}
      terms={['transit', 'biWheel']}
      scene={useScene(useCast(chart, chart), useCast(time.moment, chart))}
      outerName={t('transits.ring')}
      initialSelection={aspect ? { kind: 'aspect', key: aspect } : undefined}
      picture={{
        kind: t('transits.title'),
        subjects: [chart, { ...time.moment, name: t('transits.title') }],
      }}
      pinned={<TimeStepper time={time} />}
    >
      <StepUnits {...time.pace} />
      {!chart.timeKnown && <Notice text={t('unknownTime.aspects')} />}
    </WheelPage>
  );
}
