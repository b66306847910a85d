import fs from 'node:fs';
import path from 'node:path';

const FRAMES = path.resolve(expect.getState().testPath, '../../../mrz/test/frames');
const CACHE = 'file:///cache';
const SIZE = { width: 3000, height: 4000 };

/**
 * Stands in for the camera, the picker, the image manipulator and the cache folder that they write
 * to. Each picture is the drawn JPEG that `shows` names, and the edits are noted but not applied.
 */
export const phone = {
  files: new Map(),
  reset() {
    phone.files.clear();
    Object.assign(phone, { shows: 'passport', granted: true, written: 0, edits: [] });
    Object.assign(phone, { whileRendering: () => {}, spoil: (bytes) => bytes });
  },
  write(folder, bytes = fs.readFileSync(path.join(FRAMES, `${phone.shows}.jpg`))) {
    const uri = `${CACHE}/${folder}/${++phone.written}.jpg`;
    phone.files.set(uri, new Uint8Array(bytes));
    return { uri, ...SIZE };
  },
  takePictureAsync: async () => phone.write('Camera'),
};

class File {
  constructor(uri) {
    this.uri = uri;
  }
  bytes = async () => phone.files.get(this.uri);
  delete() {
    if (!phone.files.delete(this.uri)) throw new Error('No such file');
  }
}

class Directory {
  constructor(...parts) {
    this.uri = `${parts.join('/')}/`;
  }
  get exists() {
    return this.list().length > 0;
  }
  list() {
    const inside = [...phone.files.keys()].filter((uri) => uri.startsWith(this.uri));
    return inside.map((uri) => new File(uri));
  }
}

export const fileSystem = { File, Directory, Paths: { cache: CACHE } };

export const picker = {
  launchImageLibraryAsync: async () => ({ assets: [phone.write('ImagePicker')] }),
};

const manipulate = (uri) => ({
  crop: (crop) => phone.edits.push({ crop }),
  resize: (resize) => phone.edits.push({ resize }),
  release() {},
  async renderAsync() {
    const bytes = phone.spoil(phone.files.get(uri));
    await phone.whileRendering();
    return { release() {}, saveAsync: async () => phone.write('ImageManipulator', bytes) };
  },
});

export const manipulator = { ImageManipulator: { manipulate }, SaveFormat: { JPEG: 'jpeg' } };
