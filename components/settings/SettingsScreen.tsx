import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { HOUSE_CHOICES, ZODIAC_CHOICES } from '@/components/chart-view/viewChoices';
import { Page } from '@/components/shell/Page';
import { ChipSet, Halves, type IconName, ListRow, Panel, Scroller } from '@/components/ui';
import { useChangeSettings, useSettings } from '@/contexts/settings';
import { ORB_SETS } from '@/core/aspects/orbs';
import { EXTRA_POINTS } from '@/core/chart/points';
import { AYANAMSAS } from '@/core/ephemeris/ayanamsa';
import { pointName } from '@/i18n/format';

import { CustomOrbs } from './CustomOrbs';
import { ChoiceSetting, SwitchSetting } from './SettingRows';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const { orbSet, extraPoints } = useSettings();
  const change = useChangeSettings();
  const link = (page: 'backup' | 'import' | 'export' | 'about', icon: IconName): ReactElement => (
    <ListRow
      icon={icon}
      title={t(`${page}.title`)}
      detail={t(`${page}.summary`)}
      onPress={() => router.navigate(`/${page}`)}
    />
  );
  return (
    <Page isTab title={t('tabs.settings')} terms={['house', 'zodiac', 'ayanamsa', 'aspect', 'orb']}>
      <Scroller wide>
        <Halves>
          <>
            <Panel flush label={t('settings.groups.charts')}>
              <ChoiceSetting name="defaultHouseSystem" icon="pie-chart" {...HOUSE_CHOICES} />
              <ChoiceSetting name="defaultZodiacMode" icon="compass" {...ZODIAC_CHOICES} />
              <ChoiceSetting
                name="ayanamsa"
                icon="star"
                options={AYANAMSAS}
                labelOf={(name) => t(`ayanamsas.${name}`)}
              />
              <SwitchSetting name="showSeconds" icon="target" />
              <SwitchSetting name="showChiron" icon="key" />
            </Panel>
            <Panel flush label={t('settings.groups.aspects')}>
              <ChoiceSetting
                name="orbSet"
                icon="maximize-2"
                options={ORB_SETS}
                labelOf={(set) => t(`orbSets.${set}.name`)}
                detailOf={(set) => t(`orbSets.${set}.rule`)}
              />
              {orbSet === 'custom' && <CustomOrbs />}
              <SwitchSetting name="minorAspects" icon="plus-circle" />
              <SwitchSetting name="aspectsToAngles" icon="crosshair" />
            </Panel>
          </>
          <>
            <Panel label={t('settings.groups.points')}>
              <ChipSet
                options={EXTRA_POINTS}
                chosen={extraPoints}
                labelOf={pointName}
                onChange={(chosen) => change({ extraPoints: chosen })}
              />
            </Panel>
            <Panel flush label={t('settings.groups.pictures')}>
              <SwitchSetting name="birthDataInPictures" icon="user" />
              <SwitchSetting name="darkPictures" icon="moon" />
            </Panel>
            <Panel flush label={t('settings.groups.library')}>
              {link('backup', 'archive')}
              {link('import', 'download')}
              {link('export', 'upload')}
            </Panel>
            <Panel flush>{link('about', 'info')}</Panel>
          </>
        </Halves>
      </Scroller>
    </Page>
  );
}
