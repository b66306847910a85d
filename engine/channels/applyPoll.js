import { todayAt } from '../catalog.js';
import { occupantsReadOnce, spansOf, withShortcuts } from '../ledger/nested.js';
import { derivedId, isSame } from '../operations/lookUp.js';
import { applyChanges } from './applyChanges.js';
import { unitOf } from './bookingFields.js';
import { recallFeed, recallServed, rememberFeed } from './feedMemory.js';
import { reconcileCalendar } from './reconcileCalendar.js';
import { reconcileMessages, UNKNOWN_BOOKING } from './reconcileMessages.js';

/**
 * A transaction has only seconds to live, so a poll with more news than this, such as the first of a
 * large account, says that there is `more`. It is then applied again until there is none.
 */
const BOOKINGS_AT_ONCE = 500;

/** A feed's poll without the new bookings past that number. Still unknown, they are new next time. */
function firstPartOf({ known, changes, notices }) {
  const fresh = changes.filter(({ type, follows }) => type === 'add' && !follows);
  const later = new Set(fresh.slice(BOOKINGS_AT_ONCE).map(({ stay }) => stay));
  return {
    known: { ...known, stays: known.stays.filter((stay) => !later.has(stay)) },
    changes: changes.filter(({ stay }) => !later.has(stay)),
    notices,
    more: later.size > 0,
  };
}

/** Reads the nights of all `changes` at once, not stay by stay. */
function apply(ledger, channel, changes, options) {
  const spans = spansOf(changes.map(({ stay }) => ({ ...stay, unitId: unitOf(channel, stay) })));
  return withShortcuts(ledger, { occupants: occupantsReadOnce(ledger, spans) }, (inner) =>
    applyChanges(inner, channel, changes, options),
  );
}

/** Applies a poll of a calendar feed. Gives `notices`, new `conflicts`, `more` and what was `found`. */
export async function applyCalendar(ledger, channel, calendar) {
  const { now, newId } = ledger;
  const today = todayAt(ledger.catalog, channel.unitId, now);
  const before = await recallFeed(ledger, channel.id);
  const served = await recallServed(ledger, channel.id);
  const poll = reconcileCalendar(before, calendar, { today, now, served, newId });
  const { known, changes, notices, more } = firstPartOf(poll);
  const options = { listed: known.stays, hasIdentities: !calendar.byNights };
  const applied = await apply(ledger, channel, changes, options);
  await rememberFeed(ledger, channel, before, known);

  const coming = known.stays.filter((stay) => stay.checkOut > today);
  const bookings = coming.filter((stay) => !stay.asBlock).length;
  return {
    notices: [...applied.notices, ...notices],
    conflicts: applied.conflicts,
    more,
    found: { bookings, blocks: known.blocks.length + coming.length - bookings },
  };
}

/** The id of the record that holds what a channel has said about one booking. */
export const bookingStateId = (channel, ref) => derivedId(channel.id, 'booking', ref);

/**
 * Applies a channel's messages, as `applyCalendar` does a feed. Also gives the `faults` of bookings
 * that were left out, and the messages that are `settled` and may be acknowledged.
 */
export async function applyMessages(ledger, channel, messages) {
  const byRef = new Map();
  for (const message of messages)
    byRef.set(message.ref, [...(byRef.get(message.ref) ?? []), message]);
  const context = { unitCodes: channel.unitCodes, newId: ledger.newId };
  const results = [];
  let changed = 0;
  for (const [ref, own] of byRef) {
    if (changed === BOOKINGS_AT_ONCE) break;
    const id = bookingStateId(channel, ref);
    const before = (await ledger.get('channel-states', id))?.known ?? UNKNOWN_BOOKING;
    results.push({ id, own, before, ...reconcileMessages(before, own, context) });
    if (results.at(-1).changes.length > 0) changed += 1;
  }
  const applied = await apply(
    ledger,
    channel,
    results.flatMap(({ changes }) => changes),
  );
  for (const { id, before, known } of results) {
    if (!isSame(before, known)) ledger.put('channel-states', { id, channelId: channel.id, known });
  }
  return {
    notices: [...applied.notices, ...results.flatMap(({ notices }) => notices)],
    conflicts: applied.conflicts,
    more: results.length < byRef.size,
    faults: results.map(({ fault }) => fault).filter(Boolean),
    settled: results.filter(({ fault }) => !fault).flatMap(({ own }) => own),
  };
}
