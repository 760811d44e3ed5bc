/** Rows that each read and change one setting. */
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceSheet, type ChoiceSheetProps, type IconName, ListRow } from '@/components/ui';
import { useChangeSettings, useSettings } from '@/contexts/settings';
import type { Settings } from '@/core/records/settings';

type SwitchName = { [Name in keyof Settings]: Settings[Name] extends boolean ? Name : never }[keyof Settings];
type ChoiceName = 'orbSet' | 'defaultHouseSystem' | 'defaultZodiacMode' | 'ayanamsa';

export function SwitchSetting({ name, icon }: { name: SwitchName; icon: IconName }): ReactElement {
  const { t } = useTranslation();
  const isOn = useSettings()[name];
  const change = useChangeSettings();
  return (
    <ListRow
      role="switch"
      icon={icon}
      title={t(`settings.${name}.title`)}
      detail={t(`settings.${name}.detail`)}
      checked={isOn}
      onPress={() => change({ [name]: !isOn })}
    />
  );
}

interface ChoiceSettingProps<Name extends ChoiceName> extends Pick<
  ChoiceSheetProps<Settings[Name]>,
  'options' | 'labelOf' | 'detailOf'
> {
  name: Name;
  icon: IconName;
}

export function ChoiceSetting<Name extends ChoiceName>({
  name,
  icon,
  ...choices
}: ChoiceSettingProps<Name>): ReactElement {
  const { t } = useTranslation();
  const value = useSettings()[name];
  const change = useChangeSettings();
  const [isOpen, setOpen] = useState(false);
  const label = t(`settings.${name as ChoiceName}`);
  return (
    <>
      <ListRow icon={icon} title={label} value={choices.labelOf(value)} onPress={() => setOpen(true)} />
      {isOpen && (
        <ChoiceSheet
          {...choices}
          label={label}
          value={value}
          onChange={(chosen) => change({ [name]: chosen })}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
