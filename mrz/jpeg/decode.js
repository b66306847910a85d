import { JpegError, QUICK_BITS, readHeaders } from './headers.js';
import { scaleQuantiser, transformBlock, ZIGZAG } from './transform.js';

const MID_GREY = 128;

/** The coded bytes without their escapes and restart markers, padded for reading ahead. */
function openStream(bytes, start) {
  const data = new Uint8Array(bytes.length - start + 4);
  let length = 0;
  for (let from = start; from < bytes.length;) {
    const escape = bytes.indexOf(0xff, from);
    const next = bytes[escape + 1];
    const end = escape < 0 ? bytes.length : escape + Number(next === 0);
    data.set(bytes.subarray(from, end), length);
    length += end - from;
    if (escape < 0 || (next !== 0 && next !== 0xff && next >> 3 !== 0xd0 >> 3)) break;
    from = escape + (next === 0xff ? 1 : 2);
  }
  return { data, bitsInAll: 8 * length, position: 0 };
}

/**
 * Reads one block and returns how many of its columns are used. Without `block` it is only stepped
 * over. This is the hot loop, so the bit reading is written out in place.
 */
function readBlock(stream, { dc, ac }, block, quantiser) {
  const { data } = stream;
  let { position } = stream;
  let table = dc;
  let { quick } = dc;
  let lastColumn = 0;
  for (let index = 0; index < 64; index++) {
    let at = position >> 3;
    const ahead =
      (((data[at] << 16) | (data[at + 1] << 8) | data[at + 2]) >> (8 - (position & 7))) & 0xffff;
    let symbol = quick[ahead >> (16 - QUICK_BITS)];
    let length = symbol >> 8;
    if (length === 0) {
      for (length = QUICK_BITS + 1; ahead >= table.limits[length];) length++;
      if (length > 16) throw new JpegError('The JPEG picture is damaged.');
      symbol = table.symbols[(ahead >> (16 - length)) + table.offsets[length]];
    }
    const size = symbol & 15;
    position += length;
    if (index === 0) {
      table = ac;
      quick = ac.quick;
    } else if ((symbol & 255) === 0) {
      break;
    } else {
      index += (symbol >> 4) & 15;
    }
    if (block && size > 0 && index < 64) {
      let value = ahead >> (16 - length - size);
      if (length + size > 16) {
        at = position >> 3;
        value =
          ((data[at] << 16) | (data[at + 1] << 8) | data[at + 2]) >> (24 - (position & 7) - size);
      }
      const all = (1 << size) - 1;
      value &= all;
      const place = ZIGZAG[index];
      block[place] = (value > all >> 1 ? value : value - all) * quantiser[index];
      if ((place & 7) > lastColumn) lastColumn = place & 7;
    }
    position += size;
  }
  if (position > stream.bitsInAll) throw new JpegError('The JPEG picture is cut short.');
  stream.position = position;
  return lastColumn + 1;
}

/**
 * The brightness of a baseline JPEG as a grey frame. Colour is stepped over, which is most of what
 * makes this quick without a JIT. Throws a `JpegError` for anything else.
 */
export function decodeJpeg(bytes) {
  const { width, height, channels, quantiser, restartEvery, start } = readHeaders(bytes);
  const [luma, ...colours] = channels;
  const columns = Math.ceil(width / (8 * luma.across));
  const units = columns * Math.ceil(height / (8 * luma.down));
  const stride = columns * 8 * luma.across;
  const pixels = new Uint8ClampedArray(units * 64 * luma.across * luma.down);
  const stream = openStream(bytes, start);
  const scaled = scaleQuantiser(quantiser);
  const block = new Float64Array(64);
  let level = MID_GREY;
  for (let unit = 0; unit < units; unit++) {
    if (restartEvery > 0 && unit % restartEvery === 0) {
      stream.position = (stream.position + 7) & ~7;
      level = MID_GREY;
    }
    const corner =
      8 * (Math.floor(unit / columns) * luma.down * stride + (unit % columns) * luma.across);
    for (let down = 0; down < luma.down; down++) {
      for (let across = 0; across < luma.across; across++) {
        const used = readBlock(stream, luma, block.fill(0), scaled);
        block[0] = level += block[0];
        transformBlock(block, used, pixels, corner + 8 * (down * stride + across), stride);
      }
    }
    for (let index = 0; index < colours.length; index++) {
      const colour = colours[index];
      for (let left = colour.across * colour.down; left > 0; left--)
        readBlock(stream, colour, null);
    }
  }
  const data = new Uint8Array(width * height);
  const rows = new Uint8Array(pixels.buffer);
  for (let y = 0; y < height; y++)
    data.set(rows.subarray(y * stride, y * stride + width), y * width);
  return { data, width, height };
}
