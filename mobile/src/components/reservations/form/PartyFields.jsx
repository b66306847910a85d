import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { FieldError, Row, Stack, Stepper, TextField } from '../../index.js';
import { useRuleField } from './useRuleField.js';

export const PartyFields = memo(function PartyFields({ form, problems }) {
  const { t } = useTranslation('reservations');
  const adults = useRuleField(form, 'adults', problems);
  const children = useRuleField(form, 'children', problems);

  function setChildren(count) {
    const ages = form.getValues('childAges');
    children.onChange(count);
    const resized = Array.from({ length: count }, (_, child) => ages[child] ?? null);
    form.setValue('childAges', resized, { shouldDirty: true });
  }

  return (
    <Stack gap={12}>
      <Stepper
        label={t('form.adults')}
        hint={adults.value === null ? t('form.partyUnknown') : undefined}
        min={adults.value === null ? 0 : 1}
        value={adults.value}
        onChange={adults.onChange}
      />
      <Stepper label={t('form.children')} value={children.value} onChange={setChildren} />
      <FieldError error={adults.error ?? children.error} />
      {children.value > 0 && (
        <Row flexWrap="wrap" gap={12} alignItems="flex-start">
          {Array.from({ length: children.value }, (_, child) => (
            <Stack key={child} flexBasis={96} flexGrow={1} maxWidth="48%">
              <TextField
                form={form}
                name={`childAges.${child}`}
                variant="integer"
                label={t('form.childAge', { number: child + 1 })}
              />
            </Stack>
          ))}
        </Row>
      )}
    </Stack>
  );
});
