/** The chart of this moment. Until a place is chosen it is cast for Greenwich. */
import { router, useFocusEffect } from 'expo-router';
import { type ReactElement, useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { WheelPage } from '@/components/chart-panel/WheelPage';
import { SiteRow } from '@/components/time/SiteChip';
import { StepUnits, TimeStepper } from '@/components/time/TimeStepper';
import { Copy, RoundButton } from '@/components/ui';
import { useChangeSettings, useSettings } from '@/contexts/settings';
import type { Site } from '@/core/records/place';
import { defaultView } from '@/core/records/settings';
import { GREENWICH, wallClockOf } from '@/core/zones/site';
import { useCast, useScene } from '@/hooks/useCasting';
import { useSaveAsChart } from '@/hooks/useSaveAsChart';
import { useTimeAndPlace } from '@/hooks/useTimeAndPlace';
import { useZones } from '@/hooks/useZones';
import { describeWhen } from '@/i18n/format';

import { MoonPanel } from './MoonPanel';

const TICK_MILLISECONDS = 10_000;

export function SkyNowScreen(): ReactElement {
  const { t } = useTranslation();
  const zones = useZones();
  const settings = useSettings();
  const changeSettings = useChangeSettings();
  const site = settings.skySite ?? GREENWICH;
  const setSite = (skySite: Site): void => changeSettings({ skySite });
  const time = useTimeAndPlace(site, setSite, 'hour');
  const { moment, isNow } = time;
  const { goToNow } = time.pace;
  const sky = useCast(moment, defaultView(settings));
  const save = useSaveAsChart(
    t('sky.chartName', { when: describeWhen(moment) }),
    moment,
    defaultView(settings),
  );

  useFocusEffect(
    useCallback(() => {
      if (!isNow) return;
      goToNow();
      const timer = setInterval(goToNow, TICK_MILLISECONDS);
      return () => clearInterval(timer);
    }, [isNow, goToNow]),
  );

  const actions = (
    <>
      <RoundButton
        bare
        icon="calendar"
        tone="accent"
        label={t('month.title')}
        onPress={() => router.navigate({ pathname: '/month', params: { at: time.unixSeconds } })}
      />
      <RoundButton bare icon="save" tone="accent" label={t('common.saveAsChart')} onPress={() => save()} />
    </>
  );
  return (
    <WheelPage
      isTab
      title={t('tabs.sky')}
      subtitle={t(isNow ? 'sky.now' : 'sky.notNow')}
      terms={['voidOfCourse', 'lunarPhase']}
      actions={actions}
      scene={useScene(sky)}
      tabs={[
        { label: t('points.moon'), content: <MoonPanel sky={sky} wall={wallClockOf(zones, site)} /> },
        'positions',
        'houses',
        'aspects',
      ]}
      picture={{ kind: t('sky.kind'), subjects: [{ ...moment, name: t('tabs.sky') }] }}
      pinned={<TimeStepper time={time} />}
    >
      <StepUnits {...time.pace} />
      {!settings.skySite && (
        <SiteRow onChange={setSite}>
          <Copy variant="caption" tone="muted">
            {t('sky.noPlace')}
          </Copy>
        </SiteRow>
      )}
    </WheelPage>
  );
}
