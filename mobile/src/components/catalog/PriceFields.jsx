import { useTranslation } from 'react-i18next';

import { AmountField, FieldRow } from '../index.js';

/** The nightly prices of a plan or a season. */
export function PriceFields({ form }) {
  const { t } = useTranslation('catalog');
  return (
    <FieldRow>
      <AmountField form={form} name="pricePerNight" label={t('plan.price')} />
      <AmountField
        form={form}
        name="weekendPrice"
        label={t('plan.weekendPrice')}
        placeholder={t('plan.samePrice')}
      />
    </FieldRow>
  );
}
