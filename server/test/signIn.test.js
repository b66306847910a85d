import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, describe, test } from 'node:test';
import { TOTP } from 'otpauth';

import { newHost, signedOut, startServer } from './support/harness.js';
import { clientOf } from './support/host.js';
import { startMailbox } from './support/mailbox.js';

const MINUTE = 60_000;
let mailbox, server, twin, nobody;
let clock = Date.parse('2030-05-01T08:00:00Z');

before(async () => {
  mailbox = await startMailbox();
  const options = { env: { SMTP_URL: mailbox.url }, clock: new Date(clock).toISOString() };
  server = await startServer(options);
  twin = await startServer({ ...options, beside: server });
  nobody = signedOut(server);
});

after(async () => {
  await twin.stop();
  await server.stop();
  await mailbox.stop();
});

/** Sets both servers to `minutes` after the last setting, which also sheds the time a test took. */
async function pass(minutes) {
  clock += minutes * MINUTE;
  await Promise.all([server, twin].map((each) => each.setClock(new Date(clock).toISOString())));
}

async function newAccount() {
  await pass(60);
  return newHost(server, { furnished: false });
}

const post = (path, body, via = server) => signedOut(via).request('POST', `/auth/${path}`, body);
const logIn = ({ email, password }, via) => post('login', { email, password }, via);
const outcome = ({ status, body }) => [status, body.error?.code];
const statuses = (answers) => answers.map(({ status }) => status).sort();
const times = (count, send) => Promise.all(Array.from({ length: count }, (_, n) => send(n)));
const either = (n) => (n % 2 ? server : twin);
const holding = (token) => clientOf(server, token);
const askWith = (token, path = '/owner') => holding(token).request('GET', path);

async function emailedCode({ email }) {
  await nobody.post('/auth/code', { email });
  return /\d{6}/.exec((await mailbox.next(email)).text)[0];
}

async function withTwoStep() {
  const host = await newAccount();
  const { secret } = await host.post('/auth/two-step/offer', { password: host.password });
  const codeNow = () => new TOTP({ secret }).generate({ timestamp: clock });
  const { recoveryCodes } = await host.post('/auth/two-step/on', { code: codeNow() });
  await pass(2);
  const challenge = async () => (await logIn(host)).body.challenge;
  return { ...host, codeNow, recoveryCodes, challenge };
}

describe('sign-up', () => {
  test('ignores the case of an email and the spaces around it', async () => {
    const password = 'correct horse battery';
    const { owner } = await nobody.post('/auth/signup', { email: ' Ana@Example.COM ', password });
    assert.equal(owner.email, 'ana@example.com');
    assert.equal((await logIn({ email: 'ANA@example.com\n', password })).body.owner.id, owner.id);
  });

  test('gives an email to one of several who ask at once', async () => {
    const body = { email: 'race@example.com', password: 'correct horse battery' };
    const answers = await times(4, (n) => post('signup', body, either(n)));
    assert.deepEqual(statuses(answers), [200, 409, 409, 409]);
  });

  test('counts all of a long password, however its letters are composed', async () => {
    const stem = 'č'.repeat(60);
    const email = 'long@example.com';
    await nobody.post('/auth/signup', { email, password: `${stem}1` });
    assert.equal((await logIn({ email, password: `${stem}2` })).status, 401);
    assert.equal((await logIn({ email, password: `${stem.normalize('NFD')}1` })).status, 200);
  });

  test('names the field of any bad input', async () => {
    for (const body of [{}, { email: { $gt: '' }, password: 1 }, { email: 'a', password: 'b' }]) {
      const { status, body: answer } = await post('signup', body);
      assert.deepEqual(
        [status, Object.keys(answer.error.fields).sort()],
        [400, ['email', 'password']],
      );
    }
  });

  test('closes after the first account on a public server, also in a race', async (t) => {
    const open = await startServer({ env: { PUBLIC_URL: 'https://rentals.example' } });
    t.after(open.stop);
    const signUp = (n) => post('signup', { email: `${n}@example.com`, password: '12345678' }, open);
    assert.deepEqual(statuses(await times(4, signUp)), [200, 403, 403, 403]);
    assert.deepEqual(outcome(await signUp(0)), [403, 'signUpClosed']);

    await times(95, signUp);
    const { status, body } = await signUp(0);
    assert.deepEqual([status, body.error.problems[0].params], [429, { limit: 100, minutes: 60 }]);
  });
});

