import { DOCUMENT_FIELDS, findById, fullName } from '@rentals/engine';

/** A refused change's name in the `change` texts. */
export function kindOf({ type, action, fields }) {
  if (!type) return 'unknown';
  if (type === 'reservations') return action === 'edit' ? 'stayEdit' : 'newStay';
  if (type === 'payments') return action === 'remove' ? 'paymentRemoval' : 'payment';
  if (action === 'remove') return 'guestRemoval';
  return fields.docNumber ? 'document' : 'guest';
}

/** What the owner had entered, as lines to read, so that it can be entered again. */
export function enteredLines({ fields = {} }, { t, format, catalog }) {
  const { checkIn, checkOut, adults, children, amount, status } = fields;
  const ofDocument = (field) =>
    field === 'birthDate' || field === 'docExpiry' ? format.date(fields[field]) : fields[field];
  const documentFields = DOCUMENT_FIELDS.filter((field) => field !== 'docType' && fields[field]);
  return [
    [findById(catalog.units, fields.unitId)?.name, checkIn && format.range(checkIn, checkOut)],
    [
      adults && t('common:guests', { count: adults + children }),
      fields.agreedPrice && format.money(fields.agreedPrice),
      status && t(`common:status.${status}`),
    ],
    [amount && format.money(amount)],
    [fullName({ firstName: '', lastName: '', ...fields }), fields.phone, fields.email],
    documentFields.map(ofDocument),
    [fields.notes],
  ]
    .map((parts) => parts.filter(Boolean).join(' · '))
    .filter(Boolean);
}
