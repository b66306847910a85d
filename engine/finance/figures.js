import { ownerTimeZone } from '../catalog.js';
import { addDays, countNights, dateIn, isWithin, nightsOf } from '../dates.js';
import { addAmounts } from '../money.js';
import { sharesNights } from '../overlap.js';
import { holdsNights } from '../status.js';
import { daysOfMonths } from './months.js';
import { revenueBySource } from './revenue.js';

/** Each night of each unit once, however many records hold it. */
function unitNights(records, span) {
  const nights = new Set();
  for (const { unitId, checkIn, checkOut } of records) {
    const inside = {
      checkIn: checkIn > span.checkIn ? checkIn : span.checkIn,
      checkOut: checkOut < span.checkOut ? checkOut : span.checkOut,
    };
    for (const night of nightsOf(inside)) nights.add(`${unitId} ${night}`);
  }
  return nights;
}

/** A unit that is switched off counts only in months when it had guests. */
function occupancyOf(span, units, stays, blocks) {
  const open = units.filter((unit) => unit.active).map((unit) => unit.id);
  const counted = new Set([...open, ...stays.map((stay) => stay.unitId)]);
  const booked = unitNights(stays, span);
  const ownBlocks = blocks.filter((block) => !block.channelId && counted.has(block.unitId));
  const closed = [...unitNights(ownBlocks, span)].filter((night) => !booked.has(night));
  const available = counted.size * countNights(span) - closed.length;
  const percent = available === 0 ? 0 : Math.round((1000 * booked.size) / available) / 10;
  return { booked: booked.size, available, percent };
}

/** A month's figures. The lists must hold all that touches the month, and may hold more. */
export function monthFigures(catalog, month, { reservations, blocks, invoices, payments }) {
  const { from, to } = daysOfMonths(month);
  const span = { checkIn: from, checkOut: addDays(to, 1) };
  const stays = reservations.filter((stay) => holdsNights(stay) && sharesNights(stay, span));
  const sources = revenueBySource(month, stays);
  const zone = ownerTimeZone(catalog);
  // Only a payment near the month's edge needs the time zone, which is slow to ask.
  const dayOf = ({ paidAt }) =>
    isWithin(paidAt.slice(0, 10), addDays(from, 1), addDays(to, -1))
      ? paidAt.slice(0, 10)
      : dateIn(zone, paidAt);
  const sum = (records, field) => addAmounts(...records.map((record) => record[field]));

  return {
    revenue: sum(sources, 'revenue'),
    commission: sum(sources, 'commission'),
    sources,
    unpriced: stays.filter((stay) => stay.priceMissing).length,
    occupancy: occupancyOf(span, catalog.units, stays, blocks),
    invoiced: sum(
      invoices.filter(({ issueDate }) => isWithin(issueDate, from, to)),
      'total',
    ),
    received: sum(
      payments.filter((payment) => isWithin(dayOf(payment), from, to)),
      'amount',
    ),
  };
}