describe('lock-out', () => {
  const wrong = (host, via) => logIn({ ...host, password: 'not the password' }, via);

  test('begins at the fifth failure, lasts 15 minutes and spares signed-in devices', async () => {
    const host = await newAccount();
    for (let n = 0; n < 4; n++)
      assert.deepEqual(outcome(await wrong(host)), [401, 'badCredentials']);
    const { status, body } = await wrong(host);
    assert.equal(status, 423);
    assert.equal(Math.floor((Date.parse(body.error.lockedUntil) - clock) / MINUTE), 15);
    assert.equal((await host.get('/owner')).email, host.email);

    await pass(14);
    assert.equal((await logIn(host, twin)).body.error.lockedUntil, body.error.lockedUntil);
    await pass(2);
    assert.equal((await wrong(host)).status, 401);
    assert.equal((await logIn(host)).status, 200);
  });

  test('answers four of many guesses that reach two servers at once', async () => {
    const { email } = await newAccount();
    const answers = await times(30, (n) => post('code', { email, code: `${n}` }, either(n)));
    assert.deepEqual(statuses(answers), [...Array(4).fill(401), ...Array(26).fill(423)]);
  });

  test('is not brought on by right passwords at once, which clear the count', async () => {
    const host = await newAccount();
    await times(4, () => wrong(host));
    assert.deepEqual(statuses(await times(6, (n) => logIn(host, either(n)))), Array(6).fill(200));
    assert.equal((await wrong(host)).status, 401);
  });

  test('treats an email without an account the same', async () => {
    const answersFor = async (email) => {
      const answers = [await post('code', { email }), await post('code', { email, code: 'x' })];
      for (let n = 0; n < 4; n++) answers.push(await wrong({ email }));
      return answers.map(({ status, body }) => [status, JSON.stringify(body).replace(/\d/g, '0')]);
    };
    const { email } = await newAccount();
    assert.deepEqual(await answersFor('stranger@example.com'), await answersFor(email));
    assert.deepEqual(mailbox.unreadFor('stranger@example.com'), []);
  });
});

describe('an emailed code', () => {
  test('signs in once, even when sent twice at once', async () => {
    const host = await newAccount();
    const code = (await emailedCode(host)).replace(/^.../, '$& ');
    const answers = await times(2, (n) => post('code', { email: host.email, code }, either(n)));
    assert.deepEqual(statuses(answers), [200, 401]);
  });

  test("comes in the owner's language and is void after ten minutes", async () => {
    const host = await newAccount();
    await host.post('/owner', { language: 'hr' });
    await nobody.post('/auth/code', { email: host.email });
    const [, code] = /^Vaš kod je (\d{6})/.exec((await mailbox.next(host.email)).text);
    await pass(11);
    assert.deepEqual(outcome(await post('code', { email: host.email, code })), [401, 'badCode']);
  });

  test('resets a password and signs other devices out without wiping them', async () => {
    const host = await newAccount();
    const newPassword = 'a new passphrase';
    await nobody.post('/auth/code', {
      email: host.email,
      code: await emailedCode(host),
      newPassword,
    });
    assert.equal((await logIn(host)).status, 401);
    assert.equal((await logIn({ ...host, password: newPassword })).status, 200);
    assert.deepEqual(outcome(await host.request('GET', '/owner')), [401, 'signInRequired']);
  });

  test('goes to one address ten times an hour at most', async () => {
    const email = `${randomUUID()}@example.com`;
    const answers = await times(11, (n) =>
      post('code', { email: n % 2 ? email.toUpperCase() : email }),
    );
    assert.deepEqual(statuses(answers), [...Array(10).fill(200), 429]);
  });
});

