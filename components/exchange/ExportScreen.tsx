/** Exports all charts, or the ticked ones, as AAF or CSV. */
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

const WRITERS = { aaf: writeAaf, csv: writeCsv };

export function ExportScreen(): ReactElement {
  const { t } = useTranslation();
  const { files } = useServices();
  const { charts } = useLibrary();
  const total = useChartCount() ?? 0;
  const [ticked, setTicked] = useState<string[]>([]);

  const task = useTask(async (extension: keyof typeof WRITERS) => {
    const chosen = (await charts.list()).records.filter(
      ({ id }) => ticked.length === 0 || ticked.includes(id),
    );
    await (
      await files.writeTemporary({
        name: t('export.fileName'),
        extension,
        content: WRITERS[extension](chosen),
      })
    ).share();
  }, useFailureReport());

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
  return (
    <Page title={t('export.title')} terms={['aaf', 'csv']}>
      <ChartBrowser card={card} />
      {total > 0 && (
        <Row style={listGutters}>
          <Copy grow aria-live="polite">
            {ticked.length > 0
              ? t('export.some', { count: ticked.length })
              : t('export.all', { count: total })}
          </Copy>
          {keysOf(WRITERS).map((format) => (
            <PillButton
              key={format}
              label={t(`glossary.${format}.mark`)}
              disabled={task.isRunning}
              onPress={() => task.run(format)}
            />
          ))}
        </Row>
      )}
    </Page>
  );
}
