import { FinanceScreen } from '../../screens/finance/FinanceScreen';

export const financeRoutes = {
  Finance: { screen: FinanceScreen, path: 'finance' },
};
