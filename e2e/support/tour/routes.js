import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';

import { projectRoot } from '../../../server/paths.js';

const TABLES = path.join(projectRoot, 'mobile/src/navigation/routes');

// The tables import screens, which Node cannot load, so they are read as text.
function routesIn(file) {
  const table = fs.readFileSync(path.join(TABLES, file), 'utf8');
  const routes = [...table.matchAll(/(\w+): {\s*screen: \w+,\s*path: '(.*?)'/g)];
  assert.equal(routes.length, table.split('screen:').length - 1, `${file} cannot be read`);
  return routes.map(([, name, address]) => ({ name, address }));
}

const patternOf = (address) =>
  new RegExp(`^/${address.replace(/\/:\w+\?/g, '(/[^/]+)?').replace(/:\w+/g, '[^/]+')}$`);

/** The names of the app's routes that none of these paths leads to. */
export const routesMissedBy = (paths) =>
  fs
    .readdirSync(TABLES)
    .flatMap(routesIn)
    .filter(({ address }) => !paths.some((each) => patternOf(address).test(each)))
    .map(({ name }) => name);
