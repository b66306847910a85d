import { SOURCES, STATUSES } from '@rentals/engine';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Chip,
  ChipRow,
  DateInput,
  FieldError,
  FieldFrame,
  FieldRow,
  PickerSheet,
  problemText,
  Sheet,
  useFormat,
} from '../../index.js';

export const NO_FILTERS = { statuses: [], sources: [], from: '', to: '' };

function ChoiceFilter({ title, options, value, onChange }) {
  const [open, setOpen] = useState(false);
  const chosen = options.filter((option) => value.includes(option.value));
  const more = chosen.length > 1 ? ` +${chosen.length - 1}` : '';
  return (
    <>
      <Chip
        menu
        selected={chosen.length > 0}
        label={(chosen[0]?.label ?? title) + more}
        onPress={() => setOpen(true)}
      />
      <PickerSheet
        multiple
        open={open}
        onClose={() => setOpen(false)}
        title={title}
        options={options}
        value={value}
        onChange={onChange}
      />
    </>
  );
}

function DateFilter({ from, to, onChange }) {
  const { t } = useTranslation('reservations');
  const format = useFormat();
  const [open, setOpen] = useState(false);
  const label =
    (from && to && format.range(from, to)) ||
    (from && t('list.since', { date: from })) ||
    (to && t('list.until', { date: to }));
  const input = (name, value) => (
    <FieldFrame label={t(`list.${name}`)}>
      <DateInput
        clearable
        label={t(`list.${name}`)}
        value={value}
        onChange={(date) => onChange({ [name]: date ?? '' })}
      />
    </FieldFrame>
  );
  return (
    <>
      <Chip
        menu
        selected={Boolean(label)}
        label={label || t('list.dates')}
        onPress={() => setOpen(true)}
      />
      <Sheet
        open={open}
        onClose={() => setOpen(false)}
        title={t('list.dates')}
        footer={<Button label={t('common:done')} onPress={() => setOpen(false)} />}>
        <FieldRow>
          {input('from', from)}
          {input('to', to)}
        </FieldRow>
        <FieldError error={to && to < from && problemText({ code: 'endsBeforeStart' })} />
      </Sheet>
    </>
  );
}

export const StayFilters = memo(function StayFilters({ filters, onChange }) {
  const { t } = useTranslation('reservations');
  const change = (some) => onChange({ ...filters, ...some });
  return (
    <ChipRow>
      {Object.values(filters).some((filter) => filter.length > 0) && (
        <Chip icon="close" label={t('common:clear')} onPress={() => onChange(NO_FILTERS)} />
      )}
      <ChoiceFilter
        title={t('list.status')}
        options={STATUSES.map((value) => ({ value, label: t(`common:status.${value}`) }))}
        value={filters.statuses}
        onChange={(statuses) => change({ statuses })}
      />
      <ChoiceFilter
        title={t('list.source')}
        options={SOURCES.map((value) => ({ value, label: t(`common:source.${value}`) }))}
        value={filters.sources}
        onChange={(sources) => change({ sources })}
      />
      <DateFilter from={filters.from} to={filters.to} onChange={change} />
    </ChipRow>
  );
});
