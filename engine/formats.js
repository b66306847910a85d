const locales = { en: 'en-GB', de: 'de-DE', hr: 'hr-HR' };

const dateStyles = {
  full: { day: 'numeric', month: 'short', year: 'numeric' },
  short: { day: 'numeric', month: 'short' },
  withWeekday: { weekday: 'short', day: 'numeric', month: 'short' },
  long: { weekday: 'long', day: 'numeric', month: 'long' },
  weekday: { weekday: 'short' },
  month: { month: 'long', year: 'numeric' },
  monthName: { month: 'long' },
  monthShort: { month: 'short' },
};
const clock = { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' };
const instantStyles = {
  full: { ...dateStyles.full, ...clock },
  time: clock,
  date: dateStyles.full,
};

// Making a formatter costs far more than using one.
const formatters = new Map();

function formatter(key, make) {
  if (!formatters.has(key)) formatters.set(key, make());
  return formatters.get(key);
}

const orBlank =
  (format) =>
  (value, ...rest) =>
    value === null || value === undefined || value === '' ? '' : format(value, ...rest);

export function formatsFor({ language, currency, timeZone }) {
  const locale = locales[language];
  const numbers = (key, options) =>
    formatter(`${locale} number ${key}`, () => new Intl.NumberFormat(locale, options));

  // A calendar date is read and written in UTC, so the device's zone cannot move it.
  const date = orBlank((day, style = 'full') =>
    formatter(
      `${locale} date ${style}`,
      () => new Intl.DateTimeFormat(locale, { ...dateStyles[style], timeZone: 'UTC' }),
    ).format(new Date(day)),
  );
  const number = orBlank((value) =>
    numbers('plain', { maximumFractionDigits: 3 }).format(Number(value)),
  );

  return {
    locale,
    currency,
    date,
    number,
    // Amounts have two decimals and under 15 digits, all of which a double keeps.
    money: orBlank((amount, code = currency) =>
      numbers(code, {
        ...(code && { style: 'currency', currency: code }),
        minimumFractionDigits: 2,
        maximumFractionDigits: 2,
      }).format(Number(amount)),
    ),
    percent: orBlank((rate) => `${number(rate)}${language === 'en' ? '' : '\u00a0'}%`),
    range(from, to, style = 'full') {
      if (from.slice(0, 4) !== to.slice(0, 4)) return `${date(from)} – ${date(to)}`;
      if (from === to) return date(to, style);
      const sameMonth = from.slice(0, 7) === to.slice(0, 7);
      const day = `${Number(from.slice(8))}${language === 'en' ? '' : '.'}`;
      return sameMonth
        ? `${day}–${date(to, style)}`
        : `${date(from, 'short')} – ${date(to, style)}`;
    },
    instant: orBlank((iso, style = 'full') =>
      formatter(
        `${locale} instant ${style} ${timeZone}`,
        () => new Intl.DateTimeFormat(locale, { ...instantStyles[style], timeZone }),
      ).format(new Date(iso)),
    ),
  };
}
