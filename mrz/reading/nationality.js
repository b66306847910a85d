import { COUNTRY_CODES } from '../text/countries.js';
import { likeliest, normalise, oddsOf, spell } from './odds.js';

const UNLISTED = 0.003;
const FOREIGN_HOLDER = 0.02;

const oddsOfCode = (cells, code) =>
  oddsOf(cells[0], code[0]) * oddsOf(cells[1], code[1]) * oddsOf(cells[2], code[2]);

/** No check digit covers nationality, but it is nearly always a listed code, and the issuer's. */
export function chooseNationality(cells, issuerCells) {
  const asRead = spell(cells);
  const codes = COUNTRY_CODES.includes(asRead) ? COUNTRY_CODES : [...COUNTRY_CODES, asRead];
  const shares = normalise(
    codes.map((code, index) => {
      const listed = index < COUNTRY_CODES.length ? 1 : UNLISTED;
      return oddsOfCode(cells, code) * listed * (FOREIGN_HOLDER + oddsOfCode(issuerCells, code));
    }),
  );
  const best = likeliest(shares);
  return { code: codes[best], certainty: shares[best] };
}
