import { addDays } from '#engine';
import { buildXml } from './xml.js';

export const VERSION = '2024-10';

export const CAN = {
  read: 'action_OTA_Read',
  freeRooms: 'action_OTA_HotelInvCountNotif',
  categories: 'OTA_HotelInvCountNotif_accept_categories',
  completeSet: 'OTA_HotelInvCountNotif_accept_complete_set',
  deltas: 'OTA_HotelInvCountNotif_accept_deltas',
};

const OFFER = {
  versions: [
    {
      version: VERSION,
      actions: [
        { action: 'action_OTA_Ping' },
        { action: CAN.read },
        { action: CAN.freeRooms, supports: [CAN.categories, CAN.completeSet, CAN.deltas] },
      ],
    },
  ],
};

// Each request is its `action`, its `xml`, and the root element that its `answer` must have.

export const handshakeRequest = () => ({
  action: 'OTA_Ping:Handshaking',
  answer: 'OTA_PingRS',
  xml: buildXml('OTA_PingRQ', '8.000', { EchoData: JSON.stringify(OFFER) }),
});

export const readRequest = (hotelCode) => ({
  action: 'OTA_Read:GuestRequests',
  answer: 'OTA_ResRetrieveRS',
  xml: buildXml('OTA_ReadRQ', '1.001', {
    ReadRequests: { HotelReadRequest: { '@HotelCode': hotelCode } },
  }),
});

export function acknowledgeRequest(messages) {
  const ids = new Map(
    messages.map(({ type, ref }) => [`${type} ${ref}`, { '@Type': type, '@ID': ref }]),
  );
  const HotelReservation = [...ids.values()].map((UniqueID) => ({ UniqueID }));
  return {
    action: 'OTA_NotifReport:GuestRequests',
    answer: 'OTA_NotifReportRS',
    xml: buildXml('OTA_NotifReportRQ', '1.000', {
      Success: '',
      NotifDetails: { HotelNotifReport: { HotelReservations: { HotelReservation } } },
    }),
  };
}

const BOOKABLE = { InvCount: { '@CountType': '2', '@Count': '1' } };

/** Both forms name every night; only a complete set also tells the channel to forget the others. */
export const availabilityRequest = (hotelCode, runs, form) => ({
  action: 'OTA_HotelInvCountNotif:FreeRooms',
  answer: 'OTA_HotelInvCountNotifRS',
  xml: buildXml('OTA_HotelInvCountNotifRQ', '4', {
    ...(form === 'completeSet' && {
      UniqueID: { '@Type': '16', '@ID': '1', '@Instance': 'CompleteSet' },
    }),
    Inventories: {
      '@HotelCode': hotelCode,
      Inventory: runs.map(({ code, free, checkIn, checkOut }) => ({
        StatusApplicationControl: {
          '@Start': checkIn,
          '@End': addDays(checkOut, -1),
          '@InvTypeCode': code,
        },
        ...(free && { InvCounts: BOOKABLE }),
      })),
    },
  }),
});
