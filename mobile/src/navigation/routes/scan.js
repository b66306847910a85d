import { ScanScreen } from '../../screens/scan/ScanScreen';

export const scanRoutes = {
  Scan: { screen: ScanScreen, path: 'reservations/:reservationId/scan' },
};
