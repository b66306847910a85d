import { blockToStay, settleBlock, stayToBlock } from '#engine/channels/convert.js';
import { exportsAreReachable, serveCalendar } from '../services/channels/calendarExport.js';
import { deleteChannel, replaceExport, saveChannel } from '../services/channels/channels.js';
import { syncChannel } from '../services/channels/poll.js';
import { mailIsSetUp } from '../services/mail.js';
import { write } from '../services/writePath.js';
import { idOf } from './records.js';

export async function postChannel(req, res) {
  res.json(await saveChannel(req.ownerId, req.body));
}

export async function removeChannel(req, res) {
  await deleteChannel(req.ownerId, idOf(req));
  res.status(204).end();
}

export async function postSync(req, res) {
  res.json(await syncChannel(req.ownerId, idOf(req)));
}

export async function postExportAddress(req, res) {
  res.json(await replaceExport(req.ownerId, idOf(req)));
}

export function getSyncSetup(req, res) {
  res.json({ exportsReachable: exportsAreReachable(), mailSetUp: mailIsSetUp() });
}

const correcting = (operation) => async (req, res) => {
  res.json(await write(req.ownerId, (ledger) => operation(ledger, idOf(req), req.body)));
};

export const postBlockAsStay = correcting(blockToStay);
export const postBlockSettled = correcting(settleBlock);
export const postStayAsBlock = correcting(stayToBlock);

export async function getCalendar(req, res) {
  const calendar = await serveCalendar(req.params.token, { isRead: req.method === 'GET' });
  res.set('Cache-Control', 'no-store').type('text/calendar').send(calendar);
}
