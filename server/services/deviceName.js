// The first match wins, since most browsers also name the ones that they descend from.
const BROWSERS = {
  Edge: /Edg/,
  Firefox: /Firefox|FxiOS/,
  Chrome: /Chrome|CriOS/,
  Safari: /Safari/,
};
const SYSTEMS = {
  iPad: /iPad/,
  iOS: /iPhone|CFNetwork/,
  Android: /Android|okhttp/,
  Windows: /Windows/,
  Mac: /Macintosh/,
  Linux: /Linux/,
};

/** Enough of a User-Agent for owners to tell their devices apart: "Chrome, Android". */
export function deviceName(userAgent = '') {
  const firstOf = (patterns) =>
    Object.keys(patterns).find((name) => patterns[name].test(userAgent));
  return [BROWSERS, SYSTEMS].map(firstOf).filter(Boolean).join(', ') || userAgent.slice(0, 40);
}
