import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

import type { PhotoService } from '../services';
import { pickDownscaledPhotos } from './pickDownscaledPhotos';

const DIRECTORY_NAME = 'photos';

function getPhotoFile(photoName: string): File {
  return new File(Paths.document, DIRECTORY_NAME, photoName);
}

async function storePhoto(temporaryUri: string): Promise<string> {
  const photoName = `${randomUUID()}.jpg`;
  await new File(temporaryUri).move(getPhotoFile(photoName));
  return photoName;
}

export const photos: PhotoService = {
  async pickPhotos(limit) {
    const temporaryUris = await pickDownscaledPhotos(limit);
    new Directory(Paths.document, DIRECTORY_NAME).create({ idempotent: true });
    return Promise.all(temporaryUris.map(storePhoto));
  },

  getUri: (photoName) => getPhotoFile(photoName).uri,

  async createUploadBody(photoName) {
    const file = getPhotoFile(photoName);
    // React Native would report a missing file as a network error, which is retried forever.
    if (!file.exists) throw new Error(`No file exists for photoName ${photoName}`);

    const body = new FormData();
    // React Native's FormData streams a part that has a `uri`; the DOM types do not describe it.
    body.append('file', { uri: file.uri, name: photoName, type: 'image/jpeg' } as unknown as Blob);
    return body;
  },

  async deletePhotos(photoNames) {
    for (const file of photoNames.map(getPhotoFile)) {
      if (file.exists) file.delete();
    }
  },
};
