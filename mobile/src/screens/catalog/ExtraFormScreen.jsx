import { CHARGE_BY, extraSchema } from '@rentals/engine';
import { useTranslation } from 'react-i18next';

import { ActiveCard, RecordEditor, withRecord } from '../../components/catalog/RecordEditor';
import { useRecordForm } from '../../components/catalog/useRecordForm.js';
import {
  AmountField,
  Card,
  FieldRow,
  PercentField,
  SelectField,
  TextField,
} from '../../components/index.js';

const blank = { name: '', price: '', chargeBy: 'perStay', taxRate: '0', active: true };

function ExtraForm({ record }) {
  const { t } = useTranslation('catalog');
  const editor = useRecordForm({ type: 'extras', record, schema: extraSchema, blank });
  const { form } = editor;

  return (
    <RecordEditor
      editor={editor}
      overline={t('extra.title')}
      title={record?.name ?? t('extra.new')}>
      <Card>
        <TextField form={form} name="name" label={t('name')} placeholder={t('extra.example')} />
        <FieldRow>
          <AmountField form={form} name="price" label={t('extra.price')} />
          <PercentField form={form} name="taxRate" label={t('extra.taxRate')} />
        </FieldRow>
        <SelectField
          form={form}
          name="chargeBy"
          label={t('extra.chargeBy')}
          options={CHARGE_BY.map((value) => ({ value, label: t(`extra.charged.${value}`) }))}
        />
      </Card>
      {record && <ActiveCard form={form} hint={t('activeHint')} />}
    </RecordEditor>
  );
}

export const ExtraFormScreen = withRecord('extras', ExtraForm);
