import { useEffect } from 'react';
import { enableScreens } from 'react-native-screens';

import { CrashGuard } from './components/crash/CrashGuard';
import { SlowCallSpinner } from './components/sync/SlowCallSpinner';
import { Shell } from './navigation/Shell';
import { Providers } from './Providers';
import { discardLeftoverPictures } from './services/capture';
import { useCrashReports } from './store/crashReportActions.js';
import { startStore } from './store/index.js';

// Phones do this unasked. A browser would go on painting the tabs that lie behind the open one.
enableScreens();

export function App() {
  useEffect(() => startStore(), []);
  useEffect(() => discardLeftoverPictures(), []);
  useCrashReports();
  return (
    <Providers>
      <CrashGuard>
        <Shell />
      </CrashGuard>
      <SlowCallSpinner />
    </Providers>
  );
}
