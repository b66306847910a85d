import { randomUUID } from 'node:crypto';

const ENTITIES = { '&amp;': '&', '&lt;': '<', '&gt;': '>', '&quot;': '"', '&#39;': "'" };
const unescaped = (html) => html.replace(/&[#\w]+;/g, (entity) => ENTITIES[entity]);

/** Publishes the host's website under a new subdomain. */
export const publishSite = (host, fields) =>
  host.post('/website/publish', { subdomain: randomUUID().slice(0, 13), ...fields });

/**
 * A guest without a browser, on the pages under `address`. Each answer has `status`, `headers`, `html`,
 * the visible `text` and the `hidden` fields. `network` is the sender that a proxy would report.
 */
export function guestAt(address, network) {
  const { pathname, origin } = new URL(address);

  async function visit(path, body) {
    const headers = network ? { 'x-forwarded-for': network } : {};
    const method = body ? 'POST' : 'GET';
    const response = await fetch(`${origin}${pathname}${path}`, { method, headers, body });
    const html = await response.text();
    const hidden = [...html.matchAll(/type="hidden" name="(.*?)" value="([^"]*)"/g)];
    return {
      status: response.status,
      headers: response.headers,
      html,
      text: unescaped(html.replace(/<style>.*?<\/style>|<[^>]*>/gs, ' ').replace(/\s+/g, ' ')),
      hidden: Object.fromEntries(
        hidden.map(([, name, value]) => [unescaped(name), unescaped(value)]),
      ),
    };
  }

  const get = (path = '/', query) => visit(query ? `${path}?${new URLSearchParams(query)}` : path);
  const post = (path, fields) => visit(path, new URLSearchParams(fields));

  /** Fills in the form and gives the page that shows the final price. */
  const review = (fields) =>
    post('/review', {
      key: randomUUID(),
      adults: 2,
      firstName: 'Jürgen',
      lastName: 'Weiß',
      email: `guest-${randomUUID()}@example.com`,
      ...fields,
    });

  return {
    get,
    post,
    review,
    book: async (fields) => post('/request', (await review(fields)).hidden),
  };
}
