import { addDays, countNights, isDate } from '@rentals/engine';
import { memo, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import {
  DateInput,
  FieldError,
  FieldFrame,
  FieldRow,
  Stack,
  Text,
  useFormat,
} from '../../index.js';
import { checkOutAfter } from './stayValues.js';
import { useRuleField } from './useRuleField.js';

/** Check-in and check-out, with one line under both for the nights or for what is wrong with them. */
export const DateRangeFields = memo(function DateRangeFields({ form, problems, labels }) {
  const { t } = useTranslation('reservations');
  const format = useFormat();
  const from = useRuleField(form, 'checkIn', problems);
  const to = useRuleField(form, 'checkOut', problems);
  const [fromLabel, toLabel] = labels ?? [t('form.checkIn'), t('form.checkOut')];
  const range = { checkIn: from.value, checkOut: to.value };
  const nights = isDate(from.value) && isDate(to.value) ? countNights(range) : 0;
  // A browser reports each half-typed date, so check-out follows from where the owner last left it.
  const settled = useRef(range);

  function moveCheckIn(checkIn) {
    from.onChange(checkIn);
    if (isDate(checkIn)) to.onChange(checkOutAfter(checkIn, settled.current));
  }

  function moveCheckOut(checkOut) {
    to.onChange(checkOut);
    if (isDate(from.value) && isDate(checkOut)) settled.current = { ...range, checkOut };
  }

  return (
    <Stack gap={6}>
      <FieldRow>
        <FieldFrame label={fromLabel}>
          <DateInput {...from} label={fromLabel} onChange={moveCheckIn} />
        </FieldFrame>
        <FieldFrame label={toLabel}>
          <DateInput
            {...to}
            label={toLabel}
            min={isDate(from.value) ? addDays(from.value, 1) : undefined}
            onChange={moveCheckOut}
          />
        </FieldFrame>
      </FieldRow>
      {nights > 0 && (
        <Text variant="caption">
          {t('form.span', {
            nights: t('common:nights', { count: nights }),
            from: format.date(from.value, 'withWeekday'),
            to: format.date(to.value, 'withWeekday'),
          })}
        </Text>
      )}
      <FieldError error={from.error} />
      <FieldError error={to.error !== from.error && to.error} />
    </Stack>
  );
});
