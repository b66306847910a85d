import { DIGITS, LETTERS } from '../../text/alphabet.js';
import { checkDigit } from '../../text/checks.js';

// Millimetres. `left` and `baseline` place the first MRZ character.
export const FORMATS = {
  TD1: { width: 85.6, height: 54, columns: 30, left: 4.8, baseline: 40.6, leading: 4.23 },
  TD2: { width: 105, height: 74, columns: 36, left: 6.5, baseline: 61.5, leading: 6.35 },
  TD3: { width: 125, height: 88, columns: 44, left: 6.5, baseline: 74.5, leading: 6.35 },
};
const COUNTRIES = [
  'ESP',
  'FRA',
  'ITA',
  'NLD',
  'GBR',
  'USA',
  'POL',
  'SWE',
  'BRA',
  'JPN',
  'MEX',
  'CZE',
  'D',
];
const SYLLABLES =
  'BA CEL DOR EK FI GUN HOL IV JO KAS LU MEN NI OQ PRA QUI ROS SZY TOM UL VEX WIN XA YR ZO'.split(
    ' ',
  );

export function inventHolder(random) {
  const word = () => random.text(SYLLABLES, random.int(2, 3));
  const name = () => (random.chance(0.35) ? `${word()} ${random.text(SYLLABLES, 1)}` : word());
  const date = (from, to) =>
    new Date(Date.UTC(random.int(from, to), 0, random.int(1, 365))).toISOString().slice(0, 10);
  const numbers = [
    random.text(LETTERS, 2) + random.text(DIGITS, 7),
    random.text(DIGITS, 8),
    random.text(LETTERS + DIGITS, 9),
  ];
  return {
    lastName: name(),
    firstName: name(),
    docNumber: random.pick(numbers),
    country: random.pick(COUNTRIES),
    birthDate: date(1940, 2022),
    docExpiry: date(2024, 2036),
    sex: random.pick('MF'),
    optional: random.chance(0.5) ? random.text(DIGITS, 7) : '',
  };
}

// `spoiled` names the one check digit to print wrongly, or is null.
export function buildMrz(format, holder, spoiled) {
  const pad = (text, length) => text.replaceAll(' ', '<').padEnd(length, '<');
  const digit = (field, text) => (checkDigit(text) + (field === spoiled ? 3 : 0)) % 10;
  const guarded = (field, text) => text + digit(field, text);
  const date = (field) => guarded(field, holder[field].replaceAll('-', '').slice(2));
  const number = guarded('docNumber', pad(holder.docNumber, 9));
  const [birth, expiry, country] = [date('birthDate'), date('docExpiry'), pad(holder.country, 3)];
  const names = `${holder.lastName}<<${holder.firstName}`;
  if (format === 'TD1') {
    const upper = number + pad(holder.optional, 15);
    const composite = digit('composite', upper + birth + expiry);
    return [
      `ID${country}${upper}`,
      pad(birth + holder.sex + expiry + country, 29) + composite,
      pad(names, 30),
    ];
  }
  const optional =
    format === 'TD3' ? guarded('optional', pad(holder.optional, 14)) : pad(holder.optional, 7);
  const composite = digit('composite', number + birth + expiry + optional);
  const upper = pad(`${format === 'TD3' ? 'P' : 'I'}<${country}${names}`, FORMATS[format].columns);
  return [upper, number + country + birth + holder.sex + expiry + optional + composite];
}
