export const DIGITS = '0123456789';
export const LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';
export const FILLER = '<';
export const ALPHABET = DIGITS + LETTERS + FILLER;
