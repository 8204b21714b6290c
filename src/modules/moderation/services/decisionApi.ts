import { api, type ApiTag } from '@/lib/api';

const invalidatesTags: ApiTag[] = ['moderation', 'posts', 'comments', 'sites'];

/** The decisions that change content, and so refetch the lists and ratings that include it. */
export const { useHideContentMutation, useKeepContentHiddenMutation, useRestoreContentMutation } =
  api.enhanceEndpoints({
    endpoints: {
      hideContent: { invalidatesTags },
      keepContentHidden: { invalidatesTags },
      restoreContent: { invalidatesTags },
    },
  });
