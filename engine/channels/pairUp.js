/**
 * Pairs items of two lists that have the same key, trying each of `keys` in turn on what is left.
 * A key is `item => text`, where nothing means that the item takes no part; or `[key, accepts]`,
 * where `accepts(known, incoming)` must also agree.
 */
export function pairUp(known, incoming, keys) {
  const pairs = [];
  const [unmatched, fresh] = [new Set(known), new Set(incoming)];
  for (const entry of keys) {
    if (unmatched.size === 0 || fresh.size === 0) break;
    const [keyOf, accepts = () => true] = [entry].flat();
    const byKey = new Map();
    for (const item of unmatched) {
      const key = keyOf(item);
      if (key) byKey.set(key, (byKey.get(key) ?? new Set()).add(item));
    }
    for (const item of fresh) {
      const candidates = byKey.get(keyOf(item)) ?? [];
      const match = [...candidates].find((candidate) => accepts(candidate, item));
      if (!match) continue;
      pairs.push([match, item]);
      candidates.delete(match);
      unmatched.delete(match);
      fresh.delete(item);
    }
  }
  return { pairs, unmatched: [...unmatched], fresh: [...fresh] };
}

/** The key under which everything meets, for a rule that lies wholly in its `accepts`. */
export const anyItem = () => 'any';

export const datesKey = ({ checkIn, checkOut }) => `${checkIn} ${checkOut}`;
