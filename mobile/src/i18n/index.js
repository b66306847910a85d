import { problemTexts } from '@rentals/engine';
import { formatsFor } from '@rentals/engine/formats.js';
import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { create } from 'zustand';

import * as de from '../locales/de/index.js';
import * as en from '../locales/en/index.js';
import * as hr from '../locales/hr/index.js';

const languageNames = { en: 'English', de: 'Deutsch', hr: 'Hrvatski' };

export const languageOptions = Object.entries(languageNames).map(([value, label]) => ({
  value,
  label,
}));

const deviceLanguage =
  getLocales().find(({ languageCode }) => languageCode in languageNames)?.languageCode ?? 'en';

/** The language in use, and the owner's currency and time zone: what every formatter needs. */
export const useRegion = create(() => ({
  language: deviceLanguage,
  currency: undefined,
  timeZone: undefined,
}));

export const i18n = createInstance();

i18n.on('languageChanged', (language) => useRegion.setState({ language }));

i18n.use(initReactI18next).init({
  lng: deviceLanguage,
  fallbackLng: 'en',
  defaultNS: 'common',
  // Named although they are the defaults: otherwise i18next guesses at them on every call.
  keySeparator: '.',
  nsSeparator: ':',
  initAsync: false,
  resources: {
    en: { ...en, problems: problemTexts('en') },
    de: { ...de, problems: problemTexts('de') },
    hr: { ...hr, problems: problemTexts('hr') },
  },
  // React draws strings as text, so nothing needs escaping here.
  interpolation: { escapeValue: false },
});

for (const name of ['date', 'money', 'percent', 'instant']) {
  i18n.services.formatter.add(name, (value, language, { currency }) => {
    const region = useRegion.getState();
    return formatsFor({ ...region, language, currency: currency ?? region.currency })[name](value);
  });
}
