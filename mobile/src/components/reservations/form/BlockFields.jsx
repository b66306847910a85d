import { useTranslation } from 'react-i18next';

import { useCatalog } from '../../../store/index.js';
import { Card, SelectField, Text, TextField } from '../../index.js';
import { DateRangeFields } from './DateRangeFields';

export function BlockFields({ form }) {
  const { t } = useTranslation('reservations');
  const options = useCatalog().units.map(({ id, name }) => ({ value: id, label: name }));
  return (
    <Card>
      <Text color="ink-soft">{t('block.explained')}</Text>
      <SelectField form={form} name="unitId" label={t('form.unit')} options={options} />
      <DateRangeFields form={form} labels={[t('block.from'), t('block.until')]} />
      <TextField
        form={form}
        name="note"
        label={t('block.note')}
        placeholder={t('block.noteHint')}
      />
    </Card>
  );
}
