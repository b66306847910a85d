import { ratePlanSchema } from '@rentals/engine';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PriceFields } from '../../components/catalog/PriceFields';
import { ActiveCard, RecordEditor, withRecord } from '../../components/catalog/RecordEditor';
import { Seasons } from '../../components/catalog/Seasons';
import { UnitsField } from '../../components/catalog/UnitsField';
import { useRecordForm } from '../../components/catalog/useRecordForm.js';
import { WindowFields } from '../../components/catalog/WindowFields';
import { Card, FieldRow, Notice, Section, SwitchField, TextField } from '../../components/index.js';
import { useCatalog } from '../../store/index.js';

const blank = {
  name: '',
  pricePerNight: '',
  weekendPrice: '',
  seasons: [],
  validFrom: '',
  validTo: '',
  minStay: '1',
  maxStay: '',
  refundable: true,
  cancelDaysBefore: '0',
  active: true,
};

function RatePlanForm({ record }) {
  const { t } = useTranslation('catalog');
  const { units } = useCatalog();
  const editor = useRecordForm({
    type: 'rate-plans',
    record,
    schema: ratePlanSchema,
    // With several units nothing is ticked: a plan must not reprice one by accident.
    blank: { ...blank, unitIds: units.length === 1 ? [units[0].id] : [] },
  });
  const { form } = editor;
  const [refundable, unitIds] = useWatch({
    control: form.control,
    name: ['refundable', 'unitIds'],
  });

  return (
    <RecordEditor editor={editor} overline={t('plan.title')} title={record?.name ?? t('plan.new')}>
      <Card>
        <TextField form={form} name="name" label={t('name')} placeholder={t('plan.example')} />
        <UnitsField form={form} label={t('unit.title')} />
        {unitIds.length === 0 && <Notice message={t('plan.noUnits')} />}
        <PriceFields form={form} />
      </Card>
      <Seasons form={form} />
      <Section title={t('conditions')} hint={t('plan.conditionsHint')}>
        <Card>
          <WindowFields
            form={form}
            from={{ name: 'validFrom', label: t('plan.validFrom') }}
            to={{ name: 'validTo', label: t('plan.validTo') }}
          />
          <FieldRow>
            <TextField form={form} name="minStay" variant="integer" label={t('plan.minStay')} />
            <TextField
              form={form}
              name="maxStay"
              variant="integer"
              label={t('plan.maxStay')}
              placeholder={t('noLimit')}
            />
          </FieldRow>
          <SwitchField form={form} name="refundable" label={t('plan.refundable')} />
          {refundable && (
            <TextField
              form={form}
              name="cancelDaysBefore"
              variant="integer"
              label={t('plan.cancelDays')}
            />
          )}
        </Card>
      </Section>
      {record && <ActiveCard form={form} hint={t('activeHint')} />}
    </RecordEditor>
  );
}

export const RatePlanFormScreen = withRecord('rate-plans', RatePlanForm);
