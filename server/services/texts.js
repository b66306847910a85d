import { readFileSync } from 'node:fs';
import { createInstance } from 'i18next';

import { LANGUAGES, problemTexts } from '#engine';
import { formatsFor } from '#engine/formats.js';

const resourcesOf = (language) => ({
  translation: JSON.parse(readFileSync(new URL(`../locales/${language}.json`, import.meta.url))),
  problems: problemTexts(language),
});

const i18n = createInstance();

i18n.init({
  fallbackLng: 'en',
  initAsync: false,
  resources: Object.fromEntries(LANGUAGES.map((language) => [language, resourcesOf(language)])),
  // Mail is plain text, and the page templates escape what they print.
  interpolation: { escapeValue: false },
});

i18n.services.formatter.add('date', (day, language) => formatsFor({ language }).date(day));

/** `t(key, values)` for what the server says to people in mail and on public pages. */
export const textsIn = (language) => i18n.getFixedT(language);
