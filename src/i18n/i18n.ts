import 'intl-pluralrules';

import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { formatDate, formatDuration, formatMonth } from './formatters';
import { type Language, toLanguage } from './language';
import { en } from './translations/en';
import { es } from './translations/es';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export function getDeviceLanguage(): Language {
  return toLanguage(getLocales()[0].languageCode);
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { en: { translation: en }, es: { translation: es } },
  lng: getDeviceLanguage(),
  fallbackLng: 'en',
  initAsync: false,
  // React Native renders strings as text, so HTML escaping would only corrupt names.
  interpolation: { escapeValue: false },
});

// Available in translations as {{value, date}}, {{value, month}} and {{value, duration}}.
i18n.services.formatter?.add('date', (date, language) => formatDate(toLanguage(language), date));
i18n.services.formatter?.add('month', (month, language) =>
  formatMonth(toLanguage(language), month),
);
i18n.services.formatter?.add('duration', (minutes) => formatDuration(minutes));
