import { addDays } from '#engine';
import { inventGuest, pick } from './guests.js';

const DAYS_BACK = 50;
const DAYS_AHEAD = 70;
const LENGTHS = [3, 7, 4, 2, 5, 7, 3, 10, 4];
const GAPS = [0, 2, 5, 0, 3, 1, 7];

// Each unit's stay around today, in days from today: two arrive, two leave and two are in house.
const ANCHORS = [
  { from: 0, to: 4 },
  { from: -3, to: 0 },
  { from: -2, to: 3 },
  { from: 0, to: 7 },
  { from: -4, to: 3 },
  { from: -5, to: 0 },
];

/** Stays in both directions from the anchor, thinning out in the future as real bookings do. */
function spansAround(anchor, seed) {
  const spans = [anchor];
  for (let step = seed; spans[0].from > -DAYS_BACK; step += 1) {
    const to = spans[0].from - pick(GAPS, step) - 1;
    spans.unshift({ from: to - pick(LENGTHS, step), to });
  }
  for (let step = seed + 3; spans.at(-1).to < DAYS_AHEAD; step += 1) {
    const from = spans.at(-1).to + pick(GAPS, step) + Math.floor(spans.at(-1).to / 5);
    spans.push({ from, to: from + pick(LENGTHS, step) });
  }
  return spans;
}

/** Every stay of the season in order of arrival, with `from` and `to` in days from today. */
export function planSeason(units, today) {
  return units
    .flatMap((unit, index) =>
      spansAround(pick(ANCHORS, index), index * 2).map((span) => ({ ...span, unit })),
    )
    .sort((a, b) => a.from - b.from)
    .map((stay, number) => ({
      ...stay,
      number,
      checkIn: addDays(today, stay.from),
      checkOut: addDays(today, stay.to),
      guest: inventGuest(number),
    }));
}

const NOTES = [
  '',
  '',
  'Arrives late, around 22:00.',
  '',
  'Needs a cot.',
  '',
  '',
  'Comes by ferry.',
];

export function bookDirectly(post, stay, [cleaning, ...otherExtras]) {
  const { unit, number, checkIn, checkOut, guest } = stay;
  const childAges = unit.maxGuests >= 4 ? pick([[], [6, 13], [3]], number) : [];
  const extras = [cleaning, ...(number % 2 === 0 ? [pick(otherExtras, number)] : [])];
  return post('reservations', {
    unitId: unit.id,
    checkIn,
    checkOut,
    adults: 2,
    children: childAges.length,
    childAges,
    extras: extras.map(({ id }) => ({ extraId: id })),
    promoCode: number % 11 === 0 ? 'AGAIN' : undefined,
    status: stay.from > 5 && number % 5 === 0 ? 'pending' : 'confirmed',
    notes: pick(NOTES, number),
    leadGuest: guest.contact,
  });
}

/** Takes a booked stay as far as it would have come by today. */
export async function liveThrough(post, stay, reservation, today) {
  const { id } = reservation;
  const move = (status) => post(`reservations/${id}/status`, { status });
  const pay = (amount, method, day) =>
    post('payments', { reservationId: id, amount, method, paidAt: `${day}T08:00:00Z` });

  if (Math.abs(stay.from) > 7 && stay.number % 17 === 3) return move('cancelled');
  if (stay.from >= 0) {
    const paysDeposit = reservation.status === 'confirmed' && reservation.source === 'direct';
    return paysDeposit && pay(50, 'transfer', addDays(today, -1 - (stay.number % 20)));
  }

  const document = { ...stay.guest.document, docExpiry: addDays(today, 400 + stay.number * 20) };
  await post('guests', { id: reservation.leadGuestId, ...document });
  await move('checkedIn');
  if (stay.to >= 0) return;

  const method = reservation.source === 'direct' ? pick(['card', 'cash'], stay.number) : 'channel';
  await pay(reservation.grandTotal, method, stay.checkOut);
  await move('checkedOut');
}
