import { BusinessScreen } from '../../screens/settings/BusinessScreen';
import { SettingsScreen } from '../../screens/settings/SettingsScreen';
import { TaxRatesScreen } from '../../screens/settings/TaxRatesScreen';

export const settingsRoutes = {
  Settings: { screen: SettingsScreen, path: 'settings' },
  Business: { screen: BusinessScreen, path: 'settings/business' },
  TaxRates: { screen: TaxRatesScreen, path: 'settings/tax' },
};
