import { createCanvas } from '@napi-rs/canvas';

export const [PX_PER_MM, PITCH_MM] = [16, 2.54];

export function drawDocument(random, layout, holder, lines) {
  const canvas = createCanvas(Math.round(layout.width * PX_PER_MM), layout.height * PX_PER_MM);
  const pen = canvas.getContext('2d');
  const hue = random.int(0, 359);
  const ellipse = (x, y, rx, ry) => {
    pen.beginPath();
    pen.ellipse(x, y, rx, ry, 0, 0, 2 * Math.PI);
    pen.fill();
  };
  const print = (text, x, y, size) => {
    pen.font = `${size}px MRZ`;
    pen.fillText(text, x, y);
  };
  pen.scale(PX_PER_MM, PX_PER_MM);
  pen.fillStyle = `hsl(${hue}, 35%, ${random.int(82, 94)}%)`;
  pen.fillRect(0, 0, layout.width, layout.height);

  // Security pattern: two families of waves, running under the MRZ as well.
  for (const shift of [0, 140]) {
    const [period, swing, gap] = [random.range(1, 4), random.range(0.6, 3), random.range(0.6, 1.3)];
    pen.strokeStyle = `hsla(${(hue + shift) % 360}, 55%, 45%, ${random.range(0.15, 0.45)})`;
    pen.lineWidth = random.range(0.06, 0.14);
    for (let y = -swing; y < layout.height + swing; y += gap) {
      pen.beginPath();
      for (let x = 0; x <= layout.width; x += 0.5)
        pen.lineTo(x, y + swing * Math.sin(x / period + y / 5));
      pen.stroke();
    }
  }

  const [tall, wide] = [layout.baseline - 17, (layout.baseline - 17) * 0.72]; // the portrait
  pen.fillStyle = '#b9c0c8';
  pen.fillRect(5, 10, wide, tall);
  pen.fillStyle = '#33302f';
  pen.fillRect(5 + wide * 0.12, 10 + tall * 0.74, wide * 0.76, tall * 0.26);
  ellipse(5 + wide / 2, 10 + tall * 0.36, wide * 0.32, tall * 0.28);
  pen.fillStyle = `hsl(25, 40%, ${random.int(35, 78)}%)`;
  ellipse(5 + wide / 2, 10 + tall * 0.47, wide * 0.26, tall * 0.27);

  pen.fillStyle = `hsl(${hue}, 45%, 22%)`;
  print('SPECIMEN - INVENTED TEST DOCUMENT', 5, 6.5, layout.width / 32);
  const rows = {
    Surname: holder.lastName,
    'Given names': holder.firstName,
    Number: holder.docNumber,
    Born: holder.birthDate,
    Expires: holder.docExpiry,
  };
  Object.entries(rows).forEach(([label, value], row) => {
    print(label, wide + 9, 11.5 + (row * tall) / 5, 1.5);
    print(value, wide + 9, 14.3 + (row * tall) / 5, 2.7);
  });

  // Characters are placed one at a time, so the pitch does not depend on the font.
  pen.font = '100px MRZ';
  pen.font = `${(100 * PITCH_MM * random.range(0.94, 1.02)) / pen.measureText('0').width}px MRZ`;
  pen.fillStyle = pen.strokeStyle = `hsl(0, 0%, ${random.int(4, 22)}%)`;
  pen.lineWidth = random.range(0.01, 0.12); // ink spread
  (lines ?? ['IF FOUND PLEASE RETURN TO THE', 'OFFICE AT 4820 SAMPLE ROAD 17']).forEach(
    (line, row) => {
      [...line].forEach((char, column) => {
        const x = layout.left + column * PITCH_MM + random.spread(0.03);
        const y = layout.baseline + row * layout.leading + random.spread(0.03);
        pen.fillText(char, x, y);
        pen.strokeText(char, x, y);
      });
    },
  );
  return pen.getImageData(0, 0, canvas.width, canvas.height);
}
