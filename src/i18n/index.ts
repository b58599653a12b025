// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';

import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { en } from './en';
import type { Message } from './message';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  // React draws strings as text, so escaping would only spoil names like O'Neil.
  interpolation: { escapeValue: false },
});

/** Puts a message from a puzzle or a rule into words. */
export function say({ key, values }: Message): string {
  return i18n.t(key, { replace: values, count: values?.count as number });
}
