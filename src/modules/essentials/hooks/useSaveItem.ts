import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';

import {
  type ImageUpload,
  useCreateEssentialMutation,
  useUpdateEssentialMutation,
  useUploadImageMutation,
} from '@/lib/api';
import { usePlatform } from '@/platform';

import type { ItemValues } from '../services/itemSchema';

/** Returns a function that uploads a new photo and then updates `itemId` or creates an item. */
export function useSaveItem(itemId: string | undefined): (values: ItemValues) => Promise<void> {
  const { photos } = usePlatform();
  const [uploadImage] = useUploadImageMutation();
  const [createEssential] = useCreateEssentialMutation();
  const [updateEssential] = useUpdateEssentialMutation();

  async function uploadPhoto(photoName: string): Promise<string> {
    // The generator types a multipart body as a plain object.
    const imageUpload = (await photos.createUploadBody(photoName)) as unknown as ImageUpload;
    return (await uploadImage({ imageUpload }).unwrap()).id;
  }

  return async (values) => {
    const { photoName, ...fields } = values;
    const imageId = photoName === null ? undefined : await uploadPhoto(photoName);
    if (itemId !== undefined) {
      await updateEssential({ itemId, essentialUpdate: { ...fields, imageId } }).unwrap();
      return;
    }
    if (imageId === undefined) throw new Error('photoName is required when itemId is undefined');
    // `photoName` is random, so only a retry of the same input repeats the key.
    const key = await digestStringAsync(CryptoDigestAlgorithm.SHA256, JSON.stringify(values));
    await createEssential({
      'Idempotency-Key': key,
      essentialInput: { ...fields, imageId },
    }).unwrap();
  };
}
