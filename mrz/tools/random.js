/** A random source that depends only on the seed and the index. */
export function makeRandom(seed, index) {
  let counter = Math.imul(seed, 0x2c1b3c6d) ^ Math.imul(index + 1, 0x297a2d39);
  const next = () => {
    let x = (counter = (counter + 0x9e3779b9) | 0);
    x = Math.imul(x ^ (x >>> 16), 0x85ebca6b);
    x = Math.imul(x ^ (x >>> 13), 0xc2b2ae35);
    return ((x ^ (x >>> 16)) >>> 0) / 2 ** 32;
  };
  const range = (low, high) => low + next() * (high - low);
  const int = (low, high) => Math.floor(range(low, high + 1));
  const pick = (list) => list[int(0, list.length - 1)];
  return {
    next,
    range,
    int,
    pick,
    text: (alphabet, length) => Array.from({ length }, () => pick(alphabet)).join(''),
    chance: (share) => next() < share,
    spread: (limit) => range(-limit, limit),
    /** Bell-shaped around zero, never beyond three deviations. */
    bell: (deviation) => 2 * deviation * (next() + next() + next() - 1.5),
  };
}
