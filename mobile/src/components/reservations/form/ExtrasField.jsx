import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { useCatalog } from '../../../store/index.js';
import { Card, FieldError, Section, Stepper, useFormat } from '../../index.js';
import { useRuleField } from './useRuleField.js';

export const ExtrasField = memo(function ExtrasField({ form, problems, saved, reprice }) {
  const { t } = useTranslation('reservations');
  const format = useFormat();
  const catalog = useCatalog();
  const { value: chosen, onChange, error } = useRuleField(form, 'extras', problems);
  const lineOf = (lines, id) => lines?.find((line) => line.extraId === id);
  const extras = catalog.extras.filter(
    ({ id, active }) => active || lineOf(chosen, id) || lineOf(saved?.extras, id),
  );
  if (extras.length === 0) return null;

  function setQuantity(extraId, quantity) {
    const lines = lineOf(chosen, extraId) ? chosen : [...chosen, { extraId }];
    const updated = lines.map((line) => (line.extraId === extraId ? { extraId, quantity } : line));
    onChange(updated.filter((line) => line.quantity > 0));
  }

  return (
    <Section title={t('form.extras')}>
      <Card gap={12}>
        {extras.map((extra) => {
          const { price, chargeBy } = (!reprice && lineOf(saved?.extras, extra.id)) || extra;
          return (
            <Stepper
              key={extra.id}
              label={extra.name}
              hint={`${format.money(price)} ${t(`chargeBy.${chargeBy}`)}`}
              value={lineOf(chosen, extra.id)?.quantity ?? 0}
              onChange={(quantity) => setQuantity(extra.id, quantity)}
            />
          );
        })}
        <FieldError error={error} />
      </Card>
    </Section>
  );
});
