import { availabilitySchema, describeProblem, offerOf, parse } from '#engine';
import { Record } from '../models/Record.js';
import { accountOf } from './callers.js';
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

async function heldUnits(ownerId, query) {
  const search = parse(availabilitySchema, query);
  const nights = { ownerId, ...touchingNights(search) };
  const ids = await Record.collection.distinct('heldUnitId', nights, { hint: 'allNights' });
  return { search, held: new Set(ids) };
}

/** The free units that fit the party: with their price, or under `refused` with the plan's reason. */
export async function searchAvailability(caller, query) {
  // Both trips go out together, but nothing is told to a caller whose sign-in is over.
  const [checking, searching] = [accountOf(caller), heldUnits(caller.ownerId, query)];
  await Promise.allSettled([checking, searching]);
  const catalog = await catalogOf(await checking);
  const { search, held } = await searching;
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
