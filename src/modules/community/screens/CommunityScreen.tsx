import { useNavigation } from '@react-navigation/native';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Pencil from 'lucide-react-native/icons/pencil';
import Scale from 'lucide-react-native/icons/scale';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SuspensionNotice } from '@/components/SuspensionNotice';
import {
  ChipGroup,
  EmptyState,
  FloatingButton,
  IconButton,
  ListRow,
  Notice,
  TabScreen,
} from '@/components/ui';
import { api } from '@/lib/api';
import { useTranslation } from '@/lib/i18n';
import { useAppDispatch, useAppSelector } from '@/lib/redux';
import { usePagedQuery } from '@/lib/server-data';
import { useIsSuspended } from '@/lib/session';
import { loadWriteQueue, selectIsQueueUnreadable } from '@/lib/write-queue';
import { useRequireMember } from '@/modules/auth';
import { sizes } from '@/theme';

import { PostList } from '../components/PostList';
import { useTicketToasts } from '../hooks/useTicketToasts';
import { type Board, BOARDS } from '../services/boards';
import { boardSelected, selectBoard } from '../services/communitySlice';
import { selectUnsentItems } from '../services/queuedContent';

export function CommunityScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const requireMember = useRequireMember();
  const isSuspended = useIsSuspended();
  const board = useAppSelector(selectBoard);
  // The first tab stays mounted below every other screen, so these toasts appear everywhere.
  useTicketToasts();

  return (
    <TabScreen
      title={t('common.tabs.community')}
      actions={
        <IconButton
          icon={Search}
          label={t('community.feed.search')}
          onPress={() => navigation.navigate('Search')}
          testID="community-search"
        />
      }
      toolbar={
        <ChipGroup
          scrollable
          options={BOARDS.map((value) => ({ value, label: t(`community.boards.${value}`) }))}
          value={board}
          onChange={(value) => dispatch(boardSelected(value))}
        />
      }
      floatingButton={
        !isSuspended && (
          <FloatingButton
            icon={Pencil}
            label={t('community.feed.write')}
            onPress={() => requireMember(() => navigation.navigate('Composer', { board }))}
            testID="community-write"
          />
        )
      }
    >
      <BoardFeed key={board} board={board} />
    </TabScreen>
  );
}

function BoardFeed({ board }: { board: Board }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const query = usePagedQuery(api.endpoints.listPosts, { board }, { tag: 'posts', isCached: true });
  const isSuspended = useIsSuspended();
  const isQueueUnreadable = useAppSelector(selectIsQueueUnreadable);
  // A failed post of this board has its own card in the list.
  const otherFailureCount = useAppSelector(
    (state) =>
      selectUnsentItems(state).filter(
        ({ write, failure }) =>
          failure && (write.kind !== 'createPost' || write.post.board !== board),
      ).length,
  );

  const notices = [
    isSuspended && <SuspensionNotice key="suspension" />,
    isQueueUnreadable && (
      <Notice
        key="queue"
        tone="error"
        message={t('common.apiErrors.queue_unreadable')}
        action={{ label: t('common.retry'), onPress: () => dispatch(loadWriteQueue()) }}
      />
    ),
    otherFailureCount > 0 && (
      <Notice
        key="failures"
        tone="error"
        message={t('community.unsent.notice', { count: otherFailureCount })}
        action={{
          label: t('community.unsent.open'),
          onPress: () => navigation.navigate('UnsentItems'),
        }}
      />
    ),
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
