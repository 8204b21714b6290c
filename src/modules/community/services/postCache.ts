import { api, type Comment, type Post, type PostSummary } from '@/lib/api';
import type { AppThunk } from '@/lib/redux';
import {
  type Page,
  removeCachedResponses,
  updateCachedResponses,
  updateListPages,
} from '@/lib/server-data';

const { getPost, listComments, listMyPosts, listPosts } = api.endpoints;

type Content = PostSummary | Comment;
type PostCounts = Partial<Pick<Post, 'commentCount' | 'likeCount' | 'isLiked'>>;

function findItem<Item extends Content>(pages: Page<Item>[], id: string): Item | undefined {
  return pages.flatMap((page) => page.items).find((item) => item.id === id);
}

function removeItems(pages: Page<Content>[], shouldRemove: (item: Content) => boolean): void {
  for (const page of pages.filter(({ items }) => items.some(shouldRemove))) {
    page.items = page.items.filter((item) => !shouldRemove(item));
  }
}

function toPostSummary({ body, ...post }: Post): PostSummary {
  return { ...post, excerpt: body };
}

function updatePostLists(updatePages: (pages: Page<PostSummary>[]) => void): AppThunk {
  return (dispatch) => {
    dispatch(updateListPages(listPosts, updatePages));
    dispatch(updateListPages(listMyPosts, updatePages));
  };
}

/** Changes one row of every list. Other rows keep their identity and do not re-render. */
function updatePostRows(postId: string, changes: Partial<PostSummary>): AppThunk {
  return updatePostLists((pages) => {
    const row = findItem(pages, postId);
    if (row) Object.assign(row, changes);
  });
}

function updatePostDetail(postId: string, changes: Partial<Post>): AppThunk {
  function applyChanges(post: Post): void {
    if (post.id === postId) Object.assign(post, changes);
  }

  return (dispatch) => {
    dispatch(api.util.updateQueryData('getPost', { postId }, applyChanges));
    dispatch(updateCachedResponses(getPost, applyChanges));
  };
}

export function updatePostCounts(postId: string, counts: PostCounts): AppThunk {
  return (dispatch) => {
    dispatch(updatePostDetail(postId, counts));
    dispatch(updatePostRows(postId, counts));
  };
}

export function replacePost(post: Post): AppThunk {
  return (dispatch) => {
    dispatch(updatePostDetail(post.id, post));
    dispatch(updatePostRows(post.id, toPostSummary(post)));
  };
}

/** Prepends `post` to its board and to My posts. Searches and site pages wait for their refetch. */
export function insertPost(post: Post): AppThunk {
  function prependRow(pages: Page<PostSummary>[]): void {
    if (!findItem(pages, post.id)) pages[0]?.items.unshift(toPostSummary(post));
  }

  return (dispatch) => {
    dispatch(updateListPages(listMyPosts, prependRow));
    dispatch(
      updateListPages(listPosts, (pages, { board, q, siteId }) => {
        if (board === post.board && !q && !siteId) prependRow(pages);
      }),
    );
  };
}

export function removePost(postId: string): AppThunk {
  const hasPostId = (argument: { postId: string }): boolean => argument.postId === postId;

  return (dispatch) => {
    dispatch(updatePostLists((pages) => removeItems(pages, ({ id }) => id === postId)));
    dispatch(removeCachedResponses(getPost, hasPostId));
    dispatch(removeCachedResponses(listComments, hasPostId));
  };
}

/** Appends `comment` to its post's list if the last page of that list is loaded. */
export function insertComment(comment: Comment): AppThunk {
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

export function removeComment(commentId: string): AppThunk {
  return updateListPages(listComments, (pages) => removeItems(pages, ({ id }) => id === commentId));
}

export function removeAuthorContent(nickname: string): AppThunk {
  const removeRows = (pages: Page<Content>[]): void =>
    removeItems(pages, ({ authorNickname }) => authorNickname === nickname);

  return (dispatch) => {
    dispatch(updateListPages(listPosts, removeRows));
    dispatch(updateListPages(listComments, removeRows));
  };
}

/** Refetches one post, whereas invalidating the `posts` tag would also refetch every list. */
export function refetchPost(postId: string): AppThunk<Promise<void>> {
  return async (dispatch) => {
    // RTK Query ignores a refetch while an earlier request for the same post is running.
    await dispatch(api.util.getRunningQueryThunk('getPost', { postId }));
    await dispatch(getPost.initiate({ postId }, { subscribe: false, forceRefetch: true }));
  };
}
