import { changedFields } from '@rentals/engine';

/** An edit names only what it changes, so that it cannot undo what another device did meanwhile. */
export const changedValues = (before, after) =>
  Object.fromEntries(
    changedFields(before, after, Object.keys(after)).map((field) => [field, after[field]]),
  );
