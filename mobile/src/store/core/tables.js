import {
  addDays,
  applyToCatalog,
  CATALOG_TYPES,
  EMPTY_CATALOG,
  isWithin,
  matching,
  oldestFirst,
  SYNCED_TYPES,
  touching,
} from '@rentals/engine';
import { addMonths } from '@rentals/engine/finance/months.js';
import { awaitsCreditNote } from '@rentals/engine/invoices/standing.js';

const NONE = [];
const EVERY = 'every';
const UNSETTLED = 'unsettled';
const MONTH = /^\d{4}-\d\d$/;
const DAYS_OPEN = 60;

/** Stays that ended before this day are history, unless something about them is unsettled. */
export const openSince = (now) => addDays(now.slice(0, 10), -DAYS_OPEN);

export const isUnsettled = (stay) => stay.status === 'checkedIn' || awaitsCreditNote(stay);

export const monthOf = (date) => date.slice(0, 7);

function monthsOf({ checkIn, checkOut }) {
  const months = [monthOf(checkIn)];
  while (months.at(-1) < monthOf(checkOut)) months.push(addMonths(months.at(-1), 1));
  return months;
}

const dateOf = (record) => record.issueDate ?? record.paidAt?.slice(0, 10);

/** The groups that a record is found by: its reservation, its month, or those of its nights. */
function groupsOf(record) {
  const groups = record.reservationId ? [record.reservationId] : [];
  if (dateOf(record)) return [...groups, monthOf(dateOf(record))];
  if (!record.checkIn || !record.unitId) return groups;
  for (const month of monthsOf(record)) groups.push(month, month + record.unitId);
  if (isUnsettled(record)) groups.push(UNSETTLED);
  return groups;
}

function createTable() {
  const byId = new Map();
  const groups = new Map();
  // A list is the same array until its records change, so that a screen redraws only then.
  const lists = new Map();

  function set(id, record) {
    const before = byId.get(id);
    lists.delete(EVERY);
    for (const group of before ? groupsOf(before) : NONE) {
      groups.get(group).splice(groups.get(group).indexOf(before), 1);
      lists.delete(group);
    }
    if (!record) return void byId.delete(id);
    byId.set(id, record);
    for (const group of groupsOf(record)) {
      if (groups.has(group)) groups.get(group).push(record);
      else groups.set(group, [record]);
      lists.delete(group);
    }
  }

  function listed(name, make) {
    if (!lists.has(name)) lists.set(name, make());
    return lists.get(name);
  }

  const inAny = (names) => [...new Set(names.flatMap((name) => groups.get(name) ?? NONE))];

  return {
    set,
    get: (id) => byId.get(id) ?? null,
    all: () => listed(EVERY, () => [...byId.values()]),
    of: (group) =>
      groups.has(group) ? listed(group, () => [...groups.get(group)].sort(oldestFirst)) : NONE,
    touching: (range) =>
      inAny(monthsOf(range).map((month) => month + (range.unitId ?? ''))).filter(touching(range)),
    dated: (from, to) =>
      inAny(monthsOf({ checkIn: from, checkOut: to })).filter((record) =>
        isWithin(dateOf(record), from, to),
      ),
    open(since) {
      const months = [...groups.keys()].filter(
        (name) => MONTH.test(name) && name >= monthOf(since),
      );
      return inAny([...months, UNSETTLED]).filter(
        (record) => record.checkOut >= since || isUnsettled(record),
      );
    },
  };
}

/** The records in memory, indexed for the screens. It is also a source for the engine's ledger. */
export function createTables() {
  const byType = Object.fromEntries(SYNCED_TYPES.map((type) => [type, createTable()]));

  const tables = {
    catalog: EMPTY_CATALOG,
    /** Counts the changes to each type. */
    versions: {},

    apply(changes) {
      for (const { type, record } of changes) {
        byType[type].set(record.id, record.deleted ? null : record);
        tables.versions[type] = (tables.versions[type] ?? 0) + 1;
      }
      const toCatalog = changes.filter(({ type }) => CATALOG_TYPES.includes(type));
      tables.catalog = applyToCatalog(tables.catalog, toCatalog);
    },

    get: (type, id) => byType[type]?.get(id) ?? null,
    all: (type) => byType[type].all(),
    of: (type, reservationId) => byType[type].of(reservationId),
    dated: (type, from, to) => byType[type].dated(from, to),
    openReservations: (since) => byType.reservations.open(since),

    find(type, filter) {
      const table = byType[type];
      const candidates = filter.reservationId ? table?.of(filter.reservationId) : table?.all();
      return candidates?.filter(matching(filter)) ?? NONE;
    },

    occupants: (range) => ({
      reservations: byType.reservations.touching(range),
      blocks: byType.blocks.touching(range),
    }),
  };
  return tables;
}
