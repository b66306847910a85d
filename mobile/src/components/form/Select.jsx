import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PickerSheet } from '../PickerSheet';
import { PickerBox } from './FieldFrame';

export function Select({
  label,
  options,
  value,
  onChange,
  multiple,
  placeholder,
  error,
  disabled,
}) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const values = multiple ? (value ?? []) : [value];
  const chosen = options.filter((option) => values.includes(option.value));
  return (
    <>
      <PickerBox
        label={label}
        text={chosen.map((option) => option.label).join(', ')}
        placeholder={placeholder ?? t('choose')}
        icon="chevron-down"
        error={error}
        disabled={disabled}
        onPress={() => setOpen(true)}
      />
      <PickerSheet
        open={open}
        onClose={() => setOpen(false)}
        title={label}
        options={options}
        multiple={multiple}
        value={multiple ? values : value}
        onChange={onChange}
      />
    </>
  );
}
