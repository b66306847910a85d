import { filterStays, inListOrder, prepareSearch, searchStays } from '@rentals/engine/search.js';
import { useEffect, useMemo } from 'react';

import { useRecords } from '../../../store/index.js';

const AFTER_FIRST_DRAW_MS = 200;

/** Reads the names in short turns while the owner looks at the list, so no keystroke has to. */
function usePreparedSearch(stays) {
  useEffect(() => {
    const steps = prepareSearch(stays);
    let timer = setTimeout(function step() {
      if (!steps.next().done) timer = setTimeout(step);
    }, AFTER_FIRST_DRAW_MS);
    return () => clearTimeout(timer);
  }, [stays]);
}

export function useFoundStays({ query, filters, limit }, today) {
  const all = useRecords('reservations');
  const ordered = useMemo(() => inListOrder(all, today), [all, today]);
  const filtered = useMemo(() => filterStays(ordered, filters), [ordered, filters]);
  const found = useMemo(() => searchStays(filtered, query, limit), [filtered, query, limit]);
  usePreparedSearch(filtered);
  return { found, hasAny: all.length > 0 };
}
