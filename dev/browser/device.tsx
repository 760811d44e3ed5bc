/** A browser's stand-ins for the services that only a phone has. */
import type { ReactElement } from 'react';

import { FIRST_YEAR, LAST_YEAR } from '@/core/time/calendar';
import type { DeviceServices, PickerViewProps } from '@/services/services';

import { browserFiles } from './files';
import { OutlineMap } from './OutlineMap';

function InputPicker({ mode, value, onChange }: PickerViewProps): ReactElement {
  const isDate = mode === 'date';
  return (
    <input
      type={mode}
      aria-label="Picker stand-in"
      defaultValue={isDate ? value.date : value.time.slice(0, 5)}
      {...(isDate && { min: `${FIRST_YEAR}-01-01`, max: `${LAST_YEAR}-12-31` })}
      onChange={({ target }) =>
        target.value && onChange({ ...value, [mode]: isDate ? target.value : `${target.value}:00` })
      }
      style={{ colorScheme: 'dark', font: '20px sans-serif', padding: 12, borderRadius: 12, border: 0 }}
    />
  );
}

export function browserDevice(): DeviceServices {
  return {
    MapView: OutlineMap,
    datePicker: { View: InputPicker, isDialog: false },
    files: browserFiles,
    vibrate: () => undefined,
  };
}
