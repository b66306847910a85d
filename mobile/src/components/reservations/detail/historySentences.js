import { findById, negate, toCents } from '@rentals/engine';

const DATES = ['checkIn', 'checkOut'];
const AMOUNTS = ['agreedPrice', 'grandTotal', 'commission', 'price', 'amount'];

function valueText(field, value, { t, format, units }) {
  if (value === null) return '';
  if (DATES.includes(field)) return format.date(value);
  if (AMOUNTS.includes(field)) return format.money(value);
  if (field === 'status') return t(`common:status.${value}`);
  if (field === 'method') return t(`method.${value}`);
  if (field === 'paidAt') return format.instant(value, 'date');
  if (field === 'isLead') return '';
  if (field === 'unitId') return findById(units, value)?.name ?? t('history.formerUnit');
  if (field === 'childAges') return value.filter((age) => age !== null).join(', ');
  return field === 'notes' && value ? t('history.quoted', { text: value }) : String(value);
}

const fieldName = (field, t) => t([`history.field.${field}`, `guest.${field}`]);

/** Where two devices' edits met, `from` is the value that lost. */
function lossSentence({ field, from }, words) {
  const what = fieldName(field, words.t);
  const value = valueText(field, from, words);
  return words.t(value ? 'history.lost' : 'history.lostUnnamed', { what, value });
}

function changeSentence({ field, from, to }, words) {
  const { t } = words;
  if (field === 'status') return t(`history.status.${to}`);
  if (field === 'conflict') return t(to ? 'history.conflictBegan' : 'history.conflictEnded');
  const [before, after] = [from, to].map((value) => valueText(field, value, words));
  if (before === after) return null;
  const params = { what: fieldName(field, t), from: before, to: after };
  if (!before) return t('history.set', params);
  return t(after ? 'history.changed' : 'history.removed', params);
}

function eventSentences({ event, params = {} }, { t, format }) {
  if (event === 'changed') return [];
  if (event === 'created') {
    const { status, checkIn, checkOut, grandTotal, conflict } = params;
    const stay = { dates: format.range(checkIn, checkOut), total: grandTotal };
    return [
      t(grandTotal === null ? 'history.bookedUnpriced' : 'history.booked', stay),
      status === 'confirmed' && t('history.status.confirmed'),
      conflict && t('history.conflictBegan'),
    ];
  }
  const method = params.method && t(`method.${params.method}`);
  if (event === 'paymentAdded' && toCents(params.amount) < 0n) {
    return [t('history.refunded', { amount: negate(params.amount), method })];
  }
  // A newer server may log events that this app has no words for.
  return [t([`history.event.${event}`, 'history.other'], { ...params, method })];
}

/** A history entry in plain sentences. `words` holds `t`, `format` and the catalog's `units`. */
export const historySentences = (entry, words) =>
  [
    ...eventSentences(entry, words),
    ...entry.changes.map((change) =>
      (entry.event === 'editLost' ? lossSentence : changeSentence)(change, words),
    ),
  ].filter(Boolean);
