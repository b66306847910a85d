import { actions } from './appStore.js';

/** The calls that need a connection. A `get` fills a screen that shows its own loading state. */
export const server = {
  get: (url) => actions.callServer({ url, quiet: true }),
  post: (url, data = {}, headers) => actions.callServer({ method: 'POST', url, data, headers }),
  remove: (url) => actions.callServer({ method: 'DELETE', url }),
  download: (url, params) => actions.callServer({ url, params, responseType: 'arraybuffer' }),
};
