import { z } from 'zod';

import { date, flag, id, optional, optionalText, problem, rate, text } from '../schemas/fields.js';
import { withStayLength } from '../schemas/stays.js';

export const CHANNEL_KINDS = ['channelManager', 'bookingEngine'];

export const protocolSchema = z.object({ protocol: z.enum(['ical', 'alpinebits']) });

const WEB_ADDRESS = /^(https?|webcals?):\/\/[^\s/?#]+\S*$/i;

/** Takes an address as it is pasted: wrapped by a mail program, in brackets, or without `https://`. */
const address = text(2000)
  .overwrite((pasted) => {
    const bare = pasted
      .replace(/[\n\t\u200b]/g, '')
      .replace(/^[<"'“„]+|[>"'”“]+$/g, '')
      .replaceAll('&amp;', '&');
    return /^[\w-]+(\.[\w-]+)+(:\d+)?\//.test(bare) ? `https://${bare}` : bare;
  })
  .refine((url) => WEB_ADDRESS.test(url), problem('notAnAddress'));

/** AlpineBits allows eight characters. */
const roomCode = text(8);

const sharedFields = {
  kind: optional(z.enum(CHANNEL_KINDS), 'channelManager'),
  name: optionalText(60),
  commissionPercent: optional(rate),
  collectsTouristTax: flag(false),
};

/** Without a `url`, the unit is only exported. */
export const calendarChannelSchema = z.object({
  ...sharedFields,
  unitId: id,
  url: optional(address),
});

const hasEachUnitOnce = (codes) => new Set(Object.values(codes)).size === Object.keys(codes).length;

const loginFields = {
  ...sharedFields,
  username: text(200),
  hotelCode: text(16),
  unitCodes: z
    .record(z.string(), id)
    .refine((codes) => Object.keys(codes).length > 0, problem('roomCodeNeeded'))
    .refine(
      (codes) => Object.keys(codes).every((code) => roomCode.safeParse(code).data === code),
      problem('notARoomCode'),
    )
    .refine(hasEachUnitOnce, problem('unitHasTwoCodes')),
};

const password = z.string().min(1).max(500);

/** The address and password never come back from the server, so an edit may leave them out. */
export const alpineBitsChannelSchema = (isNew) =>
  z.object({
    ...loginFields,
    url: isNew ? address : optional(address),
    password: isNew ? password : optional(password),
  });

export const guestNightsSchema = withStayLength(z.object({ checkIn: date, checkOut: date }));

function checkRooms(rooms, context) {
  const refuse = (index, code) =>
    context.addIssue({ code: 'custom', path: [index, 'code'], ...problem(code) });
  if (!rooms.some(({ code }) => code)) refuse(0, 'roomCodeNeeded');
  for (const [index, { code }] of rooms.entries()) {
    if (code && rooms.findIndex((room) => room.code === code) < index)
      refuse(index, 'roomCodeTwice');
  }
}

const roomsSchema = z
  .array(z.object({ unitId: id, code: optional(roomCode) }))
  .superRefine(checkRooms);

/** A form has one room code for each unit, and yields them as `unitCodes`. */
export const channelFormSchema = (protocol, isNew) =>
  protocol === 'ical'
    ? calendarChannelSchema
    : alpineBitsChannelSchema(isNew)
        .omit({ unitCodes: true })
        .extend({ rooms: roomsSchema })
        .transform(({ rooms, ...channel }) => ({
          ...channel,
          unitCodes: Object.fromEntries(
            rooms.filter(({ code }) => code).map(({ code, unitId }) => [code, unitId]),
          ),
        }));
