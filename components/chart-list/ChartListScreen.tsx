import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Page } from '@/components/shell/Page';
import { PillButton } from '@/components/ui';

import { ChartBrowser } from './ChartBrowser';
import { ChartMenu, type ChartMenuState } from './ChartMenu';
import { SwipeRow } from './SwipeRow';

export function ChartListScreen(): ReactElement {
  const { t } = useTranslation();
  const [menu, setMenu] = useState<ChartMenuState | null>(null);
  const create = (): void => router.navigate('/chart/new');
  return (
    <Page
      isTab
      title={t('tabs.index')}
      actions={<PillButton icon="plus" label={t('list.new')} onPress={create} />}
    >
      <ChartBrowser card={(chart) => <SwipeRow chart={chart} onMenu={setMenu} />}>
        <PillButton label={t('entry.newTitle')} onPress={create} />
        <PillButton kind="secondary" label={t('import.title')} onPress={() => router.navigate('/import')} />
      </ChartBrowser>
      {menu && <ChartMenu {...menu} onChange={setMenu} />}
    </Page>
  );
}
