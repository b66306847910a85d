import { z } from 'zod';

import { parse } from '#engine';
import { id, optional, text } from '#engine/schemas/fields.js';
import { deleteRecord, listRecords, readRecord, writeRecord } from '../services/records.js';

export const listQuery = z.object({
  after: optional(text()),
  unitId: id.optional(),
  reservationId: id.optional(),
});

/** Ids are stored in lower case, and some UUID libraries write them in capitals. */
export const idOf = (req) => req.params.id.toLowerCase();

export const getList = (type) => async (req, res) => {
  res.json(await listRecords(req.ownerId, type, parse(listQuery, req.query)));
};

export const getRecord = (type) => async (req, res) => {
  res.json(await readRecord(req.account, type, idOf(req)));
};

export const postRecord = (type) => async (req, res) => {
  res.json(await writeRecord(req.caller, type, req.body));
};

export const removeRecord = (type) => async (req, res) => {
  await deleteRecord(req.caller, type, idOf(req));
  res.status(204).end();
};

export async function getOwner(req, res) {
  res.json(await readRecord(req.account, 'owner', req.ownerId));
}
