import { createCanvas, loadImage } from '@napi-rs/canvas';
import { pick } from './guests.js';

const SCENES = [
  { sky: '#BFE3F5', ground: '#2F7FB0', wall: '#FFF6E5', shutter: '#2B6C8F' },
  { sky: '#DDF0E3', ground: '#6FA05B', wall: '#F7E3C3', shutter: '#4E7A45' },
  { sky: '#FBD9B5', ground: '#4A6FA1', wall: '#FBEFE2', shutter: '#7A5C9E' },
  { sky: '#CFE6FA', ground: '#B9A36A', wall: '#E4DACB', shutter: '#8C4A32' },
];

/** A drawn house by the sea or in a field, as a JPEG. */
export async function drawHouse(number) {
  const { sky, ground, wall, shutter } = pick(SCENES, number);
  const left = 260 + (number % 3) * 110;
  const window = (x) => `<rect x="${left + x}" y="420" width="80" height="100" fill="${shutter}"/>`;
  const cypress = (x, y) => `<ellipse cx="${x}" cy="${y}" rx="42" ry="150" fill="#35593B"/>`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="800">
    <rect width="1200" height="800" fill="${sky}"/>
    <circle cx="${1020 - (number % 4) * 270}" cy="140" r="66" fill="#FFE9A8"/>
    <rect y="500" width="1200" height="300" fill="${ground}"/>
    <ellipse cx="600" cy="820" rx="760" ry="210" fill="#D9CBA8"/>
    ${cypress(left - 90, 530)}${cypress(left + 560, 545)}
    <rect x="${left}" y="360" width="460" height="320" fill="${wall}"/>
    <path d="M${left - 40} 370 l110 -130 h320 l110 130 z" fill="#C4633B"/>
    ${[50, 190, 330].map(window).join('')}
    <path d="M${left + 185} 680 v-80 a45 45 0 0 1 90 0 v80 z" fill="${shutter}"/>
  </svg>`;
  const picture = await loadImage(Buffer.from(svg));
  const canvas = createCanvas(picture.width, picture.height);
  canvas.getContext('2d').drawImage(picture, 0, 0);
  return canvas.encode('jpeg');
}
