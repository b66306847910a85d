const TIME_ZONE = 'Europe/Zagreb';

export const owner = {
  businessName: 'Lavanda Stays',
  taxId: 'HR00000000001',
  addressText: 'Ulica Lavande 12, 52210 Rovinj',
  country: 'HR',
  currency: 'EUR',
  timezone: TIME_ZONE,
  accommodationTaxRate: 13,
  pricesIncludeTax: true,
  invoicePrefix: 'LS',
  invoiceFooter: 'An invented business. Thank you for staying with us.',
};

export const website = {
  subdomain: 'lavanda',
  intro: 'Six quiet places to stay, by the sea in Rovinj and among the olives of Bale.',
  about: 'We are an invented family, and have let our rooms and houses for twenty summers.',
  contact: 'demo@example.com',
  terms: 'You pay on arrival, in cash or by card.',
  engineOn: true,
};

const touristTax = {
  periods: [
    { from: '04-01', to: '09-30', amount: '1.60' },
    { from: '10-01', to: '03-31', amount: '1.10' },
  ],
  freeUnderAge: 12,
  reducedUnderAge: 18,
  reducedPercent: 50,
};

const PROPERTIES = [
  {
    name: 'Villa Lavanda',
    addressText: 'Ulica Lavande 12, Rovinj',
    units: [
      { name: 'Sea View', type: 'apartment', maxGuests: 4, basePrice: 95 },
      { name: 'Garden Studio', type: 'apartment', maxGuests: 2, basePrice: 65 },
      { name: 'Attic Room', type: 'room', maxGuests: 2, basePrice: 50 },
      { name: 'Terrace', type: 'apartment', maxGuests: 5, basePrice: 110 },
    ],
  },
  {
    name: 'Olive Farm',
    addressText: 'Stancija Maslina 3, Bale',
    units: [
      { name: 'Stone House', type: 'house', maxGuests: 6, basePrice: 160 },
      { name: 'Old Mill', type: 'house', maxGuests: 4, basePrice: 120 },
    ],
  },
];

const EXTRAS = [
  { name: 'Final cleaning', price: 35, chargeBy: 'perStay', taxRate: 25 },
  { name: 'Breakfast', price: 9, chargeBy: 'perGuestNight', taxRate: 13 },
  { name: 'Dog', price: 8, chargeBy: 'perNight', taxRate: 25 },
  { name: 'Olive oil tasting', price: 18, chargeBy: 'perGuest', taxRate: 25 },
];

const PROMOTIONS = [
  { name: 'A week or more', type: 'percent', value: 10, minNights: 7 },
  { name: 'Returning guest', type: 'fixed', value: 25, code: 'AGAIN', maxUses: 50 },
];

function ratePlanFor({ id, name, basePrice }, year) {
  const prices = (factor) => ({
    pricePerNight: Math.round(basePrice * factor),
    weekendPrice: Math.round(basePrice * factor * 1.15),
  });
  const seasons = [year, year + 1].flatMap((each) => [
    { name: `Summer ${each}`, from: `${each}-06-01`, to: `${each}-09-15`, ...prices(1.4) },
    { name: `August ${each}`, from: `${each}-08-01`, to: `${each}-08-25`, ...prices(1.7) },
  ]);
  return { name, unitIds: [id], ...prices(1), minStay: 2, cancelDaysBefore: 14, seasons };
}

export async function createCatalog(post, today) {
  await post('owner', owner);
  const units = [];
  for (const { units: itsUnits, ...fields } of PROPERTIES) {
    const property = await post('properties', { ...fields, timezone: TIME_ZONE, touristTax });
    for (const unit of itsUnits)
      units.push(await post('units', { ...unit, propertyId: property.id }));
  }
  for (const unit of units) await post('rate-plans', ratePlanFor(unit, Number(today.slice(0, 4))));
  for (const promotion of PROMOTIONS) await post('promotions', promotion);
  const extras = [];
  for (const extra of EXTRAS) extras.push(await post('extras', extra));
  return { units, extras };
}
