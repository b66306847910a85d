export const HOUR = 60;
export const DAY = 24 * HOUR;

export const minutesFromNow = (minutes) => new Date(Date.now() + minutes * 60_000).toISOString();

export const now = () => minutesFromNow(0);
