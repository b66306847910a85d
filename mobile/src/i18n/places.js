import { getCalendars, getLocales } from 'expo-localization';

// Hermes has no list of countries or zones. Each entry is [currency, zones, English, German and
// Croatian name], from ISO 4217, the tz database and Unicode CLDR. The usual zone comes first.
import countries from './countries.json';

const NAME_COLUMNS = { en: 2, de: 3, hr: 4 };

const codes = Object.keys(countries);
const zonesOf = (country) => countries[country]?.[1].split(' ') ?? [];
const deviceZone = () => getCalendars()[0].timeZone;
const unique = (values) => [...new Set(values.filter(Boolean))];

export function countryOptions(language) {
  const { compare } = new Intl.Collator(language);
  return codes
    .map((value) => ({ value, label: countries[value][NAME_COLUMNS[language]] }))
    .sort((a, b) => compare(a.label, b.label));
}

/** Every currency, the `likely` ones first. */
export const currencyOptions = (...likely) =>
  unique([...likely, 'EUR', ...codes.map((code) => countries[code][0]).sort()]).map((value) => ({
    value,
    label: value,
  }));

export const zoneName = (zone) => zone.split('/').at(-1).replaceAll('_', ' ');

/** Every time zone, with the `current` one and the country's first. */
export const zoneOptions = (country, current) =>
  unique([current, ...zonesOf(country), ...codes.flatMap(zonesOf).sort()]).map((value) => ({
    value,
    label: zoneName(value),
    hint: value,
  }));

/** The currency and time zone that a business in this country most likely has. */
export function defaultsIn(country) {
  const zones = zonesOf(country);
  return {
    currency: countries[country]?.[0] ?? 'EUR',
    timezone: zones.includes(deviceZone()) ? deviceZone() : (zones[0] ?? deviceZone()),
  };
}

/** The zone says where the phone is; its language's region often does not. */
export function deviceCountry() {
  const here = codes.find((code) => zonesOf(code).includes(deviceZone()));
  const { regionCode } = getLocales()[0];
  return here ?? (regionCode in countries ? regionCode : '');
}
