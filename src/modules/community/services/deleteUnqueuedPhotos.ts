import type { AppThunk } from '@/lib/redux';
import { getPhotoNames, selectStoredItems } from '@/lib/write-queue';

/** Deletes those of `photoNames` that no queue item of any account references. */
export function deleteUnqueuedPhotos(photoNames: readonly string[]): AppThunk {
  return (_dispatch, getState, { services }) => {
    const queuedNames = (selectStoredItems(getState()) ?? []).flatMap(({ write }) =>
      getPhotoNames(write),
    );
    const unqueuedNames = photoNames.filter((name) => !queuedNames.includes(name));
    // A failed deletion only leaves an unused file, which the member cannot act on.
    services.photos.deletePhotos(unqueuedNames).catch(() => undefined);
  };
}
