import { DOCUMENT_TYPES } from '@rentals/engine';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useToday } from '../../store/index.js';
import { DateField, FieldRow, Notice, SegmentedField, TextField } from '../index.js';

/** Form values for a saved guest, or for a new one. */
export const guestValues = (guest) => ({
  firstName: guest?.firstName ?? '',
  lastName: guest?.lastName ?? '',
  phone: guest?.phone ?? '',
  email: guest?.email ?? '',
  docType: guest?.docType ?? null,
  docNumber: guest?.docNumber ?? '',
  nationality: guest?.nationality ?? '',
  birthDate: guest?.birthDate ?? '',
  docExpiry: guest?.docExpiry ?? '',
});

/** The props of a guest's field. `prefix` nests it in the form, and `hints` are by field name. */
function useGuestField({ form, prefix = '', hints = {} }) {
  const { t } = useTranslation('reservations');
  return (name) => ({ form, name: prefix + name, label: t(`guest.${name}`), hint: hints[name] });
}

export function NameFields(props) {
  const field = useGuestField(props);
  return (
    <FieldRow>
      <TextField {...field('firstName')} variant="name" autoComplete="off" />
      <TextField {...field('lastName')} variant="name" autoComplete="off" />
    </FieldRow>
  );
}

export function ContactFields(props) {
  const field = useGuestField(props);
  return (
    <>
      <TextField {...field('phone')} variant="phone" autoComplete="off" />
      <TextField {...field('email')} variant="email" autoComplete="off" />
    </>
  );
}

/** A guest's name and identity document, for a form on `guestSchema`. */
export function GuestFields(props) {
  const { t } = useTranslation('reservations');
  const field = useGuestField(props);
  const today = useToday();
  const expiry = useWatch({ control: props.form.control, name: 'docExpiry' });
  const types = DOCUMENT_TYPES.map((value) => ({ value, label: t(`docType.${value}`) }));
  return (
    <>
      <NameFields {...props} />
      <SegmentedField {...field('docType')} options={types} />
      <FieldRow>
        <TextField {...field('docNumber')} variant="code" autoComplete="off" />
        <TextField {...field('nationality')} variant="code" placeholder="DEU, HRV…" />
      </FieldRow>
      <FieldRow>
        <DateField {...field('birthDate')} max={today} clearable />
        <DateField {...field('docExpiry')} clearable />
      </FieldRow>
      {expiry && expiry < today ? (
        <Notice tone="caution" message={t('guest.expiredOn', { date: expiry })} />
      ) : null}
    </>
  );
}
