import { toAmount } from '@rentals/engine';
import { formatsFor } from '@rentals/engine/formats.js';
import fc from 'fast-check';

import { i18n, useRegion } from '../src/i18n/index.js';
import { countryOptions, defaultsIn, deviceCountry } from '../src/i18n/places.js';
import { palettes } from '../src/theme/palettes.js';

const formatsIn = (language) =>
  formatsFor({ language, currency: 'EUR', timeZone: 'Pacific/Auckland' });
const spaced = (text) => text.replace(/\s/g, ' ');

test('money keeps every cent, in every language and currency', () => {
  const cents = fc.bigInt({ min: 100n, max: 10n ** 15n - 1n });
  const language = fc.constantFrom('en', 'de', 'hr');
  fc.assert(
    fc.property(cents, language, fc.constantFrom('EUR', 'JPY', 'KWD'), (amount, code, currency) => {
      const digits = formatsIn(code).money(toAmount(amount), currency).replace(/\D/g, '');
      expect(digits).toBe(String(amount));
    }),
    { seed: 1 },
  );
  expect(spaced(formatsIn('de').money('-1280.50'))).toBe('-1.280,50 €');
  expect(formatsIn('en').money(null)).toBe('');
});

test("a stay's dates never move with a time zone, and an instant is in the owner's", () => {
  const { date, range, instant } = formatsIn('en');
  expect(date('2027-03-14', 'long')).toMatch(/^Sunday,? 14 March$/);
  expect(range('2027-01-10', '2027-01-13')).toBe('10–13 Jan 2027');
  expect(range('2027-01-30', '2027-02-02', 'short')).toBe('30 Jan – 2 Feb');
  expect(range('2027-12-30', '2028-01-02', 'short')).toBe('30 Dec 2027 – 2 Jan 2028');
  expect(formatsIn('de').range('2027-01-10', '2027-01-13')).toBe('10.–13. Jan. 2027');
  expect(instant('2027-01-10T11:05:00Z')).toBe('11 Jan 2027, 00:05');
});

test("templates format in the text's language and the owner's currency", () => {
  useRegion.setState({ currency: 'CHF' });
  expect(spaced(i18n.t('catalog:aNight', { lng: 'de', price: '80.50' }))).toBe(
    '80,50 CHF pro Nacht',
  );
  expect(i18n.t('catalog:untilDate', { date: '2027-06-01' })).toBe('until 1 Jun 2027');
});

test('a country suggests its currency and usual time zone', () => {
  expect(deviceCountry()).toBe('HR');
  expect(defaultsIn('ES')).toEqual({ currency: 'EUR', timezone: 'Europe/Madrid' });
  expect(defaultsIn('CH')).toEqual({ currency: 'CHF', timezone: 'Europe/Zurich' });
  expect(countryOptions('de')).toContainEqual({ value: 'AT', label: 'Österreich' });
});

function luminance(hex) {
  const [red, green, blue] = hex.match(/\w\w/g).map((part) => {
    const share = parseInt(part, 16) / 255;
    return share <= 0.04045 ? share / 12.92 : ((share + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

test.each(['light', 'dark'])('%s text has a contrast of 4.5 on its grounds', (scheme) => {
  const colors = palettes[scheme];
  const named = (pattern) => Object.keys(colors).filter((name) => pattern.test(name));
  const tones = named(/-wash$/).map((wash) => wash.replace('-wash', ''));
  const each = (inks, grounds) => inks.flatMap((ink) => grounds.map((ground) => [ink, ground]));
  const pairs = [
    ...each(['ink', 'ink-soft', ...tones], ['page', 'card', 'price']),
    ...tones.flatMap((tone) => each([tone, 'ink'], [`${tone}-wash`])),
    ...each(named(/^on-hero/), ['hero', 'hero-raised']),
    ...each(['on-source'], named(/^(source|site)-/)),
    ['on-action', 'action'],
  ];
  const faint = pairs.filter((pair) => {
    const levels = pair.map((name) => luminance(colors[name]) + 0.05);
    return Math.max(...levels) / Math.min(...levels) < 4.5;
  });
  expect(faint).toEqual([]);
});
