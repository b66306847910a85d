import moment from 'moment';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/useFormat.js';
import { IconButton } from '../Button';
import { Row, Stack } from '../layout';
import { PickerBox } from './FieldFrame';
import { SystemPicker } from './SystemPicker';

const patterns = { date: 'YYYY-MM-DD', time: 'HH:mm' };

// Noon exists on every day in every zone; midnight does not.
const atNoon = (day) => moment(`${day}T12:00`).toDate();

function pickerValue(mode, value) {
  if (!value) return new Date();
  return mode === 'date' ? atNoon(value) : moment(`2001-01-15T${value}`).toDate();
}

/** The value is `YYYY-MM-DD`, or `HH:mm` with `mode="time"`, and `''` when there is none. */
export function DateInput({ label, mode = 'date', value, onChange, min, max, ...rest }) {
  const { clearable, error, disabled } = rest;
  const { t } = useTranslation();
  const format = useFormat();
  // Fixed when the picker opens: Android resets its dialog whenever these change.
  const [picker, setPicker] = useState(null);

  const open = () =>
    setPicker({
      value: pickerValue(mode, value || min || max),
      minimumDate: min ? moment(min).toDate() : undefined,
      maximumDate: max ? moment(max).endOf('day').toDate() : undefined,
    });

  return (
    <Row>
      <Stack flex={1}>
        <PickerBox
          label={label}
          text={value && mode === 'date' ? format.date(value) : value}
          placeholder={t('choose')}
          icon={mode === 'date' ? 'calendar-blank-outline' : 'clock-outline'}
          error={error}
          disabled={disabled}
          onPress={open}
        />
      </Stack>
      {clearable && value ? (
        <IconButton variant="plain" icon="close" label={t('clear')} onPress={() => onChange('')} />
      ) : null}
      {picker && (
        <SystemPicker
          {...picker}
          title={label}
          mode={mode}
          onPick={(date) => onChange(moment(date).format(patterns[mode]))}
          onClose={() => setPicker(null)}
        />
      )}
    </Row>
  );
}
