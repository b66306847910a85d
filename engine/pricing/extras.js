import { requireById } from '../catalog.js';
import { countNights } from '../dates.js';
import { toAmount, toCents } from '../money.js';

/** The terms of each chosen extra: those it was saved with, else today's. */
export function chooseExtras(catalog, chosen, keptLines = []) {
  const quantities = new Map();
  for (const { extraId, quantity } of chosen) {
    if (quantity > 0) quantities.set(extraId, (quantities.get(extraId) ?? 0) + quantity);
  }
  const problems = [];
  const extras = [...quantities].map(([extraId, quantity]) => {
    const kept = keptLines.find((line) => line.extraId === extraId);
    const source = kept ?? requireById(catalog.extras, extraId, 'extras');
    const { name, price, chargeBy, taxRate, includesTax = catalog.owner.pricesIncludeTax } = source;
    if (source.active === false) {
      problems.push({ code: 'extraSwitchedOff', field: 'extras', params: { name } });
    }
    return { extraId, quantity, name, price, chargeBy, taxRate, includesTax };
  });
  return { extras, problems };
}

/** 9.50 per guest and night, for three guests and three nights, is 9 `units` and 85.50. */
export function priceExtra(extra, stay) {
  const nights = extra.chargeBy.endsWith('Night') ? countNights(stay) : 1;
  const guests = extra.chargeBy.startsWith('perGuest') ? (stay.adults ?? 0) + stay.children : 1;
  const units = extra.quantity * nights * guests;
  return { ...extra, units, amount: toAmount(toCents(extra.price) * BigInt(units)) };
}
