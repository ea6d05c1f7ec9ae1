import { createInstance } from 'i18next';
import { initReactI18next, useTranslation } from 'react-i18next';

import { type Language, resolveLanguage } from '../text/language';

import { en } from './en';
import { tr } from './tr';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { en: { translation: en }, tr: { translation: tr } },
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  // React Native draws strings as text, so there is no markup to escape.
  interpolation: { escapeValue: false },
});

export function useLanguage(): Language {
  return resolveLanguage(useTranslation(undefined, { i18n }).i18n.language);
}
