/** The parts that are there, on one line. */
export const line = (...parts) => parts.filter(Boolean).join(' · ');

/** A window of dates whose ends may be open; '' when both are. */
export function windowText(t, format, from, to) {
  if (from && to) return format.range(from, to);
  if (from) return t('catalog:fromDate', { date: from });
  return to ? t('catalog:untilDate', { date: to }) : '';
}

/** The nightly prices of a plan or season. */
export const pricesText = (t, { pricePerNight, weekendPrice, minStay }) =>
  line(
    t('catalog:aNight', { price: pricePerNight }),
    weekendPrice && t('catalog:plan.atWeekends', { price: weekendPrice }),
    minStay > 1 && t('catalog:minNights', { count: Number(minStay) }),
  );
