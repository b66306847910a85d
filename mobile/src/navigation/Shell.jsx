import { FirstSync } from '../components/sync/FirstSync';
import { useCatalog, useSession } from '../store/index.js';
import { useOnboarding } from '../store/onboardingActions.js';
import { Navigation } from './Navigation';

/** Chooses what the session may see: sign-in, the first sync, onboarding or the tabs. */
export function Shell() {
  const { status, synced } = useSession();
  const { properties } = useCatalog();
  const { unitPending } = useOnboarding();

  if (status === 'loading') return null;
  if (status === 'signedOut') return <Navigation stage="signedOut" />;
  if (!synced) return <FirstSync />;
  return <Navigation stage={properties.length === 0 || unitPending ? 'onboarding' : 'app'} />;
}
