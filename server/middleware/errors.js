import mongoose from 'mongoose';

import { Refusal } from '#engine';
import { logger } from '../logger.js';

const { MongoNetworkError, MongoServerSelectionError } = mongoose.mongo;
const TRANSACTION_TOO_SLOW = 290;

const isOutage = (error) =>
  error instanceof MongoNetworkError ||
  error instanceof MongoServerSelectionError ||
  error.code === TRANSACTION_TOO_SLOW ||
  // A member that is recovering or no longer the primary says so with this field.
  Boolean(error.topologyVersion) ||
  error.errorLabels?.length > 0;

export function asRefusal(error, req) {
  if (error instanceof Refusal) return error;
  if (error.type === 'entity.too.large') {
    return new Refusal('bodyTooLarge', { params: { limit: `${error.limit / 2 ** 20} MB` } });
  }
  if (error.type === 'entity.parse.failed') return new Refusal('notJson');
  if (error.status >= 400 && error.status < 500) return new Refusal('unreadableRequest');
  // The route's pattern stands in for the address, which may hold a secret.
  logger.error({ err: error, method: req.method, route: req.route?.path }, 'A request failed');
  return new Refusal(isOutage(error) ? 'serverBusy' : 'serverFault');
}

export function refuseUnknownRoute() {
  throw new Refusal('notFound');
}

export function answerError(error, req, res, next) {
  if (res.headersSent) return next(error);
  const refusal = asRefusal(error, req);
  res.status(refusal.status).json({ error: refusal });
}
