import { BlockScreen } from '../../screens/reservations/BlockScreen';
import { GuestScreen } from '../../screens/reservations/GuestScreen';
import { PartySizeScreen } from '../../screens/reservations/PartySizeScreen';
import { PaymentScreen } from '../../screens/reservations/PaymentScreen';
import { ReservationDetailScreen } from '../../screens/reservations/ReservationDetailScreen';
import { ReservationFormScreen } from '../../screens/reservations/ReservationFormScreen';
import { ReservationsScreen } from '../../screens/reservations/ReservationsScreen';
import { StayPriceScreen } from '../../screens/reservations/StayPriceScreen';

export const reservationsRoutes = {
  Reservations: { screen: ReservationsScreen, path: 'reservations' },
  ReservationForm: { screen: ReservationFormScreen, path: 'reservation-form/:id?' },
  ReservationDetail: { screen: ReservationDetailScreen, path: 'reservations/:id' },
  Guest: { screen: GuestScreen, path: 'reservations/:reservationId/guest/:id?' },
  Payment: { screen: PaymentScreen, path: 'reservations/:reservationId/payment/:id?' },
  PartySize: { screen: PartySizeScreen, path: 'reservations/:id/party' },
  StayPrice: { screen: StayPriceScreen, path: 'reservations/:id/price' },
  Block: { screen: BlockScreen, path: 'blocks/:id' },
};
