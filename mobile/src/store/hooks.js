import { addDays, dateIn, findById, ownerTimeZone } from '@rentals/engine';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { state } from './appStore.js';
import { openSince } from './core/tables.js';

const QUARTER_HOUR_MS = 900_000;

const useSelected = (select) => useStore(state, select);

const useFields = (...names) =>
  useSelected(useShallow((all) => Object.fromEntries(names.map((name) => [name, all[name]]))));

/**
 * `synced` turns true at the end of the first sync, whose `progress` runs from 0 to 1. After the
 * server has ended a sign-in, `endedBecause` is its code and `keptChanges` counts what still waits.
 */
export const useSession = () =>
  useFields('status', 'synced', 'progress', 'endedBecause', 'keptChanges');

export const useServerAddress = () => useSelected(({ serverAddress }) => serverAddress);

export const useConnection = () => useFields('online', 'unsent', 'lastSyncAt');

export const useIsOnline = () => useSelected(({ online }) => online);

/** False for the moments after a start in which stays of the past are still being read. */
export const useIsComplete = () => useSelected(({ complete }) => complete);

export const useIsBusy = () => useSelected(({ busy }) => busy > 0);

export const useStorageTrouble = () => useSelected(({ storageTrouble }) => storageTrouble);

/** For a reservation, this includes changes to its guests and payments. */
export const useUnsent = (id) => useSelected(({ unsentIds }) => unsentIds.has(id));

export const useRefusedChanges = () => useSelected(({ refused }) => refused);

export const useCatalog = () => useSelected(({ tables }) => tables.catalog);

export const useOwner = () => useSelected(({ tables }) => tables.catalog.owner);

export const useRecord = (type, id) => useSelected(({ tables }) => tables.get(type, id));

/** In no particular order. */
export const useRecords = (type) => useSelected(({ tables }) => tables.all(type));

/** Oldest first. */
export const useRecordsOf = (type, reservationId) =>
  useSelected(({ tables }) => tables.of(type, reservationId));

/** The date at a property, or without one where the owner is. */
export function useToday(propertyId) {
  const zone = useSelected(({ tables: { catalog } }) => {
    const own = findById(catalog.properties, propertyId)?.timezone;
    return own ?? (catalog.owner ? ownerTimeZone(catalog) : 'UTC');
  });
  // A date is slow to work out, and in every zone it changes on a quarter of an hour.
  const instant = useSelected(() => Math.floor(Date.now() / QUARTER_HOUR_MS) * QUARTER_HOUR_MS);
  return useMemo(() => dateIn(zone, instant), [zone, instant]);
}

/** `{tables}`, as a new object whenever records of these types have changed. */
const useTables = (...types) =>
  useSelected(
    useShallow(({ tables }) => ({
      tables,
      version: types.map((type) => tables.versions[type]).join(),
    })),
  );

/** Invoices by their date of issue, or payments by their date in UTC. Both ends are included. */
export function useRecordsDated(type, { from, to }) {
  const dated = useTables(type);
  return useMemo(() => dated.tables.dated(type, from, to), [dated, type, from, to]);
}

/** Whatever arrives, stays or departs on a day from `from` to `to`, cancelled stays included. */
export function useOccupants({ from, to }) {
  const nights = useTables('reservations', 'blocks');
  return useMemo(
    () => nights.tables.occupants({ checkIn: addDays(from, -1), checkOut: addDays(to, 1) }),
    [nights, from, to],
  );
}

/** The stays that have not ended, ended within 60 days, or still need a check-out or credit note. */
export function useOpenReservations() {
  const nights = useTables('reservations');
  const since = useSelected(() => openSince(new Date().toISOString()));
  return useMemo(() => nights.tables.openReservations(since), [nights, since]);
}
