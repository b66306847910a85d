import { Refusal } from '@rentals/engine';
import { decodeJpeg } from '@rentals/mrz';
import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { pickPhotos } from './photos.js';

const FRAME_SIDE = 960;
const PHOTO_SIDE = 1600;
// Where Expo's modules write their pictures, inside the app's cache.
const FOLDERS = { camera: 'Camera', shrunk: 'ImageManipulator', picked: 'ImagePicker' };

function empty(name) {
  const folder = new Directory(Paths.cache, name);
  if (folder.exists) for (const entry of folder.list()) entry.delete();
}

/** Deletes what a scan left behind if the app was killed in the middle of it. */
export function discardLeftoverPictures() {
  Object.values(FOLDERS).forEach(empty);
}

/** Expo gives no pixels, so the picture is cut down natively and read back from a small JPEG. */
async function brightnessOf(uri, cutDown) {
  const work = ImageManipulator.manipulate(uri);
  let image, file;
  try {
    cutDown(work);
    image = await work.renderAsync();
    file = new File((await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.85 })).uri);
    return decodeJpeg(await file.bytes());
  } finally {
    file?.delete();
    image?.release();
    work.release();
  }
}

/** What the square viewfinder shows, which is the same part however the phone is turned. */
export async function captureFrame(camera) {
  try {
    const { uri, width, height } = await camera.takePictureAsync({
      quality: 0.9,
      shutterSound: false,
    });
    const side = Math.min(width, height);
    const [originX, originY] = [width, height].map((length) => Math.floor((length - side) / 2));
    return await brightnessOf(uri, (work) => {
      work.crop({ originX, originY, width: side, height: side });
      if (side > FRAME_SIDE) work.resize({ width: FRAME_SIDE });
    });
  } finally {
    empty(FOLDERS.camera);
  }
}

/** A frame of the photo that the owner picks, or null if they pick none. */
export async function pickFrame() {
  const [photo] = await pickPhotos(1);
  if (!photo) return null;
  const { uri, width, height } = photo;
  try {
    return await brightnessOf(uri, (work) => {
      if (Math.max(width, height) <= PHOTO_SIDE) return;
      work.resize({ [width >= height ? 'width' : 'height']: PHOTO_SIDE });
    });
  } catch {
    throw new Refusal('notAPhoto');
  } finally {
    // Only the picker's copy is ours to delete.
    if (uri.includes(`/${FOLDERS.picked}/`)) new File(uri).delete();
  }
}
