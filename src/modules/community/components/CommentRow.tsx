import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Trash from 'lucide-react-native/icons/trash';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Badge, Card, IconButton } from '@/components/ui';
import type { Comment } from '@/lib/api';
import { useTranslation } from '@/lib/i18n';
import { useAppSelector } from '@/lib/redux';
import { spacing } from '@/theme';

import { useDeleteContent } from '../hooks/useDeleteContent';
import { selectCommentDeletion } from '../services/queuedContent';
import { Byline } from './Byline';
import { HiddenNotice } from './HiddenNotice';
import { QueuedChangeStatus } from './QueuedChangeStatus';

interface CommentRowProps {
  comment: Comment;
  isByPostAuthor: boolean;
  /** Called for another member's comment. */
  onOpenActions: (targetType: 'comment', comment: Comment) => void;
}

export const CommentRow = memo(function CommentRow({
  comment,
  isByPostAuthor,
  onOpenActions,
}: CommentRowProps): ReactNode {
  const { t } = useTranslation();
  const deleteContent = useDeleteContent();
  const deletion = useAppSelector((state) => selectCommentDeletion(state, comment.id));

  return (
    <Card testID="comment-row">
      <View style={styles.header}>
        {isByPostAuthor && <Badge tone="success" label={t('community.comments.postAuthor')} />}
        <View style={styles.byline}>
          <Byline content={comment} />
        </View>
        {comment.isAuthor ? (
          <IconButton
            icon={Trash}
            size="small"
            color="textSecondary"
            label={t('community.comments.delete')}
            disabled={deletion !== undefined}
            onPress={() => deleteContent({ kind: 'deleteComment', commentId: comment.id })}
          />
        ) : (
          <IconButton
            icon={EllipsisVertical}
            size="small"
            color="textSecondary"
            label={t('community.comments.actions')}
            onPress={() => onOpenActions('comment', comment)}
            testID="comment-actions"
          />
        )}
      </View>
      <AppText selectable style={deletion && styles.deletedBody}>
        {comment.body}
      </AppText>
      <HiddenNotice content={comment} />
      {deletion && <QueuedChangeStatus item={deletion} />}
    </Card>
  );
});

const styles = StyleSheet.create({
  // The negative margins keep the 44 pt button from adding to the card's padding.
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginVertical: -spacing.md,
    marginRight: -spacing.md,
  },
  byline: { flex: 1, paddingVertical: spacing.md },
  deletedBody: { textDecorationLine: 'line-through' },
});
