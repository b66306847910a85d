const [BASELINE, EXTENDED, HUFFMAN, QUANTISERS, RESTARTS, SCAN] = [
  0xc0, 0xc1, 0xc4, 0xdb, 0xdd, 0xda,
];
const MOST_PIXELS = 64e6;
/** Codes up to this long are decoded with a single look-up. */
export const QUICK_BITS = 9;

export class JpegError extends Error {
  name = 'JpegError';
}

const wordAt = (bytes, at) => (bytes[at] << 8) | bytes[at + 1];

function buildHuffman(counts, symbols) {
  const quick = new Uint16Array(1 << QUICK_BITS);
  // For longer codes, by length: the first 16-bit value past them, and where their symbols start.
  const limits = new Int32Array(17);
  const offsets = new Int32Array(17);
  for (let length = 1, code = 0, index = 0; length <= 16; length++, code *= 2) {
    offsets[length] = index - code;
    for (let left = counts[length - 1]; left > 0; left--, code++, index++) {
      const spare = QUICK_BITS - length;
      if (spare >= 0)
        quick.fill((length << 8) | symbols[index], code << spare, (code + 1) << spare);
    }
    limits[length] = code << (16 - length);
  }
  return { quick, limits, offsets, symbols };
}

function readHuffmanTables(body, tables) {
  for (let at = 0; at + 17 <= body.length;) {
    const counts = body.subarray(at + 1, at + 17);
    const end = at + 17 + counts.reduce((sum, count) => sum + count, 0);
    tables[body[at]] = buildHuffman(counts, body.subarray(at + 17, end));
    at = end;
  }
}

function readQuantisers(body, tables) {
  for (let at = 0; at < body.length;) {
    const size = body[at] >> 4 ? 2 : 1;
    const table = (tables[body[at++] & 15] = new Array(64));
    for (let i = 0; i < 64; i++, at += size) table[i] = size === 2 ? wordAt(body, at) : body[at];
  }
}

function readPicture(body) {
  const [height, width] = [wordAt(body, 1), wordAt(body, 3)];
  if (body[0] !== 8 || ![1, 3].includes(body[5])) {
    throw new JpegError('Only 8-bit grey or colour JPEG pictures can be read.');
  }
  if (width * height > MOST_PIXELS) throw new JpegError('The picture is over 64 megapixels.');
  const channels = Array.from({ length: body[5] }, (_, index) => {
    // A lone channel is stored block by block, whatever sampling it declares.
    const sampling = body[5] === 1 ? 0x11 : body[7 + 3 * index];
    return { across: sampling >> 4, down: sampling & 15, quantiser: body[8 + 3 * index] };
  });
  return { width, height, channels };
}

function describeScan(picture, body, { huffman, quantisers }) {
  const channels = (picture?.channels ?? []).map((channel, index) => ({
    ...channel,
    dc: huffman[body[2 + 2 * index] >> 4],
    ac: huffman[16 | (body[2 + 2 * index] & 15)],
  }));
  const [luma] = channels;
  const isSound = ({ dc, ac, across, down }) =>
    dc && ac && across > 0 && down > 0 && across <= luma.across && down <= luma.down;
  if (
    !luma ||
    body[0] !== channels.length ||
    !channels.every(isSound) ||
    !quantisers[luma.quantiser]
  ) {
    throw new JpegError('The JPEG headers are damaged or of an unusual kind.');
  }
  return { ...picture, channels, quantiser: quantisers[luma.quantiser] };
}

/** Everything needed to decode the picture, whose coded data begins at `start`. */
export function readHeaders(bytes) {
  if (wordAt(bytes, 0) !== 0xffd8) throw new JpegError('The file is not a JPEG picture.');
  const tables = { huffman: [], quantisers: [] };
  let picture;
  let restartEvery = 0;
  for (let at = 2; bytes[at] === 0xff;) {
    while (bytes[at] === 0xff) at++;
    const marker = bytes[at];
    const end = at + 1 + wordAt(bytes, at + 1);
    if (end > bytes.length) break;
    const body = bytes.subarray(at + 3, end);
    at = end;
    if (marker === SCAN) return { ...describeScan(picture, body, tables), restartEvery, start: at };
    if (marker === BASELINE || marker === EXTENDED) picture = readPicture(body);
    else if (marker === HUFFMAN) readHuffmanTables(body, tables.huffman);
    else if (marker === QUANTISERS) readQuantisers(body, tables.quantisers);
    else if (marker === RESTARTS) restartEvery = wordAt(body, 0);
    else if (marker >> 4 === 0xc) throw new JpegError('Only baseline JPEG pictures can be read.');
  }
  throw new JpegError('The JPEG picture is cut short or damaged.');
}
