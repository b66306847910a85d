import fs from 'node:fs/promises';
import path from 'node:path';
import { createInstance } from 'i18next';

import { problemTexts } from '#engine';
import { formatsFor } from '#engine/formats.js';
import { screenshot } from '../../e2e/support/index.js';
import { shown } from '../../e2e/support/stays.js';
import { projectRoot } from '../../server/paths.js';

/** The app's own texts and formats in one language. */
export async function wordsIn(language, region) {
  const folder = path.join(projectRoot, 'mobile/src/locales', language);
  const texts = { problems: problemTexts(language) };
  for (const file of (await fs.readdir(folder)).filter((name) => name.endsWith('.json'))) {
    texts[path.basename(file, '.json')] = JSON.parse(await fs.readFile(path.join(folder, file)));
  }
  const i18n = createInstance();
  await i18n.init({
    lng: language,
    defaultNS: 'common',
    resources: { [language]: texts },
    interpolation: { escapeValue: false },
    parseMissingKeyHandler(key) {
      throw new Error(`The app has no text ${key}`);
    },
  });
  const format = formatsFor({ language, ...region });
  for (const name of ['date', 'money', 'percent']) {
    i18n.services.formatter.add(name, (value) => format[name](value));
  }
  return { t: i18n.t, format };
}

/**
 * What a host can do with the page. Controls are named by the keys of their texts, and `taps` counts
 * the presses. Pictures and downloads are kept under .cache/screenshots/`album`.
 */
export function handsOn(page, { t, album }) {
  let pictures = 0;
  const sheet = page.getByRole('dialog');
  const control = (role, name, exact = false) => page.getByRole(role, { name, exact }).last();

  const hands = {
    taps: 0,
    async tap(locator) {
      await locator.click();
      hands.taps += 1;
    },
    button: (key, params) => control('button', t(key, params), true),
    press: (key, params) => hands.tap(hands.button(key, params)),
    /** Presses the row or button that holds this text. */
    open: (text) => hands.tap(control('button', text)),
    pick: (text) => hands.tap(control('radio', text)),
    tick: (text) => hands.tap(control('checkbox', text)),
    tab: (name) => hands.tap(control('tab', t(`tabs.${name}`))),
    toggle: (key) => hands.tap(control('switch', t(key))),
    field: (key, params) => shown(page.getByLabel(t(key, params), { exact: true })).last(),
    async fill(values) {
      for (const [key, value] of Object.entries(values)) await hands.field(key).fill(value);
    },
    sheetGone: () => sheet.waitFor({ state: 'detached' }),
    async select(key, option) {
      await hands.open(new RegExp(`^${t(key)}(:|$)`));
      await hands.pick(option);
      await hands.sheetGone();
    },
    /** Presses a button that leaves the screen. */
    async leaveBy(key) {
      const before = page.url();
      await hands.press(key);
      await page.waitForURL((url) => url.href !== before);
    },
    see: (text, within = page) => shown(within.getByText(text)).first().waitFor(),
    seeIn: (key, text) => hands.see(text, page.getByRole('group', { name: t(key) })),
    async look(name) {
      pictures += 1;
      const title = `${album}/${String(pictures).padStart(2, '0')}-${name}`;
      await screenshot(page, title);
    },
    async download(press) {
      const [file] = await Promise.all([page.waitForEvent('download'), press()]);
      const name = file.suggestedFilename();
      await file.saveAs(path.join(projectRoot, '.cache/screenshots', album, name));
      return { name, bytes: await fs.readFile(await file.path()) };
    },
  };
  return hands;
}
