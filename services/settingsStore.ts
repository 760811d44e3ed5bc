/** Settings, as one JSON object in AsyncStorage. */
import { readSettings, type Settings } from '@/core/records/settings';
import { parseJson } from '@/core/text/json';

export interface SettingsStore {
  load(): Promise<Settings>;
  save(settings: Settings): Promise<void>;
}

interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}

const KEY = 'cuspwright.settings';

export function settingsStore(storage: KeyValueStorage): SettingsStore {
  return {
    load: async () => readSettings(parseJson((await storage.getItem(KEY)) ?? '')),
    save: (settings) => storage.setItem(KEY, JSON.stringify(settings)),
  };
}
