import { addDays, todayAt } from '#engine';
import { issueInvoice } from '#engine/invoices/issue.js';
import { Account } from '../../server/models/Account.js';
import { write } from '../../server/services/writePath.js';

/**
 * Invoices each stay on the day that its guests left. The API issues only under today's date, so this
 * goes past it and must run in the server's process. The latest departures are left for the visitor.
 */
export async function invoiceDepartures(email) {
  const { _id: ownerId } = await Account.findOne({ email }).lean();
  await write(ownerId, async (ledger) => {
    const departed = (await ledger.find('reservations', { status: 'checkedOut' }))
      .filter(
        ({ checkOut, unitId }) =>
          addDays(checkOut, 1) < todayAt(ledger.catalog, unitId, ledger.now),
      )
      .sort((a, b) => a.checkOut.localeCompare(b.checkOut));
    for (const { id, checkOut } of departed) {
      await issueInvoice({ ...ledger, now: `${checkOut}T08:30:00.000Z` }, { reservationId: id });
    }
  });
}
