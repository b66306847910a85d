import fc from 'fast-check';

import { addDays, allowedMoves, holdsNights, Refusal } from '#engine';
import { newDevice } from '../../../mobile/test/support/plainDevice.js';
import { newHost } from '../support/harness.js';
import { checkOutcome } from './outcome.js';

const HOUR_MS = 3_600_000;
const CLOCK_OFFSETS = [0, 5 * HOUR_MS, -50 * HOUR_MS];
const FIRST_DAY = '2031-05-01';
const STAYS_IN_PLAY = 5;

/**
 * What an owner can do. Each value that is entered is unique, by way of `n`, so that it can be looked
 * for afterwards. An act gives the `field` and `value` to look for, and where.
 */
function actsOf({ actions, stay, n, roll, units }) {
  const checkIn = addDays(FIRST_DAY, Math.floor(n / 6) + roll(12));
  const nights = { unitId: units[roll(2)].id, checkIn, checkOut: addDays(checkIn, 1 + roll(4)) };
  const edit = async (field, value, fields = { [field]: value }) => {
    await actions.save('reservations', { id: stay.id, ...fields });
    return { reservationId: stay.id, field, value };
  };
  const book = async () => {
    const status = roll(3) ? 'confirmed' : 'pending';
    const leadGuest = { lastName: `Guest ${n}` };
    const { id, grandTotal } = await actions.save('reservations', { ...nights, status, leadGuest });
    return { reservationId: id, field: 'created', value: grandTotal };
  };
  if (!stay) return [book];
  return [
    book,
    () => edit('notes', `Note ${n}`),
    () => edit('phone', `555 ${n}`, { leadGuest: { phone: `555 ${n}` } }),
    () => edit('agreedPrice', `${n}.00`, { ...nights, agreedPrice: n }),
    async () => {
      const { amount } = await actions.save('payments', { reservationId: stay.id, amount: n });
      return { reservationId: stay.id, field: 'amount', value: amount };
    },
    async () => {
      const document = { lastName: `Holder ${n}`, docNumber: `SIM${n}X`, isLead: roll(2) === 0 };
      await actions.save('guests', { reservationId: stay.id, ...document });
      return { reservationId: stay.id, field: 'docNumber', value: document.docNumber };
    },
    async () => {
      const moves = allowedMoves(stay, FIRST_DAY);
      const status = moves[roll(3) === 0 ? moves.length - 1 : 0] ?? stay.status;
      await actions.changeStatus(stay.id, { status, skipDocument: true });
      return { reservationId: stay.id, field: 'status', value: status };
    },
  ];
}

async function mishap(device, roll) {
  const line = ['up', 'down', 'down', 'lossy'][roll(4)];
  if (roll(3) > 0) return device.setLine(line);
  // The app is closed in the middle of whatever the new line set off.
  device.line = line;
  device.actions.networkChanged(true);
  await new Promise((resolve) => setTimeout(resolve, roll(8)));
  return device.restart();
}

/**
 * Three devices with the app's real store work on the same few stays, through `servers` in turn. They
 * lose the line and replies, restart, and have wrong clocks. Throws unless everything then adds up,
 * and gives counts of what happened.
 */
export async function simulate(servers, { seed, steps }) {
  const rolls = fc.sample(fc.noBias(fc.nat()), { seed, numRuns: steps * 12 });
  const roll = (limit) => rolls.pop() % limit;
  const host = await newHost(servers[0]);
  const units = [host.unit, await host.addUnit({ name: 'Fig' })];
  const devices = await Promise.all(
    CLOCK_OFFSETS.map((clockOffset, index) =>
      newDevice(host, { address: servers[index % servers.length].url, clockOffset }),
    ),
  );
  const entered = [];

  try {
    for (let n = 1; n <= steps; n += 1) {
      const device = devices[roll(3)];
      if (roll(6) === 0) {
        await mishap(device, roll);
        continue;
      }
      const inPlay = device
        .all('reservations')
        .filter(holdsNights)
        .sort((a, b) => b.checkIn.localeCompare(a.checkIn));
      const stay = inPlay[roll(Math.min(inPlay.length, STAYS_IN_PLAY) || 1)];
      const acts = actsOf({ actions: device.actions, stay, n, roll, units });
      try {
        entered.push(await acts[roll(acts.length)]());
      } catch (error) {
        // The owner is told at once, and nothing was entered.
        if (!(error instanceof Refusal)) throw error;
      }
    }
    for (const device of [...devices, ...devices]) await device.setLine('up');
    // What a restart finds in storage must be right too.
    for (const device of devices) {
      await device.setLine('down');
      await device.restart();
      await device.until((state) => state.complete);
    }
    return await checkOutcome(host, devices, entered);
  } finally {
    await Promise.all(devices.map((device) => device.stop()));
  }
}
