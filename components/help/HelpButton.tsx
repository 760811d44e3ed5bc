import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RoundButton } from '@/components/ui';

import { KeySheet, type Term } from './KeySheet';

export type { Term };

export function HelpButton({ terms }: { terms: readonly Term[] }): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <RoundButton
        bare
        icon="help-circle"
        tone="secondary"
        label={t('help.open')}
        onPress={() => setOpen(true)}
      />
      {isOpen && <KeySheet terms={terms} onClose={() => setOpen(false)} />}
    </>
  );
}
