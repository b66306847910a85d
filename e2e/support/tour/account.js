import { addPhoto } from '../../../server/test/support/photo.js';

/** The day of the tour. Every date below lies around it. */
export const TOUR_CLOCK = '2027-06-15T08:00:00Z';

// Names are as long as real ones get, so that the tour also shows what does not fit.
const LONG = {
  business: 'Ferienwohnungsvermietung Oberhuber-Kranzlmüller GmbH & Co. KG',
  property: 'Landhaus Sonnenuntergangsblick am Wolfgangsee',
  unit: 'Dachgeschosswohnung mit Panoramaterrasse',
  guest: { firstName: 'Maximiliane Theresia', lastName: 'Schwarzenberger-Đurđević' },
};

const touristTax = {
  periods: [
    { from: '05-01', to: '10-31', amount: '2.40' },
    { from: '11-01', to: '04-30', amount: '1.75' },
  ],
  freeUnderAge: 6,
};

async function addCatalog(server, host) {
  const spare = await host.addUnit({ name: 'Olive', type: 'room', basePrice: '80.50' });
  await host.addUnit({ name: 'Old Mill', type: 'house', active: false });
  for (const colour of ['steelblue', 'tan']) await addPhoto(server, host, host.unit, colour);
  const summer = { name: 'Hochsommerferienzeit', from: '2027-07-01', to: '2027-08-31' };
  const plan = await host.post('/rate-plans', {
    name: 'Standardtarif mit Stornierungsmöglichkeit',
    unitIds: [host.unit.id],
    pricePerNight: '1180.50',
    weekendPrice: 1250,
    cancelDaysBefore: 14,
    seasons: [{ ...summer, pricePerNight: 1450, minStay: 3 }],
  });
  const promotion = await host.post('/promotions', {
    name: 'Stammgästewiederkehrrabatt',
    type: 'percent',
    value: 7.5,
    code: 'WIEDERSEHEN2027',
    maxUses: 50,
  });
  const extra = await host.post('/extras', {
    name: 'Frühstückskorb mit Bauernhofspezialitäten',
    price: '14.50',
    chargeBy: 'perGuestNight',
    taxRate: 13,
  });
  await host.post('/extras', { name: 'Endreinigung', price: 45, taxRate: 25 });
  return { spare, plan, promotion, extra };
}

async function addStays(host, { spare, promotion, extra }) {
  const move = ({ id }, status) =>
    host.post(`/reservations/${id}/status`, { status, skipDocument: true });
  const inSpare = (checkIn, checkOut, more) =>
    host.book(checkIn, checkOut, { unitId: spare.id, ...more });

  const arriving = await host.book('2027-06-15', '2027-06-22', {
    children: 1,
    childAges: [13],
    promoCode: promotion.code,
    extras: [{ extraId: extra.id }],
    notes: 'Kommt spät, gegen 22 Uhr. Braucht ein Kinderbett.',
    leadGuest: { ...LONG.guest, email: 'm.schwarzenberger@example.com', phone: '+44 7700 900123' },
  });
  const payment = await host.post('/payments', {
    reservationId: arriving.id,
    amount: '2500.50',
    method: 'transfer',
  });
  const leaving = await host.book('2027-06-11', '2027-06-15');
  await move(leaving, 'checkedIn');
  const invoice = await host.post('/invoices', { reservationId: leaving.id });
  await move(await inSpare('2027-06-13', '2027-06-18'), 'checkedIn');
  await move(await inSpare('2027-06-19', '2027-06-21'), 'cancelled');
  await inSpare('2027-06-22', '2027-06-25', { status: 'pending' });
  const block = await host.post('/blocks', {
    unitId: host.unit.id,
    checkIn: '2027-06-23',
    checkOut: '2027-06-26',
    note: 'Renovierungsarbeiten',
  });
  return { arriving, payment, leaving, invoice, block };
}

/** A feed that sells nights twice, lists a run too long for one guest, and brings no price. */
async function addFeed(host, standIn, unit) {
  standIn.tell('book B1 booking 2027-06-24 2027-06-27');
  standIn.tell('book B2 booking 2027-09-01 2027-10-15');
  const url = standIn.feedUrl('booking');
  const channel = await host.post('/channels', { protocol: 'ical', url, unitId: unit.id });
  await host.post(`/channels/${channel.id}/sync`);
  const fromFeed = ({ channelId }) => channelId === channel.id;
  return {
    channel,
    overlapping: (await host.list('/reservations')).find(fromFeed),
    unsureBlock: (await host.list('/blocks')).find(fromFeed),
  };
}

/** A host in mid-season, with a record of every kind for the tour to open. */
export async function tourAccount(app, standIn, language) {
  const host = await app.newHost({
    owner: { businessName: LONG.business, accommodationTaxRate: 13, language },
    property: { name: LONG.property, touristTax },
    unit: { name: LONG.unit },
  });
  const catalog = await addCatalog(app.server, host);
  const website = await host.post('/website/publish', {
    subdomain: 'landhaus-sonnenuntergangsblick',
    intro: 'Ruhige Wohnungen, zwei Minuten vom See',
    about: 'Ein Bauernhaus von 1890 mit Obstgarten.\nDer Bus hält vor der Tür.',
    contact: 'ferienwohnungsvermietung@example.com\n+44 7700 900456',
    terms: 'Anzahlung 30 %. Keine Haustiere.',
    engineOn: true,
  });
  const stays = await addStays(host, catalog);
  return {
    server: app.server,
    host,
    website,
    ...catalog,
    ...stays,
    ...(await addFeed(host, standIn, catalog.spare)),
  };
}
