import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PillButton, RoundButton, Sheet } from '@/components/ui';
import { useServices } from '@/contexts/services';
import type { DateTime } from '@/core/time/calendar';

interface Props {
  mode: keyof DateTime;
  value: DateTime;
  onPick(value: DateTime): void;
}

/** Opens the system's picker, beside a field that can always be typed in. */
export function PickerButton({ mode, value, onPick }: Props): ReactElement {
  const { t } = useTranslation();
  const { View: Picker, isDialog } = useServices().datePicker;
  const [pending, setPending] = useState<DateTime | null>(null);
  const label = t(`entry.pick.${mode}`);
  const close = (): void => setPending(null);
  const pick = (picked: DateTime): void => {
    close();
    onPick(picked);
  };
  return (
    <>
      <RoundButton
        bare
        icon={mode === 'date' ? 'calendar' : 'clock'}
        tone="accent"
        label={label}
        onPress={() => setPending(value)}
      />
      {pending && isDialog && <Picker mode={mode} value={pending} onChange={pick} onDismiss={close} />}
      {pending && !isDialog && (
        <Sheet title={label} onClose={close}>
          <Picker mode={mode} value={pending} onChange={setPending} onDismiss={close} />
          <PillButton label={t('common.done')} onPress={() => pick(pending)} />
        </Sheet>
      )}
    </>
  );
}
