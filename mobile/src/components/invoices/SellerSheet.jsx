import { ownerSchema } from '@rentals/engine';
import { sellerOf } from '@rentals/engine/invoices/draft.js';
import { text } from '@rentals/engine/schemas/fields.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { actions, useCatalog } from '../../store/index.js';
import { Sheet, SubmitButton, Text, TextField, useSchemaForm } from '../index.js';

const sellerSchema = ownerSchema
  .pick({ taxId: true })
  .extend({ businessName: text(), addressText: text(500) });

/** Asks for what must stand at the top of an invoice. `onDone` hears whether it was saved. */
export function SellerSheet({ unitId, onDone }) {
  const { t } = useTranslation('invoices');
  const { name, addressText, taxId } = sellerOf(useCatalog(), unitId);
  const [saved, setSaved] = useState(false);
  const defaultValues = { businessName: name, addressText, taxId };
  const form = useSchemaForm({ schema: sellerSchema, defaultValues, guard: false });

  async function save(values) {
    await actions.save('owner', values);
    setSaved(true);
  }

  return (
    <Sheet
      open={!saved}
      unsaved={form.formState.isDirty}
      title={t('seller.title')}
      onClose={() => onDone(saved)}
      footer={<SubmitButton form={form} onSubmit={save} label={t('seller.save')} />}>
      <Text color="ink-soft">{t('seller.why')}</Text>
      <TextField form={form} name="businessName" variant="name" label={t('seller.name')} />
      <TextField form={form} name="addressText" variant="address" label={t('address')} />
      <TextField
        form={form}
        name="taxId"
        variant="verbatim"
        label={t('seller.taxId')}
        hint={t('seller.taxIdHint')}
      />
    </Sheet>
  );
}
