import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { type BarItem, ButtonBar, ChoiceSheet, Sheet } from '@/components/ui';
import type { Chart, ChartView } from '@/core/records/chart';
import { useFailureReport } from '@/hooks/useFailureReport';
import { useLibraryWrites } from '@/hooks/useLibraryWrites';
import { type ChartPage, STUDY_PAGES, TECHNIQUE_PAGES, useOpenChart } from '@/hooks/useNavigate';
import { COLUMN_WIDTH, radii } from '@/theme';

import { PageLinks } from './PageLinks';
import { HOUSE_CHOICES, ZODIAC_CHOICES } from './viewChoices';

export function ChartToolbar({ chart, onExport }: { chart: Chart; onExport(): void }): ReactElement {
  const { t } = useTranslation();
  const { changeView } = useLibraryWrites();
  const report = useFailureReport();
  const openChart = useOpenChart();
  const [sheet, setSheet] = useState<'houses' | 'zodiac' | 'more' | null>(null);
  const close = (): void => setSheet(null);
  const open = (page: ChartPage): void => {
    close();
    openChart(chart, page);
  };
  const change = (view: Partial<ChartView>): void => void changeView(chart, view).catch(report);

  const items: BarItem[] = [
    { icon: 'pie-chart', label: t('chart.toolbar.houses'), onPress: () => setSheet('houses') },
    { icon: 'compass', label: t('chart.toolbar.zodiac'), onPress: () => setSheet('zodiac') },
    { icon: 'grid', label: t('chart.toolbar.aspects'), onPress: () => open('aspects') },
    { icon: 'clock', label: t('chart.toolbar.transits'), onPress: () => open('transits') },
    { icon: 'share', label: t('chart.toolbar.export'), onPress: onExport },
    { icon: 'edit-2', label: t('common.edit'), onPress: () => open('edit') },
    { icon: 'more-horizontal', label: t('chart.toolbar.more'), onPress: () => setSheet('more') },
  ];
  return (
    <>
      <ButtonBar role="toolbar" items={items} style={styles.bar} />
      {sheet === 'houses' && (
        <ChoiceSheet
          {...HOUSE_CHOICES}
          label={t('chart.chooseHouses')}
          value={chart.houseSystem}
          onChange={(houseSystem) => change({ houseSystem })}
          onClose={close}
        />
      )}
      {sheet === 'zodiac' && (
        <ChoiceSheet
          {...ZODIAC_CHOICES}
          label={t('chart.chooseZodiac')}
          value={chart.zodiacMode}
          onChange={(zodiacMode) => change({ zodiacMode })}
          onClose={close}
        />
      )}
      {sheet === 'more' && (
        <Sheet title={t('chart.more.title')} onClose={close}>
          <PageLinks label={t('chart.more.techniques')} pages={TECHNIQUE_PAGES} onOpen={open} />
          <PageLinks label={t('tabs.study')} pages={STUDY_PAGES} onOpen={open} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  bar: { width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center', borderRadius: radii.lg },
});
