import { needsSellerDetails } from '@rentals/engine/invoices/draft.js';
import { useState } from 'react';

import { useCatalog } from '../../store/index.js';
import { SellerSheet } from './SellerSheet';

/**
 * `await hasSeller()` asks for missing seller details in `sheet`, and says whether the issue may go
 * on. The tap that started it simply waits.
 */
export function useSellerCheck(unitId) {
  const catalog = useCatalog();
  const [asking, setAsking] = useState(null);

  async function hasSeller() {
    if (!needsSellerDetails(catalog, unitId)) return true;
    const saved = await new Promise((answer) => setAsking({ answer }));
    setAsking(null);
    return saved;
  }

  return { hasSeller, sheet: asking && <SellerSheet unitId={unitId} onDone={asking.answer} /> };
}
