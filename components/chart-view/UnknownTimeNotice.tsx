import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui';
import { useEphemeris } from '@/contexts/resources';
import type { ComputedChart } from '@/core/chart/computedChart';
import { dayRange } from '@/core/chart/natal';
import type { Chart } from '@/core/records/chart';
import { localTimeAt } from '@/core/time/clock';
import { unixSecondsOf } from '@/core/time/instant';
import { formatPosition, pointName } from '@/i18n/format';

/** What is, and is not, certain about a day with no birth time. */
export function UnknownTimeNotice({ chart, noon }: { chart: Chart; noon: ComputedChart }): ReactElement {
  const { t } = useTranslation();
  const ephemeris = useEphemeris();
  const { moonFromDeg, moonToDeg, ingresses } = useMemo(() => dayRange(ephemeris, noon), [ephemeris, noon]);
  const changes = ingresses.map((ingress) =>
    t('unknownTime.ingress', {
      body: pointName(ingress.body),
      sign: t(`signs.${ingress.sign}`),
      time: localTimeAt(unixSecondsOf(ingress), chart).time.slice(0, 5),
    }),
  );
  const range = t('unknownTime.range', { from: formatPosition(moonFromDeg), to: formatPosition(moonToDeg) });
  return (
    <Notice
      text={[t('unknownTime.noon'), range, changes.join(' ') || t('unknownTime.noIngress')].join(' ')}
    />
  );
}
