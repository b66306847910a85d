export const photosProblems = {
  notAPhoto: {
    en: 'This file is not a picture that can be read. Use a JPEG, PNG or WebP.',
    de: 'Diese Datei ist kein lesbares Bild. Verwenden Sie JPEG, PNG oder WebP.',
    hr: 'Ova datoteka nije slika koja se može pročitati. Upotrijebite JPEG, PNG ili WebP.',
  },
  photoTooManyPixels: {
    status: 413,
    en: 'A photo can have at most {{max}} megapixels.',
    de: 'Ein Foto darf höchstens {{max}} Megapixel haben.',
    hr: 'Fotografija može imati najviše {{max}} megapiksela.',
  },
  tooManyPhotos: {
    status: 409,
    en: 'A unit can have at most {{max}} photos.',
    de: 'Eine Einheit kann höchstens {{max}} Fotos haben.',
    hr: 'Jedinica može imati najviše {{max}} fotografija.',
  },
};
