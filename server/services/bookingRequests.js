import { changeStatus, derivedId, Refusal } from '#engine';
import { placeRequest } from '#engine/website/offers.js';
import { readWebsite } from '#engine/website/record.js';
import { OpenRequest } from '../models/OpenRequest.js';
import { Record } from '../models/Record.js';
import { guestMail, ownerMail } from '../views/site/mails.js';
import { HOUR, minutesFromNow, now } from './clock.js';
import { sendMail } from './mail.js';
import { repeat } from './repeat.js';
import { fingerprint } from './sealing.js';
import { write } from './writePath.js';

const MAX_OPEN = 3;
const LAPSE_HOURS = 48;
const CHECK_EVERY_MS = 5000;

const requestIdOf = (ownerId, key) => derivedId(ownerId, 'request', key);

/** The reservation that the form with this key made. Only its sender knows the key. */
export const requestFor = (ledger, key) =>
  ledger.get('reservations', requestIdOf(ledger.catalog.owner.id, key));

async function refuseIfTooMany(ledger, ownerId, senders) {
  const open = [];
  for (const earlier of await OpenRequest.find({ ownerId, senders: { $in: senders } }).lean()) {
    const { status } = await ledger.get('reservations', earlier._id);
    if (status === 'pending') open.push(earlier);
  }
  const isFull = (sender) =>
    open.filter((each) => each.senders.includes(sender)).length >= MAX_OPEN;
  if (senders.some(isFull)) throw new Refusal('tooManyOpenRequests', { params: { max: MAX_OPEN } });
}

/** Books a guest's parsed request and tells both sides. A repeat does nothing. */
export async function sendRequest({ ledger: { catalog }, website, source }, request, network) {
  const ownerId = catalog.owner.id;
  const senders = [request.email, network].map(fingerprint);
  const stay = await write(ownerId, async (ledger) => {
    if (await requestFor(ledger, request.key)) return null;
    await refuseIfTooMany(ledger, ownerId, senders);
    const id = requestIdOf(ownerId, request.key);
    const lapsesAt = minutesFromNow(LAPSE_HOURS * HOUR);
    await OpenRequest.create({ _id: id, ownerId, senders, lapsesAt });
    return placeRequest(ledger, website, request, { id, source });
  });
  if (!stay) return;
  sendMail(guestMail('pending', { catalog, website, stay }));
  sendMail(ownerMail({ catalog, stay }));
}

/** Whichever process deletes the open request tells the guest how it ended. */
async function closeRequest({ _id: id, ownerId }) {
  const mail = await write(ownerId, async (ledger) => {
    const { deletedCount } = await OpenRequest.deleteOne({ _id: id });
    if (deletedCount === 0) return null;
    const stay = await ledger.get('reservations', id);
    if (stay.status === 'pending') {
      await changeStatus(ledger, id, { status: 'cancelled' }, { by: { kind: 'system' } });
    }
    const outcome = { pending: 'lapsed', confirmed: 'confirmed', cancelled: 'cancelled' }[
      stay.status
    ];
    const website = await readWebsite(ledger);
    return outcome && guestMail(outcome, { catalog: ledger.catalog, website, stay });
  });
  if (mail?.to) await sendMail(mail);
}

async function closeFinishedRequests() {
  const requests = await OpenRequest.find().lean();
  if (requests.length === 0) return;
  const ids = requests.map(({ _id }) => _id);
  const pending = new Set(
    await Record.collection.distinct('_id', { _id: { $in: ids }, status: 'pending' }),
  );
  const finished = requests.filter(({ _id, lapsesAt }) => !pending.has(_id) || lapsesAt <= now());
  await Promise.all(finished.map(closeRequest));
}

/** Lapses old requests, and passes the owner's answers on, from whichever device they came. */
export const startRequestJob = () =>
  repeat(closeFinishedRequests, CHECK_EVERY_MS, 'Open booking requests could not be checked');
