import { useWatch } from 'react-hook-form';

import { DateField, FieldRow } from '../index.js';

/** A first and a last day. `from` and `to` each give a field's `name` and `label`. */
export function WindowFields({ form, from, to, clearable = true }) {
  const start = useWatch({ control: form.control, name: from.name });
  return (
    <FieldRow>
      <DateField form={form} clearable={clearable} {...from} />
      <DateField form={form} clearable={clearable} min={start || undefined} {...to} />
    </FieldRow>
  );
}
