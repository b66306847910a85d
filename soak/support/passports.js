import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

const drawn = (file) => new URL(`family/${file}`, import.meta.url);

/** Two parents and two children, each as `{file, docNumber}`. */
export const PASSPORTS = JSON.parse(fs.readFileSync(drawn('truth.json')));

/** A camera for Chromium, which shows the passport that was last held up when it opens. */
export function passportCamera() {
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'rentals-camera-'));
  const film = path.join(folder, 'camera.mjpeg');
  const holdUp = ({ file }) => fs.copyFileSync(drawn(file), film);
  holdUp(PASSPORTS[0]);
  return {
    holdUp,
    browserArgs: [
      '--use-fake-device-for-media-stream',
      `--use-file-for-fake-video-capture=${film}`,
    ],
    putAway: () => fs.rmSync(folder, { recursive: true }),
  };
}
