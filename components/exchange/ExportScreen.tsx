/** Exports the charts that are listed, or the ticked ones, as AAF or CSV. */
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChartBrowser } from '@/components/chart-list/ChartBrowser';
import { ChartCard } from '@/components/chart-list/ChartCard';
import { Page } from '@/components/shell/Page';
import { Copy, Icon, listGutters, PillButton, Row } from '@/components/ui';
import { useLibrary } from '@/contexts/resources';
import { useServices } from '@/contexts/services';
import { keysOf, toggled } from '@/core/collections';
import { writeAaf } from '@/core/exchange/aaf';
import { writeCsv } from '@/core/exchange/csv';
import type { Chart } from '@/core/records/chart';
import { useFailureReport } from '@/hooks/useFailureReport';
import { useChartCount } from '@/hooks/useLibraryQueries';
import { useTask } from '@/hooks/useTask';
import type { ChartFilter } from '@/services/library/charts';

const WRITERS = { aaf: writeAaf, csv: writeCsv };

export function ExportScreen(): ReactElement {
  const { t } = useTranslation();
  const { files } = useServices();
  const { charts } = useLibrary();
  const total = useChartCount() ?? 0;
  const [ticked, setTicked] = useState<string[]>([]);

  const task = useTask(
    async ({ extension, filter }: { extension: keyof typeof WRITERS; filter: ChartFilter }) => {
      const chosen =
        ticked.length > 0
          ? (await charts.list()).records.filter(({ id }) => ticked.includes(id))
          : (await charts.list(filter)).records;
      await (
        await files.writeTemporary({
          name: t('export.fileName'),
          extension,
          content: WRITERS[extension](chosen),
        })
      ).share();
    },
    useFailureReport(),
  );

  const card = (chart: Chart): ReactElement => {
    const isTicked = ticked.includes(chart.id);
    const box = <Icon name={isTicked ? 'check-square' : 'square'} tone={isTicked ? 'accent' : 'muted'} />;
    return (
      <ChartCard
        chart={chart}
        role="checkbox"
        aria-checked={isTicked}
        leading={box}
        onPress={() => setTicked(toggled(ticked, chart.id))}
      />
    );
  };
  const footer = (filter: ChartFilter): ReactElement => {
    const listed = filter.search || filter.tag ? t('export.shown') : t('export.all', { count: total });
    return (
      <Row style={listGutters}>
        <Copy grow aria-live="polite">
          {ticked.length > 0 ? t('export.some', { count: ticked.length }) : listed}
        </Copy>
        {keysOf(WRITERS).map((extension) => (
          <PillButton
            key={extension}
            label={t(`glossary.${extension}.mark`)}
            disabled={task.isRunning}
            onPress={() => task.run({ extension, filter })}
          />
        ))}
      </Row>
    );
  };
  return (
    <Page title={t('export.title')} terms={['aaf', 'csv']}>
      <ChartBrowser card={card} footer={footer} />
    </Page>
  );
}
