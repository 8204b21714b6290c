import { type addTagTypes, generatedApi } from './generated';

/** An OpenAPI tag. A query provides its operation's tag and a mutation invalidates it. */
export type ApiTag = (typeof addTagTypes)[number];

const DECISION_TAGS: ApiTag[] = ['moderation', 'posts', 'comments', 'sites'];

/** The generated endpoints, with the invalidation of the mutations that reach across tags. */
export const api = generatedApi.enhanceEndpoints({
  endpoints: {
    updateMe: { invalidatesTags: ['accounts', 'posts', 'comments', 'draws'] },
    createPost: { invalidatesTags: ['posts', 'sites', 'tickets'] },
    updatePost: { invalidatesTags: ['posts', 'sites'] },
    deletePost: { invalidatesTags: ['posts', 'sites', 'tickets'] },
    createComment: { invalidatesTags: ['comments', 'tickets'] },
    deleteComment: { invalidatesTags: ['comments', 'posts', 'tickets'] },
    createReport: { invalidatesTags: ['posts', 'comments'] },
    createBlock: { invalidatesTags: ['blocks', 'posts', 'comments', 'notifications'] },
    deleteBlock: { invalidatesTags: ['blocks', 'posts', 'comments', 'notifications'] },
    hideContent: { invalidatesTags: DECISION_TAGS },
    keepContentHidden: { invalidatesTags: DECISION_TAGS },
    restoreContent: { invalidatesTags: DECISION_TAGS },
    // The response is patched into the one row, so that no list is refetched.
    likePost: { invalidatesTags: [] },
    unlikePost: { invalidatesTags: [] },
  },
});
