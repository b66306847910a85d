import { useEffect } from 'react';

import { SlowCallSpinner } from './components/sync/SlowCallSpinner';
import { Shell } from './navigation/Shell';
import { Providers } from './Providers';
import { startStore } from './store/index.js';

export function App() {
  useEffect(() => startStore(), []);
  return (
    <Providers>
      <Shell />
      <SlowCallSpinner />
    </Providers>
  );
}
