import { useEffect } from 'react';

import { reportCrashesTo } from '../services/crashReports.js';
import { secrets } from '../services/secrets';
import { useSession } from './index.js';
import { server } from './server.js';

const DSN = 'rentals.sentryDsn';

async function followServer() {
  const known = (await secrets.get(DSN)) ?? null;
  await reportCrashesTo(known);
  const { dsn } = await server.get('/crash-reports');
  if (dsn === known) return;
  await (dsn ? secrets.set(DSN, dsn) : secrets.remove(DSN));
  await reportCrashesTo(dsn);
}

/** The server's SENTRY_DSN decides. It is remembered for starts at which the server is out of reach. */
export function useCrashReports() {
  const signedIn = useSession().status === 'signedIn';
  useEffect(() => {
    // Reports are an extra: failing to set them up must not disturb the owner.
    if (signedIn) followServer().catch(() => {});
  }, [signedIn]);
}
