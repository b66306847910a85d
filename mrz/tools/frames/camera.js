import { createCanvas } from '@napi-rs/canvas';
import { PX_PER_MM } from './document.js';

// Returns a 3x3 matrix, row by row, from document millimetres to frame pixels.
export function placeDocument(random, layout, level, { width, height, angle }) {
  const scale = (random.range(...level.fill) * height) / layout.height;
  const [cos, sin] = [
    scale * Math.cos((angle * Math.PI) / 180),
    scale * Math.sin((angle * Math.PI) / 180),
  ];
  const [g, h] = [
    (4 * random.spread(level.skew)) / layout.width,
    (4 * random.spread(level.skew)) / layout.height,
  ];
  const [x, y] = [width * (0.5 + random.spread(0.04)), height * (0.5 + random.spread(0.02))];
  const centred = [
    [cos + x * g, -sin + x * h, x],
    [sin + y * g, cos + y * h, y],
    [g, h, 1],
  ];
  return centred.flatMap(([a, b, c]) => [a, b, c - (a * layout.width + b * layout.height) / 2]);
}

export function project(m, x, y) {
  const w = m[6] * x + m[7] * y + m[8];
  return [(m[0] * x + m[1] * y + m[2]) / w, (m[3] * x + m[4] * y + m[5]) / w];
}

const invert = ([a, b, c, d, e, f, g, h, i]) => [
  e * i - f * h,
  c * h - b * i,
  b * f - c * e,
  f * g - d * i,
  a * i - c * g,
  c * d - a * f,
  d * h - e * g,
  b * g - a * h,
  a * e - b * d,
];
const blend = (from, to, share) => from + share * (to - from);

export function layOnTable(random, page, matrix, { width, height }) {
  const canvas = createCanvas(width, height);
  const frame = canvas.getContext('2d').createImageData(width, height);
  const [pixels, ink, back] = [frame.data.fill(255), page.data, invert(matrix)];
  const [lastU, lastV, stride, brightness] = [
    page.width - 1,
    page.height - 1,
    4 * page.width,
    random.range(40, 200),
  ];
  const table = [
    brightness,
    brightness * random.range(0.75, 1),
    brightness * random.range(0.55, 1),
  ];
  for (let y = 0, at = 0; y < height; y++) {
    for (let x = 0; x < width; x++, at += 4) {
      const mm = project(back, x, y);
      const u = mm[0] * PX_PER_MM,
        v = mm[1] * PX_PER_MM,
        du = u - Math.floor(u),
        dv = v - Math.floor(v);
      const onPage = u >= 0 && v >= 0 && u < lastU && v < lastV;
      const grain = onPage ? 0 : 9 * Math.sin(y / 5 + 3 * Math.sin(x / 170 + y / 60));
      for (let c = 0, i = Math.floor(v) * stride + 4 * Math.floor(u); c < 3; c++, i++) {
        pixels[at + c] = onPage
          ? blend(
              blend(ink[i], ink[i + 4], du),
              blend(ink[i + stride], ink[i + stride + 4], du),
              dv,
            )
          : table[c] + grain;
      }
    }
  }
  canvas.getContext('2d').putImageData(frame, 0, 0);
  return canvas;
}

// Adds focus blur, shake, a shadow edge and glare near `spot`, sensor noise and JPEG loss.
export function photograph(random, scene, shot, spot) {
  const { width, height } = shot;
  const canvas = createCanvas(width, height);
  const pen = canvas.getContext('2d');
  const [shakeWay, shadowWay] = [random.range(0, Math.PI), random.range(0, 2 * Math.PI)];
  pen.drawImage(scene, 0, 0);
  pen.filter = `blur(${shot.blur}px)`;
  [-0.5, 0.5, 0].forEach((offset, step) => {
    pen.globalAlpha = 1 / (step + 1);
    pen.drawImage(
      scene,
      offset * shot.shake * Math.cos(shakeWay),
      offset * shot.shake * Math.sin(shakeWay),
    );
  });
  const frame = pen.getImageData(0, 0, width, height);
  const pixels = frame.data;
  const [radius, softness] = [height * random.range(0.08, 0.22), random.range(8, 60)];
  const [nx, ny] = [Math.cos(shadowWay) / softness, Math.sin(shadowWay) / softness];
  for (let at = 0; at < pixels.length; at += 4) {
    const dx = ((at >> 2) % width) - spot[0],
      dy = Math.floor(at / 4 / width) - spot[1];
    const light = shot.gain * (1 - shot.shadow / (1 + Math.exp(dx * nx + dy * ny)));
    const glare = shot.glare * Math.exp(-(dx * dx + dy * dy) / radius ** 2);
    const noise = 2 * shot.noise * (random.next() + random.next() + random.next() - 1.5);
    for (let c = at; c < at + 3; c++)
      pixels[c] = pixels[c] * light * (1 - glare) + 255 * glare + noise;
  }
  pen.putImageData(frame, 0, 0);
  return canvas.encodeSync('jpeg', Math.round(shot.quality));
}
