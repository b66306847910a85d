// What happens to print on its way to the reader. Every function changes `page.ink` in place.

function addWaves(random, { ink, width, height, pitch }) {
  const strength = random.range(0.04, 0.3);
  const gap = pitch * random.range(0.2, 1.2);
  const [swing, period] = [pitch * random.range(0, 1.2), pitch * random.range(0.3, 2)];
  const slope = random.chance(0.5) ? 0 : random.spread(2);
  const thickness = Math.min(0.5, (pitch * random.range(0.05, 0.15)) / gap);
  for (let x = 0; x < width; x++) {
    const offset = swing * Math.sin(x / period) + slope * x + 1e4;
    for (let y = 0, at = x; y < height; y++, at += width) {
      const phase = (y + offset) / gap;
      const near = 1 - Math.abs(phase - Math.floor(phase) - 0.5) / thickness;
      if (near > 0) ink[at] += (1 - ink[at]) * strength * near;
    }
  }
}

/** Soft stripes or blotches at any angle: wood, cloth, a portrait, a hologram. */
export function addMottle(random, { ink, width, height, pitch }, strength) {
  const count = random.int(1, 5);
  const grain = random.chance(0.4) ? random.bell(0.2) : random.range(0, Math.PI);
  const scatter = random.pick([0.05, 0.3, 2]);
  for (let wave = 0; wave < count; wave++) {
    const way = grain + random.spread(scatter);
    const rate = (2 * Math.PI) / (pitch * Math.exp(random.range(-1, 1.6)));
    const [alongX, alongY, phase] = [
      rate * Math.sin(way),
      rate * Math.cos(way),
      random.range(0, 7),
    ];
    const sines = Float32Array.from({ length: width }, (_, x) => Math.sin(x * alongX + phase));
    const cosines = Float32Array.from({ length: width }, (_, x) => Math.cos(x * alongX + phase));
    for (let y = 0, at = 0; y < height; y++) {
      const [sine, cosine] = [Math.sin(y * alongY), Math.cos(y * alongY)];
      for (let x = 0; x < width; x++, at++) {
        const tone = (strength / count) * (0.5 + 0.5 * (sines[x] * cosine + cosines[x] * sine));
        ink[at] += (1 - ink[at]) * tone;
      }
    }
  }
}

function addStroke(random, { ink, width, height, pitch }) {
  const radius = Math.max(0.7, pitch * random.range(0.04, 0.25));
  const tone = random.chance(0.7) ? random.range(0.1, 0.45) : -random.range(0.1, 0.5);
  const turn = random.spread(0.4 / pitch);
  let [x, y, way] = [random.range(0, width), random.range(0, height), random.range(0, 7)];
  const touched = new Set();
  for (let left = pitch * random.range(0.2, 8); left > 0; left--, way += turn) {
    x += Math.cos(way);
    y += Math.sin(way);
    for (let row = Math.max(0, Math.round(y - radius)); row < y + radius; row++) {
      for (let column = Math.max(0, Math.round(x - radius)); column < x + radius; column++) {
        if (row < height && column < width) touched.add(row * width + column);
      }
    }
  }
  for (const at of touched) ink[at] += tone * (tone > 0 ? 1 - ink[at] : ink[at]);
}

/** The document's edge, or a ruled line, just outside the rows. */
function addBorder(random, { ink, width, height, pitch, tall }, cells) {
  const [first, last] = [cells[0], cells[cells.length - 1]];
  const side = random.int(0, 3);
  const clearance = side < 2 ? pitch * random.range(0.55, 1.8) : tall * random.range(0.65, 1.6);
  const depth = random.chance(0.5) ? Infinity : Math.max(1, pitch * random.range(0.05, 0.3));
  const tone = random.range(-0.3, 1.2);
  for (let y = 0, at = 0; y < height; y++) {
    for (let x = 0; x < width; x++, at++) {
      const out =
        side < 2 ? (side ? x - last.x : first.x - x) : side > 2 ? y - last.y : first.y - y;
      if (out > clearance && out < clearance + depth) ink[at] = tone;
    }
  }
}

export function addBackground(random, page, cells) {
  if (random.chance(0.2)) addMottle(random, page, random.range(0.05, 0.35));
  for (let left = random.pick([0, 0, 1, 2]); left > 0; left--) addWaves(random, page);
  for (let left = random.pick([0, 0, 0, 3, 10]); left > 0; left--) addStroke(random, page);
  for (let left = random.int(0, 3); left > 0; left--) addBorder(random, page, cells);
}

