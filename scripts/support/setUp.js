import { installPackages } from './install.js';
import { buildWebApp } from './webBuild.js';

/** Everything that a fresh clone needs before the server can be loaded. */
export async function setUp() {
  await installPackages();
  await buildWebApp();
}
