import { useNavigation } from '@react-navigation/native';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Scale from 'lucide-react-native/icons/scale';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SuspensionNotice } from '@/components/SuspensionNotice';
import { EmptyState, ListRow } from '@/components/ui';
import { api } from '@/lib/api';
import { useTranslation } from '@/lib/i18n';
import { useAppSelector } from '@/lib/redux';
import { usePagedQuery } from '@/lib/server-data';
import { useIsSuspended } from '@/lib/session';
import { selectIsQueueUnreadable } from '@/lib/write-queue';
import { sizes } from '@/theme';

import type { Board } from '../services/boards';
import { selectPausedItemCount, selectUnlistedFailureCount } from '../services/queuedContent';
import { PostList } from './PostList';
import { FailedItemsNotice, PausedQueueNotice, UnreadableQueueNotice } from './QueueNotices';

export function BoardFeed({ board }: { board: Board }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = usePagedQuery(api.endpoints.listPosts, { board }, { tag: 'posts', isCached: true });
  const isSuspended = useIsSuspended();
  const isQueueUnreadable = useAppSelector(selectIsQueueUnreadable);
  const pausedItemCount = useAppSelector(selectPausedItemCount);
  const failureCount = useAppSelector((state) => selectUnlistedFailureCount(state, board));

  const notices = [
    isSuspended && <SuspensionNotice key="suspension" />,
    isQueueUnreadable && <UnreadableQueueNotice key="unreadable" />,
    pausedItemCount > 0 && <PausedQueueNotice key="paused" count={pausedItemCount} />,
    failureCount > 0 && <FailedItemsNotice key="failed" count={failureCount} />,
    board === 'tip' && (
      <ListRow
        key="rights"
        icon={Scale}
        title={t('community.tipOff.rightsLink')}
        subtitle={t('community.tipOff.rightsSummary')}
        onPress={() => navigation.navigate('LaborRights')}
      />
    ),
  ].filter((notice) => notice !== false);

  return (
    <PostList
      query={query}
      board={board}
      notices={notices}
      empty={
        <EmptyState
          icon={MessagesSquare}
          title={t('community.feed.empty')}
          message={t(`community.feed.boardDescriptions.${board}`)}
        />
      }
      contentContainerStyle={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingBottom: sizes.floatingButtonClearance },
});
