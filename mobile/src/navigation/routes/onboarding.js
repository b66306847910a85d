import { OnboardingScreen } from '../../screens/onboarding/OnboardingScreen';

export const onboardingRoutes = {
  Onboarding: { screen: OnboardingScreen, path: 'welcome', stage: 'onboarding' },
};
