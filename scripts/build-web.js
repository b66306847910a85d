import { exitWith } from '../server/setupError.js';
import { buildWebApp } from './support/webBuild.js';

await buildWebApp().catch(exitWith);
