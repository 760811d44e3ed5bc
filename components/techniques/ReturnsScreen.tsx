import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { WheelPage } from '@/components/chart-panel/WheelPage';
import { MomentSheet } from '@/components/moment-form/MomentSheet';
import type { ChartScreenProps } from '@/components/shell/ChartGate';
import { Pager } from '@/components/time/Pager';
import { SiteChip } from '@/components/time/SiteChip';
import { Chip, Notice, RoundButton, Row, Segments } from '@/components/ui';
import { useEphemeris } from '@/contexts/resources';
import { type Moment, unixSecondsOfMoment } from '@/core/records/chart';
import { findReturn, RETURNING_BODIES, type ReturningBody } from '@/core/techniques/returns';
import { SECONDS_PER_DAY } from '@/core/time/calendar';
import { chosenSite, momentAtSite, wallClockOf } from '@/core/zones/site';
import { useBirthSite } from '@/hooks/useBirthSite';
import { useCast, useScene } from '@/hooks/useCasting';
import { useSaveAsChart } from '@/hooks/useSaveAsChart';
import { useNowSeconds } from '@/hooks/useTimeAndPlace';
import { useZones } from '@/hooks/useZones';
import { describeDate, describeWhen, dotted, formatUtcOffset, placeLabel } from '@/i18n/format';

export function ReturnsScreen({ chart }: ChartScreenProps): ReactElement {
  const { t } = useTranslation();
  const ephemeris = useEphemeris();
  const zones = useZones();
  const nowSeconds = useNowSeconds();
  const natal = useCast(chart, chart);
  const [site, setSite] = useBirthSite(chart);
  const [body, setBody] = useState<ReturningBody>('sun');
  const [search, setSearch] = useState(() => ({ fromUnixSeconds: nowSeconds(), direction: 1 as 1 | -1 }));
  const [isAround, setAround] = useState(false);
  const [isEditing, setEditing] = useState(false);

  const { unixSeconds, isAtLimit } = useMemo(
    () => findReturn(ephemeris, natal, body, search, wallClockOf(zones, site)),
    [ephemeris, natal, body, search, zones, site],
  );
  const moment = useMemo(
    () => ({ ...momentAtSite(zones, site, unixSeconds), timeKnown: chart.timeKnown }),
    [zones, site, unixSeconds, chart.timeKnown],
  );
  const returned = useCast(moment, chart);
  const kind = t(`returns.${body}.kind`);
  const about = t('returns.about', { date: describeDate(moment) });
  const save = useSaveAsChart(
    t('returns.chartName', { kind, date: describeDate(moment), name: chart.name }),
    moment,
    chart,
  );
  const searchFrom = (chosen: Moment): void => {
    setSite(chosenSite(zones, chosen));
    // Over a day earlier, so that changing only the place keeps the same return.
    setSearch({ fromUnixSeconds: unixSecondsOfMoment(chosen) - 1.1 * SECONDS_PER_DAY, direction: 1 });
  };

  return (
    <WheelPage
      title={kind}
      subtitle={chart.name}
      terms={['return', 'biWheel']}
      actions={
        chart.timeKnown && (
          <RoundButton
            bare
            icon="save"
            tone="accent"
            label={t('common.saveAsChart')}
            onPress={() => save()}
          />
        )
      }
      scene={useScene(isAround ? natal : returned, isAround ? returned : undefined, { isStill: true })}
      outerName={t('returns.ring')}
      picture={{
        kind,
        subjects: [
          chart,
          { ...moment, name: kind, lines: chart.timeKnown ? undefined : [about, t('returns.roughly')] },
        ],
      }}
      pinned={
        <Pager
          title={chart.timeKnown ? describeWhen(moment) : about}
          subtitle={dotted(formatUtcOffset(moment), placeLabel(site))}
          backLabel={t('returns.previous')}
          forwardLabel={t('returns.next')}
          onStep={(direction) => setSearch({ fromUnixSeconds: unixSeconds, direction })}
          edit={{ label: t('returns.searchFrom'), onPress: () => setEditing(true) }}
        />
      }
    >
      {isAtLimit && <Notice kind="warning" text={t('stepper.limit')} />}
      <Segments
        label={t('returns.title')}
        options={RETURNING_BODIES}
        value={body}
        labelOf={(option) => t(`returns.${option}.name`)}
        onChange={setBody}
      />
      <Row wrap>
        <SiteChip onChange={setSite} />
        <Chip label={t('returns.around')} checked={isAround} onPress={() => setAround(!isAround)} />
      </Row>
      {!chart.timeKnown && <Notice text={t('unknownTime.returns')} />}
      {isEditing && (
        <MomentSheet
          moment={{ ...moment, timeKnown: true }}
          onApply={searchFrom}
          onClose={() => setEditing(false)}
        />
      )}
    </WheelPage>
  );
}
