import { api, type Comment, type Post } from '@/lib/api';
import { usePostRoom, useRealtimeEvent } from '@/lib/realtime';
import { useAppDispatch } from '@/lib/redux';
import {
  type PagedQueryState,
  type QueryState,
  usePagedQuery,
  useServerQuery,
} from '@/lib/server-data';

import { refetchPost } from '../services/postCache';

const COMMENT_PAGE_SIZE = 50;

/** The `refresh` of either query refreshes both. */
export interface ThreadQueries {
  postQuery: QueryState<Post>;
  commentsQuery: PagedQueryState<Comment>;
}

/** Loads a post and its comments, again on each new comment and after each socket reconnection. */
export function useThreadQueries(postId: string): ThreadQueries {
  const dispatch = useAppDispatch();
  const postQuery = useServerQuery(api.endpoints.getPost, { postId }, { isCached: true });
  const commentsQuery = usePagedQuery(
    api.endpoints.listComments,
    { postId, limit: COMMENT_PAGE_SIZE },
    { tag: 'comments', isCached: true },
  );

  function refetchInBackground(): void {
    dispatch(api.util.invalidateTags(['comments']));
    void dispatch(refetchPost(postId));
  }

  usePostRoom(postId);
  useRealtimeEvent('connect', refetchInBackground);
  useRealtimeEvent('comment:new', (event) => {
    if (event.postId === postId) refetchInBackground();
  });

  async function refreshThread(): Promise<void> {
    await Promise.all([postQuery.refresh(), commentsQuery.refresh()]);
  }

  return {
    postQuery: { ...postQuery, refresh: refreshThread },
    commentsQuery: { ...commentsQuery, refresh: refreshThread },
  };
}
