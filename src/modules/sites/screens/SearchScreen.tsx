import Search from 'lucide-react-native/icons/search';
import { type ReactNode, useState } from 'react';

import { KeywordField } from '@/components/KeywordField';
import { DetailScreen, EmptyState } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';

import { SearchResults } from '../components/SearchResults';
import { SiteList } from '../components/SiteList';

export function SearchScreen(): ReactNode {
  const { t } = useTranslation();
  const [keyword, setKeyword] = useState('');

  return (
    <DetailScreen
      title={t('sites.search.title')}
      toolbar={
        <KeywordField
          autoFocus
          placeholder={t('sites.search.placeholder')}
          testID="search-input"
          onChangeKeyword={setKeyword}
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
