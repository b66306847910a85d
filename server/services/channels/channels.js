import { Refusal, requireRecord } from '#engine';
import { parseChannel, passOnTerms, removeChannel } from '#engine/channels/channelRecords.js';
import { ChannelLink } from '../../models/ChannelLink.js';
import { fingerprint, seal } from '../sealing.js';
import { write } from '../writePath.js';
import { exportUrlOf, newExportToken } from './calendarExport.js';
import { callableUrl } from './http.js';
import { siteNamedIn } from './ical/readCalendar.js';
import { UNLEASED } from './leases.js';

const freshExport = (link, now) => ({
  exportUrl: exportUrlOf(link),
  exportSince: now,
  exportFetchedAt: null,
});

/** Checks an address, and gives the fields that the channel and its link keep of it. */
async function addressFields(ledger, channel, address) {
  const url = callableUrl(address);
  const isOwnExport = (other) => other.exportUrl === url.href && other.unitId === channel.unitId;
  if ([channel, ...(await ledger.find('channels'))].some(isOwnExport)) {
    throw new Refusal('addressIsOurs', { field: 'url' });
  }
  const source = fingerprint(`${url.href} ${channel.unitId ?? channel.hotelCode}`);
  const ownerId = ledger.catalog.owner.id;
  const twin = await ChannelLink.findOne({ ownerId, source, _id: { $ne: channel.id } }).lean();
  if (twin) {
    const { name } = await ledger.get('channels', twin._id);
    throw new Refusal('alreadyConnected', { field: 'url', params: { name } });
  }
  return { host: url.hostname, sealed: { url: seal(url.href), source } };
}

/** Connects or edits a channel. Its address and password are sealed, and never returned. */
export const saveChannel = (ownerId, input) =>
  write(ownerId, async (ledger) => {
    const { saved, channel, url, password } = await parseChannel(ledger, input);
    const { host = saved?.host ?? null, sealed } = url
      ? await addressFields(ledger, channel, url)
      : {};
    const link = {
      ...(!saved && { ownerId, polledAt: new Date() }),
      ...(!saved && channel.protocol === 'ical' && { exportToken: newExportToken() }),
      ...sealed,
      ...(password && { password: seal(password) }),
      // A poll that is under way asked with the old settings, and a new server has heard nothing yet.
      ...UNLEASED,
      sentAvailability: null,
      ...(url && { availabilityForm: null }),
    };
    await ChannelLink.updateOne({ _id: channel.id }, link, { upsert: true });
    if (saved) await passOnTerms(ledger, saved, channel);
    return ledger.put('channels', {
      ...channel,
      host,
      name: channel.name || siteNamedIn(host ?? '') || host || 'iCal',
      ...(link.exportToken && freshExport(link, ledger.now)),
    });
  });

export const deleteChannel = (ownerId, id) =>
  write(ownerId, async (ledger) => {
    await removeChannel(ledger, id);
    await ChannelLink.deleteOne({ _id: id, ownerId });
  });

/** Gives a calendar channel a new export address. The old one stops working. */
export const replaceExport = (ownerId, id) =>
  write(ownerId, async (ledger) => {
    const channel = await requireRecord(ledger, 'channels', id);
    if (channel.protocol !== 'ical') throw new Refusal('notFound');
    const link = { exportToken: newExportToken() };
    await ChannelLink.updateOne({ _id: id, ownerId }, { ...link, ...UNLEASED });
    return ledger.put('channels', { ...channel, ...freshExport(link, ledger.now) });
  });
