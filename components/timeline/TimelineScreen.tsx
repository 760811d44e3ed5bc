/** Every exact transit to a chart over a month, a year or ten years. */
import { router } from 'expo-router';
import { type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SiteSheet } from '@/components/moment-form/MomentSheet';
import type { ChartScreenProps } from '@/components/shell/ChartGate';
import { Loaded } from '@/components/shell/Loaded';
import { Page } from '@/components/shell/Page';
import { Pager } from '@/components/time/Pager';
import {
  Column,
  listGutters,
  LongList,
  Notice,
  RoundButton,
  Segments,
  StatusView,
  useIsWide,
} from '@/components/ui';
import { useServices } from '@/contexts/services';
import { useSettings } from '@/contexts/settings';
import { aspectingPoints, aspectKey } from '@/core/aspects/aspects';
import { ASPECT_TYPES } from '@/core/aspects/orbs';
import { keysOf } from '@/core/collections';
import { isMover, type Mover } from '@/core/events/track';
import type { TransitHit } from '@/core/events/transits';
import { aspectRulesFor } from '@/core/records/settings';
import { unixSecondsOf } from '@/core/time/instant';
import { useBirthSite } from '@/hooks/useBirthSite';
import { useCast } from '@/hooks/useCasting';
import { useFailureReport } from '@/hooks/useFailureReport';
import { useMonths } from '@/hooks/useMonths';
import { chartPath } from '@/hooks/useNavigate';
import { useTask } from '@/hooks/useTask';
import { useNowSeconds } from '@/hooks/useTimeAndPlace';
import { useTransitHits } from '@/hooks/useTransitHits';
import { describeTransit } from '@/i18n/describeTransit';
import { describeZodiac, formatMonth, placeLabel } from '@/i18n/format';
import { mapInSlices } from '@/services/async';

import { HitRow } from './HitRow';
import { type Filter, TimelineFilter } from './TimelineFilter';

const SPAN_MONTHS = { month: 1, year: 12, decade: 120 };
const FASTER_THAN_MARS: Mover[] = ['sun', 'moon', 'mercury', 'venus'];

export function TimelineScreen({ chart }: ChartScreenProps): ReactElement {
  const { t } = useTranslation();
  const { files } = useServices();
  const rules = aspectRulesFor(useSettings());
  const natal = useCast(chart, chart);
  const isWide = useIsWide();
  const [site, setSite] = useBirthSite(chart);
  const [length, setLength] = useState<keyof typeof SPAN_MONTHS>('year');
  const [sheet, setSheet] = useState<'filter' | 'place' | null>(null);
  const { first, last, span, wall, step, isAtLimit } = useMonths(
    site,
    useNowSeconds()(),
    SPAN_MONTHS[length],
  );

  const points = natal.positions.map(({ body }) => body);
  const offered: Filter = { movers: points.filter(isMover), natal: points, aspects: [...ASPECT_TYPES] };
  const [filter, setFilter] = useState<Filter>({
    movers: offered.movers.filter((body) => !FASTER_THAN_MARS.includes(body)),
    natal: aspectingPoints(natal.positions, rules).flatMap(({ body }) =>
      body === 'moon' && !chart.timeKnown ? [] : body,
    ),
    aspects: [...rules.types],
  });
  const targets = natal.positions.filter(({ body }) => filter.natal.includes(body));
  const hits = useTransitHits(filter.movers, span, {
    natal: targets,
    aspects: filter.aspects,
    ayanamsa: natal.ayanamsa,
  });

  const period =
    length === 'month' ? formatMonth(first) : `${formatMonth(first, true)} – ${formatMonth(last, true)}`;
  const clockNote = t('timeline.localTime', { place: placeLabel(site) });
  const share = useTask(async (shown: TransitHit[]) => {
    const name = t('timeline.textTitle', { name: chart.name });
    const heading = [
      name,
      period,
      clockNote,
      describeZodiac(natal),
      ...(chart.timeKnown ? [] : [t('unknownTime.timeline')]),
    ];
    const lines = await mapInSlices(shown, (hit) => describeTransit(hit, wall).line);
    await (
      await files.writeTemporary({
        name,
        extension: 'txt',
        content: [...heading, '', ...lines, ''].join('\n'),
      })
    ).share();
  }, useFailureReport());
  const open = useCallback(
    (hit: TransitHit) => {
      const params = {
        at: unixSecondsOf(hit),
        aspect: aspectKey({ bodyA: hit.natal, bodyB: hit.transiting }),
        site: JSON.stringify(site),
      };
      router.navigate({ pathname: chartPath(chart.id, 'transits'), params });
    },
    [chart.id, site],
  );

  const actions = (
    <>
      <RoundButton
        bare
        icon="filter"
        tone="accent"
        label={t('timeline.filter.title')}
        onPress={() => setSheet('filter')}
      />
      <RoundButton
        bare
        icon="share"
        tone="accent"
        label={t('timeline.share')}
        disabled={!hits.data?.length}
        onPress={() => share.run(hits.data ?? [])}
      />
    </>
  );
  return (
    <Page
      title={t('timeline.short')}
      subtitle={chart.name}
      actions={actions}
      terms={['transit', 'passage', 'orb', 'retrograde']}
    >
      <Column grow gap="none" style={isWide && styles.beside}>
        <Column gap="sm" style={[listGutters, isWide && styles.controls]}>
          <Segments
            label={t('timeline.span')}
            options={keysOf(SPAN_MONTHS)}
            value={length}
            labelOf={(option) => t(`timeline.spans.${option}`)}
            onChange={setLength}
          />
          <Pager
            title={period}
            subtitle={clockNote}
            backLabel={t('timeline.earlier')}
            forwardLabel={t('timeline.later')}
            onStep={step}
            edit={{ label: t('stepper.setPlace'), onPress: () => setSheet('place') }}
          />
          {isAtLimit && <Notice kind="warning" text={t('stepper.limit')} />}
        </Column>
        <Column grow>
          <Loaded query={hits}>
            {(found) => (
              <LongList
                data={found}
                topKey={found}
                renderItem={({ item, index }) => (
                  <HitRow hit={item} previous={found[index - 1]} wall={wall} onOpen={open} />
                )}
                ListHeaderComponent={chart.timeKnown ? null : <Notice text={t('unknownTime.timeline')} />}
                ListEmptyComponent={
                  <StatusView icon="calendar" title={t('timeline.empty')} text={t('timeline.emptyText')} />
                }
              />
            )}
          </Loaded>
        </Column>
      </Column>
      {sheet === 'filter' && (
        <TimelineFilter
          filter={filter}
          offered={offered}
          onChange={setFilter}
          onClose={() => setSheet(null)}
        />
      )}
      {sheet === 'place' && <SiteSheet onApply={setSite} onClose={() => setSheet(null)} />}
    </Page>
  );
}

const styles = StyleSheet.create({
  beside: { flexDirection: 'row' },
  controls: { width: 340 },
});
