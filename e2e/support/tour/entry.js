/** Keeps the next request to `url` waiting, until the function that this resolves to is called. */
async function holdBack(page, url) {
  let letGo;
  const free = new Promise((resolve) => (letGo = resolve));
  await page.route(url, (route) => free.then(() => route.continue()), { times: 1 });
  return letGo;
}

/** Every way to sign in. It stops at the second step, so two-step verification must be on. */
export async function tourSignIn({ visit, stop, press, fill }, { host }) {
  await stop('sign-in', 'auth:signIn.intro');
  await press('auth:signIn.action');
  await stop('sign-in with mistakes', 'common:checkFields');
  await fill('auth:email', host.email);
  await fill('auth:password', host.password);
  await press('auth:signIn.action');
  await stop('second step', 'auth:secondStep.intro');
  await visit('server', '/server', 'auth:server.intro');
  await visit('sign-in by code', '/sign-in/code', 'auth:byCode.title');
  await visit('password reset', '/sign-in/reset', 'auth:byCode.resetTitle');
  await fill('auth:email', host.email);
  await press('auth:byCode.send');
  await stop('password reset with its code', 'auth:byCode.reset');
}

/** From signing up to a new account's empty tabs, and a crash. */
export async function tourOnboarding({ page, text, visit, stop, sheet, press, fill }, { host }) {
  await visit('sign-up', '/sign-up', 'auth:signUp.intro');
  await fill('auth:email', `new-${host.email}`);
  await fill('auth:password', host.password);
  const answerSignUp = await holdBack(page, '**/api/auth/signup');
  const answerSync = await holdBack(page, '**/api/changes*');
  await press('auth:signUp.action');
  await stop('slow call', 'sync:slow');
  answerSignUp();
  await stop('first sync', 'sync:first.title');
  answerSync();
  await stop('onboarding: business', 'onboarding:intros.business');
  await sheet('country picker', 'settings:business.country');
  await fill('settings:business.name', 'Apartmani Perić');
  await page.getByRole('radio', { name: text('settings:business.no'), exact: true }).click();
  await press('common:continue');
  await stop('onboarding: property', 'onboarding:intros.property');
  await fill('catalog:property.name', 'Villa Mare');
  await press('common:continue');
  await stop('onboarding: unit', 'onboarding:intros.unit');
  await fill('catalog:unit.name', 'Olive');
  await fill('catalog:unit.basePrice', '80');
  await press('onboarding:finish');

  await stop('empty Today', 'today:empty');
  await visit('empty reservations', '/reservations', 'reservations:list.empty');
  await visit('empty finance', '/finance', 'finance:noInvoices');
  await visit('empty rate plans', '/rate-plans', 'catalog:plan.none');
  await visit('empty channels', '/channels', 'channels:empty');
  await visit('draft website', '/website', 'website:draft');

  // The list of countries is sorted with this, so its screen crashes.
  await page.evaluate(() => delete Intl.Collator);
  await visit('crash', '/settings/business', 'common:crash.title');
}
