import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, Column, ListRow, Row } from '@/components/ui';
import { withWhen } from '@/core/entry/momentEdits';
import { DATE_ORDERS, parseDate, parseDayNumber } from '@/core/parse/date';
import { NOON } from '@/core/records/chart';
import { shortTime } from '@/core/text/figures';
import { isoDateOfDay } from '@/core/time/calendar';
import type { MomentForm } from '@/hooks/useMomentForm';
import { describeDate, formatDate } from '@/i18n/format';

import { ParsedField } from './ParsedField';
import { PickerButton } from './PickerButton';

const PICKER_START = '1990-01-01';

/** `isBirth` adds the choices that only a birth record needs. */
export function WhenFields({
  form: { draft, setDraft, reading, attempts },
  isBirth,
}: {
  form: MomentForm;
  isBirth?: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const { dateText, timeText, oldStyle, timeKnown } = draft;
  const change = (changed: Parameters<typeof withWhen>[1]): void => setDraft((old) => withWhen(old, changed));
  // The picker shows and sets the date as it is written, Old Style or not.
  const picked = { date: parseDate(dateText).value ?? PICKER_START, time: reading.time.value ?? NOON };
  const isAmbiguous = reading.date.problem?.code === 'dateAmbiguous';
  const readings = isAmbiguous
    ? DATE_ORDERS.flatMap((order) => parseDayNumber(dateText, { order }).value ?? []).map(isoDateOfDay)
    : [];

  return (
    <Column gap="sm">
      <ParsedField
        label={t('entry.date')}
        value={dateText}
        onChangeText={(text) => change({ dateText: text })}
        keyboardType="numbers-and-punctuation"
        problem={reading.date.problem}
        insists={attempts > 0 || isAmbiguous}
        hint={
          reading.date.problem
            ? t('entry.dateHint')
            : t('entry.readAs', { value: describeDate({ localDate: reading.date.value, oldStyle }) })
        }
        trailing={
          <PickerButton mode="date" value={picked} onPick={({ date }) => change({ dateText: date })} />
        }
      />
      {isAmbiguous && (
        <Row wrap>
          {readings.map((date) => (
            <Chip key={date} label={formatDate(date)} onPress={() => change({ dateText: date })} />
          ))}
        </Row>
      )}
      {isBirth && (
        <ListRow
          inline
          role="switch"
          title={t('entry.oldStyle')}
          checked={oldStyle}
          onPress={() => change({ oldStyle: !oldStyle })}
        />
      )}
      {timeKnown && (
        <ParsedField
          label={t('entry.time')}
          value={timeText}
          onChangeText={(text) => change({ timeText: text })}
          keyboardType="numbers-and-punctuation"
          problem={reading.time.problem}
          insists={attempts > 0}
          hint={reading.time.problem ? t('entry.timeHint') : t('entry.readAs', { value: reading.time.value })}
          trailing={
            <PickerButton
              mode="time"
              value={picked}
              onPick={({ time }) => change({ timeText: shortTime(time) })}
            />
          }
        />
      )}
      {isBirth && (
        <ListRow
          inline
          role="switch"
          title={t('entry.timeUnknown')}
          detail={timeKnown ? undefined : t('entry.timeUnknownDetail')}
          checked={!timeKnown}
          onPress={() => change({ timeKnown: !timeKnown })}
        />
      )}
    </Column>
  );
}
