import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as pause } from 'node:timers/promises';
import { TOTP } from 'otpauth';

import { appForTests, screenshot } from './support/index.js';
import { button, field } from './support/stays.js';

const app = appForTests();

const press = (page, name) => button(page, name).click();
const untilSignedIn = (page) => page.getByRole('tab', { name: 'Settings' }).waitFor();

async function signIn(page, { email, password }) {
  await field(page, 'Email').fill(email);
  await field(page, 'Password').fill(password);
  await press(page, 'Sign in');
}

test('a new host signs up and arrives at onboarding', async (t) => {
  const page = await app.open(t);
  await field(page, 'Email').waitFor();
  await screenshot(page, 'auth-sign-in');
  await press(page, 'Create an account');
  await field(page, 'Email').fill(' New.Host@Example.com ');
  await field(page, 'Password').fill('short');
  await press(page, 'Sign up');
  await page.getByRole('alert').filter({ hasText: '8' }).waitFor();
  await screenshot(page, 'auth-sign-up');
  await field(page, 'Password').fill('long enough now');
  await press(page, 'Sign up');
  await field(page, 'Business name').waitFor();
});

test('a host who forgot the password resets it with the emailed code', async (t) => {
  const host = await app.newHost();
  const page = await app.open(t);
  await signIn(page, { ...host, password: 'a guess' });
  await page.getByText('The email or the password is wrong.').waitFor();
  await press(page, 'Forgot password?');
  await press(page, 'Send code');
  await field(page, 'New password').fill('a new passphrase');
  await screenshot(page, 'auth-reset');
  // The server answers before it has made and printed the mail.
  const mailed = () => /Your code is (\d{6})/.exec(app.server.output)?.[1];
  const signal = AbortSignal.timeout(20_000);
  while (!mailed()) await pause(20, null, { signal });
  await field(page, 'Code').fill(mailed());
  await press(page, 'Save and sign in');
  await untilSignedIn(page);
  const renewed = { email: host.email, password: 'a new passphrase' };
  assert.equal((await host.request('POST', '/auth/login', renewed)).status, 200);
});

test('two-step guards a second device, which is wiped when its sign-in is ended', async (t) => {
  const host = await app.newHost();
  const phone = await app.open(t, { host, path: '/security' });
  await phone.getByRole('button', { name: /Two-step verification/ }).click();
  await field(phone, 'Password').fill(host.password);
  await press(phone, 'Continue');
  const secret = await phone.getByText(/^([A-Z2-7]{4} ?){8}$/).textContent();
  await screenshot(phone, 'auth-authenticator');
  await field(phone, 'Code from the app').fill(
    new TOTP({ secret: secret.replaceAll(' ', '') }).generate(),
  );
  await press(phone, 'Turn on');
  const [recoveryCode] = (await phone.getByText(/^([A-Z2-7]{4}-){3}/).textContent()).split('\n');
  await screenshot(phone, 'auth-recovery-codes');

  const tablet = await app.open(t);
  await signIn(tablet, host);
  await press(tablet, 'Use a recovery code');
  await field(tablet, 'Recovery code').fill(recoveryCode);
  await screenshot(tablet, 'auth-second-step');
  await press(tablet, 'Sign in');
  await untilSignedIn(tablet);

  await press(phone, 'I have saved them');
  await phone.getByText('Recovery codes left: 9').waitFor();
  await screenshot(phone, 'auth-security');
  await press(phone, 'End');
  await press(phone, 'End session');
  await tablet.getByText('This device was signed out from Settings').waitFor();
});
