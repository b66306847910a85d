export const DAY_WIDTH = 48;
export const ROW_HEIGHT = 56;
export const NAMES_WIDTH = 100;

/** The calendar scrolls this many days back from today, and as many ahead. */
export const REACH = 730;

export const numbersFrom = (first, count) => Array.from({ length: count }, (_, n) => first + n);

/** The grid's cells have a fixed size, so their text can follow the system's only so far. */
export const gridText = { numberOfLines: 1, maxFontSizeMultiplier: 1.3 };
