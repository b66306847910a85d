import fs from 'node:fs';
import path from 'node:path';

const SUFFIX = process.platform === 'win32' ? '.exe' : '';

export const findOnPath = (program) =>
  (process.env.PATH ?? '')
    .split(path.delimiter)
    .map((folder) => path.join(folder, program + SUFFIX))
    .find((file) => fs.existsSync(file));
