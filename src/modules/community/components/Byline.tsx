import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';

import { useTimeAgo } from '../hooks/useTimeAgo';

interface BylineProps {
  content: { authorNickname: string | null; createdAt: string };
  isEdited?: boolean;
}

export function Byline({ content, isEdited = false }: BylineProps): ReactNode {
  const { t } = useTranslation();
  const timeAgo = useTimeAgo(content.createdAt);

  return (
    <AppText variant="caption" color="textSecondary" style={styles.byline}>
      <AppText
        variant="caption"
        weight="semibold"
        color={content.authorNickname ? 'text' : 'textSecondary'}
      >
        {content.authorNickname ?? t('community.deletedUser')}
      </AppText>
      {` · ${timeAgo}`}
      {isEdited && ` · ${t('community.post.edited')}`}
    </AppText>
  );
}

const styles = StyleSheet.create({
  byline: { flexGrow: 1, flexShrink: 1 },
});
