/** The two sheets that most screens need: one choice of several, and a question before something is lost. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { type Action, PillButton } from './Buttons';
import { Copy } from './Copy';
import { ListRow } from './ListRow';
import type { ChoiceProps } from './Segments';
import { Sheet } from './Sheet';

export interface ChoiceSheetProps<Option> extends ChoiceProps<Option> {
  detailOf?: (option: Option) => string;
  onClose(): void;
}

export function ChoiceSheet<Option extends string>({
  label,
  options,
  value,
  labelOf,
  detailOf,
  onChange,
  onClose,
}: ChoiceSheetProps<Option>): ReactElement {
  return (
    <Sheet title={label} onClose={onClose}>
      <View role="radiogroup" aria-label={label}>
        {options.map((option) => (
          <ListRow
            key={option}
            role="radio"
            title={labelOf(option)}
            detail={detailOf?.(option)}
            checked={option === value}
            onPress={() => {
              onChange(option);
              onClose();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}

interface ConfirmationProps {
  text: string;
  confirm: Action;
  cancelLabel?: string;
  onClose(): void;
}

/** The content of a sheet that asks first. */
export function Confirmation({ text, confirm, cancelLabel, onClose }: ConfirmationProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Copy variant="body" tone="muted">
        {text}
      </Copy>
      <PillButton
        kind="danger"
        label={confirm.label}
        onPress={() => {
          onClose();
          confirm.onPress();
        }}
      />
      <PillButton kind="secondary" label={cancelLabel ?? t('common.cancel')} onPress={onClose} />
    </>
  );
}
