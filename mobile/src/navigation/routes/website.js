import { WebsiteScreen } from '../../screens/website/WebsiteScreen';

export const websiteRoutes = {
  Website: { screen: WebsiteScreen, path: 'website' },
};
