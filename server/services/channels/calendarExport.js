import { randomBytes } from 'node:crypto';

import { findById, Refusal } from '#engine';
import { exportedEvents } from '#engine/channels/closedNights.js';
import { rememberServed } from '#engine/channels/feedMemory.js';
import { merged } from '#engine/channels/ranges.js';
import { settings } from '../../config.js';
import { ChannelLink } from '../../models/ChannelLink.js';
import { write } from '../writePath.js';
import { writeCalendar } from './ical/writeCalendar.js';

const HOME_NETWORK =
  /^(localhost$|127\.|10\.|192\.168\.|169\.254\.|172\.(1[6-9]|2\d|3[01])\.|\[(::1|f[cde]))|^[^.:]+$|\.(local|lan|internal|localhost|home\.arpa)$/;

export const newExportToken = () => randomBytes(24).toString('hex');

export const exportUrlOf = ({ exportToken }) =>
  exportToken ? `${settings.publicUrl}/calendars/${exportToken}.ics` : undefined;

/** Whether a site on the internet can be expected to reach the export addresses. */
export const exportsAreReachable = () => !HOME_NETWORK.test(new URL(settings.publicUrl).hostname);

/**
 * The calendar behind an export address. What a site has read decides whether nights that it sends
 * back are an echo, so that is stored with it, unless it only asks whether the calendar is there.
 */
export async function serveCalendar(exportToken, { isRead }) {
  const link = await ChannelLink.findOne({ exportToken }).lean();
  if (!link) throw new Refusal('notFound');
  return write(link.ownerId, async (ledger) => {
    const channel = await ledger.get('channels', link._id);
    if (!channel) throw new Refusal('notFound');
    const events = await exportedEvents(ledger, channel);
    if (isRead) {
      rememberServed(ledger, channel.id, merged(events));
      ledger.put('channels', { ...channel, exportFetchedAt: ledger.now });
    }
    return writeCalendar(findById(ledger.catalog.units, channel.unitId).name, events);
  });
}
