import { addAmounts } from '../money.js';
import { parseOver } from '../schemas/parse.js';
import { paymentSchema } from '../schemas/stays.js';
import { logEvent } from './history.js';
import { changedFields, identify, reservationFor } from './lookUp.js';

async function settle(ledger, reservation, event, { amount, method }) {
  const payments = await ledger.find('payments', { reservationId: reservation.id });
  const paidTotal = addAmounts(...payments.map((payment) => payment.amount));
  ledger.put('reservations', { ...reservation, paidTotal });
  logEvent(ledger, reservation.id, event, { params: { amount, method } });
}

/** Records or corrects a payment. A refund is a negative one. */
export async function savePayment(ledger, input) {
  const { id, saved } = await identify(ledger, 'payments', input);
  const entry = parseOver(paymentSchema, saved, input);
  const reservation = await reservationFor(ledger, entry, saved);
  entry.reservationId = reservation.id;
  entry.paidAt ??= saved?.paidAt ?? ledger.now;
  if (saved && changedFields(saved, entry, Object.keys(entry)).length === 0) return saved;

  const payment = ledger.put('payments', { ...saved, id, ...entry });
  await settle(ledger, reservation, saved ? 'paymentChanged' : 'paymentAdded', payment);
  return payment;
}

export async function removePayment(ledger, payment) {
  ledger.remove('payments', payment.id);
  const reservation = await ledger.get('reservations', payment.reservationId);
  await settle(ledger, reservation, 'paymentRemoved', payment);
}
