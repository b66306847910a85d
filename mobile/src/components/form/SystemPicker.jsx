import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/useFormat.js';
import { useColors } from '../../theme/index.js';
import { Button } from '../Button';
import { Sheet } from '../Sheet';

/** iOS draws its picker in place, so it gets a sheet and a Done button. */
export function SystemPicker({ title, value, onPick, onClose, ...picker }) {
  const { t } = useTranslation();
  const { locale } = useFormat();
  const colors = useColors();
  const [open, setOpen] = useState(true);
  const [draft, setDraft] = useState(value);

  function finish() {
    onPick(draft);
    setOpen(false);
  }

  return (
    <Sheet
      open={open}
      onClose={onClose}
      title={title}
      footer={<Button label={t('done')} onPress={finish} />}>
      <DateTimePicker
        {...picker}
        value={draft}
        display={picker.mode === 'date' ? 'inline' : 'spinner'}
        locale={locale}
        accentColor={colors.warm}
        style={{ alignSelf: 'center' }}
        onValueChange={(_event, date) => setDraft(date)}
      />
    </Sheet>
  );
}
