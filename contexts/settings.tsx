import { createContext, type ReactElement, type ReactNode, useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Settings } from '@/core/records/settings';
import { describeError } from '@/i18n/format';

import { useAnnounce } from './announcements';
import { useRequired } from './required';
import { useServices } from './services';

type ChangeSettings = (change: Partial<Settings>) => void;

const SettingsContext = createContext<Settings | null>(null);
const ChangeContext = createContext<ChangeSettings | null>(null);

export function SettingsProvider({
  stored,
  children,
}: {
  stored: Settings;
  children: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  const store = useServices().settings;
  const announce = useAnnounce();
  const [settings, setSettings] = useState(stored);
  const latest = useRef(stored);

  const change = useCallback<ChangeSettings>(
    (changed) => {
      latest.current = { ...latest.current, ...changed };
      setSettings(latest.current);
      store.save(latest.current).catch((error: unknown) => {
        announce({ kind: 'error', text: t('settings.saveFailed', { reason: describeError(error) }) });
      });
    },
    [store, announce, t],
  );
  return (
    <SettingsContext value={settings}>
      <ChangeContext value={change}>{children}</ChangeContext>
    </SettingsContext>
  );
}

export function useSettings(): Settings {
  return useRequired(SettingsContext);
}

export function useChangeSettings(): ChangeSettings {
  return useRequired(ChangeContext);
}
