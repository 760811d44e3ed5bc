/** How much does the time matter? */
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ChartScreenProps } from '@/components/shell/ChartGate';
import { NeedsTimePage } from '@/components/shell/NeedsTimePage';
import { Page } from '@/components/shell/Page';
import { Column, Copy, Glyph, Halves, Panel, Row, Scroller, Segments } from '@/components/ui';
import { useEphemeris } from '@/contexts/resources';
import type { PointId } from '@/core/chart/points';
import type { Sign } from '@/core/chart/zodiac';
import { separationDeg } from '@/core/math/angles';
import { MARGINS_MINUTES, sensitivityOf } from '@/core/study/sensitivity';
import { formatArc } from '@/core/text/figures';
import { fromIsoTime, toIsoTime } from '@/core/time/calendar';
import { useCast, useCastOptions } from '@/hooks/useCasting';
import { describeFrame, formatPosition, pointName } from '@/i18n/format';

function Entry({
  point,
  title,
  lines,
}: {
  point: PointId;
  title: string;
  lines: [string, string];
}): ReactElement {
  return (
    <Row gap="md" accessible>
      <Glyph name={point} size={24} tone="accent" />
      <Column gap="none" grow>
        <Copy variant="strong">{title}</Copy>
        <Copy>{lines[0]}</Copy>
        <Copy variant="caption" tone="muted">
          {lines[1]}
        </Copy>
      </Column>
    </Row>
  );
}

function Sensitivities({ chart }: ChartScreenProps): ReactElement {
  const { t } = useTranslation();
  const ephemeris = useEphemeris();
  const options = useCastOptions(chart);
  const natal = useCast(chart, chart);
  const [margin, setMargin] = useState<number>(15);
  const { ranges, changes } = useMemo(
    () => sensitivityOf(ephemeris, natal.instant, chart, options, margin),
    [ephemeris, natal, chart, options, margin],
  );
  const clockAt = (offsetSeconds: number): string => toIsoTime(fromIsoTime(chart.localTime) + offsetSeconds);
  const nameOf = (value: Sign | number): string =>
    typeof value === 'number' ? t('wheel.inHouse', { house: value }) : t(`signs.${value}`);

  return (
    <Scroller wide>
      <Segments
        label={t('sensitivity.margin')}
        options={MARGINS_MINUTES}
        value={margin}
        labelOf={(minutes) => t('sensitivity.minutes', { minutes })}
        onChange={setMargin}
      />
      <Copy variant="caption" tone="muted" centred>
        {`${t('sensitivity.window', { from: clockAt(-60 * margin), to: clockAt(60 * margin) })}\n${describeFrame(natal)}`}
      </Copy>
      <Halves>
        <Panel label={t('sensitivity.ranges')}>
          {ranges.map(({ point, earliestDeg, recordedDeg, latestDeg }) => (
            <Entry
              key={point}
              point={point}
              title={pointName(point)}
              lines={[
                t('common.fromTo', { from: formatPosition(earliestDeg), to: formatPosition(latestDeg) }),
                t('sensitivity.range', {
                  size: formatArc(
                    separationDeg(earliestDeg, recordedDeg) + separationDeg(recordedDeg, latestDeg),
                  ),
                  recorded: formatPosition(recordedDeg),
                }),
              ]}
            />
          ))}
        </Panel>
        <Panel label={t('sensitivity.changes')}>
          {changes.length === 0 && <Copy tone="muted">{t('sensitivity.none')}</Copy>}
          {changes.map(({ point, from, to, offsetSeconds }) => {
            const away = Math.round(Math.abs(offsetSeconds));
            return (
              <Entry
                key={point + offsetSeconds}
                point={point}
                title={clockAt(offsetSeconds)}
                lines={[
                  t('sensitivity.change', { point: pointName(point), from: nameOf(from), to: nameOf(to) }),
                  t(offsetSeconds < 0 ? 'sensitivity.before' : 'sensitivity.after', {
                    minutes: Math.floor(away / 60),
                    seconds: away % 60,
                  }),
                ]}
              />
            );
          })}
        </Panel>
      </Halves>
    </Scroller>
  );
}

export function SensitivityScreen({ chart }: ChartScreenProps): ReactElement {
  const { t } = useTranslation();
  const title = t('sensitivity.short');
  if (!chart.timeKnown) return <NeedsTimePage title={title} chart={chart} />;
  return (
    <Page title={title} subtitle={chart.name} terms={['ascendant', 'midheaven', 'house', 'position']}>
      <Sensitivities chart={chart} />
    </Page>
  );
}
