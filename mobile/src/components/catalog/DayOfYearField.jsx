import { isDate } from '@rentals/engine';
import { useTranslation } from 'react-i18next';

import { FieldError, Row, Select, Stack, Text, useField, useFormat } from '../index.js';

const numbered = (count) =>
  Array.from({ length: count }, (_, index) => String(index + 1).padStart(2, '0'));

// 2000 was a leap year, so February has its 29th.
const daysOf = (month) => numbered(31).filter((day) => isDate(`2000-${month}-${day}`));

/** A day that comes round every year, held as `MM-DD`. */
export function DayOfYearField({ form, name, label }) {
  const { t } = useTranslation('catalog');
  const format = useFormat();
  const { value, onChange, error } = useField(form, name);
  const [month, day] = value.split('-');

  function changeMonth(next) {
    const last = daysOf(next).at(-1);
    onChange(`${next}-${day > last ? last : day}`);
  }

  return (
    <Stack gap={6}>
      <Text variant="label">{label}</Text>
      <Row gap={8}>
        <Stack width={84}>
          <Select
            label={t('touristTax.day', { label })}
            options={daysOf(month).map((each) => ({ value: each, label: String(Number(each)) }))}
            value={day}
            onChange={(next) => onChange(`${month}-${next}`)}
          />
        </Stack>
        <Stack flex={1}>
          <Select
            label={t('touristTax.month', { label })}
            options={numbered(12).map((each) => ({
              value: each,
              label: format.date(`2000-${each}-01`, 'monthName'),
            }))}
            value={month}
            onChange={changeMonth}
          />
        </Stack>
      </Row>
      <FieldError error={error} />
    </Stack>
  );
}
