import { propertySchema } from '@rentals/engine';
import { useTranslation } from 'react-i18next';

import { Card, DateField, FieldRow, TextField } from '../index.js';

export const propertyFormSchema = propertySchema.omit({ touristTax: true });

export const newProperty = {
  name: '',
  addressText: '',
  checkInTime: '15:00',
  checkOutTime: '10:00',
};

export function PropertyFields({ form, children }) {
  const { t } = useTranslation('catalog');
  return (
    <Card>
      <TextField
        form={form}
        name="name"
        variant="name"
        label={t('property.name')}
        placeholder={t('property.example')}
      />
      <TextField form={form} name="addressText" variant="address" label={t('property.address')} />
      <FieldRow>
        <DateField form={form} name="checkInTime" mode="time" label={t('property.checkIn')} />
        <DateField form={form} name="checkOutTime" mode="time" label={t('property.checkOut')} />
      </FieldRow>
      {children}
    </Card>
  );
}
