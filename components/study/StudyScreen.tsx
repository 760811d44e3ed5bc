import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChartPicker } from '@/components/chart-list/ChartPicker';
import { PageLinks } from '@/components/chart-view/PageLinks';
import { KeySheet } from '@/components/help/KeySheet';
import { Page } from '@/components/shell/Page';
import { Copy, Halves, ListRow, Panel, Scroller } from '@/components/ui';
import { useServices } from '@/contexts/services';
import { keysOf } from '@/core/collections';
import { EXERCISE_KINDS } from '@/core/study/exercises';
import { type ChartPage, STUDY_PAGES, useOpenChart } from '@/hooks/useNavigate';
import { glossary } from '@/i18n/en/glossary';

const KIND_ICONS = { easy: 'edit-3', dst: 'sun', midnight: 'moon', southern: 'globe' } as const;

export function StudyScreen(): ReactElement {
  const { t } = useTranslation();
  const { now } = useServices();
  const openChart = useOpenChart();
  const [wanted, setWanted] = useState<ChartPage | null>(null);
  const [isKeyOpen, setKeyOpen] = useState(false);
  return (
    <Page isTab title={t('tabs.study')}>
      <Scroller wide>
        <Copy variant="body" tone="muted">
          {t('study.intro')}
        </Copy>
        <Halves>
          <>
            <Panel flush label={t('study.exercises')}>
              {EXERCISE_KINDS.map((kind) => (
                <ListRow
                  key={kind}
                  icon={KIND_ICONS[kind]}
                  title={t(`study.kinds.${kind}.name`)}
                  detail={t(`study.kinds.${kind}.detail`)}
                  onPress={() => router.navigate({ pathname: '/exercise', params: { kind, seed: now() } })}
                />
              ))}
            </Panel>
            <Panel flush>
              <ListRow
                icon="help-circle"
                title={t('help.title')}
                detail={t('study.keyDetail')}
                onPress={() => setKeyOpen(true)}
              />
            </Panel>
          </>
          <PageLinks label={t('study.withChart')} pages={STUDY_PAGES} onOpen={setWanted} />
        </Halves>
      </Scroller>
      {wanted && <ChartPicker onPick={(chart) => openChart(chart, wanted)} onClose={() => setWanted(null)} />}
      {isKeyOpen && <KeySheet terms={keysOf(glossary)} onClose={() => setKeyOpen(false)} />}
    </Page>
  );
}
