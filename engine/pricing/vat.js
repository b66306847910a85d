import { percentInside, percentOf } from '../money.js';

/**
 * Splits `[{cents, taxRate, includesTax}]` into each line's net and the net and VAT of each rate.
 *
 * VAT is rounded once per rate: three lines of 10.05 at 13% bear 3.92, not 3.93. Where prices include
 * it, a line's net is what the line adds to its rate's running net, so the lines always sum to it.
 */
export function splitVat(lines) {
  const pools = new Map();
  const nets = lines.map(({ cents, taxRate, includesTax }) => {
    if (!pools.has(taxRate)) pools.set(taxRate, { net: 0n, gross: 0n, inside: 0n });
    const pool = pools.get(taxRate);
    if (!includesTax) {
      pool.net += cents;
      return cents;
    }
    const insideBefore = pool.inside;
    pool.gross += cents;
    pool.inside = percentInside(pool.gross, taxRate);
    return cents - (pool.inside - insideBefore);
  });
  const rates = [...pools].map(([rate, { net, gross, inside }]) => ({
    rate,
    net: net + gross - inside,
    tax: percentOf(net, rate) + inside,
  }));
  return { nets, rates: rates.sort((a, b) => a.rate - b.rate) };
}
