import { all, buildXml, parseXml, textAt } from '../../server/services/channels/alpinebits/xml.js';

const LIST = (HotelReservation) => ({ Success: '', ReservationsList: { HotelReservation } });

function details({
  room,
  checkIn,
  checkOut,
  adults = 2,
  childAges = [],
  total,
  commissionPercent,
  guest,
  site,
}) {
  const RoomStay = {
    RoomTypes: { RoomType: { '@RoomTypeCode': room } },
    ...(commissionPercent && {
      RatePlans: { RatePlan: { Commission: { '@Percent': commissionPercent } } },
    }),
    GuestCounts: {
      GuestCount: [{ '@Count': adults }, ...childAges.map((age) => ({ '@Count': 1, '@Age': age }))],
    },
    TimeSpan: { '@Start': checkIn, '@End': checkOut },
    ...(total && { Total: { '@AmountAfterTax': total, '@CurrencyCode': 'EUR' } }),
  };
  const Customer = guest && {
    PersonName: { GivenName: guest.firstName, Surname: guest.lastName },
    ...(guest.phone && { Telephone: { '@PhoneNumber': guest.phone } }),
    ...(guest.email && { Email: guest.email }),
  };
  return {
    RoomStays: { RoomStay },
    ...(guest && {
      ResGuests: { ResGuest: { Profiles: { ProfileInfo: { Profile: { Customer } } } } },
    }),
    ResGlobalInfo: {
      ...(site && {
        HotelReservationIDs: { HotelReservationID: { '@ResID_Type': 13, '@ResID_Source': site } },
      }),
      BasicPropertyInfo: '',
    },
  };
}

const typeOf = ({ status }) => (status === 'Cancelled' ? '15' : '14');

const reservationOf = (message) => ({
  '@CreateDateTime': message.createdAt,
  '@LastModifyDateTime': message.at,
  '@ResStatus': message.status,
  UniqueID: { '@Type': typeOf(message), '@ID': message.ref },
  ...(message.status !== 'Cancelled' && details(message)),
});

/** The server side of AlpineBits. It agrees to all that is offered, and repeats what is unacknowledged. */
export function alpineBitsHotel() {
  const hotel = { waiting: [], acknowledged: [], availability: null };
  let delivered = [];

  const ANSWERS = {
    'OTA_Ping:Handshaking'(request) {
      const offer = textAt(request, 'EchoData');
      const Warning = { '@Type': '11', '@Status': 'ALPINEBITS_HANDSHAKE', '#text': offer };
      return buildXml('OTA_PingRS', '8.000', {
        Success: '',
        Warnings: { Warning },
        EchoData: offer,
      });
    },
    'OTA_Read:GuestRequests'() {
      delivered = [...hotel.waiting];
      return buildXml('OTA_ResRetrieveRS', '7.000', LIST(delivered.map(reservationOf)));
    },
    'OTA_NotifReport:GuestRequests'(request) {
      const path = 'NotifDetails/HotelNotifReport/HotelReservations/HotelReservation/UniqueID';
      const ids = all(request, path).map((id) => ({ type: Number(id['@Type']), id: id['@ID'] }));
      const isNamed = (message) =>
        ids.some(({ type, id }) => id === message.ref && String(type) === typeOf(message));
      hotel.acknowledged.push(...ids);
      hotel.waiting = hotel.waiting.filter(
        (message) => !(delivered.includes(message) && isNamed(message)),
      );
      return buildXml('OTA_NotifReportRS', '1.000', { Success: '' });
    },
    'OTA_HotelInvCountNotif:FreeRooms'(request) {
      hotel.availability = all(request, 'Inventories/Inventory').map((inventory) => {
        const [dates] = inventory.StatusApplicationControl;
        return {
          room: dates['@InvTypeCode'],
          from: dates['@Start'],
          to: dates['@End'],
          free: Boolean(inventory.InvCounts),
        };
      });
      return buildXml('OTA_HotelInvCountNotifRS', '4', { Success: '' });
    },
  };

  hotel.answer = (action, xml) =>
    ANSWERS[action]?.(parseXml(xml).root) ?? 'ERROR:unknown or missing action';
  return hotel;
}
