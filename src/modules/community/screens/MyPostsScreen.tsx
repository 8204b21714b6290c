import { useNavigation } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';

import { DetailScreen, EmptyState } from '@/components/ui';
import { api } from '@/lib/api';
import { useTranslation } from '@/lib/i18n';
import { usePagedQuery } from '@/lib/server-data';
import { useIsSuspended } from '@/lib/session';
import { MemberOnly } from '@/modules/auth';

import { PostList } from '../components/PostList';

export function MyPostsScreen(): ReactNode {
  const { t } = useTranslation();

  return (
    <DetailScreen title={t('community.myPosts.title')}>
      <MemberOnly>
        <MyPostList />
      </MemberOnly>
    </DetailScreen>
  );
}

function MyPostList(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isSuspended = useIsSuspended();
  const query = usePagedQuery(api.endpoints.listMyPosts, {}, { tag: 'posts', isCached: true });
  const writeAction = {
    label: t('community.feed.write'),
    onPress: () => navigation.navigate('Composer'),
  };

  return (
    <PostList
      query={query}
      empty={
        <EmptyState
          icon={FileText}
          title={t('community.myPosts.empty')}
          message={t('community.myPosts.emptyHint')}
          action={isSuspended ? undefined : writeAction}
        />
      }
    />
  );
}
