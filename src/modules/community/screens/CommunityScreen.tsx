import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';

import { ChipGroup, FloatingButton, IconButton, TabScreen } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { useAppDispatch, useAppSelector } from '@/lib/redux';
import { useIsSuspended } from '@/lib/session';
import { useRequireMember } from '@/modules/auth';

import { BoardFeed } from '../components/BoardFeed';
import { useTicketToasts } from '../hooks/useTicketToasts';
import { BOARDS } from '../services/boards';
import { boardSelected, selectBoard } from '../services/communitySlice';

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
