import { once } from 'node:events';
import http from 'node:http';
import { buffer } from 'node:stream/consumers';

import { merged } from '#engine/channels/ranges.js';
import { alpineBitsHotel } from './alpineBits.js';
import { airbnbCalendar, bookingComCalendar } from './calendars.js';

const LOGIN = { username: 'stand-in', password: 'stand-in password', hotelCode: 'BURA1' };
const AUTHORIZATION = `Basic ${btoa(`${LOGIN.username}:${LOGIN.password}`)}`;
const USAGE = `Messages:
  book REF ROOM CHECK-IN CHECK-OUT [TOTAL]
  move REF CHECK-IN CHECK-OUT
  cancel REF
`;

/**
 * A channel on loopback, for tests and the demo. Each booking has a `room`. For AlpineBits that is a
 * room code; a room that starts with `airbnb` or `booking` is instead the feed at `feedUrl(room)`.
 *
 * `overrides` maps a path or an AlpineBits action to `{status, body, headers}`, or to a function of
 * the response, which is sent instead. `requests` lists what was asked.
 */
export async function startStandIn({ port = 0 } = {}) {
  const bookings = new Map();
  const hotel = alpineBitsHotel();
  const overrides = new Map();
  const requests = [];
  const isFeed = (room) => /^(airbnb|booking)/.test(room);

  function announce(booking, status) {
    const at = new Date().toISOString();
    const dated = { createdAt: at, ...booking };
    if (status === 'Cancelled') bookings.delete(booking.ref);
    else bookings.set(booking.ref, dated);
    if (!isFeed(booking.room)) hotel.waiting.push({ ...dated, at, status });
  }

  const book = (booking) => announce(booking, 'Reserved');
  const MESSAGES = {
    book: (ref, room, checkIn, checkOut, total) => book({ ref, room, checkIn, checkOut, total }),
    move: (ref, checkIn, checkOut) =>
      announce({ ...bookings.get(ref), ref, checkIn, checkOut }, 'Modify'),
    cancel: (ref) => announce({ ...bookings.get(ref), ref }, 'Cancelled'),
  };

  /** Takes a message such as 'cancel X1', and says whether it was understood. */
  function tell(message) {
    const [verb, ...words] = message.trim().split(/\s+/);
    const isKnown = verb === 'move' ? bookings.has(words[0]) : Object.hasOwn(MESSAGES, verb);
    if (!isKnown || words.length < { book: 4, move: 3, cancel: 1 }[verb]) return false;
    MESSAGES[verb](...words);
    return true;
  }

  function feed(room) {
    const own = [...bookings.values()].filter((booking) => booking.room === room);
    return room.startsWith('booking') ? bookingComCalendar(merged(own)) : airbnbCalendar(own);
  }

  async function parts({ headers }, body) {
    const form = await new Response(body, {
      headers: { 'content-type': headers['content-type'] },
    }).formData();
    return { action: form.get('action'), xml: form.get('request') };
  }

  function answer({ path, action, xml, headers }, body) {
    const room = /^\/feeds\/(.+)\.ics$/.exec(path)?.[1];
    if (room) return headers['user-agent'] ? { body: feed(room) } : { status: 403 };
    if (path === '/messages')
      return tell(String(body)) ? { body: 'Done\n' } : { status: 400, body: USAGE };
    if (!action) return { status: 404 };
    if (headers.authorization !== AUTHORIZATION)
      return { status: 401, body: 'ERROR:invalid or missing username/password' };
    return { body: hotel.answer(action, xml) };
  }

  async function serve(req, res) {
    const sent = await buffer(req);
    const path = req.url.split('?')[0];
    const request = {
      path,
      headers: req.headers,
      ...(path === '/alpinebits' && (await parts(req, sent))),
    };
    requests.push(request);
    const reply = overrides.get(request.action ?? path) ?? answer(request, sent);
    if (typeof reply === 'function') return reply(res);
    res.writeHead(reply.status ?? 200, reply.headers).end(reply.body);
  }

  const server = http.createServer((req, res) => serve(req, res).catch(() => res.destroy()));
  await once(server.listen(port, '127.0.0.1'), 'listening');
  const url = `http://127.0.0.1:${server.address().port}`;
  return {
    url,
    hotel,
    overrides,
    requests,
    book,
    tell,
    feedUrl: (room) => `${url}/feeds/${room}.ics`,
    /** The fields of a channel that talks AlpineBits to this server, less its `unitCodes`. */
    login: { protocol: 'alpinebits', url: `${url}/alpinebits`, ...LOGIN },
    async stop() {
      server.closeAllConnections();
      await once(server.close(), 'close');
    },
  };
}
