import { editWebsite } from '@rentals/engine/website/record.js';
import * as Sentry from '@sentry/react-native';
import { screen } from '@testing-library/react-native';

import { CrashGuard } from '../src/components/crash/CrashGuard';
import { Text } from '../src/components/index.js';
import { ServerScreen } from '../src/screens/auth/ServerScreen';
import { SignInScreen } from '../src/screens/auth/SignInScreen';
import { WebsiteScreen } from '../src/screens/website/WebsiteScreen';
import { state } from '../src/store/appStore.js';
import { openApp } from './support/openApp.js';
import { press, renderScreen, type } from './support/render';

async function signIn(email, password) {
  await type('Email', email);
  await type('Password', password);
  await press('Sign in');
}

test('sign-in names bad credentials inline, and then lets the right ones in', async () => {
  const app = await openApp({ signedIn: false });
  await renderScreen(SignInScreen);
  await signIn(app.email, 'a guess');
  expect(await screen.findByText('The email or the password is wrong.')).toBeTruthy();
  await signIn(app.email, app.password);
  expect(state.getState().status).toBe('signedIn');
});

test('a locked sign-in says until when', async () => {
  const app = await openApp({ signedIn: false });
  await app.set({ locked: true });
  await renderScreen(SignInScreen);
  await signIn(app.email, app.password);
  expect(await screen.findByText(/locked until \d Jan 2027.*\d\d:\d\d/)).toBeTruthy();
});

test('a typed server address is completed, and a bad one is named', async () => {
  await openApp({ signedIn: false });
  await renderScreen(ServerScreen);
  await type('Server address', 'not an address');
  await press('Save');
  expect(screen.getByText('Check the marked fields.')).toBeTruthy();
  await type('Server address', ' 192.168.1.20:4000/ ');
  await press('Save');
  expect(state.getState().serverAddress).toBe('http://192.168.1.20:4000');
});

test('publishing checks the subdomain, and needs a connection', async () => {
  const app = await openApp();
  await renderScreen(WebsiteScreen);
  await type('Subdomain', 'villa mare');
  await press('Publish');
  expect(screen.getByText(/^Use 3 to 30 lowercase letters/)).toBeTruthy();
  await app.set({ offline: true });
  expect(screen.getByText('Needs connection')).toBeTruthy();
  expect(screen.getByRole('button', { name: 'Publish' })).toBeDisabled();
});

test("the website's form takes another device's edit and keeps what was typed", async () => {
  const app = await openApp();
  await renderScreen(WebsiteScreen);
  await type('Title', 'Typed here');
  await app.run(async (ledger) =>
    ledger.put('website', await editWebsite(ledger, { subdomain: 'elsewhere', title: 'Theirs' })),
  );
  expect(screen.getByLabelText('Subdomain')).toHaveDisplayValue('elsewhere');
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Typed here');
});

test('a crashed screen can be tried again, and without a DSN nothing is reported', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  let isBroken = true;
  function Fragile() {
    if (isBroken) throw new Error('Broken');
    return <Text>Mended</Text>;
  }
  await renderScreen(() => (
    <CrashGuard>
      <Fragile />
    </CrashGuard>
  ));
  expect(screen.getByRole('button', { name: 'Go back' })).toBeTruthy();
  isBroken = false;
  await press('Try again');
  expect(screen.getByText('Mended')).toBeTruthy();
  expect(Sentry.captureException).not.toHaveBeenCalled();
});
