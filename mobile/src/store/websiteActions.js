import { websiteIdOf, websiteOrDraft } from '@rentals/engine/website/record.js';
import { useEffect, useMemo, useState } from 'react';

import { useCatalog, useIsOnline, useRecord } from './index.js';
import { server } from './server.js';

const post = (url) => (data) => server.post(url, data);

export const saveWebsite = post('/website');
export const publishWebsite = post('/website/publish');
export const unpublishWebsite = post('/website/unpublish');
export const previewWebsite = post('/website/preview');

export function useWebsite() {
  const catalog = useCatalog();
  const saved = useRecord('website', websiteIdOf(catalog.owner.id));
  return useMemo(() => websiteOrDraft(catalog, saved), [catalog, saved]);
}

/** `{url, engineUrl}`, once the server has said: only it knows the address that guests reach it by. */
export function usePublicAddresses(subdomain) {
  const online = useIsOnline();
  const [answer, setAnswer] = useState({});
  useEffect(() => {
    if (!online || !subdomain) return;
    // A failure shows as the offline notice, and coming back online asks again.
    server.get('/website').then(setAnswer, () => {});
  }, [online, subdomain]);
  return answer.subdomain === subdomain ? answer : {};
}
