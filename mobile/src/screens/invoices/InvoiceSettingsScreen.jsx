import { ownerSchema } from '@rentals/engine';
import { invoiceLanguageOf } from '@rentals/engine/invoices/draft.js';
import { hasIssued, nextNumber } from '@rentals/engine/invoices/numbering.js';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Card,
  FactRow,
  ListRow,
  RowCard,
  Screen,
  SelectField,
  SubmitButton,
  SwitchField,
  TextField,
} from '../../components/index.js';
import { useOwnerForm } from '../../components/settings/useOwnerForm.js';
import { languageOptions } from '../../i18n/index.js';
import { useCatalog } from '../../store/index.js';

function NextNumber({ form }) {
  const { t } = useTranslation('invoices');
  const catalog = useCatalog();
  const [now] = useState(() => new Date().toISOString());
  const typed = useWatch({ control: form.control });
  const { data } = ownerSchema.safeParse({ ...catalog.owner, ...typed });
  const owner = { ...catalog.owner, ...data };
  return (
    <Card variant="price">
      <FactRow
        strong
        label={t('settings.next')}
        value={nextNumber({ ...catalog, owner }, now).number}
      />
    </Card>
  );
}

export function InvoiceSettingsScreen({ navigation }) {
  const { t } = useTranslation('invoices');
  const { owner } = useCatalog();
  const [canStart] = useState(!hasIssued(owner));
  const { form, onSubmit } = useOwnerForm(ownerSchema, {
    invoicePrefix: owner.invoicePrefix,
    ...(canStart && { nextInvoiceNo: String(owner.nextInvoiceNo) }),
    yearlyRestart: owner.yearlyRestart,
    invoiceLanguage: invoiceLanguageOf(owner),
    invoiceFooter: owner.invoiceFooter,
  });

  return (
    <Screen title={t('settings.title')} footer={<SubmitButton form={form} onSubmit={onSubmit} />}>
      <NextNumber form={form} />
      <Card>
        <TextField
          form={form}
          name="invoicePrefix"
          variant="verbatim"
          label={t('settings.prefix')}
          hint={canStart ? undefined : t('settings.fixed')}
        />
        {canStart && (
          <TextField
            form={form}
            name="nextInvoiceNo"
            variant="integer"
            label={t('settings.start')}
            hint={t('settings.startHint')}
          />
        )}
        <SwitchField
          form={form}
          name="yearlyRestart"
          label={t('settings.restart')}
          hint={t('settings.restartHint')}
        />
      </Card>
      <Card>
        <SelectField
          form={form}
          name="invoiceLanguage"
          label={t('language')}
          options={languageOptions}
        />
        <TextField
          form={form}
          name="invoiceFooter"
          variant="multiline"
          label={t('settings.footer')}
          hint={t('settings.footerHint')}
        />
      </Card>
      <RowCard>
        <ListRow
          icon="percent-outline"
          tone="warm"
          title={t('settings:tax.title')}
          onPress={() => navigation.navigate('TaxRates')}
        />
      </RowCard>
    </Screen>
  );
}
