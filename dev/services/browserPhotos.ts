import { randomUUID } from 'expo-crypto';

import type { PhotoService } from '@/platform';
import { pickDownscaledPhotos } from '@/platform/device/pickDownscaledPhotos';

const getStorageKey = (photoName: string): string => `photo:${photoName}`;
const fetchBlob = async (uri: string): Promise<Blob> => (await fetch(uri)).blob();

async function storePhoto(temporaryUri: string): Promise<string> {
  const reader = new FileReader();
  reader.readAsDataURL(await fetchBlob(temporaryUri));
  await new Promise((resolve) => reader.addEventListener('load', resolve));

  const photoName = `${randomUUID()}.jpg`;
  localStorage.setItem(getStorageKey(photoName), reader.result as string);
  return photoName;
}

/** Keeps photos in localStorage as data URLs, so that they survive a reload. */
export const browserPhotos: PhotoService = {
  pickPhotos: async (limit) => Promise.all((await pickDownscaledPhotos(limit)).map(storePhoto)),
  getUri: (photoName) => localStorage.getItem(getStorageKey(photoName)) ?? '',
  async createUploadBody(photoName) {
    const dataUrl = localStorage.getItem(getStorageKey(photoName));
    if (!dataUrl) throw new Error(`No photo is stored for photoName ${photoName}`);
    const body = new FormData();
    body.append('file', await fetchBlob(dataUrl), photoName);
    return body;
  },
  async deletePhotos(photoNames) {
    photoNames.forEach((photoName) => localStorage.removeItem(getStorageKey(photoName)));
  },
};
