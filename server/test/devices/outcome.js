import assert from 'node:assert/strict';

import { addAmounts, holdsNights, sharesNights, SYNCED_TYPES } from '#engine';

const NEXT_STATUSES = {
  pending: ['confirmed', 'cancelled'],
  confirmed: ['checkedIn', 'cancelled', 'noShow'],
  checkedIn: ['checkedOut'],
};

const byId = (records) => Object.fromEntries(records.map((record) => [record.id, record]));

async function recordsOnServer(host) {
  const listed = SYNCED_TYPES.filter((type) => type !== 'owner' && type !== 'website');
  const lists = await Promise.all(listed.map(async (type) => [type, await host.list(`/${type}`)]));
  return { ...Object.fromEntries(lists), owner: [await host.get('/owner')] };
}

function isAccountedFor({ reservationId, field, value }, { records, histories, refused }) {
  const history = histories.get(reservationId) ?? [];
  const ofStay = (each) => each.reservationId === reservationId;
  const holds = (each) => ofStay(each) && each[field] === value;
  const created = history.find(({ event }) => event === 'created')?.params;
  const isShownAsRefused = refused
    .filter(ofStay)
    .some(({ change }) =>
      field === 'created' ? change.action === 'create' : change.fields[field] === value,
    );
  if (isShownAsRefused) return true;
  if (field === 'created') return created?.grandTotal === value;
  if (field === 'amount') return records.payments.some(holds);
  if (field === 'docNumber') return records.guests.some(holds);
  const changes = history.flatMap((entry) => entry.changes).filter((each) => each.field === field);
  return (
    created?.[field] === value || changes.some(({ from, to }) => from === value || to === value)
  );
}

function checkStatuses(stay, history) {
  const moves = history
    .filter(({ event }) => event === 'changed')
    .flatMap((entry) => entry.changes.filter(({ field }) => field === 'status'));
  let { status } = history.find(({ event }) => event === 'created').params;
  for (const { from, to } of moves) {
    assert.ok(
      from === status && NEXT_STATUSES[from]?.includes(to),
      `${status}, then ${from} to ${to}`,
    );
    status = to;
  }
  assert.equal(stay.status, status);
}

function checkConflicts(reservations) {
  const holding = reservations.filter(holdsNights);
  for (const stay of holding) {
    const rivals = holding.filter(
      (other) => other !== stay && other.unitId === stay.unitId && sharesNights(stay, other),
    );
    assert.ok(
      stay.conflict || rivals.every((other) => other.conflict),
      'An overlap is not flagged',
    );
    assert.ok(!stay.conflict || rivals.length > 0, 'A flag outlived its overlap');
  }
}

/** Checks the end of a simulation against what was `entered` on its devices. */
export async function checkOutcome(host, devices, entered) {
  const records = await recordsOnServer(host);
  for (const device of devices) {
    assert.equal(device.state.unsent, 0);
    for (const [type, list] of Object.entries(records)) {
      assert.deepEqual(byId(device.all(type)), byId(list), `A device's ${type} differ`);
    }
  }

  const histories = new Map();
  for (const stay of records.reservations) {
    histories.set(stay.id, await host.list(`/reservations/${stay.id}/history`));
    checkStatuses(stay, histories.get(stay.id));
    const paid = records.payments.filter((payment) => payment.reservationId === stay.id);
    assert.equal(stay.paidTotal, addAmounts(...paid.map((payment) => payment.amount)));
    const leads = records.guests.filter((guest) => guest.reservationId === stay.id && guest.isLead);
    assert.deepEqual(
      leads.map((lead) => [lead.id, lead.lastName]),
      [[stay.leadGuestId, stay.leadGuest.lastName]],
    );
  }
  const amounts = records.payments.map((payment) => payment.amount);
  assert.equal(new Set(amounts).size, amounts.length, 'A payment was doubled');
  checkConflicts(records.reservations);

  const refused = devices.flatMap((device) => device.state.refused);
  const vanished = entered.filter((each) => !isAccountedFor(each, { records, histories, refused }));
  assert.deepEqual(vanished, []);

  return {
    entered: entered.length,
    editsThatMet: [...histories.values()].flat().filter(({ event }) => event === 'editLost').length,
    refused: refused.length,
    conflicts: records.reservations.filter((stay) => stay.conflict).length,
    statusClashes: records.alerts.length,
  };
}
