/** A frame of one byte a pixel, from grey, RGB or RGBA bytes. */
export function toGrey({ data, width, height }) {
  const pixels = width * height;
  const channels = pixels === 0 ? 1 : data.length / pixels;
  if (
    ![width, height].every((side) => Number.isInteger(side) && side >= 0) ||
    ![1, 3, 4].includes(channels)
  ) {
    throw new TypeError(
      'A frame needs 1, 3 or 4 bytes of `data` for each of width × height pixels.',
    );
  }
  if (channels === 1) return { data, width, height };
  const grey = new Uint8Array(pixels);
  for (let at = 0, from = 0; at < pixels; at++, from += channels) {
    grey[at] = (77 * data[from] + 150 * data[from + 1] + 29 * data[from + 2]) >> 8;
  }
  return { data: grey, width, height };
}
