import { newOwner, Refusal } from '@rentals/engine';
import { v4 as newId } from 'uuid';

import { createFakeBooks } from './fakeBooks.js';
import { createFakeChannels } from './fakeChannels.js';
import { recordRoutes } from './fakeRoutes.js';

/** The one code that the fake mails, and that its authenticator app shows. */
const FAKE_CODE = '123456';

const MAX_FAILURES = 5;
const LOCK_MS = 15 * 60_000;

function match(routes, method, url) {
  for (const [route, handle] of Object.entries(routes)) {
    const pattern = new RegExp(`^${route.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`);
    const found = pattern.exec(`${method} ${url}`);
    if (found) return (request) => handle({ ...request, ...found.groups });
  }
  return null;
}

const networkError = (code) => Object.assign(new Error(code), { code });

/**
 * The API in memory, on the engine's own operations. Its `adapter` takes axios's place on the wire.
 *
 * `set` turns switches on and off: `offline`, `timeOut`, `loseReplies`, `locked` (423 at sign-in)
 * and `unauthorized` (401, with the code signInRequired or signInEnded). `on('POST /x/:id', handle)`
 * adds or replaces a route, and `requests` lists what was asked.
 */
export function createFakeApi({ pageSize = 1000 } = {}) {
  const accounts = new Map();
  const signIns = new Map();
  const challenges = new Map();
  const channels = createFakeChannels();
  const switches = {};
  const added = {};
  const underWay = new Set();

  function signIn({ books }) {
    const token = newId();
    signIns.set(token, books);
    return { token, owner: books.catalog.owner };
  }

  async function signUp({ email, password }) {
    if (accounts.has(email)) throw new Refusal('emailTaken', { field: 'email' });
    const account = { password, failures: 0, books: createFakeBooks({ pageSize }) };
    accounts.set(email, account);
    await account.books.run((ledger) => ledger.put('owner', newOwner({ id: newId(), email })));
    return signIn(account);
  }

  function logIn({ email, password }) {
    const account = accounts.get(email) ?? { failures: 0 };
    const isRight = account.password === password;
    if (account.failures < MAX_FAILURES) account.failures = isRight ? 0 : account.failures + 1;
    if (switches.locked || account.failures >= MAX_FAILURES) {
      const lockedUntil = new Date(Date.now() + LOCK_MS).toISOString();
      throw new Refusal('signInLocked', { params: { lockedUntil } });
    }
    if (!isRight) throw new Refusal('badCredentials');
    return afterFirstStep(account);
  }

  function afterFirstStep(account) {
    if (!account.books.catalog.owner.twoFactor) return signIn(account);
    const challenge = newId();
    challenges.set(challenge, account);
    return { challenge };
  }

  function withCode(account, code) {
    if (!account || code !== FAKE_CODE) throw new Refusal('badCode');
    return account;
  }

  const openRoutes = {
    'GET /health': () => ({ status: 'ready' }),
    'POST /auth/signup': ({ body }) => signUp(body),
    'POST /auth/login': ({ body }) => logIn(body),
    'POST /auth/code': ({ body: { email, code } }) =>
      code === undefined
        ? { sentTo: 'console' }
        : afterFirstStep(withCode(accounts.get(email), code)),
    'POST /auth/2fa': ({ body }) => signIn(withCode(challenges.get(body.challenge), body.code)),
  };
  const signedInRoutes = {
    'POST /auth/logout': ({ token }) => void signIns.delete(token),
    ...channels.routes,
    ...recordRoutes,
  };

  async function answer({ method, url, ...request }) {
    const books = signIns.get(request.token);
    const open = match(added, method, url) ?? match(openRoutes, method, url);
    if (open) return open({ ...request, books });
    if (switches.unauthorized || !books) {
      throw new Refusal(switches.unauthorized || 'signInRequired');
    }
    const handle = match(signedInRoutes, method, url);
    if (!handle) throw new Refusal('notFound');
    return handle({ ...request, books });
  }

  async function respond(config, signal) {
    const request = {
      method: config.method.toUpperCase(),
      url: config.url,
      query: JSON.parse(JSON.stringify(config.params ?? {})),
      body: typeof config.data === 'string' ? JSON.parse(config.data) : (config.data ?? {}),
      token: config.headers.Authorization?.replace('Bearer ', ''),
    };
    api.requests.push(request);
    try {
      const data = await answer({ ...request, signal });
      return { status: data === undefined ? 204 : 200, data };
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      return { status: error.status, data: { error: error.toJSON() } };
    }
  }

  async function adapter(config) {
    if (switches.offline) throw networkError('ERR_NETWORK');
    if (switches.timeOut) throw networkError('ETIMEDOUT');
    const ending = new AbortController();
    const end = () => ending.abort();
    underWay.add(end);
    config.signal?.addEventListener('abort', end);
    const { status, data } = await respond(config, ending.signal);
    underWay.delete(end);
    if (switches.offline || switches.loseReplies) throw networkError('ERR_NETWORK');
    const isBytes = data instanceof ArrayBuffer;
    const response = { status, headers: {}, data: isBytes ? data : (JSON.stringify(data) ?? '') };
    if (status >= 400) throw Object.assign(new Error(`Status ${status}`), { response });
    return response;
  }

  const api = {
    adapter,
    requests: [],
    signUp,
    channelSays: channels.tell,
    /** The records of the owner whom a token signs in. */
    booksOf: (token) => signIns.get(token),
    on: (route, handle) => void (added[route] = handle),
    set(turned) {
      Object.assign(switches, turned);
      for (const end of underWay) end();
    },
  };
  return api;
}
