import { seasonSchema } from '@rentals/engine';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Sheet, SubmitButton, TextField, useSchemaForm } from '../index.js';
import { PriceFields } from './PriceFields';
import { formValues } from './useRecordForm.js';
import { WindowFields } from './WindowFields';

const blank = { name: '', from: '', to: '', pricePerNight: '', weekendPrice: '', minStay: '' };

export function SeasonSheet({ season, onSave, onRemove, onClose }) {
  const { t } = useTranslation('catalog');
  const [outcome, setOutcome] = useState(null);
  const form = useSchemaForm({
    schema: seasonSchema,
    defaultValues: formValues(blank, season),
    guard: false,
  });

  // The list changes only once the sheet has gone, so a second tap cannot reach another season.
  const closing = (change) => (values) => setOutcome({ change, values });

  function finish() {
    outcome?.change(outcome.values);
    onClose();
  }

  return (
    <Sheet
      open={!outcome}
      onClose={finish}
      unsaved={form.formState.isDirty}
      title={season ? t('season.edit') : t('season.new')}
      footer={<SubmitButton form={form} onSubmit={closing(onSave)} label={t('common:done')} />}>
      <TextField
        form={form}
        name="name"
        label={t('season.name')}
        placeholder={t('season.example')}
      />
      <WindowFields
        form={form}
        clearable={false}
        from={{ name: 'from', label: t('season.from') }}
        to={{ name: 'to', label: t('season.to') }}
      />
      <PriceFields form={form} />
      <TextField
        form={form}
        name="minStay"
        variant="integer"
        label={t('plan.minStay')}
        placeholder={t('season.asPlan')}
      />
      {season && (
        <Button
          compact
          variant="destructive"
          label={t('season.remove')}
          onPress={closing(onRemove)}
        />
      )}
    </Sheet>
  );
}
