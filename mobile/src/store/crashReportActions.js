import { useEffect } from 'react';

import { reportCrashesTo } from '../services/crashReports.js';
import { secrets } from '../services/secrets';
import { actions, useSession } from './index.js';

const DSN = 'rentals.sentryDsn';

async function followServer() {
  const known = (await secrets.get(DSN)) ?? null;
  await reportCrashesTo(known);
  const { dsn } = await actions.callServer({ url: '/crash-reports', quiet: true });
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
