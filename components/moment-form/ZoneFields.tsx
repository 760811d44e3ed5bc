import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column, Copy, ListRow, PillButton } from '@/components/ui';
import { flipZoneText } from '@/core/entry/clockDraft';
import { withDst, withZoneText } from '@/core/entry/momentEdits';
import type { MomentReading } from '@/core/entry/readMoment';
import { isInternetOffset } from '@/core/parse/offset';
import { formatZone } from '@/core/text/figures';
import { fromClockSeconds } from '@/core/time/calendar';
import type { MomentForm } from '@/hooks/useMomentForm';
import { describeClock, formatDate } from '@/i18n/format';
import { colors, radii, space } from '@/theme';

import { Corrections } from './Corrections';
import { ParsedField } from './ParsedField';
import { ZoneAdvice } from './ZoneAdvice';

/** Both conventions, and the result. */
function Result({
  reading: { clock, date, longitude, unixSeconds },
  withTime,
}: {
  reading: MomentReading;
  withTime: boolean;
}): ReactElement | null {
  const { t } = useTranslation();
  if (clock.problem) return null;
  const ut = withTime && unixSeconds !== null ? fromClockSeconds(unixSeconds) : null;
  const result =
    ut &&
    t(ut.date === date.value ? 'zone.result' : 'zone.resultOn', { time: ut.time, date: formatDate(ut.date) });
  return (
    <Copy variant="strong" tone="accent" centred aria-live="polite" style={styles.result}>
      {[describeClock(clock.value, longitude.value), result].filter(Boolean).join(' →\u00a0')}
    </Copy>
  );
}

/** `withTime` is false where only a place is being set. */
export function ZoneFields({
  form,
  withTime = true,
}: {
  form: MomentForm;
  withTime?: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const { setDraft, reading, attempts } = form;
  const { shownClock, clock, proposal } = reading;
  const type = (text: string): void =>
    setDraft((old) => withZoneText(old, shownClock, text, proposal?.clocks[0]));
  const isConverted = clock.value && isInternetOffset(shownClock.zoneText);
  return (
    <Column gap="sm">
      <ParsedField
        label={t('zone.label')}
        value={shownClock.zoneText}
        onChangeText={type}
        keyboardType="numbers-and-punctuation"
        problem={clock.problem}
        insists={attempts > 0}
        hint={
          isConverted ? t('zone.converted', { zone: formatZone(clock.value.tzOffsetAstro) }) : t('zone.help')
        }
        trailing={
          <PillButton
            kind="plain"
            label={t('zone.flip')}
            onPress={() => type(flipZoneText(shownClock.zoneText))}
          />
        }
      />
      <ListRow
        inline
        role="switch"
        title={t('zone.dst')}
        checked={shownClock.dst === true}
        onPress={() => setDraft((old) => withDst(old, shownClock, !shownClock.dst))}
      />
      {withTime && <Corrections form={form} />}
      <ZoneAdvice form={form} />
      <Result reading={reading} withTime={withTime} />
    </Column>
  );
}

const styles = StyleSheet.create({
  result: { padding: space.md, borderRadius: radii.lg, borderWidth: 1, borderColor: colors.accentEdge },
});
