/** The browser's Back belongs to the navigator, which follows the address. */
export const takeBackButton = () => () => {};

/** The browser asks, in its own words, before the tab is closed or reloaded. */
export function warnBeforeClosing() {
  const warn = (event) => event.preventDefault();
  addEventListener('beforeunload', warn);
  return () => removeEventListener('beforeunload', warn);
}
