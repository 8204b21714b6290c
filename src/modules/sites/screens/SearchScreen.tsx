import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';

import { DetailScreen, EmptyState, SearchField } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';

import { SearchResults } from '../components/SearchResults';
import { SiteList } from '../components/SiteList';
import { useKeywordInput } from '../hooks/useKeywordInput';

export function SearchScreen(): ReactNode {
  const { t } = useTranslation();
  const { keyword, fieldProps } = useKeywordInput();

  return (
    <DetailScreen
      title={t('sites.search.title')}
      toolbar={
        <SearchField
          autoFocus
          placeholder={t('sites.search.placeholder')}
          testID="search-input"
          {...fieldProps}
        />
      }
    >
      {keyword ? (
        <SearchResults keyword={keyword} />
      ) : (
        <SiteList
          heading={t('sites.search.mostReviewed')}
          empty={
            <EmptyState
              icon={Search}
              title={t('sites.search.promptTitle')}
              message={t('sites.search.promptMessage')}
            />
          }
        />
      )}
    </DetailScreen>
  );
}
