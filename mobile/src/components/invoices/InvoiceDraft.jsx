import { LANGUAGES } from '@rentals/engine';
import { buyerToKeep, draftInvoice, invoiceLanguageOf } from '@rentals/engine/invoices/draft.js';
import { oneNumberOn } from '@rentals/engine/invoices/numbering.js';
import { buyerSchema } from '@rentals/engine/invoices/schemas.js';
import { problem } from '@rentals/engine/schemas/fields.js';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { languageOptions } from '../../i18n/index.js';
import { useCatalog } from '../../store/index.js';
import { invoiceActions } from '../../store/invoicesActions.js';
import {
  Card,
  FormProblem,
  Notice,
  Pill,
  problemText,
  Screen,
  SegmentedField,
  SelectField,
  TextField,
  useSchemaForm,
} from '../index.js';
import { InvoicePaper } from './InvoicePaper';
import { OnlineButton } from './OnlineButton';
import { useSellerCheck } from './useSellerCheck';

const NO_BUYER = { name: '', addressText: '', taxId: '' };

const choicesSchema = z
  .object({ to: z.enum(['guest', 'company']), buyer: buyerSchema, language: z.enum(LANGUAGES) })
  .refine(({ to, buyer }) => to === 'guest' || buyer.name, {
    path: ['buyer', 'name'],
    ...problem('required'),
  });

const choicesFrom = ({ to, buyer, language }) => ({
  buyer: to === 'guest' ? NO_BUYER : buyer,
  language,
});

function startingValues(catalog, reservation, corrected, now) {
  const kept = corrected && buyerToKeep(corrected);
  const hasOwnDetails = kept && Object.values(kept).some(Boolean);
  const { problems } = draftInvoice(catalog, reservation, { now });
  const needsName = problems.some(({ field }) => field === 'buyer.name');
  return {
    to: hasOwnDetails || needsName ? 'company' : 'guest',
    buyer: hasOwnDetails ? { ...kept, name: corrected.buyer.name } : NO_BUYER,
    language: corrected?.language ?? invoiceLanguageOf(catalog.owner),
  };
}

/** The invoice that a stay would get, or with `corrected` the one that would replace that. */
export function InvoiceDraft({ reservation, corrected }) {
  const { t } = useTranslation('invoices');
  const catalog = useCatalog();
  const [now] = useState(() => new Date().toISOString());
  const [defaultValues] = useState(() => startingValues(catalog, reservation, corrected, now));
  const form = useSchemaForm({ schema: choicesSchema, defaultValues });
  const values = useWatch({ control: form.control });
  const { hasSeller, sheet } = useSellerCheck(reservation.unitId);
  const numbered = corrected ? oneNumberOn(catalog, now) : catalog;
  const { invoice, problems } = draftInvoice(numbered, reservation, {
    ...choicesFrom(values),
    now,
  });
  const warnings = problems.filter(({ code }) => code !== 'sellerMissing');

  async function issue(parsed) {
    if (!(await hasSeller())) return;
    if (corrected) await invoiceActions.correct(corrected.id, choicesFrom(parsed));
    else await invoiceActions.issue(reservation.id, choicesFrom(parsed));
  }

  const footer = (
    <>
      <FormProblem form={form} />
      <OnlineButton
        icon="receipt-text-outline"
        label={t(corrected ? 'preview.reissue' : 'issue')}
        disabled={!invoice}
        onPress={form.submit(issue)}
      />
    </>
  );
  return (
    <Screen
      title={t(corrected ? 'correct' : 'preview.title')}
      subtitle={t('preview.unused')}
      footer={footer}>
      {corrected && <Notice message={t('preview.correcting', { number: corrected.number })} />}
      {warnings.length > 0 && (
        <Notice tone="caution" message={warnings.map(problemText).join('\n')} />
      )}
      {invoice && (
        <>
          <Card>
            <SegmentedField
              form={form}
              name="to"
              label={t('buyer.label')}
              options={['guest', 'company'].map((value) => ({ value, label: t(`buyer.${value}`) }))}
            />
            {values.to === 'company' && (
              <>
                <TextField form={form} name="buyer.name" variant="name" label={t('buyer.name')} />
                <TextField
                  form={form}
                  name="buyer.addressText"
                  variant="address"
                  label={t('address')}
                />
                <TextField
                  form={form}
                  name="buyer.taxId"
                  variant="verbatim"
                  label={t('buyer.taxId')}
                />
              </>
            )}
            <SelectField
              form={form}
              name="language"
              label={t('language')}
              options={languageOptions}
            />
          </Card>
          <InvoicePaper invoice={invoice} trailing={<Pill label={t('preview.mark')} />} />
        </>
      )}
      {sheet}
    </Screen>
  );
}
