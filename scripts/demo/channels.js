import { countNights } from '#engine';

const COMMISSION = { airbnb: 15.5, booking: 15, manager: 18 };

/** Which channel sold a stay of the season, if any. Calendar feeds bring only stays still to come. */
function sellerOf({ number, from, unit }, units) {
  const place = units.indexOf(unit);
  if (number % 2 === 1) return null;
  if (place === 0 || place === 4) return 'manager';
  return from > 7 ? { 1: 'airbnb', 3: 'booking' }[place] : null;
}

/** Sells some of the stays on the stand-in channel and syncs. Gives their reservations by stay. */
export async function sellThroughChannels({ get, post }, site, units, stays) {
  const sold = stays.filter((stay) => sellerOf(stay, units));
  for (const [index, stay] of sold.entries()) {
    const seller = sellerOf(stay, units);
    site.book({
      ref: `X${index + 1}`,
      room: seller === 'manager' ? `APT${units.indexOf(stay.unit) + 1}` : seller,
      checkIn: stay.checkIn,
      checkOut: stay.checkOut,
      total: (countNights(stay) * stay.unit.basePrice * 1.2).toFixed(2),
      guest: { firstName: stay.guest.contact.firstName, lastName: stay.guest.contact.lastName },
      site: 'Expedia',
    });
  }

  const feed = (name, room, unit) => ({
    protocol: 'ical',
    name,
    url: site.feedUrl(room),
    unitId: unit.id,
    commissionPercent: COMMISSION[room],
  });
  const channels = [
    feed('Airbnb', 'airbnb', units[1]),
    feed('Booking.com', 'booking', units[3]),
    {
      ...site.login,
      name: 'Stand-in manager',
      commissionPercent: COMMISSION.manager,
      unitCodes: { APT1: units[0].id, APT5: units[4].id },
    },
  ];
  for (const channel of channels)
    await post(`channels/${(await post('channels', channel)).id}/sync`);

  const { items } = await get('reservations');
  const reservationOf = ({ unit, checkIn }) =>
    items.find((each) => each.unitId === unit.id && each.checkIn === checkIn);
  return new Map(sold.map((stay) => [stay, reservationOf(stay)]));
}
