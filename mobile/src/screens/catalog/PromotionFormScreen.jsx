import { PROMOTION_TYPES, promotionSchema } from '@rentals/engine';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ActiveCard, RecordEditor, withRecord } from '../../components/catalog/RecordEditor';
import { useRecordForm } from '../../components/catalog/useRecordForm.js';
import { WindowFields } from '../../components/catalog/WindowFields';
import {
  AmountField,
  Card,
  FieldRow,
  Section,
  SegmentedField,
  TextField,
} from '../../components/index.js';

const blank = {
  name: '',
  type: 'percent',
  value: '',
  code: '',
  minNights: '1',
  maxUses: '',
  bookFrom: '',
  bookTo: '',
  stayFrom: '',
  stayTo: '',
  active: true,
};

function PromotionForm({ record }) {
  const { t } = useTranslation('catalog');
  const editor = useRecordForm({ type: 'promotions', record, schema: promotionSchema, blank });
  const { form } = editor;
  const type = useWatch({ control: form.control, name: 'type' });

  return (
    <RecordEditor
      editor={editor}
      overline={t('promotion.title')}
      title={record?.name ?? t('promotion.new')}>
      <Card>
        <TextField form={form} name="name" label={t('name')} placeholder={t('promotion.example')} />
        <SegmentedField
          form={form}
          name="type"
          label={t('promotion.type')}
          options={PROMOTION_TYPES.map((value) => ({
            value,
            label: t(`promotion.types.${value}`),
          }))}
        />
        <AmountField
          form={form}
          name="value"
          label={t('promotion.value')}
          hint={t('promotion.valueHint')}
          {...(type === 'percent' && { suffix: '%' })}
        />
        <TextField
          form={form}
          name="code"
          variant="code"
          label={t('promotion.code')}
          hint={t('promotion.codeHint')}
          placeholder={t('common:optional')}
        />
      </Card>
      <Section title={t('conditions')} hint={t('promotion.conditionsHint')}>
        <Card>
          <FieldRow>
            <TextField form={form} name="minNights" variant="integer" label={t('plan.minStay')} />
            <TextField
              form={form}
              name="maxUses"
              variant="integer"
              label={t('promotion.maxUses')}
              placeholder={t('noLimit')}
              hint={record && t('promotion.used', { used: record.usedCount })}
            />
          </FieldRow>
          <WindowFields
            form={form}
            from={{ name: 'bookFrom', label: t('promotion.bookFrom') }}
            to={{ name: 'bookTo', label: t('promotion.bookTo') }}
          />
          <WindowFields
            form={form}
            from={{ name: 'stayFrom', label: t('season.from') }}
            to={{ name: 'stayTo', label: t('season.to') }}
          />
        </Card>
      </Section>
      {record && <ActiveCard form={form} hint={t('activeHint')} />}
    </RecordEditor>
  );
}

export const PromotionFormScreen = withRecord('promotions', PromotionForm);
