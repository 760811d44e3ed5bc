import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { longitudeCell } from '@/components/chart-panel/Longitude';
import type { ChartScreenProps } from '@/components/shell/ChartGate';
import { Page } from '@/components/shell/Page';
import { Scroller, Table } from '@/components/ui';
import { useEphemeris } from '@/contexts/resources';
import { isAngle } from '@/core/chart/points';
import { groupBy, unique } from '@/core/collections';
import { workChart } from '@/core/study/worksheet';
import { useCastOptions } from '@/hooks/useCasting';
import { stepFigure } from '@/i18n/describeStep';
import { pointName } from '@/i18n/format';

import { StepLine, Worksheet, WORKSHEET_TERMS } from './Worksheet';

export function WorkingScreen({ chart }: ChartScreenProps): ReactElement {
  const { t } = useTranslation();
  const ephemeris = useEphemeris();
  const options = useCastOptions(chart);
  const steps = useMemo(() => workChart(ephemeris, chart, options), [ephemeris, chart, options]);

  const perBody = steps.filter(({ point }) => point && !isAngle(point));
  const names = unique(perBody.flatMap(({ point }) => point ?? [])).map((body) => ({
    text: pointName(body),
  }));
  const columns = [...groupBy(perBody, ({ name }) => name)].map(([name, column]) => ({
    title: t(`steps.${name}.label`, { point: t('compare.body') }),
    cells: column.map((step) =>
      step.kind === 'position' ? longitudeCell(step.value, true) : { text: stepFigure(step) },
    ),
  }));
  return (
    <Page title={t('working.title')} subtitle={chart.name} terms={WORKSHEET_TERMS}>
      <Scroller wide>
        <Worksheet birth={chart} steps={steps} renderStep={(step) => <StepLine step={step} />} />
        <Table
          label={t('working.everyBody')}
          columns={[{ title: t('compare.body'), cells: names }, ...columns]}
        />
      </Scroller>
    </Page>
  );
}
