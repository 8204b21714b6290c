import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Merge from 'lucide-react-native/icons/merge';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import { type ReactElement, type ReactNode, useState } from 'react';

import { OfflineBanner } from '@/components/OfflineBanner';
import { PagedList } from '@/components/PagedList';
import { QueryFallback } from '@/components/QueryView';
import { DetailScreen, EmptyState, IconButton, SegmentedControl } from '@/components/ui';
import { api, type PostSummary } from '@/lib/api';
import { useTranslation } from '@/lib/i18n';
import type { ScreenProps } from '@/lib/navigation';
import { usePagedQuery, useServerQuery } from '@/lib/server-data';
import { useMember } from '@/lib/session';
import { PostCard } from '@/modules/community';

import { ConditionsCard } from '../components/ConditionsCard';
import { RatingCard } from '../components/RatingCard';
import { SiteActions } from '../components/SiteActions';
import { shareRefresh } from '../services/shareRefresh';

type SiteBoard = 'review' | 'qna';

const renderPost = ({ item }: { item: PostSummary }): ReactElement => <PostCard post={item} />;

export function SiteDetailScreen({ navigation, route }: ScreenProps<'SiteDetail'>): ReactNode {
  const { t } = useTranslation();
  const { siteId } = route.params;
  const isModerator = useMember()?.role === 'moderator';
  const [board, setBoard] = useState<SiteBoard>('review');
  const siteQuery = useServerQuery(api.endpoints.getSite, { siteId }, { isCached: true });
  const postQuery = usePagedQuery(
    api.endpoints.listPosts,
    { siteId, board },
    { tag: 'posts', isCached: true },
  );
  const site = siteQuery.data;

  if (!site) {
    return (
      <DetailScreen title={t('sites.detail.title')}>
        {siteQuery.error?.code === 'not_found' ? (
          <EmptyState
            icon={MapPinOff}
            title={t('sites.detail.notFoundTitle')}
            message={t('sites.detail.notFoundMessage')}
            action={{
              label: t('sites.detail.findOtherSite'),
              onPress: () => navigation.popTo('Search'),
            }}
          />
        ) : (
          <QueryFallback query={shareRefresh(siteQuery, postQuery)} />
        )}
      </DetailScreen>
    );
  }

  const mergeButton = (
    <IconButton
      icon={Merge}
      label={t('sites.merge.title')}
      onPress={() => navigation.navigate('MergeSite', { siteId: site.id, siteName: site.name })}
      testID="site-merge"
    />
  );
  const header = (
    <>
      <RatingCard site={site} />
      {site.reviewCount > 0 && <ConditionsCard site={site} />}
      <SegmentedControl<SiteBoard>
        options={[
          { value: 'review', label: t('sites.detail.reviews') },
          { value: 'qna', label: t('sites.detail.questions') },
        ]}
        value={board}
        onChange={setBoard}
        testID="site-boards"
      />
    </>
  );

  return (
    <DetailScreen
      title={t('sites.detail.title')}
      actions={isModerator && mergeButton}
      footer={<SiteActions siteName={site.name} />}
    >
      {/* PagedList has its own banner once it has posts. */}
      {!postQuery.data && <OfflineBanner query={siteQuery} />}
      <PagedList
        query={shareRefresh(postQuery, siteQuery)}
        renderItem={renderPost}
        keyExtractor={(post) => post.id}
        header={header}
        empty={
          <EmptyState compact icon={MessagesSquare} title={t(`sites.detail.empty.${board}`)} />
        }
      />
    </DetailScreen>
  );
}
