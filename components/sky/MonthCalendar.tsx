/** A month's ingresses, stations and phases: as a calendar, and as a list that a tapped day narrows. */
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Column, Copy, Halves, Panel, Row, Tappable } from '@/components/ui';
import { useEphemeris } from '@/contexts/resources';
import type { CastOptions } from '@/core/chart/cast';
import { chunks } from '@/core/collections';
import { findSkyEvents } from '@/core/events/skyEvents';
import { isMover } from '@/core/events/track';
import { range } from '@/core/math/numbers';
import { dayNumber, daysInMonth, isoDateOfDay, weekdayOf } from '@/core/time/calendar';
import { unixSecondsOf } from '@/core/time/instant';
import type { Months } from '@/hooks/useMonths';
import { useNowSeconds } from '@/hooks/useTimeAndPlace';
import { formatDate, formatDay, formatPosition, pointName, weekdayName } from '@/i18n/format';
import { colors, radii, space } from '@/theme';

import { EventMark } from './EventMark';

export function MonthCalendar({
  months: { first, span, wall },
  options,
}: {
  months: Months;
  options: CastOptions;
}): ReactElement {
  const { t } = useTranslation();
  const ephemeris = useEphemeris();
  const today = wall.localAt(useNowSeconds()()).date;
  const [chosen, setChosen] = useState<string | null>(null);
  const events = useMemo(
    () =>
      findSkyEvents(ephemeris, options.points.filter(isMover), span, options.ayanamsa).map((event) => ({
        event,
        ...wall.localAt(unixSecondsOf(event)),
        text: t(`events.${event.kind}`, {
          body: pointName(event.body),
          sign: t(`signs.${event.sign}`),
          position: formatPosition(event.longitude),
        }),
      })),
    [ephemeris, options, span, wall, t],
  );

  const firstDay = dayNumber(first);
  const length = daysInMonth(first.year, first.month);
  const sinceMonday = (weekdayOf(firstDay) + 6) % 7;
  const weeks = chunks(
    range(7 * Math.ceil((sinceMonday + length) / 7)).map((cell) => cell - sinceMonday),
    7,
  );
  const dayCell = (offset: number): ReactElement => {
    if (offset < 0 || offset >= length) return <View key={offset} style={styles.day} />;
    const date = isoDateOfDay(firstDay + offset);
    const own = events.filter((dated) => dated.date === date);
    return (
      <Tappable
        key={offset}
        role="checkbox"
        aria-checked={date === chosen}
        aria-label={[formatDate(date), ...own.map(({ text }) => text)].join('. ')}
        onPress={() => setChosen(date === chosen ? null : date)}
        style={[styles.day, date === today && styles.today, date === chosen && styles.chosen]}
      >
        <Copy variant="figure" maxFontSizeMultiplier={1.4}>
          {offset + 1}
        </Copy>
        <Row wrap gap="none" style={styles.marks}>
          {own.map(({ event }) => (
            <EventMark key={event.jdUt} event={event} size={13} />
          ))}
        </Row>
      </Tappable>
    );
  };
  const listed = events.filter(({ date }) => chosen === null || date === chosen);

  return (
    <Halves>
      <Panel flush>
        <Row gap="none" aria-hidden>
          {weeks[0].map((offset) => (
            <Copy
              key={offset}
              variant="tab"
              tone="muted"
              centred
              grow
              maxFontSizeMultiplier={1.4}
              style={styles.weekday}
            >
              {weekdayName(firstDay + offset)}
            </Copy>
          ))}
        </Row>
        {weeks.map((week) => (
          <View key={week[0]} style={styles.week}>
            {week.map(dayCell)}
          </View>
        ))}
      </Panel>
      <Panel>
        {listed.length === 0 && <Copy tone="muted">{t('month.quietDay')}</Copy>}
        {listed.map(({ event, date, time, text }) => (
          <Row key={event.jdUt} gap="md" accessible>
            <View style={styles.listMark}>
              <EventMark event={event} size={20} />
            </View>
            <Column gap="none" grow>
              <Copy>{text}</Copy>
              <Copy variant="caption" tone="muted">{`${formatDay(date)}, ${time.slice(0, 5)}`}</Copy>
            </Column>
          </Row>
        ))}
      </Panel>
    </Halves>
  );
}

const styles = StyleSheet.create({
  weekday: { paddingVertical: space.sm },
  week: { flexDirection: 'row' },
  day: {
    flex: 1,
    minWidth: 0,
    minHeight: 50,
    alignItems: 'center',
    justifyContent: 'flex-start',
    paddingVertical: space.xs,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  today: { borderColor: colors.accentEdge },
  chosen: { backgroundColor: colors.accentWash },
  listMark: { minWidth: space.xxl },
  marks: { justifyContent: 'center' },
});
