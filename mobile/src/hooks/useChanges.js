import { changedFields } from '@rentals/engine';
import { useState } from 'react';

/**
 * Gives `changesIn(values)`: those that differ from `record` as it was when the form opened, so that
 * a save cannot undo what another device did to the rest.
 */
export function useChanges(record) {
  const [opened] = useState(record ?? {});
  // A save that seemed to fail may have arrived, so a field that was sent once is always sent.
  const [sent] = useState(() => new Set());

  return function changesIn(values) {
    for (const name of changedFields(opened, values, Object.keys(values))) sent.add(name);
    return Object.fromEntries([...sent].map((name) => [name, values[name]]));
  };
}
