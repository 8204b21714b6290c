import {
  type ImageUpload,
  useCreateEssentialMutation,
  useUpdateEssentialMutation,
  useUploadImageMutation,
} from '@/lib/api';
import { useIdempotencyKey } from '@/lib/useIdempotencyKey';
import { usePlatform } from '@/platform';

import type { ItemValues } from '../services/itemSchema';

/** Returns a function that uploads a new photo and then updates `itemId` or creates an item. */
export function useSaveItem(itemId: string | undefined): (values: ItemValues) => Promise<void> {
  const { photos } = usePlatform();
  const getIdempotencyKey = useIdempotencyKey();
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
    await createEssential({
      'Idempotency-Key': getIdempotencyKey(values),
      essentialInput: { ...fields, imageId },
    }).unwrap();
  };
}
