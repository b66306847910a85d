import { MAX_GUESTS, UNIT_TYPES, unitSchema } from '@rentals/engine';
import { useTranslation } from 'react-i18next';

import { AmountField, SegmentedField, StepperField, TextField } from '../index.js';

export const unitFormSchema = unitSchema.omit({ propertyId: true, photos: true });

export const newUnit = { name: '', type: 'apartment', maxGuests: 2, basePrice: '', active: true };

export function UnitFields({ form }) {
  const { t } = useTranslation('catalog');
  return (
    <>
      <TextField
        form={form}
        name="name"
        variant="name"
        label={t('unit.name')}
        placeholder={t('unit.example')}
      />
      <SegmentedField
        form={form}
        name="type"
        label={t('unit.type')}
        options={UNIT_TYPES.map((value) => ({ value, label: t(`unit.types.${value}`) }))}
      />
      <StepperField
        form={form}
        name="maxGuests"
        label={t('unit.maxGuests')}
        min={1}
        max={MAX_GUESTS}
      />
      <AmountField
        form={form}
        name="basePrice"
        label={t('unit.basePrice')}
        hint={t('unit.basePriceHint')}
      />
    </>
  );
}
