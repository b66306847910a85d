export const typeface = 'System';
