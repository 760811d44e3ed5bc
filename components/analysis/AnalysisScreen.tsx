/** A chart's structure as facts and rules. A tap lights a finding on the wheel. */
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { WheelPage } from '@/components/chart-panel/WheelPage';
import type { Term } from '@/components/help/HelpButton';
import type { ChartScreenProps } from '@/components/shell/ChartGate';
import { Notice, Segments } from '@/components/ui';
import { useEphemeris } from '@/contexts/resources';
import { useChangeSettings, useSettings } from '@/contexts/settings';
import { castMoment } from '@/core/chart/natal';
import { keysOf } from '@/core/collections';
import { RULERSHIPS } from '@/core/records/settings';
import { DIGNITIES } from '@/core/study/dignities';
import { useCast, useCastOptions, useScene } from '@/hooks/useCasting';

import { allFindings } from './allFindings';
import { FindingList } from './FindingList';
import { findingId } from './findings';

const TERMS_BY_TAB: Term[][] = [
  ['element', 'modality', 'polarity', 'hemisphere', 'sect', 'lunarPhase'],
  [...DIGNITIES, 'peregrine'],
  ['ruler', 'interception', 'dispositor', 'reception'],
  ['parallel', 'outOfBounds'],
  ['stellium', 'grandTrine', 'tSquare', 'grandCross', 'kite', 'yod'],
];

export function AnalysisScreen({ chart }: ChartScreenProps): ReactElement {
  const { t } = useTranslation();
  const settings = useSettings();
  const changeSettings = useChangeSettings();
  const ephemeris = useEphemeris();
  const options = useCastOptions(chart);
  const scene = useScene(useCast(chart, chart));

  const { categories, findings } = useMemo(() => {
    const dayEnds = chart.timeKnown
      ? []
      : ['00:00:00', '23:59:59'].map((localTime) => castMoment(ephemeris, { ...chart, localTime }, options));
    const all = allFindings(scene.inner, dayEnds, settings);
    const groups = Object.values(all).flat();
    return {
      categories: all,
      findings: new Map(
        groups.flatMap((group) => group.findings.map((finding, index) => [findingId(group, index), finding])),
      ),
    };
  }, [scene, settings, chart, ephemeris, options]);

  const rulership = (
    <Segments
      label={t('analysis.rulership')}
      options={RULERSHIPS}
      value={settings.rulership}
      labelOf={(option) => t(`analysis.${option}`)}
      onChange={(chosen) => changeSettings({ rulership: chosen })}
    />
  );
  const tabs = keysOf(categories).map((name) => ({
    label: t(`analysis.tabs.${name}`),
    content: (
      <>
        {name === 'rulers' && rulership}
        <FindingList groups={categories[name]} />
      </>
    ),
  }));
  return (
    <WheelPage
      title={t('analysis.title')}
      subtitle={chart.name}
      terms={TERMS_BY_TAB.flat()}
      scene={scene}
      tabs={tabs}
      findings={findings}
      picture={{ kind: t('chart.kind'), subjects: [chart] }}
    >
      {!chart.timeKnown && <Notice text={t('unknownTime.analysis')} />}
    </WheelPage>
  );
}
