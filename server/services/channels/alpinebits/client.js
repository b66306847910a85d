import { z } from 'zod';

import { Refusal } from '#engine';
import { callChannel, requireOk } from '../http.js';
import { readBookings, withoutCardNumbers } from './readBookings.js';
import {
  acknowledgeRequest,
  availabilityRequest,
  CAN,
  handshakeRequest,
  readRequest,
  VERSION,
} from './requests.js';
import { all, parseXml } from './xml.js';

const actionSchema = z.object({ action: z.string(), supports: z.array(z.string()).nullish() });
const agreementSchema = z.object({
  versions: z
    .array(z.object({ version: z.string(), actions: z.array(actionSchema).nullish() }))
    .nullish(),
});

/** The actions and options that a handshake's answer agrees to for our version. */
function agreedIn(answer) {
  const notice = all(answer, 'Warnings/Warning').find(
    (each) => each['@Status'] === 'ALPINEBITS_HANDSHAKE',
  );
  try {
    const { versions } = agreementSchema.parse(JSON.parse(notice['#text']));
    const actions = versions?.find(({ version }) => version === VERSION)?.actions ?? [];
    return actions.flatMap(({ action, supports }) => [action, ...(supports ?? [])]);
  } catch {
    // Bookings are worth asking for even then; availability is not sent on a guess.
    return [CAN.read];
  }
}

/** Talks to one AlpineBits server. Every fault is a `Refusal` that holds nothing secret. */
export function alpineBitsClient({ username, hotelCode }, { url, password }) {
  function channelSaid(said) {
    const text = withoutCardNumbers(said.replaceAll(password, '…')).trim().slice(0, 200);
    return new Refusal('channelSaid', { params: { text } });
  }

  async function exchange({ action, xml, answer }) {
    const data = new FormData();
    data.set('action', action);
    data.set('request', xml);
    const { status, body } = await callChannel(url, {
      method: 'POST',
      data,
      auth: { username, password },
      headers: {
        'X-AlpineBits-ClientProtocolVersion': VERSION,
        'X-AlpineBits-ClientID': 'rentals',
      },
    });
    const errorLine = /^\s*ERROR:([^\n<]*)/.exec(body);
    if (errorLine) throw channelSaid(errorLine[1]);
    requireOk(status);
    const { name, root } = parseXml(body);
    const errors = all(root, 'Errors/Error').map((error) => error['#text'] || error['@Code']);
    if (errors.length > 0) throw channelSaid(errors.join('; '));
    if (name !== answer || !root.Success) throw new Refusal('notAlpineBits');
    return root;
  }

  return {
    /** Gives the form in which the channel takes availability, or null if it takes none. */
    async shakeHands() {
      const agreed = agreedIn(await exchange(handshakeRequest()));
      const can = (ability) => agreed.includes(CAN[ability]);
      if (!can('read')) throw new Refusal('versionRefused', { params: { version: VERSION } });
      return (can('freeRooms') && can('categories') && ['completeSet', 'deltas'].find(can)) || null;
    },
    read: async () => readBookings(await exchange(readRequest(hotelCode))),
    acknowledge: (messages) => exchange(acknowledgeRequest(messages)),
    sendAvailability: (runs, form) => exchange(availabilityRequest(hotelCode, runs, form)),
  };
}
