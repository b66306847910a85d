const SIGNS_AND_UNITS = /^[€$£%\s]+|(?:[.,]-)?[€$£%\s]*$/g;
const PLAIN = /^(\d*)(?:[.,](\d*))?$/;
const GROUPED = /^([1-9]\d{0,2}([.,' \u00a0\u202f’])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/;

/**
 * Reads a number as people type it ('80,50', '1.234,50', '1 234.50', '€ 80', '80,-') into a plain
 * decimal ('1234.50'), or null. A lone mark is the decimal mark, so '1.234' keeps three decimals and
 * the caller can refuse it rather than guess.
 */
export function readTypedNumber(typed) {
  const [, minus, rest] = /^([-−]?)(.*)$/s.exec(typed.replace(SIGNS_AND_UNITS, ''));
  const plain = PLAIN.exec(rest);
  const grouped = GROUPED.exec(rest);
  if (!/\d/.test(rest) || !(plain || grouped)) return null;
  const [whole, fraction] = plain ? [plain[1], plain[2]] : [grouped[1], grouped[3]];
  return `${minus && '-'}${whole.replace(/\D/g, '') || '0'}${fraction ? `.${fraction}` : ''}`;
}
