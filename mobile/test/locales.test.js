import fs from 'node:fs';
import path from 'node:path';

import { i18n } from '../src/i18n/index.js';

const LANGUAGES = ['en', 'de', 'hr'];
const PLURAL = /_(one|few|other)$/;
const SOURCE = path.resolve(expect.getState().testPath, '../../src');

const flatten = (texts, prefix) =>
  Object.entries(texts).flatMap(([key, text]) =>
    typeof text === 'object' ? flatten(text, `${prefix}${key}.`) : [[prefix + key, text]],
  );

const textsIn = (language) =>
  new Map(
    Object.entries(i18n.getDataByLanguage(language)).flatMap(([namespace, texts]) =>
      flatten(texts, `${namespace}:`),
    ),
  );

const english = textsIn('en');
const keys = [...new Set([...english.keys()].map((key) => key.replace(PLURAL, '')))];

function formsOf(key, language) {
  if (!english.has(`${key}_other`)) return [key];
  const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
  return pluralCategories.map((category) => `${key}_${category}`);
}

// A singular may spell its number out, so `count` is left aside.
const blanksIn = (text) =>
  [...new Set(text.match(/{{[^}]+}}/g))].filter((blank) => blank !== '{{count}}').sort();

test.each(LANGUAGES)('%s has every text, in each plural form, with the same blanks', (language) => {
  const texts = textsIn(language);
  const wanted = keys.flatMap((key) => formsOf(key, language));
  expect(wanted.filter((key) => !texts.get(key))).toEqual([]);
  expect([...texts.keys()].filter((key) => !wanted.includes(key))).toEqual([]);

  const differing = wanted.filter((key) => {
    const model = english.get(key) ?? english.get(key.replace(PLURAL, '_other'));
    return String(blanksIn(model)) !== String(blanksIn(texts.get(key)));
  });
  expect(differing).toEqual([]);
});

const escaped = (text) => text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');

const HANDED_TO_T = /\bt\(\s*(?:[^'`(),]*\?\s*'([^']+)'\s*:\s*)?(['`])(.+?)\2/g;
const ANY_STRING = /()(['`])([\w.:]+(?:\${[^}]*}[\w.]*)*)\2/g;

/** Each key that `spotter` finds in a file, as a pattern: a `${...}` in it stands for anything. */
function keysIn(file, spotter) {
  const code = fs.readFileSync(path.join(SOURCE, file), 'utf8');
  const declared = [...code.matchAll(/useTranslation\(\[?(?:'(\w+)')?/g)];
  // A file that is handed its `t` may be using any namespace.
  const namespaces = declared.map((match) => match[1] ?? 'common').join('|') || '\\w+';
  return [...code.matchAll(spotter)]
    .flatMap((call) => [call[1], call[3]].filter(Boolean))
    .map((key) => {
      const parts = key.split(/\${[^}]*}/);
      const namespace = parts[0].includes(':') ? '' : `(${namespaces}):`;
      return { file, key, pattern: new RegExp(`^${namespace}${parts.map(escaped).join('.+')}$`) };
    });
}

const files = fs.readdirSync(SOURCE, { recursive: true }).filter((file) => /\.jsx?$/.test(file));

test('every text is named somewhere in the app', () => {
  const named = files.flatMap((file) => keysIn(file, ANY_STRING));
  // Problems are looked up by a code that the engine gives.
  const own = keys.filter((key) => !key.startsWith('problems:'));
  expect(own.filter((key) => !named.some(({ pattern }) => pattern.test(key)))).toEqual([]);
});

test('every key that the app asks for is defined', () => {
  const uses = files.flatMap((file) => keysIn(file, HANDED_TO_T));
  const missing = uses.filter(({ pattern }) => !keys.some((key) => pattern.test(key)));
  expect(uses.length).toBeGreaterThan(200);
  expect(missing.map(({ file, key }) => `${file}: ${key}`)).toEqual([]);
});
