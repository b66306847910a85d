// An amount is a string with two decimals ("280.00") wherever it is stored or sent, and a BigInt of
// cents while it is worked on. No float ever holds one.

export const ZERO = '0.00';

/** Rates have up to three decimals (8.875%), so they are scaled to thousandths of a percent. */
const WHOLE = 100_000n;
const scaled = (rate) => BigInt(Math.round(rate * 1000));

/** toCents('80.50') is 8050n. */
export const toCents = (amount) => BigInt(amount.replace('.', ''));

/** toAmount(-5n) is '-0.05'. */
export function toAmount(cents) {
  const digits = String(cents < 0n ? -cents : cents).padStart(3, '0');
  return `${cents < 0n ? '-' : ''}${digits.slice(0, -2)}.${digits.slice(-2)}`;
}

/** The one rounding rule, half away from zero: 201 / 2 is 101, and -201 / 2 is -101. */
export function divideRounded(dividend, divisor) {
  const half = dividend < 0n ? -divisor : divisor;
  return (2n * dividend + half) / (2n * divisor);
}

/** 5% of 20.10 is 1.01. */
export const percentOf = (cents, rate) => divideRounded(cents * scaled(rate), WHOLE);

/** 100.00 that includes 13% holds 11.50 of it. */
export const percentInside = (cents, rate) =>
  divideRounded(cents * scaled(rate), WHOLE + scaled(rate));

export const sumCents = (amounts) => amounts.reduce((sum, amount) => sum + toCents(amount), 0n);

export const addAmounts = (...amounts) => toAmount(sumCents(amounts));

export const subtractAmounts = (from, amount) => toAmount(toCents(from) - toCents(amount));

export const negate = (amount) => toAmount(-toCents(amount));

/** Rounds a plain decimal of any length ('1.005', '80') to an amount. */
export function roundDecimal(decimal) {
  const [whole, fraction = ''] = decimal.split('.');
  const scale = 10n ** BigInt(fraction.length);
  return toAmount(divideRounded(BigInt(whole + fraction) * 100n, scale));
}
