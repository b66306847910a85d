import { periodsAround } from '@rentals/engine/finance/months.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { shareDocument } from '../../services/documents';
import { invoiceActions } from '../../store/invoicesActions.js';
import { Button, choose, EmptyState, RowCard, Section, useFormat } from '../index.js';
import { InvoiceRow } from '../invoices/InvoiceRow';
import { OnlineButton } from '../invoices/OnlineButton';

const PAGE_SIZE = 25;

export function InvoiceList({ month, invoices }) {
  const { t } = useTranslation('finance');
  const format = useFormat();
  const [shown, setShown] = useState(PAGE_SIZE);

  async function exportRegister() {
    const periods = periodsAround(month);
    const options = Object.entries(periods).map(([value, { from, to }]) => ({
      value,
      label: t(`period.${value}`),
      hint: format.range(from, to),
    }));
    const chosen = await choose({ title: t('exportTitle'), message: t('exportHint'), options });
    if (chosen) await shareDocument(await invoiceActions.loadRegister(periods[chosen]));
  }

  const action = (
    <OnlineButton
      compact
      variant="soft"
      icon="table-arrow-down"
      label={t('export')}
      onPress={exportRegister}
    />
  );
  return (
    <Section title={t('invoices')} action={action}>
      {invoices.length === 0 ? (
        <EmptyState
          icon="receipt-text-outline"
          title={t('noInvoices')}
          message={t('noInvoicesHint')}
        />
      ) : (
        <RowCard>
          {invoices.slice(0, shown).map((invoice) => (
            <InvoiceRow key={invoice.id} invoice={invoice} />
          ))}
        </RowCard>
      )}
      {invoices.length > shown && (
        <Button
          variant="outline"
          label={t('showMore', { left: invoices.length - shown })}
          onPress={() => setShown(shown + 2 * PAGE_SIZE)}
        />
      )}
    </Section>
  );
}
