// The chapters in which the host of season.soak.js sets up shop. Each takes the walk's context.

export async function signUp({ t, host }) {
  await host.look('sign-in');
  await host.press('auth:signUp.title');
  await host.fill({ 'auth:email': 'maria@example.com', 'auth:password': 'correct horse battery' });
  await host.look('sign-up');
  await host.press('auth:signUp.action');

  await host.fill({
    'settings:business.name': 'Ferienwohnungen Maria Obermüller',
    'settings:business.taxId': 'ATU12345678',
    'settings:business.address': 'Seestraße 12, 5700 Zell am See',
    'onboarding:prefix': 'FO',
  });
  await host.look('business');
  await host.press('continue');
  await host.fill({ 'catalog:property.name': 'Haus Seeblick' });
  await host.look('first-property');
  await host.press('continue');
  await describeUnit({ t, host }, 'Seewohnung', '100');
  await host.look('first-unit');
  await host.press('onboarding:finish');
  await host.see(t('today:empty'));
  await host.look('today-empty');
}

async function describeUnit({ t, host }, name, basePrice) {
  await host.fill({ 'catalog:unit.name': name, 'catalog:unit.basePrice': basePrice });
  const label = t('catalog:unit.maxGuests');
  await host.press('more', { label });
  await host.press('more', { label });
}

async function setTouristTax({ t, host }, values) {
  await host.open(t('catalog:touristTax.title'));
  await host.press('catalog:touristTax.addPeriod');
  await host.fill(values);
  await host.look('tourist-tax');
  await host.leaveBy('save');
}

export async function setUpProperties(walk) {
  const { t, typed, host } = walk;
  await host.tab('Properties');
  await host.open('Haus Seeblick');
  await setTouristTax(walk, {
    'catalog:touristTax.amount': typed('2.50'),
    'catalog:touristTax.freeUnder': '6',
    'catalog:touristTax.reducedUnder': '15',
    'catalog:touristTax.reducedShare': '50',
  });
  await host.leaveBy('back');

  await host.press('catalog:property.add');
  await host.fill({
    'catalog:property.name': 'Almhütte Sonnleitn',
    'catalog:property.address': 'Sonnleitn 3, 5710 Kaprun',
  });
  await host.leaveBy('save');
  await host.press('catalog:unit.add');
  await describeUnit(walk, 'Dachstudio', '75');
  await host.leaveBy('save');
  await setTouristTax(walk, { 'catalog:touristTax.amount': typed('1.80') });
  await host.look('property');
  await host.leaveBy('back');
  await host.see(t('catalog:plan.title'));
  await host.look('properties');
}

async function addPlan({ t, host }, { name, unit, prices, summerPrice }) {
  await host.press('catalog:plan.add');
  await host.fill({ 'catalog:name': name, ...prices });
  await host.open(new RegExp(`^${t('catalog:unit.title')}`));
  await host.tick(unit);
  await host.press('done');
  await host.sheetGone();
  await host.press('catalog:season.add');
  await host.fill({
    'catalog:season.name': 'Sommer',
    'catalog:season.from': '2027-06-28',
    'catalog:season.to': '2027-08-31',
    'catalog:plan.price': summerPrice,
  });
  await host.look('season');
  await host.press('done');
  await host.sheetGone();
  await host.look('plan');
  await host.leaveBy('save');
}

export async function setPrices(walk) {
  const { t, typed, host } = walk;
  await host.tab('Settings');
  await host.open(t('settings:tax.title'));
  await host.fill({ 'settings:tax.nights': '10' });
  await host.toggle('settings:tax.included');
  await host.look('tax-rates');
  await host.leaveBy('save');

  await host.tab('Properties');
  await host.open(t('catalog:plan.title'));
  await addPlan(walk, {
    name: 'See',
    unit: 'Seewohnung',
    prices: { 'catalog:plan.price': '110', 'catalog:plan.weekendPrice': '130' },
    summerPrice: '150',
  });
  await addPlan(walk, {
    name: 'Alm',
    unit: 'Dachstudio',
    prices: { 'catalog:plan.price': typed('80.50') },
    summerPrice: '95',
  });
  await host.look('plans');
  await host.leaveBy('back');

  await host.open(t('catalog:extra.title'));
  await host.press('catalog:extra.add');
  await host.fill({
    'catalog:name': 'Endreinigung',
    'catalog:extra.price': '60',
    'catalog:extra.taxRate': '10',
  });
  await host.look('extra');
  await host.leaveBy('save');
  await host.leaveBy('back');
}

export async function connectFeed({ t, host, site }) {
  site.tell('book HMEARLY001 airbnb 2027-06-10 2027-06-13');
  await host.open(t('catalog:channelsHint'));
  await host.see(t('channels:empty'));
  await host.look('channels-empty');
  await host.press('channels:connect');
  await host.see(t('channels:protocolHint.ical'));
  await host.look('channel-kind');
  await host.open(t('channels:protocol.ical'));
  await host.select('channels:form.unit', 'Seewohnung');
  await host.fill({
    'channels:form.url.ical': site.feedUrl('airbnb'),
    'channels:form.commission': '15',
  });
  await host.toggle('channels:form.collectsTouristTax');
  await host.look('channel-form');
  await host.press('channels:form.connect');
  await host.see(t('channels:export.title', { name: 'Airbnb' }));
  await host.look('channel');
  await host.leaveBy('back');
  await host.look('channels');
  await host.leaveBy('back');
}
