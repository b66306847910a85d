import { parse } from '#engine';
import { searchAvailability } from '../services/availability.js';
import { moveReservation, readHistory, rebookReservation } from '../services/records.js';
import { idOf, listQuery } from './records.js';

export async function postStatus(req, res) {
  res.json(await moveReservation(req.caller, idOf(req), req.body));
}

export async function postRebook(req, res) {
  res.json(await rebookReservation(req.caller, idOf(req), req.body));
}

export async function getHistory(req, res) {
  res.json(await readHistory(req.account, idOf(req), parse(listQuery, req.query)));
}

export async function getAvailability(req, res) {
  const { childAges, ...query } = req.query;
  const ages = childAges ? String(childAges).split(',') : [];
  res.json(await searchAvailability(req.caller, { ...query, childAges: ages }));
}
