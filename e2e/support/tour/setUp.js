import { TOTP } from 'otpauth';

import { TOUR_CLOCK } from './account.js';

const AN_HOUR_ON = new Date(Date.parse(TOUR_CLOCK) + 3_600_000).toISOString();

export async function tourCatalog(guide, { host, plan, promotion, extra }) {
  const { visit, stop, sheet, press, fill } = guide;
  const { property, unit } = host;

  await visit('properties', '/properties', 'catalog:selling');
  await visit('property', `/properties/${property.id}`, 'catalog:property.checkIn');
  await visit('property form', `/property-form/${property.id}`, 'catalog:property.zoneHint');
  await visit('tourist tax', `/properties/${property.id}/tourist-tax`, 'catalog:touristTax.amount');
  await visit('unit', `/unit/${unit.id}`, 'catalog:unit.basePriceHint');
  await sheet('photo menu', 'catalog:photos.number');
  await sheet('delete question', 'common:delete');
  await visit('rate plans', '/rate-plans', 'catalog:plan.title');
  await visit('rate plan', `/rate-plan/${plan.id}`, 'catalog:season.hint');
  await sheet('unit picker', 'catalog:unit.title');
  await sheet('season', 'catalog:season.add');
  await visit('promotions', '/promotions', 'catalog:promotion.title');
  await visit('promotion', `/promotion/${promotion.id}`, 'catalog:promotion.codeHint');
  await visit('deleted record', '/extra/deleted', 'common:goneHint');
  await visit('extra', `/extra/${extra.id}`, 'catalog:extra.chargeBy');
  await fill('catalog:extra.price', '15');
  await sheet('discard question', 'common:back');
  await press('common:save');
  await stop('toast', 'common:saved');
  await visit('extras', '/extras', 'catalog:extra.title');
  await visit('website', '/website', 'website:copyLink');
}

export async function tourSettings({ page, visit, stop, sheet, press, fill }, { host, server }) {
  await visit('settings', '/settings', 'settings:invoices');
  await sheet('sign-out question', 'sync:signOut.button');
  await visit('business', '/settings/business', 'settings:business.nameHint');
  await visit('tax rates', '/settings/tax', 'settings:tax.others');
  await visit('invoice settings', '/invoice-settings', 'invoices:settings.footerHint');
  await visit('password change', '/security/password', 'auth:passwordChange.intro');

  await visit('two-step', '/security/two-step', 'auth:twoStep.intro');
  await fill('auth:password', host.password);
  await press('common:continue');
  await stop('authenticator', 'auth:twoStep.scan');
  const key = await page.getByText(/^([A-Z2-7]{4} ?){8}$/).textContent();
  // A code holds for half a minute, so it is made for an instant that the server is set to.
  await server.setClock(AN_HOUR_ON);
  const timestamp = Date.parse(AN_HOUR_ON);
  const code = new TOTP({ secret: key.replaceAll(' ', '') }).generate({ timestamp });
  await fill('auth:secondStep.appCode', code);
  await press('auth:twoStep.turnOn');
  await stop('recovery codes', 'auth:twoStep.keepCodes');
  await visit('two-step off', '/security/two-step/off', 'auth:twoStep.offIntro');
  await visit('security', '/security', 'auth:devices.since');
}
