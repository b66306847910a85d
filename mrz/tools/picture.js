import sharp from 'sharp';

/** A picture file, or its bytes, as a grey frame. Transparent parts count as white paper. */
export async function loadFrame(file) {
  const { data, info } = await sharp(file)
    .flatten({ background: 'white' })
    .toColourspace('b-w')
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { data: new Uint8Array(data), width: info.width, height: info.height };
}
