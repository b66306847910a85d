import http from 'node:http';
import https from 'node:https';
import axios from 'axios';
import { RequestFilteringHttpsAgent } from 'request-filtering-agent';

import { Refusal } from '#engine';
import { settings } from '../../config.js';

const SECONDS = 15;
const MEGABYTES = 5;
const MAX_REDIRECTS = 5;

const PUBLIC_ONLY = { httpsAgent: new RequestFilteringHttpsAgent() };
const ANY_ADDRESS = { httpAgent: new http.Agent(), httpsAgent: new https.Agent() };

const isListed = ({ host, hostname }) =>
  [host, hostname, hostname.replace(/^\[|\]$/g, '')].some((name) =>
    settings.channelAllowHosts.includes(name),
  );

/** The address to call. `webcal:` is HTTPS, or on a listed host HTTP; plain HTTP needs a listed host. */
export function callableUrl(address, base) {
  const secure = address.replace(/^webcals?:/i, 'https:');
  if (!URL.canParse(secure, base)) throw new Refusal('notAnAddress', { field: 'url' });
  const url = new URL(secure, base);
  if (/^webcal:/i.test(address) && isListed(url)) url.protocol = 'http:';
  if (url.protocol === 'https:' || (url.protocol === 'http:' && isListed(url))) return url;
  throw new Refusal('addressNotSecure', { field: 'url' });
}

// The library's error holds the address and password, so none of it goes any further.
function faultOf(error, signal) {
  if (signal.aborted) return new Refusal('siteTooSlow', { params: { seconds: SECONDS } });
  if (/maxContentLength/.test(error.message)) {
    return new Refusal('answerTooLarge', { params: { megabytes: MEGABYTES } });
  }
  return new Refusal(/is not allowed/.test(error.message) ? 'addressPrivate' : 'siteUnreachable');
}

function send(url, { headers, ...request }, signal) {
  return axios({
    ...request,
    ...(isListed(url) ? ANY_ADDRESS : PUBLIC_ONLY),
    url: url.href,
    // Airbnb refuses a request without a User-Agent.
    headers: { 'User-Agent': 'Rentals channel sync', Accept: '*/*', ...headers },
    signal,
    // A proxy or a redirect that the library followed would get past the check of the address.
    proxy: false,
    maxRedirects: 0,
    maxContentLength: MEGABYTES * 1024 * 1024,
    responseType: 'arraybuffer',
    validateStatus: null,
  }).catch((error) => {
    throw faultOf(error, signal);
  });
}

/**
 * Calls a channel within the limits of time and size, and gives `{status, body}`. Only a GET follows
 * redirects, since a POST carries the password.
 */
export async function callChannel(address, request = { method: 'GET' }) {
  const signal = AbortSignal.timeout(SECONDS * 1000);
  let url = callableUrl(address);
  for (let redirects = 0; ; redirects += 1) {
    const { status, headers, data } = await send(url, request, signal);
    const isRedirect = status >= 300 && status < 400 && headers.location;
    if (!isRedirect) return { status, body: new TextDecoder().decode(data) };
    if (request.method !== 'GET' || redirects === MAX_REDIRECTS)
      throw new Refusal('addressRedirects');
    url = callableUrl(headers.location, url);
  }
}

const STATUS_FAULTS = {
  401: 'siteRefused',
  403: 'siteRefused',
  404: 'addressGone',
  410: 'addressGone',
};

export function requireOk(status) {
  if (status !== 200)
    throw new Refusal(STATUS_FAULTS[status] ?? 'siteFailed', { params: { status } });
}
