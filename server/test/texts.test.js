import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';

import { LANGUAGES } from '#engine';

const flatten = (texts, prefix = '') =>
  Object.entries(texts).flatMap(([key, text]) =>
    typeof text === 'string' ? [[prefix + key, text]] : flatten(text, `${prefix}${key}.`),
  );

const textsOf = (language) =>
  flatten(JSON.parse(readFileSync(new URL(`../locales/${language}.json`, import.meta.url))));

const blanksIn = (text) => text.match(/{{[^}]*}}/g)?.sort() ?? [];

for (const language of LANGUAGES) {
  test(`pages and mail have every text in ${language}, in each plural form, with its blanks`, () => {
    const forms = new Intl.PluralRules(language).resolvedOptions().pluralCategories;
    const keysFor = (key) =>
      /_(one|other)$/.test(key) ? forms.map((form) => key.replace(/_\w+$/, `_${form}`)) : [key];
    const expected = textsOf('en').flatMap(([key, text]) =>
      keysFor(key).map((each) => [each, blanksIn(text)]),
    );
    const found = textsOf(language).map(([key, text]) => [key, blanksIn(text)]);
    assert.deepEqual(Object.fromEntries(found), Object.fromEntries(expected));
  });
}
