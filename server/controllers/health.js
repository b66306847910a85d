import mongoose from 'mongoose';

import { Refusal } from '#engine';

export function getHealth(req, res) {
  if (mongoose.connection.readyState !== mongoose.STATES.connected) throw new Refusal('serverBusy');
  res.json({ status: 'ready' });
}
