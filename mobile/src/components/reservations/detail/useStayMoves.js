import { useNavigation } from '@react-navigation/native';
import { cancellationTerms, stayTitle, ZERO } from '@rentals/engine';
import { useTranslation } from 'react-i18next';

import { actions, useIsOnline, useRecord } from '../../../store/index.js';
import { choose, confirm } from '../../index.js';

function termsText(terms, t) {
  if (!terms) return t('cancel.noTerms');
  if (!terms.refundable) return t('cancel.notRefundable');
  return t(terms.free ? 'cancel.free' : 'cancel.tooLate', { date: terms.freeUntil });
}

/**
 * Gives a function that checks a stay in and says whether it did. It asks first if the lead guest,
 * stored or given, has no document. `scan` opens the scanner.
 */
export function useCheckIn(stay, scan) {
  const { t } = useTranslation('reservations');
  const storedLead = useRecord('guests', stay.leadGuestId);
  return async (lead = storedLead) => {
    const skipDocument = !lead?.docNumber;
    if (skipDocument) {
      const answer = await choose({
        title: t('checkIn.noDocument'),
        message: t('checkIn.noDocumentMessage'),
        options: [
          { value: 'scan', label: t('action.scan'), icon: 'line-scan' },
          { value: 'skip', label: t('checkIn.skip'), icon: 'debug-step-over' },
        ],
      });
      if (answer === 'scan') scan();
      if (answer !== 'skip') return false;
    }
    await actions.changeStatus(stay.id, { status: 'checkedIn', skipDocument });
    return true;
  };
}

/** A press handler for each status that a stay can move to. No move can be undone, so most ask. */
export function useStayMoves(stay, today) {
  const { t } = useTranslation('reservations');
  const navigation = useNavigation();
  const online = useIsOnline();
  const invoice = useRecord('invoices', stay.invoiceId);
  const checkIn = useCheckIn(stay, () => navigation.navigate('Scan', { reservationId: stay.id }));
  const guest = stayTitle(stay);

  async function move(status, question) {
    if (!question || (await confirm(question))) await actions.changeStatus(stay.id, { status });
  }

  const cancelMessage = () =>
    [
      stay.channelId && stay.externalRef
        ? t('cancel.onSite', { site: stay.siteName ?? t('common:source.channel') })
        : termsText(cancellationTerms(stay, today), t),
      stay.paidTotal === ZERO ? t('cancel.unpaid') : t('cancel.paid', { amount: stay.paidTotal }),
      invoice && t(online ? 'cancel.creditNote' : 'cancel.creditLater', { number: invoice.number }),
    ]
      .filter(Boolean)
      .join('\n\n');

  return {
    confirmed: () => move('confirmed'),
    async checkedIn() {
      const question = {
        title: t('checkIn.early'),
        message: t('checkIn.earlyMessage', { date: stay.checkIn }),
        confirmLabel: t('checkIn.now'),
      };
      if (today < stay.checkIn && !(await confirm(question))) return;
      if (stay.adults === null) navigation.navigate('PartySize', { id: stay.id });
      else await checkIn();
    },
    checkedOut: () =>
      move(
        'checkedOut',
        today < stay.checkOut && {
          title: t('checkOut.early'),
          message: t('checkOut.earlyMessage', { date: stay.checkOut }),
          confirmLabel: t('checkOut.now'),
        },
      ),
    noShow: () =>
      move('noShow', {
        title: t('noShow.title'),
        message: t('noShow.message', { guest }),
        confirmLabel: t('noShow.yes'),
        cancelLabel: t('cancel.no'),
        destructive: true,
      }),
    cancelled: () =>
      move('cancelled', {
        title: t('cancel.title', { guest }),
        message: cancelMessage(),
        confirmLabel: t('cancel.yes'),
        cancelLabel: t('cancel.no'),
        destructive: true,
      }),
  };
}
