import {
  filterStays,
  inListOrder,
  searchStays,
  searchTextOf,
  searchTextsOf,
} from '@rentals/engine/search.js';
import { useEffect, useMemo } from 'react';

import { useRecords } from '../../../store/index.js';

const NAMES_PER_TURN = 500;

/** Reads the names in short turns while the owner looks at the list, so no keystroke has to. */
function usePreparedSearch(stays) {
  useEffect(() => {
    let timer;
    function prepare(from) {
      stays.slice(from, from + NAMES_PER_TURN).forEach(searchTextOf);
      if (from < stays.length) timer = setTimeout(prepare, 0, from + NAMES_PER_TURN);
      else searchTextsOf(stays);
    }
    timer = setTimeout(prepare, 200, 0);
    return () => clearTimeout(timer);
  }, [stays]);
}

export function useFoundStays({ query, filters, today }) {
  const all = useRecords('reservations');
  const ordered = useMemo(() => inListOrder(all, today), [all, today]);
  const filtered = useMemo(() => filterStays(ordered, filters), [ordered, filters]);
  const found = useMemo(() => searchStays(filtered, query), [filtered, query]);
  usePreparedSearch(filtered);
  return { found, hasAny: all.length > 0 };
}
