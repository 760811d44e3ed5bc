import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Page } from '@/components/shell/Page';
import { Pager } from '@/components/time/Pager';
import { Halves, Notice, Scroller, Segments } from '@/components/ui';
import { useSettings } from '@/contexts/settings';
import { defaultView } from '@/core/records/settings';
import { dayNumber, daysInMonth } from '@/core/time/calendar';
import { GREENWICH } from '@/core/zones/site';
import { useCastOptions } from '@/hooks/useCasting';
import { useLinkedTime } from '@/hooks/useLinkedTime';
import { useMonths } from '@/hooks/useMonths';
import { useNowSeconds } from '@/hooks/useTimeAndPlace';
import { dotted, formatMonth, placeLabel } from '@/i18n/format';

import { EphemerisTable } from './EphemerisTable';
import { MonthCalendar } from './MonthCalendar';

const VIEWS = ['calendar', 'ephemeris'] as const;

export function MonthScreen(): ReactElement {
  const { t } = useTranslation();
  const settings = useSettings();
  const options = useCastOptions(defaultView(settings));
  const nowSeconds = useNowSeconds();
  const site = settings.skySite ?? GREENWICH;
  const months = useMonths(site, useLinkedTime() ?? nowSeconds(), 1);
  const [view, setView] = useState<(typeof VIEWS)[number]>('calendar');
  const { first } = months;
  return (
    <Page
      title={t('month.title')}
      subtitle={dotted(
        t(`zodiacs.${settings.defaultZodiacMode}.name`),
        options.ayanamsa && t(`ayanamsas.${options.ayanamsa}`),
      )}
      terms={[
        'calendar',
        'ingress',
        'station',
        'lunarPhase',
        'ephemeris',
        'siderealTime',
        'universalTime',
        'retrograde',
      ]}
    >
      <Scroller wide>
        <Halves gap="sm">
          <Pager
            title={formatMonth(first)}
            subtitle={
              view === 'calendar'
                ? t('timeline.localTime', { place: placeLabel(site) })
                : t('month.atMidnight')
            }
            backLabel={t('stepper.month.back')}
            forwardLabel={t('stepper.month.forward')}
            onStep={months.step}
          />
          <Segments
            label={t('month.title')}
            options={VIEWS}
            value={view}
            labelOf={(option) => t(`month.${option}`)}
            onChange={setView}
          />
        </Halves>
        {months.isAtLimit && <Notice kind="warning" text={t('stepper.limit')} />}
        {view === 'calendar' ? (
          <MonthCalendar key={months.span.fromJd} months={months} options={options} />
        ) : (
          <EphemerisTable
            firstDay={dayNumber(first)}
            dayCount={daysInMonth(first.year, first.month)}
            options={options}
            withSeconds={settings.showSeconds}
          />
        )}
      </Scroller>
    </Page>
  );
}
