import { useNavigation } from '@react-navigation/native';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { type ReactNode, useCallback, useRef, useState } from 'react';

import { QueryFallback } from '@/components/QueryView';
import { DetailScreen, EmptyState, IconButton } from '@/components/ui';
import type { Comment, Post } from '@/lib/api';
import { useTranslation } from '@/lib/i18n';
import type { ScreenProps } from '@/lib/navigation';
import { useRequireMember } from '@/modules/auth';
import { ContentActionsSheet, type ContentTarget } from '@/modules/moderation';

import { CommentForm } from '../components/CommentForm';
import { OwnPostMenu } from '../components/OwnPostMenu';
import { PostThread, type PostThreadHandle } from '../components/PostThread';
import { useThreadQueries } from '../hooks/useThreadQueries';

/** Errors that a retry cannot resolve. */
const UNAVAILABLE_ERROR_CODES = ['not_found', 'post_hidden', 'author_blocked'];

export function PostDetailScreen({ route }: ScreenProps<'PostDetail'>): ReactNode {
  // A notification can change `postId` in place; the key keeps a typed comment off the other post.
  return <PostDetail key={route.params.postId} postId={route.params.postId} />;
}

function PostDetail({ postId }: { postId: string }): ReactNode {
  const { t, describeError } = useTranslation();
  const navigation = useNavigation();
  const requireMember = useRequireMember();
  const threadRef = useRef<PostThreadHandle>(null);
  const [actionsTarget, setActionsTarget] = useState<ContentTarget | null>(null);
  const { postQuery, commentsQuery } = useThreadQueries(postId);

  const { data: post, error } = postQuery;
  const isUnavailable = error !== undefined && UNAVAILABLE_ERROR_CODES.includes(error.code);
  const canComment = !isUnavailable && post?.status !== 'hidden';

  const openActions = useCallback(
    (targetType: ContentTarget['targetType'], { id, authorNickname, status }: Post | Comment) =>
      requireMember(() =>
        setActionsTarget({
          targetType,
          targetId: id,
          authorNickname,
          isHidden: status === 'hidden',
        }),
      ),
    [requireMember],
  );

  function renderMenu(): ReactNode {
    if (!post) return null;
    if (post.isAuthor) return <OwnPostMenu postId={postId} />;
    return (
      <IconButton
        icon={EllipsisVertical}
        label={t('community.post.actions')}
        onPress={() => openActions('post', post)}
        testID="post-actions"
      />
    );
  }

  function renderBody(): ReactNode {
    if (isUnavailable) return <EmptyState icon={EyeOff} title={describeError(error)} />;
    if (!post) return <QueryFallback query={postQuery} />;
    return (
      <PostThread
        ref={threadRef}
        post={post}
        postQuery={postQuery}
        commentsQuery={commentsQuery}
        onOpenActions={openActions}
      />
    );
  }

  return (
    <DetailScreen
      title={t(post ? `community.boards.${post.board}` : 'community.post.title')}
      actions={renderMenu()}
      footer={
        canComment && (
          <CommentForm postId={postId} onQueued={() => threadRef.current?.followEnd()} />
        )
      }
      testID="post-detail"
    >
      {renderBody()}
      <ContentActionsSheet
        target={actionsTarget}
        onClose={() => setActionsTarget(null)}
        onBlocked={({ authorNickname }) => {
          if (authorNickname === post?.authorNickname) navigation.goBack();
        }}
      />
    </DetailScreen>
  );
}
