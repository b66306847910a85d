// What the PDF's font draws in both weights, left to right: Latin, Greek, Cyrillic, Armenian and
// Georgian letters, punctuation and currency signs. A test holds this list against the font files.
const UNPRINTABLE =
  /[^\n\u0020-\u007e\u00a0-\u02e9\u0300-\u034f\u0370-\u0377\u037a-\u037f\u0384-\u038a\u038c\u038e-\u03a1\u03a3-\u0525\u0531-\u0556\u0561-\u0587\u10d0-\u10fc\u1e00-\u1efb\u1f00-\u1f15\u1f18-\u1f1d\u1f20-\u1f45\u1f48-\u1f4d\u1f50-\u1f57\u1f60-\u1f7d\u1f80-\u1fb4\u1fb6-\u1fc4\u1fc6-\u1fd3\u1fe0-\u1fef\u1ff2-\u1ff4\u1ff6-\u1ffe\u2010-\u2027\u2030-\u205e\u20a0-\u20b5\u20b8-\u20ba\u20bd\u2116\u2122\u2190-\u2194\u2212\u2605]/gu;

// Emoji, and the invisible marks that come along with pasted text, say nothing on an invoice.
const DECORATION =
  /[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\u20e3\u2300-\u2604\u2606-\u27bf\u2b00-\u2bff\ufe0e\ufe0f\ufeff\u{1f000}-\u{1faff}\u{e0000}-\u{e007f}]/gu;

/** Text as it goes on paper: no decoration, single spaces, no empty lines. */
export const forPrint = (text) =>
  text
    .replace(DECORATION, '')
    .split(/[\n\u2028\u2029]/)
    .map((line) => line.replace(/\s+/g, ' ').trim())
    .filter(Boolean)
    .join('\n');

export const onOneLine = (text) => forPrint(text).replaceAll('\n', ' ');

/** The characters of a text that would print as empty boxes, each once. */
const unprintableIn = (text) => [...new Set(forPrint(text).match(UNPRINTABLE))];

export const isPrintable = (text) => unprintableIn(text).length === 0;

/** The problem that a text cannot be printed, or null. */
export function printProblem(code, field, text) {
  if (isPrintable(text)) return null;
  const characters = unprintableIn(text).slice(0, 6).join(' ');
  return { code, field, params: { characters, text: forPrint(text).slice(0, 60) } };
}
