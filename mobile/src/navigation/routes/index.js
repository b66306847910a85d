import { authRoutes } from './auth.js';
import { catalogRoutes } from './catalog.js';
import { channelsRoutes } from './channels.js';
import { financeRoutes } from './finance.js';
import { invoicesRoutes } from './invoices.js';
import { onboardingRoutes } from './onboarding.js';
import { reservationsRoutes } from './reservations.js';
import { scanRoutes } from './scan.js';
import { settingsRoutes } from './settings.js';
import { todayRoutes } from './today.js';
import { websiteRoutes } from './website.js';

export const routes = {
  ...authRoutes,
  ...onboardingRoutes,
  ...todayRoutes,
  ...reservationsRoutes,
  ...scanRoutes,
  ...invoicesRoutes,
  ...financeRoutes,
  ...catalogRoutes,
  ...channelsRoutes,
  ...websiteRoutes,
  ...settingsRoutes,
};
