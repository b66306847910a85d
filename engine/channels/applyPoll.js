import { todayAt } from '../catalog.js';
import { occupantsReadOnce, spansOf, withShortcuts } from '../ledger/nested.js';
import { derivedId, isSame } from '../operations/lookUp.js';
import { applyChanges } from './applyChanges.js';
import { unitOf } from './bookingFields.js';
import { recallFeed, recallServed, rememberFeed } from './feedMemory.js';
import { reconcileCalendar } from './reconcileCalendar.js';
import { reconcileMessages, UNKNOWN_BOOKING } from './reconcileMessages.js';

/** A feed's poll without the new bookings past `most`. Still unknown, they are new next time. */
function firstPartOf({ known, changes, notices }, most) {
  const fresh = changes.filter(({ type, follows }) => type === 'add' && !follows);
  const later = new Set(fresh.slice(most).map(({ stay }) => stay));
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

/**
 * Applies a poll of a calendar feed. Gives `notices`, new `conflicts` and what was `found`. After
 * `most` new bookings it stops and says that there is `more`, which applying it again takes up.
 */
export async function applyCalendar(ledger, channel, calendar, most = Infinity) {
  const { now, newId } = ledger;
  const today = todayAt(ledger.catalog, channel.unitId, now);
  const before = await recallFeed(ledger, channel.id);
  const served = await recallServed(ledger, channel.id);
  const poll = reconcileCalendar(before, calendar, { today, now, served, newId });
  const { known, changes, notices, more } = firstPartOf(poll, most);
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
export async function applyMessages(ledger, channel, messages, most = Infinity) {
  const byRef = new Map();
  for (const message of messages)
    byRef.set(message.ref, [...(byRef.get(message.ref) ?? []), message]);
  const context = { unitCodes: channel.unitCodes, newId: ledger.newId };
  const results = [];
  let changed = 0;
  for (const [ref, own] of byRef) {
    if (changed === most) break;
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
