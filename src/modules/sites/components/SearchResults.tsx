import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement, ReactNode } from 'react';

import { PagedList } from '@/components/PagedList';
import { QueryFallback } from '@/components/QueryView';
import { EmptyState, SectionHeading } from '@/components/ui';
import { api, type PostSummary } from '@/lib/api';
import { useTranslation } from '@/lib/i18n';
import { usePagedQuery, useServerQuery } from '@/lib/server-data';
import { PostCard } from '@/modules/community';

import { useOpenComposer } from '../hooks/useOpenComposer';
import { shareRefresh } from '../services/shareRefresh';
import { SitePreviewList } from './SitePreviewList';

const PREVIEW_SITE_COUNT = 5;

const renderPost = ({ item }: { item: PostSummary }): ReactElement => (
  <PostCard post={item} showBoard />
);

/** The sites that match `keyword`, then the posts. */
export function SearchResults({ keyword }: { keyword: string }): ReactNode {
  const { t } = useTranslation();
  const openComposer = useOpenComposer();
  const filter = { q: keyword };
  const siteQuery = useServerQuery(api.endpoints.listSites, {
    ...filter,
    limit: PREVIEW_SITE_COUNT,
  });
  const postQuery = usePagedQuery(api.endpoints.listPosts, filter, { tag: 'posts' });

  // Posts wait for the sites, which would otherwise push them down under the user's finger.
  if (!siteQuery.data) return <QueryFallback query={shareRefresh(siteQuery, postQuery)} />;

  const hasSites = siteQuery.data.items.length > 0;
  const header = (
    <>
      {hasSites && <SectionHeading title={t('sites.listTitle')} />}
      <SitePreviewList page={siteQuery.data} filter={filter} />
      {(hasSites || postQuery.items.length > 0) && (
        <SectionHeading title={t('sites.search.posts')} />
      )}
    </>
  );
  const empty = hasSites ? (
    <EmptyState compact icon={SearchX} title={t('sites.search.noPosts')} />
  ) : (
    <EmptyState
      icon={SearchX}
      title={t('sites.search.noResultsTitle')}
      message={t('sites.search.noResultsMessage')}
      action={{
        label: t('sites.detail.askQuestion'),
        onPress: () => openComposer({ board: 'qna' }),
      }}
      testID="search-no-results"
    />
  );

  return (
    <PagedList
      key={keyword}
      query={shareRefresh(postQuery, siteQuery)}
      renderItem={renderPost}
      keyExtractor={(post) => post.id}
      header={header}
      empty={empty}
    />
  );
}
