import type { ScreenRegistry } from '@/lib/navigation';
import type { QueueItem } from '@/lib/write-queue';

import { ComposerScreen } from './screens/ComposerScreen';
import { EditFailedPostScreen } from './screens/EditFailedPostScreen';
import { EditPostScreen } from './screens/EditPostScreen';
import { MyPostsScreen } from './screens/MyPostsScreen';
import { PhotoViewerScreen } from './screens/PhotoViewerScreen';
import { PostDetailScreen } from './screens/PostDetailScreen';
import { UnsentItemsScreen } from './screens/UnsentItemsScreen';
import type { Board } from './services/boards';

export interface ComposerParams {
  board?: Board;
  siteName?: string;
  /** True if `siteName` comes from the work log. */
  isSiteNamePrivate?: boolean;
}

export type CommunityRoutes = {
  Composer: ComposerParams | undefined;
  EditFailedPost: { failedItem: QueueItem<'createPost'> };
  EditPost: { postId: string };
  MyPosts: undefined;
  PhotoViewer: { imageUrls: string[]; initialIndex: number; isPostHidden: boolean };
  PostDetail: { postId: string };
  UnsentItems: undefined;
};

export const communityScreens: ScreenRegistry<CommunityRoutes> = {
  Composer: () => ComposerScreen,
  EditFailedPost: () => EditFailedPostScreen,
  EditPost: () => EditPostScreen,
  MyPosts: () => MyPostsScreen,
  PhotoViewer: () => PhotoViewerScreen,
  PostDetail: () => PostDetailScreen,
  UnsentItems: () => UnsentItemsScreen,
};
