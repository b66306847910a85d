// A backup is a gzipped run of BSON documents: a header, one entry for each stored document, and
// an end mark. BSON keeps dates and binary data as they are, and gzip's checksum shows damage.
import fs from 'node:fs';
import { pipeline } from 'node:stream/promises';
import zlib from 'node:zlib';
import { mongo } from 'mongoose';
import { SetupError } from '../setupError.js';

const { BSON } = mongo;
const KIND = 'rentals-backup';
const LARGEST_ENTRY = 17 * 1024 * 1024;

/** The file appears only once it is complete and on disk, so an older one is never half replaced. */
export async function writeArchive(file, header, entries) {
  async function* encoded() {
    yield BSON.serialize({ kind: KIND, ...header });
    for await (const entry of entries) yield BSON.serialize(entry);
    yield BSON.serialize({ end: true });
  }
  const draft = `${file}.partial`;
  try {
    const target = fs.createWriteStream(draft, { mode: 0o600, flush: true });
    await pipeline(encoded, zlib.createGzip(), target);
    fs.renameSync(draft, file);
  } catch (error) {
    fs.rmSync(draft, { force: true });
    throw error.syscall ? new SetupError(`${file} cannot be written (${error.code}).`) : error;
  }
}

async function* splitDocuments(chunks) {
  let pending = Buffer.alloc(0);
  for await (const chunk of chunks) {
    pending = Buffer.concat([pending, chunk]);
    while (pending.length >= 4) {
      const size = pending.readUInt32LE(0);
      if (size > LARGEST_ENTRY) throw new Error('an entry is too large');
      if (size > pending.length) break;
      yield BSON.deserialize(pending.subarray(0, size));
      pending = pending.subarray(size);
    }
  }
}

async function* readDocuments(file) {
  const unzipped = zlib.createGunzip({ chunkSize: 256 * 1024 });
  // A failure of either stream reaches the loop below through `unzipped`.
  pipeline(fs.createReadStream(file), unzipped).catch(() => {});
  let ended = false;
  try {
    for await (const document of splitDocuments(unzipped)) {
      ended = document.end === true;
      if (!ended) yield document;
    }
    if (!ended) throw new Error('it is cut short');
  } catch (error) {
    if (error.syscall) throw new SetupError(`${file} cannot be read (${error.code}).`);
    throw new SetupError(`${file} is damaged or is not a backup: ${error.message}.`);
  }
}

export async function readHeader(file) {
  for await (const header of readDocuments(file)) {
    if (header.kind === KIND) return header;
    break;
  }
  throw new SetupError(`${file} is not a backup.`);
}

/** Yields `{ collection, document }`. It throws at the end if the file turns out to be damaged. */
export async function* readEntries(file) {
  for await (const entry of readDocuments(file)) if (entry.collection) yield entry;
}
