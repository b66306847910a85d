import { findById } from '../catalog.js';
import { withCommission } from '../channels/commission.js';
import { overlapProblem } from '../overlap.js';
import { Refusal } from '../refusal.js';
import { holdsNights } from '../status.js';
import { clearEndedConflicts, isObstructed, rangeOf } from './conflicts.js';
import { BY_OWNER, describeChanges, logEvent } from './history.js';
import { changedFields, derivedId, isSame } from './lookUp.js';

/** The fields that two devices' edits are merged by. Unit, dates and price count as one. */
export const EDIT_GROUPS = {
  stay: [
    'unitId',
    'checkIn',
    'checkOut',
    'ratePlanId',
    'promoCode',
    'agreedPrice',
    'extras',
    'price',
  ],
  party: ['adults', 'children', 'childAges'],
  notes: ['notes'],
  leadGuest: ['leadGuest'],
};

function editTimes(before, after, at) {
  const edited = Object.entries(EDIT_GROUPS)
    .filter(([, fields]) => changedFields(before, after, fields).length > 0)
    .map(([group]) => [group, at]);
  return { ...before.editedAt, ...Object.fromEntries(edited) };
}

function countPromotionUse(ledger, before, after) {
  const usedBy = (stay) => (stay && stay.status !== 'cancelled' ? stay.promotionId : null);
  if (usedBy(before) === usedBy(after)) return;
  for (const [stay, step] of [
    [before, -1],
    [after, 1],
  ]) {
    const promotion = findById(ledger.catalog.promotions, usedBy(stay));
    if (promotion)
      ledger.put('promotions', { ...promotion, usedCount: promotion.usedCount + step });
  }
}

const BLANK_DOCUMENT = {
  docType: null,
  docNumber: '',
  nationality: null,
  birthDate: null,
  docExpiry: null,
  scannedAt: null,
};

/** Keeps the lead guest's own record equal to the copy on the reservation. */
async function mirrorLeadGuest(ledger, before, stay) {
  const { id: reservationId, leadGuest, leadGuestId } = stay;
  if (before && isSame(before.leadGuest, leadGuest)) return;
  const saved = before && (await ledger.get('guests', leadGuestId));
  if (!saved) {
    const blank = { id: leadGuestId, reservationId, isLead: true, ...BLANK_DOCUMENT };
    ledger.put('guests', { ...blank, ...leadGuest });
    return;
  }
  const edited = changedFields(saved, leadGuest, Object.keys(leadGuest));
  if (edited.length === 0) return;
  const times = Object.fromEntries(edited.map((field) => [field, stay.editedAt.leadGuest]));
  ledger.put('guests', { ...saved, ...leadGuest, editedAt: { ...saved.editedAt, ...times } });
}

/**
 * The one way a reservation is written, by the owner, a channel or a replayed queue. It checks the
 * nights and keeps the lead guest, promotion counts, conflicts and history in step.
 *
 * An overlap is refused, or with `overlap: 'flag'` saved as a conflict: such a booking has already
 * been promised to someone. `editedAt` is when the edit was made, if that was before now.
 */
export async function storeReservation(ledger, before, after, options = {}) {
  const { by = BY_OWNER, overlap = 'refuse', editedAt = ledger.now } = options;
  if (before && changedFields(before, after, Object.keys(after)).length === 0) return before;

  const moved = !before || !isSame(rangeOf(before), rangeOf(after));
  const record = { leadGuestId: derivedId(after.id, 'lead'), conflict: false, ...after };
  if (!holdsNights(record)) record.conflict = false;
  else if (moved) {
    if (overlap === 'refuse') {
      const problem = overlapProblem(record, await ledger.occupants(rangeOf(record)), before);
      if (problem) throw Refusal.of([problem]);
    }
    if (overlap === 'flag' || record.conflict) record.conflict = await isObstructed(ledger, record);
  }
  if (before) record.editedAt = editTimes(before, record, editedAt);

  const stored = ledger.put('reservations', withCommission(record));
  await mirrorLeadGuest(ledger, before, stored);
  countPromotionUse(ledger, before, stored);
  const changes = before ? describeChanges(before, stored) : [];
  if (changes.length > 0) logEvent(ledger, stored.id, 'changed', { by, changes });
  if (!before) {
    const { status, checkIn, checkOut, grandTotal, conflict } = stored;
    const params = { status, checkIn, checkOut, grandTotal, conflict };
    logEvent(ledger, stored.id, 'created', { by, params });
  } else if (holdsNights(before) && (moved || !holdsNights(stored))) {
    await clearEndedConflicts(ledger, before);
  }
  return stored;
}
