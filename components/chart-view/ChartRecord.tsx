import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Fact, Panel } from '@/components/ui';
import type { ComputedChart } from '@/core/chart/computedChart';
import { keysOf } from '@/core/collections';
import type { Chart } from '@/core/records/chart';
import { SECONDS_PER_DAY, toIsoTime } from '@/core/time/calendar';
import { SECONDS_PER_DEG } from '@/core/time/clock';
import { utOf } from '@/core/time/instant';
import { describeClock, describeWhen, dotted, formatCoordinates, formatDate } from '@/i18n/format';

/** Everything that is stored with a chart, in full, and the times that follow from it. */
export function ChartRecord({
  chart,
  natal: { instant, sphere },
}: {
  chart: Chart;
  natal: ComputedChart;
}): ReactElement {
  const { t } = useTranslation();
  const ut = utOf(instant);
  const facts = {
    name: chart.name,
    born: describeWhen(chart),
    place: dotted(chart.placeName, formatCoordinates(chart)),
    zone: dotted(describeClock(chart, chart.longitude), chart.timezoneId),
    ut: t('record.utValue', {
      date: formatDate(ut.date),
      time: ut.time,
      deltaT: ((instant.jdTt - instant.jdUt) * SECONDS_PER_DAY).toFixed(1),
    }),
    sidereal: sphere && toIsoTime(sphere.armcDeg * SECONDS_PER_DEG),
    rating: chart.rating && dotted(chart.rating, t(`ratings.${chart.rating}`)),
    tags: chart.tags.join(', '),
    notes: chart.notes,
  };
  return (
    <Panel>
      {keysOf(facts).map((name) =>
        facts[name] ? <Fact key={name} label={t(`record.${name}`)} text={facts[name]} /> : null,
      )}
    </Panel>
  );
}
