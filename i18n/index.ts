/** Every string that a user reads. English is the only language so far. */
import { createInstance } from 'i18next';

import { en } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance();

void i18n.init({
  lng: 'en',
  fallbackLng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  // React Native draws text as text, so nothing needs escaping.
  interpolation: { escapeValue: false },
});

export const { t } = i18n;
