import { createContext, use } from 'react';

import { useLiveQuote } from './useLiveQuote.js';

const QuoteContext = createContext(null);

/** Follows the form's price. It stands below the form, so a new price draws only what shows it. */
export function LiveQuote({ form, id, saved, opened, children }) {
  return <QuoteContext value={useLiveQuote(form, { id, saved, opened })}>{children}</QuoteContext>;
}

/** What `useLiveQuote` gives, anywhere inside a `LiveQuote`. */
export const useQuote = () => use(QuoteContext);
