import { randomBytes } from 'node:crypto';
import axios from 'axios';
import { dateIn } from '#engine';
import { createCatalog, owner, website } from './catalog.js';
import { sellThroughChannels } from './channels.js';
import { drawHouse } from './pictures.js';
import { bookDirectly, liveThrough, planSeason } from './season.js';

async function signUp(serverUrl, credentials) {
  const api = axios.create({ baseURL: `${serverUrl}/api/`, proxy: false });
  api.interceptors.response.use(
    (response) => response.data,
    ({ config, response, message }) => {
      throw new Error(`${config.url}: ${response?.data.error?.message ?? message}`);
    },
  );
  const { token } = await api.post('auth/signup', credentials);
  api.defaults.headers.common.Authorization = `Bearer ${token}`;
  return api;
}

/** Signs an invented host up and enters a season through the API, as the app would. */
export async function createDemoAccount(serverUrl, site) {
  const credentials = {
    email: 'demo@example.com',
    password: `demo-${randomBytes(3).toString('hex')}`,
  };
  const { get, post } = await signUp(serverUrl, credentials);
  const today = dateIn(owner.timezone, Date.now());
  const { units, extras } = await createCatalog(post, today);
  for (const [number, unit] of units.entries()) {
    const headers = { 'Content-Type': 'image/jpeg' };
    await post(`units/${unit.id}/photos`, await drawHouse(number), { headers });
  }
  const stays = planSeason(units, today);
  const sold = await sellThroughChannels({ get, post }, site, units, stays);
  for (const stay of stays) {
    const reservation = sold.has(stay) ? sold.get(stay) : await bookDirectly(post, stay, extras);
    // Booking.com lists touching stays as one, so the second has no reservation of its own.
    if (reservation) await liveThrough(post, stay, reservation, today);
  }
  const { url: websiteUrl } = await post('website/publish', website);
  return { ...credentials, websiteUrl };
}
