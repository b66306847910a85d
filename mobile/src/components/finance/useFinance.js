import { addDays } from '@rentals/engine';
import { monthFigures } from '@rentals/engine/finance/figures.js';
import { addMonths, daysOfMonths } from '@rentals/engine/finance/months.js';
import { revenueByMonth } from '@rentals/engine/finance/revenue.js';
import { inIssueOrder } from '@rentals/engine/invoices/standing.js';
import { useMemo } from 'react';

import { useCatalog, useOccupants, useRecordsDated } from '../../store/index.js';

/** A month's figures, and its invoices with the newest first. */
export function useMonth(month) {
  const catalog = useCatalog();
  const { from, to } = daysOfMonths(month);
  const occupants = useOccupants({ from, to });
  const invoices = useRecordsDated('invoices', { from, to });
  // Payments are filed by their date in UTC, which may be a day off the owner's.
  const payments = useRecordsDated('payments', { from: addDays(from, -1), to: addDays(to, 1) });
  return useMemo(
    () => ({
      figures: monthFigures(catalog, month, { ...occupants, invoices, payments }),
      invoices: [...invoices].sort((a, b) => inIssueOrder(b, a)),
    }),
    [catalog, month, occupants, invoices, payments],
  );
}

export function useYearRevenue(year) {
  const january = `${year}-01`;
  const { reservations } = useOccupants(daysOfMonths(january, 12));
  return useMemo(() => {
    const months = Array.from({ length: 12 }, (_, index) => addMonths(january, index));
    return revenueByMonth(months, reservations);
  }, [january, reservations]);
}
