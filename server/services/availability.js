import { availabilitySchema, describeProblem, offerOf, parse } from '#engine';
import { Record } from '../models/Record.js';
import { catalogOf } from './catalogCache.js';
import { touchingNights } from './recordSource.js';

const NO_OCCUPANTS = { reservations: [], blocks: [] };

function asItem({ unit, priced }) {
  const { price, extras, priceMissing, ...totals } = priced;
  return { id: unit.id, unitId: unit.id, name: unit.name, ...totals };
}

function asRefusal({ unit, problems: [problem] }) {
  return {
    unitId: unit.id,
    name: unit.name,
    code: problem.code,
    message: describeProblem(problem),
  };
}

/** The free units that fit the party: with their price, or under `refused` with the plan's reason. */
export async function searchAvailability(account, query) {
  const search = parse(availabilitySchema, query);
  const nights = { ownerId: account._id, ...touchingNights(search) };
  const [catalog, heldIds] = await Promise.all([
    catalogOf(account),
    Record.collection.distinct('heldUnitId', nights, { hint: 'allNights' }),
  ]);
  const held = new Set(heldIds);
  const context = { occupants: NO_OCCUPANTS, now: Date.now() };
  const offers = catalog.units
    .filter((unit) => unit.active && !held.has(unit.id))
    .filter((unit) => unit.maxGuests >= search.adults + search.children)
    .map((unit) => offerOf(catalog, unit, search, context));
  return {
    items: offers.filter((offer) => offer.problems.length === 0).map(asItem),
    refused: offers.filter((offer) => offer.problems.length > 0).map(asRefusal),
  };
}
