import { randomUUID } from 'expo-crypto';

import type {
  Comment,
  CreatedComment,
  CreatedPost,
  LikeState,
  Post,
  PostSummary,
  UploadedImage,
} from '@/lib/api';
import type { Page } from '@/lib/server-data';
import type { WriteOf } from '@/lib/write-queue';

import { createFakeComment, createFakePost, createSamplePosts } from './communityContent';
import { getItemById, paginateItems } from './responses';
import type { FakeModule, FakeRequest } from './types';

/** The fake serves no files, so every upload is this pixel. The `#` neutralizes a query string. */
const IMAGE_URL =
  'data:image/png;base64,iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAIAAACQd1PeAAAADElEQVR4nGPQqI4HAAHRAQOdQYlrAAAAAElFTkSuQmCC#';

interface CommunityData {
  /** Newest first. */
  posts: Post[];
  /** Oldest first. */
  comments: Comment[];
}

function markAuthorship<Content extends Post | Comment>(
  content: Content,
  { user }: FakeRequest,
): Content {
  return { ...content, isAuthor: content.authorNickname === user?.nickname };
}

function getImageUrls({ imageIds = [] }: Pick<Post, 'imageIds'>): string[] {
  return imageIds.map((imageId) => IMAGE_URL + imageId);
}

export function createFakeCommunity(): FakeModule<CommunityData> {
  const data: CommunityData = { posts: createSamplePosts(), comments: [] };
  const getPost = ({ params }: FakeRequest): Post => getItemById(data.posts, params.postId);

  function listPosts(request: FakeRequest, isListed: (post: Post) => boolean): Page<PostSummary> {
    const summaries = data.posts
      .filter(isListed)
      .map((post) => ({ ...markAuthorship(post, request), excerpt: post.body }));
    return paginateItems(summaries, request);
  }

  function setLike(post: Post, isLiked: boolean): LikeState {
    post.likeCount += Number(isLiked) - Number(post.isLiked);
    post.isLiked = isLiked;
    return { likeCount: post.likeCount, isLiked };
  }

  return {
    data,
    routes: {
      'GET /posts': (request) => {
        const { board, siteId, q = '' } = request.params;
        return listPosts(
          request,
          (post) =>
            (!board || post.board === board) &&
            (!siteId || post.siteId === siteId) &&
            [post.title, post.body, post.siteName].some((text) => text?.includes(q)),
        );
      },
      'GET /me/posts': (request) =>
        listPosts(request, (post) => markAuthorship(post, request).isAuthor),
      'GET /posts/{postId}': (request): Post => markAuthorship(getPost(request), request),
      'POST /posts': ({ body, user }: FakeRequest<WriteOf<'createPost'>['post']>): CreatedPost => {
        const post = createFakePost({
          ...body,
          imageUrls: getImageUrls(body),
          authorNickname: user?.nickname,
        });
        data.posts.unshift(post);
        return { ...post, isAuthor: true, ticketsEarned: 2 };
      },
      'PATCH /posts/{postId}': (request: FakeRequest<WriteOf<'updatePost'>['post']>): Post => {
        const changes = { ...request.body, imageUrls: getImageUrls(request.body), isEdited: true };
        return markAuthorship(Object.assign(getPost(request), changes), request);
      },
      'DELETE /posts/{postId}': ({ params }) => {
        data.posts = data.posts.filter(({ id }) => id !== params.postId);
      },
      'PUT /posts/{postId}/like': (request) => setLike(getPost(request), true),
      'DELETE /posts/{postId}/like': (request) => setLike(getPost(request), false),
      'POST /images': (): UploadedImage => ({ id: randomUUID(), url: IMAGE_URL }),
      'GET /posts/{postId}/comments': (request): Page<Comment> => {
        const comments = data.comments
          .filter(({ postId }) => postId === request.params.postId)
          .map((comment) => markAuthorship(comment, request));
        return paginateItems(comments, request);
      },
      'POST /comments': ({
        body,
        user,
      }: FakeRequest<WriteOf<'createComment'>['comment']>): CreatedComment => {
        getItemById(data.posts, body.postId).commentCount += 1;
        const comment = createFakeComment({ ...body, authorNickname: user?.nickname });
        data.comments.push(comment);
        return { ...comment, isAuthor: true, ticketsEarned: 1 };
      },
      'DELETE /comments/{commentId}': ({ params }) => {
        const { postId } = getItemById(data.comments, params.commentId);
        getItemById(data.posts, postId).commentCount -= 1;
        data.comments = data.comments.filter(({ id }) => id !== params.commentId);
      },
    },
  };
}