function blurAlong(from, to, kernel, lines, length, lineStep, step) {
  const reach = kernel.length >> 1;
  const padded = new Float32Array(length + 2 * reach);
  for (let line = 0; line < lines; line++) {
    for (let i = 0; i < padded.length; i++) {
      padded[i] = from[line * lineStep + Math.min(length - 1, Math.max(0, i - reach)) * step];
    }
    for (let i = 0; i < length; i++) {
      let sum = 0;
      for (let tap = 0; tap < kernel.length; tap++) sum += kernel[tap] * padded[i + tap];
      to[line * lineStep + i * step] = sum;
    }
  }
}

function blurred({ ink, width, height }, sigma) {
  const reach = Math.ceil(2.2 * sigma);
  const bell = Float64Array.from({ length: 2 * reach + 1 }, (_, i) =>
    Math.exp(-((i - reach) ** 2) / (2 * sigma * sigma)),
  );
  const total = bell.reduce((sum, value) => sum + value);
  const kernel = bell.map((value) => value / total);
  const out = new Float32Array(ink.length);
  blurAlong(ink, out, kernel, height, width, width, 1);
  blurAlong(out, out, kernel, width, height, 1, width);
  return out;
}

function addShake(random, page, reach) {
  const way = random.range(0, Math.PI);
  const jump = Math.round(reach * Math.sin(way)) * page.width + Math.round(reach * Math.cos(way));
  const still = page.ink.slice();
  for (let at = Math.abs(jump); at < still.length - Math.abs(jump); at++) {
    page.ink[at] = (still[at - jump] + still[at] + still[at + jump]) / 3;
  }
}

/** Focus blur and shake, then the sharpening or thresholding of a camera or copier. */
export function addOptics(random, page, harshness) {
  page.ink = blurred(page, page.pitch * (0.015 + 0.14 * harshness * random.range(0.4, 1)));
  if (random.chance(0.35)) addShake(random, page, page.pitch * 0.22 * harshness * random.next());
  if (random.chance(0.25)) {
    const soft = blurred(page, page.pitch * random.range(0.08, 0.2));
    const amount = random.range(0.4, 1.8);
    for (let at = 0; at < soft.length; at++) page.ink[at] += amount * (page.ink[at] - soft[at]);
  } else if (harshness < 0.5 && random.chance(0.12)) {
    const level = random.range(0.25, 0.45);
    page.ink = page.ink.map((cover) => Math.min(1, Math.max(0, 0.5 + 5 * (cover - level))));
  }
}

/** Grey pixels under uneven light, with sensor noise. `shrink` page pixels make one. */
export function expose(random, page, harshness, shrink) {
  const [width, height] = [page.width / shrink, page.height / shrink];
  const paper = random.range(90, 255);
  const contrast = paper * random.range(harshness > 0.6 ? 0.2 : 0.4, 0.95);
  const noise = (contrast * (0.005 + 0.2 * harshness * random.next() ** 1.5)) / shrink;
  const [shadow, glare] = [0.5, 0.7].map((most) =>
    random.chance(0.4) ? random.range(0, most) : 0,
  );
  const edge = random.range(0.3, 4) * (page.pitch / shrink);
  const [lean, spot, radius] = [
    random.spread(2),
    random.range(0, width),
    random.range(1, 4) * edge,
  ];
  const data = new Uint8ClampedArray(width * height);
  for (let y = 0, at = 0; y < height; y++) {
    for (let x = 0; x < width; x++, at++) {
      const i = shrink * (y * page.width + x);
      const j = i + (shrink - 1) * page.width;
      const { ink } = page;
      const cover = (ink[i] + ink[i + shrink - 1] + ink[j] + ink[j + shrink - 1]) / 4;
      const past = (x - width / 2 + lean * (y - height / 2)) / edge;
      const light = 1 - shadow * (0.5 + past / (2 + 2 * Math.abs(past)));
      const shine = glare / (1 + ((x - spot) ** 2 + (y - height / 2) ** 2) / radius ** 2);
      data[at] =
        (paper - contrast * cover) * light * (1 - shine) + 255 * shine + random.bell(noise);
    }
  }
  return { data: new Uint8Array(data.buffer), width, height };
}
