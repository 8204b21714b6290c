import { api, type Comment, type Post, type PostSummary } from '@/lib/api';
import type { AppThunk } from '@/lib/redux';
import { type Page, updateListPages } from '@/lib/server-data';

const { getPost, listComments, listMyPosts, listPosts } = api.endpoints;

type Pages<Item extends { id: string }> = Page<Item>[];

function findItem<Item extends { id: string }>(pages: Pages<Item>, id: string): Item | undefined {
  return pages.flatMap((page) => page.items).find((item) => item.id === id);
}

function removeItem(pages: Pages<{ id: string }>, id: string): void {
  for (const page of pages) page.items = page.items.filter((item) => item.id !== id);
}

function updatePostLists(updatePages: (pages: Pages<PostSummary>) => void): AppThunk {
  return (dispatch) => {
    dispatch(updateListPages(listPosts, updatePages));
    dispatch(updateListPages(listMyPosts, updatePages));
  };
}

/** Changes one row of every loaded list. Other rows keep their identity and do not re-render. */
export function updatePostRows(postId: string, changes: Partial<PostSummary>): AppThunk {
  return updatePostLists((pages) => {
    const row = findItem(pages, postId);
    if (row) Object.assign(row, changes);
  });
}

export function updatePostDetail(postId: string, changes: Partial<Post>): AppThunk {
  return (dispatch) => {
    dispatch(api.util.updateQueryData('getPost', { postId }, (post) => ({ ...post, ...changes })));
  };
}

export function toPostSummary({ body, ...post }: Post): PostSummary {
  return { ...post, excerpt: body };
}

/** Prepends `post` to its board's feed. Searches and site pages wait for their refetch. */
export function insertPostRow(post: Post): AppThunk {
  return updateListPages(listPosts, (pages, { board, q, siteId }) => {
    if (board === post.board && !q && !siteId && !findItem(pages, post.id)) {
      pages[0]?.items.unshift(toPostSummary(post));
    }
  });
}

export function removePostRows(postId: string): AppThunk {
  return updatePostLists((pages) => removeItem(pages, postId));
}

/** Appends `comment` to its post's list if the last page of that list is loaded. */
export function insertCommentRow(comment: Comment): AppThunk {
  return updateListPages(listComments, (pages, { postId }) => {
    const lastPage = pages.at(-1);
    if (
      postId === comment.postId &&
      lastPage?.nextCursor === null &&
      !findItem(pages, comment.id)
    ) {
      lastPage.items.push(comment);
    }
  });
}

export function removeCommentRow(commentId: string): AppThunk {
  return updateListPages(listComments, (pages) => removeItem(pages, commentId));
}

/** Refetches one post, whereas invalidating the `posts` tag would also refetch every list. */
export function refetchPost(postId: string): AppThunk<Promise<void>> {
  return async (dispatch) => {
    // RTK Query ignores a refetch while an earlier request for the same post is running.
    await dispatch(api.util.getRunningQueryThunk('getPost', { postId }));
    await dispatch(getPost.initiate({ postId }, { subscribe: false, forceRefetch: true }));
  };
}
