import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Card, Divider } from '@/components/ui';
import type { Post } from '@/lib/api';
import { useAppSelector } from '@/lib/redux';
import { spacing } from '@/theme';

import { selectPostChange } from '../services/queuedContent';
import { Byline } from './Byline';
import { HiddenNotice } from './HiddenNotice';
import { LikeButton } from './LikeButton';
import { PhotoGrid } from './PhotoGrid';
import { PostSitePanel } from './PostSitePanel';
import { QueuedChangeStatus } from './QueuedChangeStatus';

/** The full content of a post, with the text of a queued edit applied. */
export function PostArticle({ post: publishedPost }: { post: Post }): ReactNode {
  const change = useAppSelector((state) => selectPostChange(state, publishedPost.id));
  const post =
    change?.write.kind === 'updatePost'
      ? { ...publishedPost, ...change.write.post }
      : publishedPost;

  return (
    <Card style={styles.card} testID="post-article">
      <HiddenNotice content={post} />
      {change && (
        <View style={styles.change}>
          <QueuedChangeStatus item={change} />
          <Divider />
        </View>
      )}
      <View style={styles.heading}>
        <AppText role="heading" variant="title" selectable>
          {post.title}
        </AppText>
        <Byline content={post} isEdited={post.isEdited} />
      </View>
      <PostSitePanel post={post} />
      <AppText selectable>{post.body}</AppText>
      {post.imageUrls.length > 0 && (
        <PhotoGrid imageUrls={post.imageUrls} isPostHidden={post.status === 'hidden'} />
      )}
      <LikeButton post={post} variant="outline" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  change: { gap: spacing.sm },
  heading: { gap: spacing.xs },
});
