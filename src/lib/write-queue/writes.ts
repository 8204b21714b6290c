import type {
  AlertPrefs,
  Block,
  BlockInput,
  CommentInput,
  CreateCommentApiResponse,
  CreatePostApiResponse,
  LikePostApiResponse,
  PostInput,
  PostUpdate,
  ReportInput,
  UpdatePostApiResponse,
} from '@/lib/api';

/** Everything that the queue can send. Stored on the phone, so a change needs a migration. */
export type Write =
  | { kind: 'createPost'; post: PostInput; photoNames: string[] }
  /** The uploads of `photoNames` are appended to `post.imageIds`. */
  | {
      kind: 'updatePost';
      postId: string;
      post: PostUpdate & { imageIds: string[] };
      photoNames: string[];
    }
  | { kind: 'deletePost'; postId: string }
  | { kind: 'setLike'; postId: string; isLiked: boolean }
  | { kind: 'createComment'; comment: CommentInput }
  | { kind: 'deleteComment'; commentId: string }
  | { kind: 'createReport'; report: ReportInput }
  | { kind: 'createBlock'; block: BlockInput; nickname: string }
  | { kind: 'deleteBlock'; blockId: string }
  | { kind: 'updateAlertPrefs'; alertPrefs: AlertPrefs };

export type WriteKind = Write['kind'];
export type WriteOf<Kind extends WriteKind> = { [Each in Write as Each['kind']]: Each }[Kind];

interface WriteResponses {
  createPost: CreatePostApiResponse;
  updatePost: UpdatePostApiResponse;
  setLike: LikePostApiResponse;
  createComment: CreateCommentApiResponse;
  createBlock: Block;
  updateAlertPrefs: AlertPrefs;
}

export type WriteResponse<Kind extends WriteKind> = Kind extends keyof WriteResponses
  ? WriteResponses[Kind]
  : unknown;

export function getPhotoNames(write: Write): string[] {
  return 'photoNames' in write ? write.photoNames : [];
}
