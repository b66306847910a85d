import { Refusal } from '@rentals/engine';

import { pickPhotos } from './photos.js';

const FRAME_SIDE = 1280;
const PHOTO_SIDE = 1600;

/** A browser keeps pictures in memory only. */
export function discardLeftoverPictures() {}

function pixelsOf(source, { top = 0, width, height }, longestSide) {
  const scale = Math.min(1, longestSide / Math.max(width, height));
  const canvas = new OffscreenCanvas(Math.ceil(width * scale), Math.ceil(height * scale));
  const context = canvas.getContext('2d', { willReadFrequently: true });
  context.imageSmoothingQuality = 'high';
  context.drawImage(source, 0, top, width, height, 0, 0, canvas.width, canvas.height);
  return context.getImageData(0, 0, canvas.width, canvas.height);
}

/** What the square viewfinder shows: the video's whole width, and the middle of its height. */
export async function captureFrame(video) {
  const width = video.videoWidth;
  const height = Math.min(width, video.videoHeight);
  return pixelsOf(video, { top: (video.videoHeight - height) / 2, width, height }, FRAME_SIDE);
}

export async function pickFrame() {
  const [photo] = await pickPhotos(1);
  if (!photo) return null;
  try {
    const bitmap = await createImageBitmap(photo.file);
    const frame = pixelsOf(bitmap, bitmap, PHOTO_SIDE);
    bitmap.close();
    return frame;
  } catch {
    throw new Refusal('notAPhoto');
  } finally {
    URL.revokeObjectURL(photo.uri);
  }
}
