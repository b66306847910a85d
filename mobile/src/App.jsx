import { useEffect } from 'react';

import { CrashGuard } from './components/crash/CrashGuard';
import { SlowCallSpinner } from './components/sync/SlowCallSpinner';
import { Shell } from './navigation/Shell';
import { Providers } from './Providers';
import { discardLeftoverPictures } from './services/capture';
import { useCrashReports } from './store/crashReportActions.js';
import { startStore } from './store/index.js';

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
