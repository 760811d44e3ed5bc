import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LeaveGuard } from '@/components/shell/LeaveGuard';
import { Page } from '@/components/shell/Page';
import { Bar, Copy, Field, Halves, Notice, Panel, PillButton, Scroller, StatusView } from '@/components/ui';
import { DATE_ORDERS, parseDayNumber } from '@/core/parse/date';
import { isoDateOfDay } from '@/core/time/calendar';
import { type ChartImport, useChartImport } from '@/hooks/useChartImport';
import { formatDate } from '@/i18n/format';

import { ImportPreview } from './ImportPreview';

interface Props {
  flow: ChartImport;
  pasted: string;
  onPaste(text: string): void;
}

function ImportBody({ flow, pasted, onPaste }: Props): ReactElement {
  const { t } = useTranslation();
  const { stage, progress, error } = flow;

  if (progress !== null) {
    return (
      <Scroller>
        <Panel>
          <Copy variant="heading" aria-live="polite">
            {t('import.progress', { percent: Math.round(100 * progress) })}
          </Copy>
          <Bar share={progress} />
          <PillButton kind="secondary" label={t('common.cancel')} onPress={flow.cancel} />
        </Panel>
      </Scroller>
    );
  }
  switch (stage.name) {
    case 'start':
      return (
        <Scroller wide>
          {error !== null && <Notice kind="error" text={error} />}
          <Halves>
            <Panel label={t('import.fromFile')}>
              <Copy tone="muted">{t('import.formats')}</Copy>
              <PillButton icon="file-text" label={t('import.choose')} onPress={flow.pickFile} />
            </Panel>
            <Panel label={t('import.fromText')}>
              <Field
                multiline
                label={t('import.pasteLabel')}
                hint={t('import.pasteHint')}
                value={pasted}
                onChangeText={onPaste}
              />
              <PillButton
                kind="secondary"
                label={t('import.readText')}
                onPress={() => flow.readText(pasted)}
              />
            </Panel>
          </Halves>
        </Scroller>
      );
    case 'dateOrder':
      return (
        <StatusView
          icon="calendar"
          title={t('import.whichDate', { date: stage.openDate })}
          text={error ?? t('import.whichDateText')}
        >
          {DATE_ORDERS.map((order) => (
            <PillButton
              key={order}
              kind="secondary"
              label={formatDate(isoDateOfDay(parseDayNumber(stage.openDate, { order }).value ?? 0))}
              onPress={() => flow.chooseDateOrder(stage.file, order)}
            />
          ))}
        </StatusView>
      );
    case 'preview':
      return <ImportPreview preview={stage} flow={flow} />;
    case 'done':
      return (
        <StatusView icon="check" title={t('import.done', { count: stage.count })}>
          <PillButton label={t('missing.home')} onPress={() => router.dismissTo('/')} />
          <PillButton
            kind="secondary"
            label={t('import.more')}
            onPress={() => {
              onPaste('');
              flow.restart();
            }}
          />
        </StatusView>
      );
  }
}

export function ImportScreen(): ReactElement {
  const { t } = useTranslation();
  const flow = useChartImport();
  const [pasted, setPasted] = useState('');
  const { name } = flow.stage;
  return (
    <Page title={t('import.title')} terms={['aaf', 'quickChart', 'csv', 'universalTime']}>
      <ImportBody flow={flow} pasted={pasted} onPaste={setPasted} />
      <LeaveGuard isActive={name === 'preview' || (name !== 'done' && pasted !== '')} />
    </Page>
  );
}
