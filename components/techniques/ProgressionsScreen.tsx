import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { WheelPage } from '@/components/chart-panel/WheelPage';
import type { ChartScreenProps } from '@/components/shell/ChartGate';
import { StepUnits, TimeStepper } from '@/components/time/TimeStepper';
import { Copy, Notice, Segments } from '@/components/ui';
import { useEphemeris } from '@/contexts/resources';
import { ONE_DEGREE_ORBS } from '@/core/aspects/orbs';
import { progress, PROGRESSION_METHODS, type ProgressionMethod } from '@/core/techniques/progressions';
import { formatSignedArc } from '@/core/text/figures';
import { instantOfUnixSeconds } from '@/core/time/instant';
import { useBirthSite } from '@/hooks/useBirthSite';
import { useCast, useCastOptions, useScene } from '@/hooks/useCasting';
import { useTimeAndPlace } from '@/hooks/useTimeAndPlace';

export function ProgressionsScreen({ chart }: ChartScreenProps): ReactElement {
  const { t } = useTranslation();
  const ephemeris = useEphemeris();
  const options = useCastOptions(chart);
  const natal = useCast(chart, chart);
  const [site, setSite] = useBirthSite(chart);
  const time = useTimeAndPlace(site, setSite, 'year');
  const [method, setMethod] = useState<ProgressionMethod>('secondary');
  const progression = useMemo(
    () => progress(ephemeris, natal, instantOfUnixSeconds(time.unixSeconds), method, options),
    [ephemeris, natal, time.unixSeconds, method, options],
  );
  const title = t(`progressions.${method}.title`);
  return (
    <WheelPage
      title={t('progressions.title')}
      subtitle={chart.name}
      terms={['secondary', 'solarArc', 'biWheel']}
      scene={useScene(natal, progression.chart, { orbs: ONE_DEGREE_ORBS })}
      outerName={t(`progressions.${method}.ring`)}
      picture={{ kind: title, subjects: [chart, { ...time.moment, name: title }] }}
      pinned={<TimeStepper time={time} />}
    >
      <StepUnits {...time.pace} />
      <Segments
        label={t('progressions.method')}
        options={PROGRESSION_METHODS}
        value={method}
        labelOf={(option) => t(`progressions.${option}.name`)}
        onChange={setMethod}
      />
      <Copy variant="caption" tone="muted" centred>
        {t(
          method === 'secondary' && !chart.timeKnown
            ? 'progressions.untimedRule'
            : `progressions.${method}.rule`,
          { arc: formatSignedArc(progression.solarArcDeg, true) },
        )}
      </Copy>
      {!chart.timeKnown && <Notice text={t('unknownTime.aspects')} />}
    </WheelPage>
  );
}
