import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import type { FilePicker, LocalFile } from '@/ports/files';

/** Keeps an A4 page legible, and a JPEG of this size far below the 10 MB limit. */
const MAX_PHOTO_EDGE_PX = 2400;
const JPEG_QUALITY = 0.8;

/** Converts HEIC too. Re-encoding also drops the photo's EXIF data, which holds its location. */
async function encodePhoto(uri: string, sourceName: string | null | undefined): Promise<LocalFile> {
  let image = await ImageManipulator.manipulate(uri).renderAsync();
  if (Math.max(image.width, image.height) > MAX_PHOTO_EDGE_PX) {
    const longEdge = image.width > image.height ? 'width' : 'height';
    image = await ImageManipulator.manipulate(image)
      .resize({ [longEdge]: MAX_PHOTO_EDGE_PX })
      .renderAsync();
  }
  const result = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  return {
    uri: result.uri,
    name: `${sourceName?.replace(/\.\w+$/, '') ?? 'photo'}.jpg`,
    mimeType: 'image/jpeg',
    sizeBytes: new File(result.uri).size,
  };
}

async function encodePickedPhoto({
  assets,
}: ImagePicker.ImagePickerResult): Promise<LocalFile | null> {
  const asset = assets?.[0];
  return asset ? encodePhoto(asset.uri, asset.fileName) : null;
}

export const filePicker: FilePicker = {
  async takePhoto() {
    const { granted } = await ImagePicker.requestCameraPermissionsAsync();
    if (!granted) return 'permission_denied';
    return encodePickedPhoto(await ImagePicker.launchCameraAsync({ mediaTypes: 'images' }));
  },

  // The system photo picker needs no permission.
  pickPhoto: async () =>
    encodePickedPhoto(await ImagePicker.launchImageLibraryAsync({ mediaTypes: 'images' })),

  async pickFiles({ mimeTypes, multiple }) {
    const acceptsPhotos = mimeTypes.includes('image/jpeg');
    const type = acceptsPhotos ? [...mimeTypes, 'image/heic'] : [...mimeTypes];
    const { assets } = await getDocumentAsync({ type, multiple });

    const files: LocalFile[] = [];
    for (const { uri, name, mimeType = 'application/octet-stream' } of assets ?? []) {
      const file = { uri, name, mimeType, sizeBytes: new File(uri).size };
      const isPhoto = /^image\/(jpeg|hei[cf])$/.test(mimeType);
      // A file that cannot be decoded goes on unchanged, and the server names what is wrong with it.
      files.push(isPhoto ? await encodePhoto(uri, name).catch(() => file) : file);
    }
    return files;
  },
};
