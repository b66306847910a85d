import fs from 'node:fs';
import path from 'node:path';

import { projectRoot } from '../../../server/paths.js';
import { button, field, seeText } from '../stays.js';

/** The app's text for 'area:key', up to its first blank. */
function appText(language, name) {
  const [area, key] = name.split(':');
  const file = path.join(projectRoot, 'mobile/src/locales', language, `${area}.json`);
  const text = key
    .split('.')
    .reduce((part, step) => part?.[step], JSON.parse(fs.readFileSync(file)));
  if (!text) throw new Error(`The app has no text ${name}`);
  return text.split('{{')[0].trim();
}

/** Changes the address as the browser's own buttons do, which is far quicker than loading it. */
async function jumpTo(address) {
  const { history, PopStateEvent } = globalThis;
  // Straight from Playwright the app may use eval, and zod would go on believing that it may.
  await new Promise((later) => setTimeout(later));
  history.replaceState(history.state, '', address);
  globalThis.dispatchEvent(new PopStateEvent('popstate'));
}

/**
 * Drives the app in `language`, naming each control by its locale key. `look(page, name)` hears of
 * every view that the tour stops at.
 */
export function guideFor(page, language, look) {
  const text = (key) => appText(language, key);
  const dialog = page.getByRole('dialog');
  const go = (address) => page.evaluate(jumpTo, address);
  const press = (key) => button(page, text(key)).last().click();

  async function stop(name, landmark) {
    await seeText(page, text(landmark));
    await look(page, name);
  }

  /** Stops at the sheet that the button `key` opens. */
  async function openSheet(name, key) {
    await page
      .getByRole('button', { name: text(key) })
      .first()
      .click();
    await dialog.waitFor();
    await look(page, name);
  }

  async function closeSheet() {
    await button(dialog, text('common:close')).click();
    await dialog.waitFor({ state: 'detached' });
  }

  return {
    page,
    text,
    go,
    press,
    stop,
    openSheet,
    closeSheet,
    fill: (key, value) => field(page, text(key)).fill(value),
    async visit(name, address, landmark) {
      await go(address);
      await stop(name, landmark);
    },
    async sheet(name, key) {
      await openSheet(name, key);
      await closeSheet();
    },
  };
}
