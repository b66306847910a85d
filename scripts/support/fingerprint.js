import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { projectRoot } from '../../server/paths.js';

function* filesOf(name, skipped) {
  const location = path.join(projectRoot, name);
  if (fs.statSync(location).isFile()) return yield name;
  for (const entry of fs.readdirSync(location).sort()) {
    const child = `${name}/${entry}`;
    if (!skipped?.test(child)) yield* filesOf(child, skipped);
  }
}

/** A hash of the names and contents of project files and folders, and of any further text. */
export function fingerprint(names, { skipped, extra = '' } = {}) {
  const hash = createHash('sha256').update(extra);
  for (const file of names.flatMap((name) => [...filesOf(name, skipped)])) {
    hash.update(file).update(fs.readFileSync(path.join(projectRoot, file)));
  }
  return hash.digest('hex');
}

export const isStamped = (stampFile, value) =>
  fs.existsSync(stampFile) && fs.readFileSync(stampFile, 'utf8') === value;
