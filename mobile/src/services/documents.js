import { Directory, File, Paths } from 'expo-file-system';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

const IOS_TYPES = {
  'application/pdf': 'com.adobe.pdf',
  'text/csv': 'public.comma-separated-values-text',
};

const cacheFolder = () => new Directory(Paths.cache, 'documents');

export function forgetDocuments() {
  const folder = cacheFolder();
  if (folder.exists) folder.delete();
}

/** Documents name guests, so the cache holds only the one that another app may still be reading. */
function cached({ name, bytes }) {
  forgetDocuments();
  const folder = cacheFolder();
  folder.create();
  const file = new File(folder, name);
  file.create();
  file.write(new Uint8Array(bytes));
  return file.uri;
}

/** Opens the share sheet for `{name, type, bytes}`. */
export const shareDocument = (file) =>
  shareAsync(cached(file), {
    mimeType: file.type,
    UTI: IOS_TYPES[file.type],
    dialogTitle: file.name,
  });

export async function printDocument(file) {
  await printAsync({ uri: cached(file) }).catch((error) => {
    // On iOS, closing the dialog without printing counts as an error.
    if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
  });
}
