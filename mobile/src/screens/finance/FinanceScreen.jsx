import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { InvoiceList } from '../../components/finance/InvoiceList';
import { MonthSummary } from '../../components/finance/MonthSummary';
import { RevenueChart } from '../../components/finance/RevenueChart';
import { SourceList } from '../../components/finance/SourceList';
import { useMonth } from '../../components/finance/useFinance.js';
import { LoadingState, Screen } from '../../components/index.js';
import { useIsComplete, useToday } from '../../store/index.js';

function Month({ month, onMonth }) {
  const { figures, invoices } = useMonth(month);
  return (
    <>
      <MonthSummary month={month} onMonth={onMonth} figures={figures} />
      <RevenueChart month={month} />
      <SourceList sources={figures.sources} />
      <InvoiceList key={month} month={month} invoices={invoices} />
    </>
  );
}

export function FinanceScreen() {
  const { t } = useTranslation('finance');
  const today = useToday();
  const [chosen, setChosen] = useState(null);
  const isComplete = useIsComplete();
  return (
    <Screen overline={t('overline')} title={t('common:tabs.Finance')}>
      {isComplete ? (
        <Month month={chosen ?? today.slice(0, 7)} onMonth={setChosen} />
      ) : (
        <LoadingState />
      )}
    </Screen>
  );
}
