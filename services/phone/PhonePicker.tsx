/** The system's date and time picker. It works in UTC, so that the device's zone never moves what is picked. */
import DateTimePicker from '@react-native-community/datetimepicker';
import { type ReactElement } from 'react';
import { Platform } from 'react-native';

import { type DateTime, FIRST_YEAR, fromClockSeconds, LAST_YEAR, toClockSeconds } from '@/core/time/calendar';

import type { PickerViewProps } from '../services';

function asUtcDate(value: DateTime): Date {
  return new Date(toClockSeconds(value) * 1000);
}

/** Without both bounds, Android's picker starts at 1900. */
const BOUNDS = {
  minimumDate: asUtcDate({ date: `${FIRST_YEAR}-01-01`, time: '00:00:00' }),
  maximumDate: asUtcDate({ date: `${LAST_YEAR}-12-31`, time: '23:59:59' }),
};

export function PhonePicker({ mode, value, onChange, onDismiss }: PickerViewProps): ReactElement {
  return (
    <DateTimePicker
      mode={mode}
      value={asUtcDate(value)}
      {...(mode === 'date' && BOUNDS)}
      timeZoneName="UTC"
      display={Platform.OS === 'ios' ? 'spinner' : 'default'}
      themeVariant="dark"
      onValueChange={(_event, picked) =>
        onChange(fromClockSeconds(Math.floor(picked.getTime() / 60_000) * 60))
      }
      onDismiss={onDismiss}
    />
  );
}
