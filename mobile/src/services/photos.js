import { Refusal } from '@rentals/engine';
import { PHOTO_SIDES } from '@rentals/engine/photos.js';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

/** The system's own picker, which needs no permission. Gives nothing when it is dismissed. */
export async function pickPhotos(limit) {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsMultipleSelection: true,
    selectionLimit: limit,
  }).catch(() => {
    throw new Refusal('notAPhoto');
  });
  return assets ?? [];
}

/** The bytes of a JPEG no larger than the server keeps, whatever the phone saved it as. */
export async function shrinkPhoto({ uri, width, height }) {
  try {
    const work = ImageManipulator.manipulate(uri);
    if (Math.max(width, height) > PHOTO_SIDES.large) {
      work.resize({ [width >= height ? 'width' : 'height']: PHOTO_SIDES.large });
    }
    const image = await work.renderAsync();
    const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.9, base64: true });
    work.release();
    image.release();
    return Uint8Array.from(atob(saved.base64), (byte) => byte.charCodeAt(0)).buffer;
  } catch {
    throw new Refusal('notAPhoto');
  }
}
