function realDate(year, printed) {
  const [month, day] = [printed.slice(2, 4), printed.slice(4, 6)];
  const date = new Date(Date.UTC(year, Number(month) - 1, Number(day)));
  const exists = /^\d{6}$/.test(printed) && date.getUTCMonth() === Number(month) - 1;
  return exists ? `${year}-${month}-${day}` : null;
}

/** The latest year up to `limit` that ends in the two printed digits. */
const yearUpTo = (limit, printed) => limit - ((limit - Number(printed.slice(0, 2))) % 100);

export function checkToday(today) {
  if (!/^\d{4}-\d\d-\d\d$/.test(today)) throw new TypeError('`today` must be a date, YYYY-MM-DD.');
}

/** The latest date that matches YYMMDD and is not after today; null if partial or impossible. */
export function birthDateFrom(printed, today) {
  const stillToCome = printed.slice(2) > today.slice(5).replace('-', '');
  return realDate(yearUpTo(Number(today.slice(0, 4)) - Number(stillToCome), printed), printed);
}

/** The date that matches YYMMDD within fifty years of today. */
export function expiryFrom(printed, today) {
  return realDate(yearUpTo(Number(today.slice(0, 4)) + 49, printed), printed);
}
