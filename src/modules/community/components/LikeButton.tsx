import Heart from 'lucide-react-native/icons/heart';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText, Touchable, useToast } from '@/components/ui';
import type { PostSummary } from '@/lib/api';
import { useTranslation } from '@/lib/i18n';
import { formatInteger } from '@/lib/money';
import { useAppDispatch, useAppSelector } from '@/lib/redux';
import { useIsSuspended } from '@/lib/session';
import { submitWrite } from '@/lib/write-queue';
import { useRequireMember } from '@/modules/auth';
import { colors, iconSizes, radii, sizes, spacing } from '@/theme';

import { selectQueuedLike } from '../services/queuedContent';

interface LikeButtonProps {
  post: Pick<PostSummary, 'id' | 'isLiked' | 'likeCount' | 'status'>;
  variant?: 'plain' | 'outline';
}

/** Shows a queued like at once, without a pending mark. */
export function LikeButton({ post, variant = 'plain' }: LikeButtonProps): ReactNode {
  const { t, describeError } = useTranslation();
  const dispatch = useAppDispatch();
  const requireMember = useRequireMember();
  const showToast = useToast();
  const isSuspended = useIsSuspended();
  const isLiked = useAppSelector((state) => selectQueuedLike(state, post.id)) ?? post.isLiked;
  const likeCount = post.likeCount + Number(isLiked) - Number(post.isLiked);
  const color = isLiked ? 'primary' : 'textSecondary';

  async function toggleLike(): Promise<void> {
    const result = await dispatch(
      submitWrite({ kind: 'setLike', postId: post.id, isLiked: !isLiked }),
    );
    if (result.status === 'refused') showToast({ message: describeError(result.error) });
  }

  return (
    <Touchable
      aria-label={t('community.post.likeLabel', { count: likeCount })}
      aria-selected={isLiked}
      disabled={isSuspended || post.status === 'hidden'}
      onPress={() => requireMember(toggleLike)}
      style={[styles.button, variant === 'outline' && styles.outline]}
      testID="post-like"
    >
      <Heart
        size={variant === 'outline' ? iconSizes.md : iconSizes.sm}
        color={colors[color]}
        fill={isLiked ? colors.primary : 'none'}
      />
      <AppText variant="label" color={color}>
        {variant === 'outline' && `${t('community.post.like')} `}
        {formatInteger(likeCount)}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
  },
  outline: {
    alignSelf: 'flex-start',
    gap: spacing.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.pill,
  },
});
