import { Refusal } from '@rentals/engine';
import axios from 'axios';

const TIME_LIMIT_MS = 20_000;

/** A download's refusal arrives as bytes. */
function errorIn(data) {
  if (!(data instanceof ArrayBuffer)) return data?.error;
  try {
    return JSON.parse(new TextDecoder().decode(data)).error;
  } catch {
    return undefined;
  }
}

function asRefusal({ code, response }) {
  const error = errorIn(response?.data);
  if (!error?.problems) {
    // Only a proxy in front of the server refuses a large body in words of its own.
    if (response?.status === 413) return new Refusal('bodyTooLarge', { params: { limit: '1 MB' } });
    return new Refusal(code === 'ETIMEDOUT' ? 'timedOut' : 'needsConnection');
  }
  const { problems, message: _message, fields: _fields, ...details } = error;
  return Object.assign(Refusal.of(problems), details, { status: response.status });
}

/**
 * The one axios instance, behind `request`, which gives an answer's body or throws a `Refusal`.
 * Axios's own errors never leave here, since they hold the token and whatever was sent.
 * `adapter` replaces the network.
 */
export function createClient({ adapter } = {}) {
  const http = axios.create({
    timeout: TIME_LIMIT_MS,
    transitional: { clarifyTimeoutError: true },
    ...(adapter && { adapter }),
  });

  async function request({ address, token, headers, ...config }) {
    if (!address) throw new Refusal('notAServerAddress');
    const response = await http
      .request({
        ...config,
        baseURL: `${address}/api`,
        allowAbsoluteUrls: false,
        headers: { ...headers, ...(token && { Authorization: `Bearer ${token}` }) },
      })
      .catch((error) => {
        throw asRefusal(error);
      });
    // A hotel's or a café's sign-in page answers every address with itself.
    const isSomeoneElse = /html/.test(response.headers['content-type']);
    if (isSomeoneElse) throw new Refusal('needsConnection');
    return response.data;
  }

  return { http, request };
}
