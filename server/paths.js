import path from 'node:path';
import { fileURLToPath } from 'node:url';

export const projectRoot = fileURLToPath(new URL('..', import.meta.url));
export const webAppDir = path.join(projectRoot, 'mobile', 'dist');
export const isInstalledPackage = path.basename(path.dirname(projectRoot)) === 'node_modules';
