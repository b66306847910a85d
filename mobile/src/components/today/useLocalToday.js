import { dateIn, findById } from '@rentals/engine';
import { useEffect, useMemo, useState } from 'react';

import { useCatalog } from '../../store/index.js';

const MINUTE_MS = 60_000;

/** Gives `todayOf(unitId)`. Properties may lie in different zones, each with its own midnight. */
export function useLocalToday() {
  const { properties, units } = useCatalog();
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), MINUTE_MS);
    return () => clearInterval(timer);
  }, []);

  return useMemo(() => {
    const dates = new Map(properties.map(({ id, timezone }) => [id, dateIn(timezone, now)]));
    return (unitId) => dates.get(findById(units, unitId)?.propertyId);
  }, [properties, units, now]);
}