describe('two-step verification', () => {
  const second = (challenge, code, via) => post('2fa', { challenge, code }, via);

  test('follows a password, and takes each code and challenge once', async () => {
    const host = await withTwoStep();
    const { body } = await logIn(host);
    assert.deepEqual(Object.keys(body), ['challenge']);
    assert.equal((await askWith(body.challenge)).status, 401);
    assert.equal((await second(body.challenge, host.codeNow())).body.owner.twoFactor, true);
    assert.equal((await second(body.challenge, host.recoveryCodes[0])).status, 401);
    assert.equal((await second(await host.challenge(), host.codeNow())).status, 401);
  });

  test('follows an emailed code, and holds back its new password', async () => {
    const host = await withTwoStep();
    const renewed = { ...host, password: 'a new passphrase' };
    const reset = {
      email: host.email,
      code: await emailedCode(host),
      newPassword: renewed.password,
    };
    const { challenge } = await nobody.post('/auth/code', reset);
    assert.equal((await logIn(renewed)).status, 401);
    assert.equal((await second(challenge, host.codeNow())).status, 200);
    assert.equal((await logIn(renewed)).status, 200);
  });

  test('takes a recovery code once, as copied by hand', async () => {
    const host = await withTwoStep();
    const challenges = await times(2, host.challenge);
    const code = host.recoveryCodes[3].replaceAll('O', '0').replaceAll('I', '1').toLowerCase();
    assert.deepEqual(
      statuses(await times(2, (n) => second(challenges[n], code, either(n)))),
      [200, 401],
    );
    assert.deepEqual(await host.get('/auth/two-step'), { on: true, recoveryCodesLeft: 9 });
  });

  test('locks after five wrong codes, whatever right passwords come between', async () => {
    const host = await withTwoStep();
    const seen = [];
    for (let n = 0; n < 5; n++) seen.push((await second(await host.challenge(), 'WRONG')).status);
    assert.deepEqual(seen, [401, 401, 401, 401, 423]);
  });

  test('lets a challenge expire', async () => {
    const host = await withTwoStep();
    const challenge = await host.challenge();
    await pass(11);
    assert.deepEqual(outcome(await second(challenge, host.codeNow())), [401, 'challengeExpired']);
  });

  test('is turned off only with the password and a code', async () => {
    const host = await withTwoStep();
    const { password } = host;
    const off = async (body) => outcome(await host.request('POST', '/auth/two-step/off', body));
    assert.equal((await host.post('/owner', { twoFactor: false })).twoFactor, true);
    assert.deepEqual(await off({ password: 'x', code: host.codeNow() }), [400, 'wrongPassword']);
    assert.deepEqual(await off({ password, code: 'x' }), [400, 'wrongCode']);
    assert.deepEqual(await off({ password, code: host.codeNow() }), [204, undefined]);
    assert.equal((await logIn(host)).body.owner.twoFactor, false);
  });
});

describe('a sign-in', () => {
  test('can be ended from another device, which its waiting request learns', async () => {
    const host = await newAccount();
    const { token } = (await logIn(host)).body;
    const { cursor } = await host.get('/changes');
    const waiting = askWith(token, `/changes?since=${cursor}&wait=60`);
    const [newest, own] = await host.list('/auth/sessions');
    assert.deepEqual([newest.current, own.current], [false, true]);

    await host.through(twin).remove(`/auth/sessions/${newest.id}`);
    assert.deepEqual(outcome(await waiting), [401, 'signInEnded']);
    assert.deepEqual(await host.list('/auth/sessions'), [own]);
    await pass(40 * 24 * 60);
    await logIn(host);
    assert.deepEqual(outcome(await askWith(token)), [401, 'signInEnded']);
  });

  test('expires after 30 days, or at sign-out', async () => {
    const host = await newAccount();
    await pass(30 * 24 * 60 - 1);
    assert.equal((await host.request('GET', '/owner')).status, 200);
    await pass(2);
    assert.deepEqual(outcome(await host.request('GET', '/owner')), [401, 'signInRequired']);

    const again = holding((await logIn(host)).body.token);
    await again.post('/auth/logout');
    assert.deepEqual(outcome(await again.request('GET', '/owner')), [401, 'signInRequired']);
  });

  test('outlives a change of password only on the device that made it', async () => {
    const host = await newAccount();
    const { token } = (await logIn(host)).body;
    await host.post('/auth/password', { password: host.password, newPassword: 'a new passphrase' });
    assert.equal((await askWith(token)).status, 401);
    assert.equal((await host.list('/auth/sessions')).length, 1);
    assert.equal((await logIn({ ...host, password: 'a new passphrase' })).status, 200);
  });
});
